import { OPEN_STATUSES } from '../../../domain/calls/status';
import { RequestError } from '../../../domain/errors';
import { readQuery, type HospitalCollections } from '../core/collections';

export async function requireNoOpenCalls(
  { calls }: HospitalCollections,
  field: 'roomId' | 'departmentId',
  id: string,
): Promise<void> {
  const [call] = await readQuery(
    calls.where(field, '==', id).where('status', 'in', OPEN_STATUSES).limit(1),
  );
  if (call !== undefined) {
    throw new RequestError('has_open_calls', `Call ${call.id} with ${field} ${id} is open`);
  }
}
