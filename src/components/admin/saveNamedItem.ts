import { hasErrorCode } from '../../../domain/errors';
import { runWithErrorToast } from '../common/runWithErrorToast';

/** Runs `save`. A name that is in use is reported at its field, and other failures in a toast. */
export async function saveNamedItem(
  save: () => Promise<void>,
  setNameError: (error: { message: string }) => void,
): Promise<void> {
  await runWithErrorToast(async () => {
    try {
      await save();
    } catch (error) {
      if (!hasErrorCode(error, 'department_name_taken', 'room_label_taken')) throw error;
      setNameError({ message: 'nameTaken' });
    }
  });
}
