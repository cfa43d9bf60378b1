import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { ApiError, type ApiErrorCode } from '@domain/contracts/common';

const STATUS_BY_REFUSAL: Partial<Record<ApiErrorCode, FunctionsErrorCode>> = {
  signInRefused: 'unauthenticated',
  proRequired: 'permission-denied',
  quotaExceeded: 'resource-exhausted',
  invalidInput: 'invalid-argument',
};

/** Omits the message of `error`, which can quote the request. */
export function logFailure(error: unknown): void {
  if (!(error instanceof Error)) return logger.error('The callable failed.');
  const stack = error.stack?.replace(error.message, '') ?? '';
  logger.error('The callable failed.', {
    errorName: error.name,
    errorCode: 'code' in error ? error.code : null,
    stackFrames: stack.split('\n').slice(1),
  });
}

/** A refusal carries its ApiErrorCode in `details.code`. Any other error is logged and hidden. */
export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof ApiError) {
    const status = STATUS_BY_REFUSAL[error.code];
    if (status) return new HttpsError(status, error.message, { code: error.code });
  }
  logFailure(error);
  return new HttpsError('internal', 'The callable failed.');
}
