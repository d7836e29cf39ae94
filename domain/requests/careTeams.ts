import { z } from 'zod';
import type { PreviewAlert } from '../calls/chainPreview';
import { expectedValuesSchema, emptyInputSchema, idSchema } from '../fields';
import { REASON_KEYS } from '../model/call';
import { CHAIN_PRESETS, CHAIN_TYPES } from '../model/chain';
import { chainInputSchema } from './hospital';

export const BREAK_MINUTES = [15, 30] as const;
export type BreakMinutes = (typeof BREAK_MINUTES)[number];

const MAX_ROOMS_PER_PERSON = 1000;
const MAX_PEOPLE_PER_SAVE = 100;

const assignmentSchema = z.strictObject({
  staffId: idSchema,
  roomIds: z.array(idSchema).max(MAX_ROOMS_PER_PERSON),
});

function hasNoDuplicates(ids: string[]): boolean {
  return new Set(ids).size === ids.length;
}

const assignmentListSchema = z
  .array(assignmentSchema)
  .min(1)
  .max(MAX_PEOPLE_PER_SAVE)
  .refine((assignments) => hasNoDuplicates(assignments.map(({ staffId }) => staffId)))
  .refine((assignments) => hasNoDuplicates(assignments.flatMap(({ roomIds }) => roomIds)));

export const careTeamSchemas = {
  // The person themselves or a manager of the department, on their own device or with a PIN.
  /** Sets these people's beds in one commit, and takes them from whoever had them. */
  saveAssignments: z.strictObject({ departmentId: idSchema, assignments: assignmentListSchema }),

  // A manager of the department, on their own device or with a PIN.
  /** Replaces the department's regular chain. */
  applyChainPreset: z.strictObject({
    departmentId: idSchema,
    preset: z.enum(CHAIN_PRESETS),
    expected: expectedValuesSchema,
  }),
  /** A null `roleId` leaves the reason to the chain's first step. */
  setReasonRole: z.strictObject({
    departmentId: idSchema,
    reasonKey: z.enum(REASON_KEYS),
    roleId: idSchema.nullable(),
    expected: expectedValuesSchema,
  }),
  /** Whom an unanswered call from the room would ring, if `steps` and `reasonRoleId` were saved. */
  previewChain: z.strictObject({
    roomId: idSchema,
    callType: z.enum(CHAIN_TYPES),
    reasonKey: z.enum(REASON_KEYS),
    reasonRoleId: idSchema.nullable(),
    steps: chainInputSchema,
  }),

  // Staff, on their own device or with a PIN.
  startBreak: z.strictObject({ minutes: z.literal(BREAK_MINUTES) }),
  endBreak: emptyInputSchema,
};

export type CareTeamInput<Name extends keyof typeof careTeamSchemas> = z.output<
  (typeof careTeamSchemas)[Name]
>;

export interface AssignmentResult {
  /** True once: for a manager's first assignment in a department whose chain ignores assignments. */
  shouldOfferPreset: boolean;
}

export interface CareTeamResults {
  saveAssignments: AssignmentResult;
  previewChain: { alerts: PreviewAlert[] };
}

export type CareTeamErrorCode =
  /** With `name`. */
  'staff_not_on_shift' | 'rooms_changed';
