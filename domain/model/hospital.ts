import * as v from 'valibot';
import { LANGUAGES } from '../languages';
import { REASON_KEYS } from './call';
import { stepSettingsSchema } from './chain';
import { dateSchema } from './document';

export const DATA_FORMAT_VERSION = 2;

export const MIN_LOG_RETENTION_DAYS = 90;
export const MAX_LOG_RETENTION_DAYS = 2555;

const DEFAULT_TARGETS = { regularTargetSeconds: 300, emergencyTargetSeconds: 60 };

const alertSettingsSchema = v.object({
  longWaitSeconds: v.number(),
  emergencyArrivalSeconds: v.number(),
  regularArrivalSeconds: v.number(),
  retentionDays: v.number(),
  /** Data format 1 kept the log forever, so its hospitals lose no entry until they choose to. */
  logRetentionDays: v.optional(v.number(), MAX_LOG_RETENTION_DAYS),
  /** The times to arrive that reports compare with. They change no alert. */
  regularTargetSeconds: v.optional(v.number(), DEFAULT_TARGETS.regularTargetSeconds),
  emergencyTargetSeconds: v.optional(v.number(), DEFAULT_TARGETS.emergencyTargetSeconds),
});
export type AlertSettings = v.InferOutput<typeof alertSettingsSchema>;

export const DEFAULT_ALERT_SETTINGS: AlertSettings = {
  longWaitSeconds: 300,
  emergencyArrivalSeconds: 120,
  regularArrivalSeconds: 300,
  retentionDays: 30,
  logRetentionDays: 365,
  ...DEFAULT_TARGETS,
};

export const hospitalSchema = v.object({
  id: v.string(),
  name: v.string(),
  code: v.string(),
  defaultLang: v.picklist(LANGUAGES),
  /** IANA name, such as Europe/London. */
  timeZone: v.string(),
  stationPhone: v.nullable(v.string()),
  alertSettings: alertSettingsSchema,
  /** When QR sheets were first printed, which completes a step of the set-up guide. */
  sheetsPrintedAt: v.nullable(dateSchema),
  /** Set by the operator. A suspended hospital takes no call, sign-in or other operation. */
  isSuspended: v.optional(v.boolean(), false),
  /** False from an administrator's leaving until another one creates a new code. */
  hasRecoveryCode: v.optional(v.boolean(), true),
  dataFormatVersion: v.number(),
  createdAt: dateSchema,
});
export type Hospital = v.InferOutput<typeof hospitalSchema>;

/** Null selects the hospital's chain, and so does an invalid value, which must not block calls. */
const ownChainSchema = v.fallback(
  v.nullable(v.pipe(v.array(stepSettingsSchema), v.nonEmpty())),
  null,
);

export const departmentSchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  name: v.string(),
  /** Overrides the hospital's number. */
  stationPhone: v.nullable(v.string()),
  /** The rooms of an inactive department take no calls. */
  active: v.boolean(),
  chains: v.optional(v.object({ emergency: ownChainSchema, regular: ownChainSchema }), () => ({
    emergency: null,
    regular: null,
  })),
  /** The role that a regular call with this reason rings first. */
  reasonRoleIds: v.optional(v.record(v.picklist(REASON_KEYS), v.string()), () => ({})),
  /** Set by a manager's first assignment of beds. */
  isPresetOffered: v.optional(v.boolean(), false),
  /** Incremented with each change of its rooms, so that members who cannot read rooms list them again. */
  roomsVersion: v.optional(v.number(), 0),
});
export type Department = v.InferOutput<typeof departmentSchema>;

export const INITIAL_DEPARTMENT_FIELDS = {
  active: true,
  chains: { emergency: null, regular: null },
  reasonRoleIds: {},
  isPresetOffered: false,
  roomsVersion: 0,
} satisfies Partial<Department>;

/** One call point: a bed or a bathroom. */
export const roomSchema = v.object({
  id: v.string(),
  departmentId: v.string(),
  label: v.string(),
  roomCode: v.string(),
  active: v.boolean(),
  /** The last passed test of the current `roomCode`. */
  lastTest: v.optional(v.nullable(v.object({ at: dateSchema, testerName: v.string() })), null),
});
export type Room = v.InferOutput<typeof roomSchema>;

/** Stored under the hospital code. */
export const hospitalCodeEntrySchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
});

/** Stored under the room code. */
export const roomCodeEntrySchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  roomId: v.string(),
});
export type RoomCodeEntry = v.InferOutput<typeof roomCodeEntrySchema>;
