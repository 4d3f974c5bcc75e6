import {
  httpsCallable,
  type Functions,
  type FunctionsError,
} from 'firebase/functions';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '../Domain/callables';
import {SECOND_MS} from '../Domain/durations';
import type {ErrorDetails} from '../Domain/errorReasons';
import {ApiError} from './apiError';

const CALL_TIMEOUT_MS = 10 * SECOND_MS;

/** Calls a callable function. Rejects with an ApiError only. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

function convertError({message, details}: FunctionsError): ApiError {
  const errorDetails = details as ErrorDetails | undefined;
  return new ApiError(
    errorDetails?.reason ?? 'unreachable',
    message,
    errorDetails,
  );
}

export function createCallFunction(functions: Functions): CallFunction {
  return async <Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ) => {
    const callable = httpsCallable<unknown, CallableResponse<Name>>(
      functions,
      name,
      {
        timeout: CALL_TIMEOUT_MS,
      },
    );
    // The SDK encodes an undefined property as null, which would clear that field.
    const definedFields = Object.entries(request ?? {}).filter(
      ([, value]) => value !== undefined,
    );
    try {
      return (await callable(Object.fromEntries(definedFields))).data;
    } catch (error) {
      throw convertError(error as FunctionsError);
    }
  };
}
