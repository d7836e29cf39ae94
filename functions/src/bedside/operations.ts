import {
  bedsideCallSchemas,
  bedsideSchemas,
  type BedsideResults,
} from '../../../domain/requests/bedside';
import { defineOperations } from '../core/operations';
import { createBedsideDevice, leaveBedsideMode, revokeBedsideDevice } from './binding';
import { checkInBedsideDevice } from './checkIn';

export const bedsideOperations = defineOperations<typeof bedsideSchemas, BedsideResults>(
  bedsideSchemas,
  { createBedsideDevice, leaveBedsideMode, revokeBedsideDevice },
);

export const bedsideCallOperations = defineOperations<typeof bedsideCallSchemas, BedsideResults>(
  bedsideCallSchemas,
  { checkInBedsideDevice },
);
