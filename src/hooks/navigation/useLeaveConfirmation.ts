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
    // Only `returnToBoard` sends this action, and an unattended board cannot wait for an answer.
    if (data.action.type === 'POP_TO_TOP') return navigation.dispatch(data.action);
    const isConfirmed = await (options
      ? requestConfirmation({ destructive: true, ...options })
      : confirmDiscard());
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
