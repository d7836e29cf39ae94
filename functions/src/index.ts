import { createFunctions } from './createFunctions';
import { createProductionDependencies } from './productionDependencies';

export const {
  handleCallRequest,
  handleAccountRequest,
  handleAdminRequest,
  handleTranslationRequest,
  logCallStatus,
  escalateOnEvenMinutes,
  escalateOnOddMinutes,
  applyShiftSchedules,
  purgeExpiredData,
} = createFunctions(createProductionDependencies());
