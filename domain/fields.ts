import { z } from 'zod';
import { HOSPITAL_CODE_LENGTH, isValidCode, normalizeCode } from './codes';
import { LANGUAGES } from './languages';
import {
  MAX_DEPARTMENTS_PER_MEMBER,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits';
import { toAsciiDigits } from './text';

// Forms and server share these schemas. Each message is a key under `validation` in the catalogs.

/** Firestore reserves ids that start and end with two underscores. */
export const idSchema = z.string('required').regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'required');

/** Chosen by the sender and repeated by its retries. */
export const idempotencyKeySchema = z.string().regex(/^[\w-]{8,64}$/);

/** For an operation that creates a document. Each request without a key creates another. */
export const creationFields = { idempotencyKey: idempotencyKeySchema.optional() };

export const expectedValuesSchema = z.record(z.string(), z.unknown()).default({});

/** The request schema of an `Edit`. A field without an `expected` value is written unconditionally. */
export function createEditSchema<Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>) {
  return z.strictObject(fields.shape).partial().extend({ expected: expectedValuesSchema });
}

export const languageSchema = z.enum(LANGUAGES, 'required');

export const nameSchema = z
  .string('required')
  .trim()
  .min(1, 'required')
  .max(MAX_NAME_LENGTH, 'tooLong');

export const staffLoginSchema = z
  .string('required')
  .trim()
  .toLowerCase()
  .normalize()
  .min(1, 'required')
  .max(40, 'tooLong')
  .regex(/^[\p{L}\p{N}][\p{L}\p{M}\p{N}._@-]*$/u, 'loginCharacters');

export const newPasswordSchema = z
  .string('required')
  .min(MIN_PASSWORD_LENGTH, 'passwordTooShort')
  .max(MAX_PASSWORD_LENGTH, 'tooLong');

export const enteredPasswordSchema = z
  .string('required')
  .min(1, 'required')
  .max(MAX_PASSWORD_LENGTH, 'tooLong');

export const PIN_LENGTH = 4;
export const pinSchema = z
  .string('required')
  .regex(/^\d+$/, 'pinFormat')
  .length(PIN_LENGTH, 'pinFormat');

export const hospitalCodeSchema = z
  .string('required')
  .max(40, 'hospitalCodeFormat')
  .overwrite(normalizeCode)
  .min(1, 'required')
  .refine((code) => isValidCode(code, HOSPITAL_CODE_LENGTH), 'hospitalCodeFormat');

/** Empty if there is no number. It can have an extension, and further numbers after a slash. */
export const phoneSchema = z
  .string()
  // A number that is copied from a contact card comes with invisible direction marks.
  .overwrite((text) => toAsciiDigits(text.normalize('NFKC').replace(/\p{Cf}/gu, '')))
  .trim()
  .max(50, 'tooLong')
  .regex(/^(?:(?=.*\d)(?:[\d\s().+#*,/\p{Pd}]|x|ext)+)?$/iu, 'phoneFormat');

export const departmentIdsSchema = z
  .array(idSchema)
  .max(MAX_DEPARTMENTS_PER_MEMBER, 'tooManyDepartments')
  .overwrite((ids) => [...new Set(ids)]);

export const emptyInputSchema = z.strictObject({});

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** An IANA name. The pattern excludes offsets such as +02:00, which ignore daylight saving time. */
export const timeZoneSchema = z
  .string('required')
  .regex(/^[A-Za-z][\w/+-]{0,63}$/, 'required')
  .refine(isTimeZone, 'required');
