import { RequestError } from '../../../domain/errors';
import { callSchemas, type CallResults } from '../../../domain/requests/calls';
import { acknowledgeAlert, acknowledgeCalls } from '../alerts/acknowledgements';
import { registerDevice, sendTestAlert, unregisterDevice } from '../alerts/devices';
import { requireStaff } from '../core/authorization';
import { defineOperations, type RequestContext } from '../core/operations';
import { skipDueBoundaries } from '../shifts/boundaries';
import { changeShift } from './changeShift';
import { createCall } from './createCall';
import { answerHelpRequest, closeHelpRequest, requestHelp } from './helpRequests';
import { cancelOwnCall, reportFeelingWorse, withdrawCallRequest } from './patientActions';
import { createPatientToken, getRoom } from './rooms';
import { acceptCall, acceptUrgentAlert, changeCallStatus, handOverCall } from './staffActions';

async function setShift(requestContext: RequestContext, { onShift }: { onShift: boolean }) {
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

export const callOperations = defineOperations<typeof callSchemas, CallResults>(callSchemas, {
  getRoom,
  createPatientToken,
  // Every response carries the server's time.
  getServerTime: () => Promise.resolve(),
  createCall,
  withdrawCallRequest,
  reportFeelingWorse,
  cancelOwnCall,
  acceptCall,
  acceptUrgentAlert,
  changeCallStatus,
  handOverCall,
  requestHelp,
  answerHelpRequest,
  closeHelpRequest,
  acknowledgeCalls,
  registerDevice,
  unregisterDevice,
  acknowledgeAlert,
  sendTestAlert,
  setShift,
});
