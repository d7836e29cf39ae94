import { createFunctions } from './createFunctions';
import { createProductionDependencies } from './productionDependencies';

export const {
  handleCallRequest,
  handleAccountRequest,
  handleAdminRequest,
  logCallStatus,
  escalateOnEvenMinutes,
  escalateOnOddMinutes,
  applyShiftSchedules,
  purgeExpiredData,
} = createFunctions(createProductionDependencies());
