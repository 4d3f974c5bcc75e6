/** Schemas of single fields. Messages complete the sentence "<field> …". */
import {IANAZone} from 'luxon';
import {z} from 'zod';
import {INVITE_TOKEN_PATTERN} from './inviteLink';
import {MAX_VALUE, MAX_YEAR, MIN_YEAR} from './limits';
import {findNameProblem, normalizeName} from './names';

export function createIntegerSchema(min: number, max: number) {
  return z
    .number({
      error: ({input}) =>
        `must be an integer from ${min} to ${max}, received ${
          typeof input === 'number' ? input : typeof input
        }`,
    })
    .int()
    .min(min)
    .max(max);
}

export function createNameSchema(maxLength: number) {
  return z
    .string()
    .overwrite(normalizeName)
    .refine(name => findNameProblem(name, maxLength) === null, {
      error: `must have 1 to ${maxLength} code points and no control characters`,
    });
}

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

const YEAR_ERROR = `must have a year from ${MIN_YEAR} to ${MAX_YEAR}`;

export const valueSchema = createIntegerSchema(-MAX_VALUE, MAX_VALUE);
export const deltaSchema = valueSchema.refine(delta => delta !== 0, {
  error: 'must not be 0',
});
export const versionSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

/** Excludes `_`, which joins IDs into document IDs, and `/`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/, {
  error: 'must have 1 to 128 letters, digits or hyphens',
});

export const calendarDateSchema = z.iso
  .date({error: 'must be a calendar date such as 2026-10-16'})
  .refine(hasSupportedYear, {error: YEAR_ERROR});

export const localDateTimeSchema = z.iso
  .datetime({
    local: true,
    precision: -1,
    error: 'must be a local time such as 2027-06-12T15:00',
  })
  .length(16)
  .refine(hasSupportedYear, {error: YEAR_ERROR});

const TIME_ZONE_ERROR = 'must be an IANA time zone such as Europe/Lisbon';
export const timeZoneSchema = z
  .string()
  .regex(/^[A-Za-z][\w+\-/]{1,63}$/, {error: TIME_ZONE_ERROR, abort: true})
  .refine(name => IANAZone.isValidZone(name), {error: TIME_ZONE_ERROR});

export const secretHashSchema = z.string().regex(/^[0-9a-f]{64}$/, {
  error: 'must be 64 lower-case hexadecimal digits',
});

export const inviteTokenSchema = z.string().regex(INVITE_TOKEN_PATTERN, {
  error: 'must be 22 URL-safe characters',
});
