import { ApiError, type ApiErrorCode } from '@domain/contracts/common';

import type { IllustrationName } from '@/components/artwork/Illustration';

export interface ErrorCopy {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export const API_ERROR_COPY: Record<ApiErrorCode, ErrorCopy> = {
  offline: {
    illustration: 'offline',
    title: "You're offline",
    message: 'This needs a connection. Your routines and check-ins still work.',
  },
  timeout: {
    illustration: 'pending',
    title: 'That took too long',
    message: 'The connection may be slow. Give it another try.',
  },
  signInRefused: {
    illustration: 'error',
    title: "We couldn't connect you",
    message: "Basin couldn't start your anonymous session. Try again in a moment.",
  },
  proRequired: {
    illustration: 'pro',
    title: 'This is part of Basin Pro',
    message: "We couldn't find an active subscription.",
  },
  quotaExceeded: {
    illustration: 'pending',
    title: "That's the limit for today",
    message: 'It resets at midnight.',
  },
  invalidInput: {
    illustration: 'error',
    title: "We couldn't use that",
    message: 'Check it and try again.',
  },
  malformedResponse: {
    illustration: 'error',
    title: 'Something went wrong',
    message: "We couldn't read the answer from our server. Try again.",
  },
  serverError: {
    illustration: 'error',
    title: 'Something went wrong',
    message: "That's on our side, not yours. Try again in a moment.",
  },
};

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'serverError';
}
