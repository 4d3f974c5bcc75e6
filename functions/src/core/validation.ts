import type {z} from 'zod';
import {createFieldError} from './errors';

/** Throws `invalid_argument` naming the first invalid field, as in `operations.0.delta`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const {path = [], message = ''} = result.error.issues[0] ?? {};
  throw createFieldError(
    path.join('.') || 'request',
    message.startsWith('must') ? message : `is invalid: ${message}`,
  );
}
