import express, {
  type Express,
  type Request,
  type RequestHandler,
} from 'express';
import {MAX_REQUEST_BYTES} from '../../../lib/Domain/limits';
import type {Dependencies} from '../core/dependencies';
import {createErrorHandler, HttpError} from './httpError';
import {getRawBody} from './requestBody';

export interface HttpDependencies {
  isSecureRequest(request: Request): boolean;
}

const SECURITY_HEADERS = {
  'Strict-Transport-Security': 'max-age=63072000; includeSubDomains',
  'X-Content-Type-Options': 'nosniff',
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'no-store',
};

/** Google's front end terminates TLS and sets this header. */
export function isHttpsRequest(request: Request): boolean {
  return request.get('X-Forwarded-Proto') === 'https';
}

/** Wraps `routes` in what every HTTP function shares: HTTPS only, HSTS, a size limit and JSON errors. */
export function createHttpApp(
  {isSecureRequest, logger}: Dependencies & HttpDependencies,
  routes: RequestHandler,
): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use((request, response, next) => {
    response.set(SECURITY_HEADERS);
    // A redirect would hide from the caller that it sent its key unencrypted.
    if (!isSecureRequest(request)) {
      throw new HttpError('https_required', 'the URL must start with https://');
    }
    const byteCount = getRawBody(request).length;
    if (byteCount > MAX_REQUEST_BYTES) {
      throw new HttpError(
        'request_too_large',
        `body must be at most ${MAX_REQUEST_BYTES} bytes, received ${byteCount}`,
      );
    }
    next();
  });
  app.use(routes, createErrorHandler(logger));
  return app;
}
