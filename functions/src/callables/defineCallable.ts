import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import type * as z from 'zod/mini';

import {
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@domain/contracts/callables';
import { ApiError, requestMetadataSchema } from '@domain/contracts/common';
import type { LocalDate } from '@domain/time/localDate';

import { hasProEntitlement, verifyIdToken } from './account';
import { logFailure, toHttpsError } from './httpsErrors';
import { getLocalDate } from './usage';

type Resources = Pick<CallableOptions, 'memory' | 'cpu' | 'concurrency'>;
type Callable<Response> = CallableFunction<unknown, Promise<Response>>;

export interface Caller {
  uid: string;
  isPro: boolean;
  /** The server's date at the UTC offset that the request states. */
  localDate: LocalDate;
}

interface CallableDefinition<Name extends CallableName> {
  resources: Resources;
  requiresPro: boolean;
  /** Imports its model or table with `import()`: every function's process loads every definition. */
  handle(request: CallableRequest<Name>, caller: Caller): Promise<CallableResponse<Name>>;
  /** Runs after every outcome of an authenticated request, so `data` may be invalid. */
  cleanUp?(uid: string, data: unknown): Promise<void>;
}

const TIMEOUT_SECONDS = 60;
/** Bounds the bill during a traffic spike. */
const MAX_INSTANCE_COUNT = 20;

/** The error names the invalid fields and never their values. */
function parseRequest<Output>(schema: z.ZodMiniType<Output>, data: unknown): Output {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const fields = new Set(result.error.issues.map(({ path }) => String(path[0] ?? 'data')));
  throw new ApiError('invalidInput', `Invalid request fields: ${[...fields].join(', ')}.`);
}

/** Requires a signed ID token and maps errors. The token's user may since have been deleted. */
export function defineSignedInCallable<Response>(
  resources: Resources,
  handle: (uid: string, idToken: string, data: unknown) => Promise<Response>,
): Callable<Response> {
  const options = {
    ...resources,
    timeoutSeconds: TIMEOUT_SECONDS,
    maxInstances: MAX_INSTANCE_COUNT,
  };
  return onCall(options, async ({ auth, data }) => {
    try {
      if (!auth) throw new ApiError('signInRefused', 'The request has no ID token.');
      return await handle(auth.uid, auth.rawToken, data);
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}

/** Verifies the ID token, the entitlement and the request schema, then calls `handle`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  { resources, requiresPro, handle, cleanUp }: CallableDefinition<Name>,
): Callable<CallableResponse<Name>> {
  return defineSignedInCallable(resources, async (uid, idToken, data) => {
    const [, isPro] = await Promise.all([verifyIdToken(idToken), hasProEntitlement(uid)]);
    try {
      if (requiresPro && !isPro) throw new ApiError('proRequired', `${name} requires Pro.`);
      const request = parseRequest<unknown>(CALLABLES[name].request, data) as CallableRequest<Name>;
      const { utcOffsetMinutes } = parseRequest(requestMetadataSchema, data);
      const localDate = getLocalDate(Date.now(), utcOffsetMinutes);
      return await handle(request, { uid, isPro, localDate });
    } finally {
      await cleanUp?.(uid, data).catch(logFailure);
    }
  });
}
