import { scheduleSchemas } from '../../../domain/requests/shifts';
import { defineOperations } from '../core/operations';
import { saveSchedule } from './saveSchedule';
import { importRoster, saveScheduleDay } from './saveScheduleDays';

export const scheduleOperations = defineOperations<typeof scheduleSchemas, object>(
  scheduleSchemas,
  { saveSchedule, saveScheduleDay, importRoster },
);
