import {
  CALLABLES,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@domain/contracts/callables';
import { ApiError } from '@domain/contracts/common';
import { getUtcOffsetMinutes } from '@domain/time/zonedTime';

import type { Backend } from '@/services/backend/Backend';
import type { Clock } from '@/services/clock/Clock';
import type { Network } from '@/services/network/Network';

export interface ApiClient {
  /** Resolves to the validated response of callable `name`. Rejects only with an ApiError. */
  call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ): Promise<CallableResponse<Name>>;
}

interface ApiClientDependencies {
  backend: Pick<Backend, 'signIn' | 'invoke'>;
  network: Network;
  clock: Clock;
}

/** Each timeout includes sign-in and a cold start, which loads the callable's model. */
export const CALLABLE_TIMEOUTS_MS: Record<CallableName, number> = {
  analyzeSkin: 45_000,
  recognizeLabel: 45_000,
  rateIngredients: 20_000,
  coachReply: 30_000,
  weeklyPlan: 20_000,
  deleteAccount: 45_000,
};

/** An unknown network status counts as online, so that the request itself decides. */
async function isOffline(network: Network): Promise<boolean> {
  return !(await network.isOnline().catch(() => true));
}

async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      controller.abort();
      reject(new ApiError('timeout', `No response within ${timeoutMs} ms.`));
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Firebase reports a lost connection like a server fault, so the network status decides. */
async function toApiError(error: unknown, network: Network): Promise<ApiError> {
  const apiError = error instanceof ApiError ? error : new ApiError('serverError', String(error));
  const isAmbiguous = apiError.code === 'serverError' || apiError.code === 'timeout';
  return isAmbiguous && (await isOffline(network)) ? new ApiError('offline') : apiError;
}

/**
 * Runs `operation` unless the device is offline, and rejects only with an ApiError. After
 * `timeoutMs` it aborts the signal passed to `operation` and ignores the late result.
 */
export async function runRemoteOperation<Result>(
  network: Network,
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (await isOffline(network)) throw new ApiError('offline');
  try {
    return await runWithTimeout(timeoutMs, operation);
  } catch (error) {
    throw await toApiError(error, network);
  }
}

function parseResponse<Name extends CallableName>(
  name: Name,
  response: unknown,
): CallableResponse<Name> {
  const result = CALLABLES[name].response.safeParse(response);
  if (!result.success) {
    throw new ApiError('malformedResponse', `The response of ${name} does not match its schema.`);
  }
  return result.data as CallableResponse<Name>;
}

export function createApiClient({ backend, network, clock }: ApiClientDependencies): ApiClient {
  return {
    call: (name, request) =>
      runRemoteOperation(network, CALLABLE_TIMEOUTS_MS[name], async (signal) => {
        await backend.signIn();
        // A request sent after its timeout would use quota for a result that nobody sees.
        if (signal.aborted) throw new ApiError('timeout');
        const utcOffsetMinutes = getUtcOffsetMinutes(clock.getNow());
        return parseResponse(name, await backend.invoke(name, { ...request, utcOffsetMinutes }));
      }),
  };
}
