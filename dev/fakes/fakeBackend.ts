import type { CallableName, CallableRequest } from '@domain/contracts/callables';
import { ApiError } from '@domain/contracts/common';

import type { Backend } from '@/services/backend/Backend';
import type { Network } from '@/services/network/Network';

import { requireOnline } from './fakeNetwork';

/** A handler's result is not validated, so that a test can send a malformed response. */
type Handlers = { [Name in CallableName]?: (request: CallableRequest<Name>) => unknown };

export interface FakeBackend extends Backend {
  handlers: Handlers;
  calls: { name: CallableName; payload: object }[];
  /** Null before sign-in and after deletion. */
  uid: string | null;
  /** What `getRatingCount` resolves to. */
  ratingCount: number;
}

export function createFakeBackend(network: Network): FakeBackend {
  let accountCount = 0;
  const backend: FakeBackend = {
    handlers: {},
    calls: [],
    uid: null,
    ratingCount: 0,
    async signIn() {
      if (backend.uid === null) await requireOnline(network);
      backend.uid ??= `user-${++accountCount}`;
      return backend.uid;
    },
    async invoke(name, payload) {
      await requireOnline(network);
      backend.calls.push({ name, payload });
      const handler = backend.handlers[name] as ((request: object) => unknown) | undefined;
      if (!handler) throw new ApiError('serverError', `backend.handlers.${name} is not set.`);
      return handler(payload);
    },
    async getRatingCount() {
      await requireOnline(network);
      return backend.ratingCount;
    },
    async deleteAccount() {
      await requireOnline(network);
      backend.uid = null;
    },
  };
  return backend;
}
