import { usePreventRemove } from '@react-navigation/native';
import {
  requestConfirmation,
  type ConfirmationOptions,
} from '../../services/feedback/confirmation';
import { useUnloadWarning } from '../useUnloadWarning';
import { confirmDiscard } from '../../services/feedback/confirmDiscard';
import { useAppNavigation } from './useAppNavigation';

/** Asks before the screen is left by any means. The default question is about unsaved changes. */
export function useLeaveConfirmation(isEnabled: boolean, options?: ConfirmationOptions): void {
  const navigation = useAppNavigation();

  useUnloadWarning(isEnabled);
  usePreventRemove(isEnabled, async ({ data }) => {
    const isConfirmed = await (options
      ? requestConfirmation({ destructive: true, ...options })
      : confirmDiscard());
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
