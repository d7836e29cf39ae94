import { z } from 'zod';
import {
  createEditSchema,
  creationFields,
  emptyInputSchema,
  idSchema,
  languageSchema,
  nameSchema,
  phoneSchema,
  timeZoneSchema,
} from '../fields';
import { MAX_ROOM_LABEL_LENGTH } from '../limits';
import { BUILT_IN_TARGETS, CHAIN_TYPES } from '../model/chain';
import { MAX_LOG_RETENTION_DAYS, MIN_LOG_RETENTION_DAYS } from '../model/hospital';
import { normalizeLabel, hasInvalidCharacters, MAX_IMPORT_ROW_COUNT } from '../rooms/labels';

export const MAX_STEP_SECONDS = 3600;
const MIN_REPEAT_SECONDS = 10;
export const MAX_STEP_COUNT = 10;
const MAX_TARGETS_PER_STEP = 30;

function createIntegerSchema(minimum: number, maximum: number, message: string) {
  return z.int(message).min(minimum, message).max(maximum, message);
}

const departmentNameSchema = z
  .string('required')
  .overwrite(normalizeLabel)
  .refine((name) => !hasInvalidCharacters(name), 'unreadableCharacters')
  .pipe(nameSchema);

const roomLabelSchema = z
  .string('required')
  .overwrite(normalizeLabel)
  .min(1, 'required')
  .max(MAX_ROOM_LABEL_LENGTH, 'tooLong')
  .refine((label) => !hasInvalidCharacters(label), 'unreadableCharacters');

const waitSecondsSchema = createIntegerSchema(60, 3600, 'waitMinutesRange');

const logRetentionDaysSchema = createIntegerSchema(
  MIN_LOG_RETENTION_DAYS,
  MAX_LOG_RETENTION_DAYS,
  'logRetentionDaysRange',
);

const chainTargetSchema = z.union([
  z.enum(BUILT_IN_TARGETS),
  z.templateLiteral(['role:', idSchema]),
]);

export const stepSettingsInputSchema = z.strictObject({
  afterSeconds: createIntegerSchema(0, MAX_STEP_SECONDS, 'stepSecondsRange'),
  targets: z
    .array(chainTargetSchema)
    .min(1, 'targetRequired')
    .max(MAX_TARGETS_PER_STEP, 'tooLong')
    .overwrite((targets) => [...new Set(targets)]),
  loud: z.boolean(),
  repeatEverySeconds: createIntegerSchema(
    MIN_REPEAT_SECONDS,
    MAX_STEP_SECONDS,
    'repeatSecondsRange',
  ).nullable(),
});

export const chainInputSchema = z
  .array(stepSettingsInputSchema)
  .max(MAX_STEP_COUNT, 'tooLong')
  .refine((steps) => steps[0]?.afterSeconds === 0, 'firstStepAtOnce')
  .refine(
    (steps) =>
      steps.every((step, index) => step.afterSeconds > (steps[index - 1]?.afterSeconds ?? -1)),
    'stepTimeTaken',
  );

export const hospitalFieldsSchema = z.strictObject({
  name: nameSchema,
  defaultLang: languageSchema,
  timeZone: timeZoneSchema,
  stationPhone: phoneSchema,
});

export const alertSettingsFieldsSchema = z.strictObject({
  longWaitSeconds: waitSecondsSchema,
  emergencyArrivalSeconds: waitSecondsSchema,
  regularArrivalSeconds: waitSecondsSchema,
  emergencyTargetSeconds: waitSecondsSchema,
  regularTargetSeconds: waitSecondsSchema,
  retentionDays: createIntegerSchema(7, 90, 'retentionDaysRange'),
  logRetentionDays: logRetentionDaysSchema,
});

export const departmentFieldsSchema = z.strictObject({
  name: departmentNameSchema,
  stationPhone: phoneSchema,
  active: z.boolean(),
});

export const roomFieldsSchema = z.strictObject({
  departmentId: idSchema,
  label: roomLabelSchema,
  active: z.boolean(),
});

export const hospitalSchemas = {
  updateHospital: createEditSchema(hospitalFieldsSchema),
  updateAlertSettings: createEditSchema(alertSettingsFieldsSchema),
  recordSheetsPrinted: emptyInputSchema,

  createDepartment: departmentFieldsSchema.omit({ active: true }).extend(creationFields),
  updateDepartment: createEditSchema(departmentFieldsSchema).extend({ departmentId: idSchema }),
  deleteDepartment: z.strictObject({ departmentId: idSchema }),

  createRoom: roomFieldsSchema.omit({ active: true }).extend(creationFields),
  updateRoom: createEditSchema(roomFieldsSchema).extend({ roomId: idSchema }),
  deleteRoom: z.strictObject({ roomId: idSchema }),
  replaceRoomCode: z.strictObject({ roomId: idSchema }),
  /** Creates the rooms and departments that do not exist yet, and changes no other. */
  importRooms: z.strictObject({
    rows: z
      .array(z.strictObject({ departmentName: departmentNameSchema, label: roomLabelSchema }))
      .min(1)
      .max(MAX_IMPORT_ROW_COUNT),
  }),

  /** Without `departmentId`, the hospital's chain. Null `steps` make a department use that one. */
  saveChain: createEditSchema(z.object({ steps: chainInputSchema.nullable() }))
    .extend({ callType: z.enum(CHAIN_TYPES), departmentId: idSchema.nullable().default(null) })
    .refine(({ departmentId, steps }) => departmentId !== null || steps !== null),
};

export type HospitalInput<Name extends keyof typeof hospitalSchemas> = z.output<
  (typeof hospitalSchemas)[Name]
>;

export interface HospitalResults {
  createDepartment: { departmentId: string };
  createRoom: { roomId: string };
  importRooms: { createdRoomCount: number };
}

export type HospitalErrorCode =
  | 'department_name_taken'
  | 'room_label_taken'
  | 'phone_invalid'
  | 'has_open_calls'
  | 'hospital_suspended'
  /** With `name`. */
  | 'staff_not_in_department';
