import type {Request} from 'express';
import {z} from 'zod';
import type {ActivitySource, ApiKey} from '../../../lib/Domain/documents';
import {hashSecret} from '../../../lib/Domain/secrets';
import {requirePro} from '../apiKeys/requirePro';
import type {CallerContext} from '../core/caller';
import {getCollections} from '../core/collections';
import type {Dependencies} from '../core/dependencies';
import {parseInput} from '../core/validation';
import {HttpError} from '../http/httpError';
import {countRequest} from './rateLimit';

export interface ApiContext extends CallerContext {
  /** Requests with the same scope and Idempotency-Key are one operation. */
  idempotencyScope: string;
}

const SOURCE_HEADER = 'X-Countalong-Source';
const sourceSchema = z.object({
  [SOURCE_HEADER]: z
    .enum(['widget', 'shortcut'], {error: 'must be widget or shortcut'})
    .optional(),
});

function createKeyError(message: string): HttpError {
  return new HttpError('invalid_api_key', message, {
    'WWW-Authenticate': 'Bearer',
  });
}

function getSource({kind}: ApiKey, request: Request): ActivitySource {
  const headers = {[SOURCE_HEADER]: request.get(SOURCE_HEADER)};
  const source = parseInput(sourceSchema, headers)[SOURCE_HEADER];
  return kind === 'phone' && source ? source : 'api';
}

/** Requires a valid key of a Pro device, within its rate limit. Nothing is cached, so revocation is immediate. */
export async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
): Promise<ApiContext> {
  const secret = /^Bearer +(\S+)$/i.exec(
    request.get('Authorization') ?? '',
  )?.[1];
  if (!secret) {
    throw createKeyError(
      'the request needs the header "Authorization: Bearer KEY"',
    );
  }

  const {apiKeys, devices} = getCollections(dependencies.firestore);
  const matches = await apiKeys.where('hash', '==', hashSecret(secret)).get();
  const key = matches.docs[0]?.data();
  const device = key && (await devices.doc(key.deviceId).get()).data();
  if (key?.revokedAt !== null || device?.deletedAt !== null) {
    throw createKeyError('the API key is unknown or revoked');
  }
  requirePro(device);
  await countRequest(dependencies, key.id);

  const caller = {
    deviceId: device.id,
    sessionVersion: device.sessionVersion,
    source: getSource(key, request),
  };
  // A phone's key can be replaced between a widget's request and its retry.
  const idempotencyScope = key.kind === 'phone' ? device.id : key.id;
  return {...dependencies, caller, idempotencyScope};
}
