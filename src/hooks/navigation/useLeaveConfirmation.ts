import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  requestConfirmation,
  type ConfirmationOptions,
} from '../../services/feedback/confirmation';
import { useUnloadWarning } from '../useUnloadWarning';
import { useAppNavigation } from './useAppNavigation';

/** Asks before the screen is left by any means. The default question is about unsaved changes. */
export function useLeaveConfirmation(isEnabled: boolean, options?: ConfirmationOptions): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  useUnloadWarning(isEnabled);
  usePreventRemove(isEnabled, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      destructive: true,
      ...(options ?? {
        title: t('components.discard.title'),
        confirmLabel: t('components.discard.confirm'),
        cancelLabel: t('components.discard.cancel'),
      }),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
