import { hospitalSchemas, type HospitalResults } from '../../../domain/requests/hospital';
import { defineOperations } from '../core/operations';
import type { StaffContext } from '../core/authorization';

export const hospitalOperations = defineOperations<
  typeof hospitalSchemas,
  HospitalResults,
  StaffContext
>(hospitalSchemas, {});
