import * as z from 'zod/mini';

/** Every way in which a callable or an upload can fail, as the app sees it. */
export const API_ERROR_CODES = [
  'offline',
  'timeout',
  'signInRefused',
  'proRequired',
  'quotaExceeded',
  'invalidInput',
  'malformedResponse',
  'serverError',
] as const;

export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string = code) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** The limit for an uploaded photo and for a label image. */
export const MAX_IMAGE_BYTES = 900 * 1024;

/** The client adds this to every request. It positions the quota window in the user's day. */
export const requestMetadataSchema = z.object({
  utcOffsetMinutes: z.int().check(z.gte(-720), z.lte(840)),
});
