import type {ErrorRequestHandler} from 'express';
import {RequestError} from '../core/errors';
import {logError, type Logger} from '../core/logging';

/** The reasons that no callable shares, with their HTTP statuses. */
const HTTP_STATUSES = {
  invalid_api_key: 401,
  https_required: 403,
  route_not_found: 404,
  method_not_allowed: 405,
  request_too_large: 413,
  rate_limit_exceeded: 429,
  internal: 500,
};

/** An expected refusal of an HTTP request. */
export class HttpError extends Error {
  constructor(
    readonly reason: keyof typeof HTTP_STATUSES,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

function getRequestErrorStatus({details, httpErrorCode}: RequestError): number {
  return details.reason === 'wrong_counter_type' ? 409 : httpErrorCode.status;
}

function normalizeError(
  logger: Logger,
  error: unknown,
): RequestError | HttpError {
  // An API key's device was erased or signed out during the request.
  if (
    error instanceof RequestError &&
    error.details.reason === 'session_revoked'
  ) {
    return new HttpError('invalid_api_key', 'the API key is revoked');
  }
  if (error instanceof RequestError || error instanceof HttpError) {
    return error;
  }
  // Express throws it for a path parameter with invalid percent-encoding.
  if (error instanceof URIError) {
    return new RequestError(
      'invalid_argument',
      'path has invalid percent-encoding',
    );
  }
  logError(logger, 'http_request_failed', error);
  return new HttpError('internal', 'internal error');
}

/** Sends every error as `{"error": {"reason", "message"}}`. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (thrown, _request, response, _next) => {
    const error = normalizeError(logger, thrown);
    const {message} = error;
    if (error instanceof RequestError) {
      response
        .status(getRequestErrorStatus(error))
        .json({error: {...error.details, message}});
    } else {
      response
        .status(HTTP_STATUSES[error.reason])
        .set(error.headers)
        .json({error: {reason: error.reason, message}});
    }
  };
}
