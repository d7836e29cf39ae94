import { RequestError } from '../../../domain/errors';
import { requireStaff } from '../core/authorization';
import type { RequestContext } from '../core/operations';
import { skipDueBoundaries } from './boundaries';
import { changeShift } from './changeShift';

export async function setShift(requestContext: RequestContext, { onShift }: { onShift: boolean }) {
  const context = await requireStaff(requestContext);
  const { hospitalId, staff } = context;
  await skipDueBoundaries(context, staff.id);
  const change = { hospitalId, staffId: staff.id, onShift, actor: staff };
  if ((await changeShift(context, change)) === 'notifications_required') {
    throw new RequestError(
      'notifications_required',
      `Staff member ${staff.id} has no device with notification permission`,
    );
  }
}
