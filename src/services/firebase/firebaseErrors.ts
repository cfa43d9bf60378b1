import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import * as z from 'zod/mini';

import { API_ERROR_CODES, ApiError, type ApiErrorCode } from '@domain/contracts/common';

const refusalDetailsSchema = z.object({ code: z.enum(API_ERROR_CODES) });

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof FirebaseError && codes.includes(error.code);
}

function getApiErrorCode(error: FirebaseError): ApiErrorCode {
  // The status alone is ambiguous: Cloud Run also answers 403 and 429, for IAM and for overload.
  if (error instanceof FunctionsError) {
    const details = refusalDetailsSchema.safeParse(error.details);
    if (details.success) return details.data.code;
  }
  if (error.code === 'auth/network-request-failed') return 'offline';
  if (error.code.startsWith('auth/')) return 'signInRefused';
  if (error.code.endsWith('unauthenticated')) return 'signInRefused';
  if (error.code.endsWith('deadline-exceeded')) return 'timeout';
  return 'serverError';
}

/** Throws the ApiError that corresponds to an error of Auth, Firestore or Functions. */
export function throwApiError(error: unknown): never {
  if (error instanceof ApiError) throw error;
  if (error instanceof FirebaseError) throw new ApiError(getApiErrorCode(error), error.message);
  throw new ApiError('serverError', String(error));
}
