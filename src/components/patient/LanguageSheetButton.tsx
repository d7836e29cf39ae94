import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../common/BottomSheet';
import { LanguageButton } from './LanguageButton';
import { LanguageGrid } from './LanguageGrid';

/** Chooses the device's language on the screens before a room or a sign-in. */
export function LanguageSheetButton() {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <>
      <LanguageButton onPress={() => setIsSheetVisible(true)} />
      <BottomSheet visible={isSheetVisible} title={t('common.language')} onClose={closeSheet}>
        <LanguageGrid onChosen={closeSheet} />
      </BottomSheet>
    </>
  );
}
