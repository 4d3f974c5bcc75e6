/** Adapts HTTP requests to the app's own write path. */
import type {Request} from 'express';
import {createUuid} from '../../../lib/Domain/random';
import {hashSecret} from '../../../lib/Domain/secrets';
import {parseInput} from '../core/validation';
import {changeCounter} from '../counters/changeCounter';
import {resetCounter} from '../counters/resetCounter';
import {setCounter} from '../counters/setCounter';
import {parseBody} from '../http/requestBody';
import type {ApiContext} from './authenticateRequest';
import {
  changeBodySchema,
  counterPathSchema,
  IDEMPOTENCY_HEADER,
  idempotencySchema,
  resetBodySchema,
  setBodySchema,
} from './requestSchemas';

function parseOperation({idempotencyScope}: ApiContext, request: Request) {
  const {counterId} = parseInput(counterPathSchema, request.params);
  const headers = {[IDEMPOTENCY_HEADER]: request.get(IDEMPOTENCY_HEADER)};
  const idempotencyKey = parseInput(idempotencySchema, headers)[
    IDEMPOTENCY_HEADER
  ];
  const opId = idempotencyKey
    ? hashSecret(`${idempotencyScope}:${idempotencyKey}`)
    : createUuid();
  return {counterId, opId};
}

export async function postChange(context: ApiContext, request: Request) {
  const {counterId, opId} = parseOperation(context, request);
  const {delta} = parseBody(changeBodySchema, request);
  const {value, version, isClamped} = await changeCounter(context, {
    counterId,
    operations: [{opId, delta}],
  });
  return {value, version, isClamped};
}

export function putValue(context: ApiContext, request: Request) {
  return setCounter(context, {
    ...parseOperation(context, request),
    ...parseBody(setBodySchema, request),
  });
}

export function postReset(context: ApiContext, request: Request) {
  return resetCounter(context, {
    ...parseOperation(context, request),
    ...parseBody(resetBodySchema, request),
  });
}
