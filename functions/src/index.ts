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
  updateReportTotals,
  purgeExpiredData,
} = createFunctions(createProductionDependencies());
