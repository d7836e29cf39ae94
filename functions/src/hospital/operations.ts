import { hospitalSchemas, type HospitalResults } from '../../../domain/requests/hospital';
import type { StaffContext } from '../core/authorization';
import { defineOperations } from '../core/operations';
import { deleteDepartment } from './deleteDepartment';
import { createDepartment, updateDepartment } from './departments';
import { importRooms } from './importRooms';
import { createRoom, deleteRoom, replaceRoomCode, updateRoom } from './rooms';
import { saveChain } from './saveChain';
import { recordSheetsPrinted, updateAlertSettings, updateHospital } from './settings';

export const hospitalOperations = defineOperations<
  typeof hospitalSchemas,
  HospitalResults,
  StaffContext
>(hospitalSchemas, {
  updateHospital,
  updateAlertSettings,
  recordSheetsPrinted,
  createDepartment,
  updateDepartment,
  deleteDepartment,
  createRoom,
  updateRoom,
  deleteRoom,
  replaceRoomCode,
  importRooms,
  saveChain,
});
