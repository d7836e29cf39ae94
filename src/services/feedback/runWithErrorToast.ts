import { hasErrorCode } from '../../../domain/errors';
import { describeError } from '../../i18n/labels';
import { i18n } from '../../i18n/language';
import { requestConfirmation, type ConfirmationOptions } from './confirmation';
import { showToast } from './toast';

/** Shows the reason if `action` fails, and resolves to whether it succeeded. */
export async function runWithErrorToast(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    // `pin_required` means that the user dismissed "Who are you?".
    if (!hasErrorCode(error, 'pin_required')) showToast(describeError(i18n.t, error), 'emergency');
    return false;
  }
}

/** Runs `action` if the user confirms it, and resolves to whether it ran and succeeded. */
export async function runDestructiveAction(
  action: () => Promise<unknown>,
  confirmation: ConfirmationOptions,
): Promise<boolean> {
  const isConfirmed = await requestConfirmation({ ...confirmation, destructive: true });
  return isConfirmed && runWithErrorToast(action);
}
