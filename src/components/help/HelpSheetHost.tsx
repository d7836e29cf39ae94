import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';
import { navigationRef } from '../../hooks/navigation/navigationRef';
import { sendAndOpenHelpRequest } from '../../hooks/useHelpActions';
import { describeError } from '../../i18n/labels';
import { closeHelpSheet, helpSheetStore } from '../../services/calls/helpSheet';
import { AlertOverlay } from '../alerts/AlertOverlay';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { HelpForm } from './HelpForm';

export function HelpSheetHost() {
  const { t } = useTranslation();
  const sheet = useStore(helpSheetStore, (state) => state.sheet);

  // The next sign-in must not find this member's sheet.
  useEffect(() => closeHelpSheet, []);
  useEffect(() => {
    if (sheet === null) return;
    Keyboard.dismiss();
    // The sheet would cover a screen that an alert opens. Only a failure is worth that.
    if (sheet.failure === null) return navigationRef.addListener('state', closeHelpSheet);
  }, [sheet]);

  if (sheet === null) return null;
  const { id, origin, failure } = sheet;
  return (
    <BottomSheet
      key={id}
      title={t('call.action.callForHelp')}
      onClose={closeHelpSheet}
      // It opens from inside other sheets, above which iOS shows no second Modal.
      Overlay={Platform.OS === 'ios' ? AlertOverlay : undefined}
    >
      {failure && (
        <Banner
          tone="emergency"
          filled
          size="large"
          title={t('help.notSent')}
          message={describeError(t, failure.error)}
          action={{
            label: t('common.retry'),
            onPress: () => sendAndOpenHelpRequest(failure.draft),
          }}
        />
      )}
      <HelpForm origin={origin} />
    </BottomSheet>
  );
}
