import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { requestConfirmation } from '../common/confirmation';

/** Asks before the screen closes with unsaved changes, however the user leaves it. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('components.discard.title'),
      confirmLabel: t('components.discard.confirm'),
      cancelLabel: t('components.discard.cancel'),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
