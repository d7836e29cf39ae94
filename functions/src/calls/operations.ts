import { callSchemas, type CallResults } from '../../../domain/requests/calls';
import { acknowledgeAlerts, acknowledgeCalls } from '../alerts/acknowledgements';
import { registerDevice, sendTestAlert, unregisterDevice } from '../alerts/devices';
import { defineOperations } from '../core/operations';
import { endStaffShift, setShift } from '../shifts/setShift';
import { createCall } from './createCall';
import { enterCall } from './enterCall';
import { cancelOwnCall, reportFeelingWorse, withdrawCallRequest } from './patientActions';
import { dismissRefusedCall } from './refusedCalls';
import { createPatientToken, getRoom } from './rooms';
import {
  acceptCall,
  changeCallStatus,
  declineCalls,
  handOverCall,
  offerCall,
} from './staffActions';

export const callOperations = defineOperations<typeof callSchemas, CallResults>(callSchemas, {
  getRoom,
  createPatientToken,
  // Every response carries the server's time.
  getServerTime: () => Promise.resolve(),
  createCall,
  withdrawCallRequest,
  reportFeelingWorse,
  cancelOwnCall,
  enterCall,
  acceptCall,
  declineCalls,
  dismissRefusedCall,
  changeCallStatus,
  handOverCall,
  offerCall,
  acknowledgeCalls,
  registerDevice,
  unregisterDevice,
  acknowledgeAlerts,
  sendTestAlert,
  setShift,
  endStaffShift,
});
