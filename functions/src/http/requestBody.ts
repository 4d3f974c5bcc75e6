import type {Request} from 'express';
import type {z} from 'zod';
import {createFieldError} from '../core/errors';
import {parseInput} from '../core/validation';

/** Cloud Functions reads the body before the handler runs, and keeps its bytes in `rawBody`. */
export function getRawBody(request: Request & {rawBody?: Buffer}): Buffer {
  return request.rawBody ?? Buffer.alloc(0);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createFieldError('body', `must be JSON: ${(error as Error).message}`);
  }
}

/**
 * Reads JSON whatever the Content-Type is, since `curl -d` labels it as a form.
 * An empty body counts as `{}`.
 */
export function parseBody<Schema extends z.ZodType>(
  schema: Schema,
  request: Request,
): z.output<Schema> {
  const text = getRawBody(request).toString().trim();
  return parseInput(schema, text ? parseJson(text) : {});
}
