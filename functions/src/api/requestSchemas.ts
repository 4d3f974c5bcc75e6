import {z} from 'zod';
import {
  calendarDateSchema,
  deltaSchema,
  idSchema,
  timeZoneSchema,
  valueSchema,
  versionSchema,
} from '../../../lib/Domain/fieldSchemas';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

const limit = z.coerce
  .number({error: `must be an integer from 1 to ${MAX_PAGE_SIZE}`})
  .int()
  .min(1)
  .max(MAX_PAGE_SIZE)
  .default(DEFAULT_PAGE_SIZE);

function createCursorSchema(pattern: RegExp) {
  return z
    .string({error: 'must be the nextCursor of an earlier response'})
    .regex(pattern)
    .optional();
}

export const counterPathSchema = z.object({counterId: idSchema});

export const counterQuerySchema = z.object({
  timeZone: timeZoneSchema.optional(),
});
/** The cursor is the last counter's ID. */
export const counterListQuerySchema = counterQuerySchema.extend({
  limit,
  cursor: createCursorSchema(/^[A-Za-z0-9-]{1,128}$/),
});
/** The cursor is the last entry's `at.version.id`. */
export const activityQuerySchema = z.object({
  limit,
  cursor: createCursorSchema(/^\d{1,15}\.\d{1,15}\.[A-Za-z0-9-][\w-]{1,300}$/),
});

// Strict, so that a misspelt expectedVersion cannot make a reset unconditional.
export const changeBodySchema = z.strictObject({delta: deltaSchema});
export const setBodySchema = z.strictObject({
  value: valueSchema,
  expectedVersion: versionSchema,
});
export const resetBodySchema = z.strictObject({
  expectedVersion: versionSchema.optional(),
  localDate: calendarDateSchema.optional(),
});

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';
export const idempotencySchema = z.object({
  [IDEMPOTENCY_HEADER]: z
    .string({error: 'must have 1 to 255 printable ASCII characters'})
    .regex(/^[ -~]{1,255}$/)
    .optional(),
});
