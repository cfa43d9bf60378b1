import * as logger from 'firebase-functions/logger';

import { ApiError } from '@domain/contracts/common';

import { toHttpsError } from './httpsErrors';

jest.mock('firebase-functions/logger');

beforeEach(() => jest.clearAllMocks());

test.each([
  ['signInRefused', 'unauthenticated'],
  ['proRequired', 'permission-denied'],
  ['quotaExceeded', 'resource-exhausted'],
  ['invalidInput', 'invalid-argument'],
])('sends the refusal %s as %s and logs nothing', (code, expectedStatus) => {
  expect(toHttpsError(new ApiError(code))).toMatchObject({
    code: expectedStatus,
    details: { code },
  });
  expect(logger.error).not.toHaveBeenCalled();
});

test("keeps an unexpected error's message out of the response and the log", () => {
  const httpsError = toHttpsError(new RangeError('Cannot parse "my rash\n    at night"'));
  const logEntry = JSON.stringify(logger.error.mock.calls);
  expect(httpsError.code).toBe('internal');
  expect(logEntry).toMatch(/RangeError.*httpsErrors\.test\.ts/);
  expect(logEntry + httpsError.message).not.toMatch(/rash|night/);
});
