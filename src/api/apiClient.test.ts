import { ApiError } from '@domain/contracts/common';

import { CALLABLE_TIMEOUTS_MS, createApiClient, runRemoteOperation } from './apiClient';

const SCORES = { overall: 70, hydration: 70, texture: 70, clarity: 70, evenness: 70 };

const RESPONSES = {
  analyzeSkin: { status: 'done', ...SCORES, concerns: [], recommendations: [] },
  recognizeLabel: { text: 'Aqua, Glycerin, Parfum' },
  rateIngredients: { items: [], remainingScanCount: 2 },
  coachReply: { text: 'Twice a day.', topicId: null, escalationLevel: 'none', suggestions: [] },
  weeklyPlan: { status: 'tooFewCheckIns', missingCheckInCount: 2 },
  deleteAccount: {},
};

function setUpClient(response) {
  const network = { isOnline: jest.fn().mockResolvedValue(true), subscribe: jest.fn() };
  const backend = {
    signIn: jest.fn().mockResolvedValue('uid'),
    invoke: jest.fn().mockResolvedValue(response),
  };
  const clock = { getNow: () => ({ epochMs: Date.UTC(2027, 0, 10), timeZone: 'Asia/Kolkata' }) };
  return { client: createApiClient({ backend, network, clock }), backend, network };
}

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

/** Runs every timer, then resolves to the code of the ApiError with which `promise` rejected. */
async function getErrorCode(promise) {
  const outcome = promise.catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await outcome).toBeInstanceOf(ApiError);
  return (await outcome).code;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(Object.entries(RESPONSES))('%s', (name, response) => {
  const timeoutMs = CALLABLE_TIMEOUTS_MS[name];

  test('resolves to a valid response', async () => {
    const { client } = setUpClient(response);
    expect(await client.call(name, {})).toEqual(response);
  });

  test('sends nothing while offline', async () => {
    const { client, backend, network } = setUpClient(response);
    network.isOnline.mockResolvedValueOnce(false);
    expect(await getErrorCode(client.call(name, {}))).toBe('offline');
    expect(backend.signIn).not.toHaveBeenCalled();
    expect(backend.invoke).not.toHaveBeenCalled();
  });

  test('reports a dropped connection as offline', async () => {
    const { client, backend, network } = setUpClient(response);
    network.isOnline.mockResolvedValueOnce(true).mockResolvedValue(false);
    backend.invoke.mockRejectedValue(new ApiError('serverError'));
    expect(await getErrorCode(client.call(name, {}))).toBe('offline');
  });

  test('reports a failure while online as a server error', async () => {
    const { client, backend } = setUpClient(response);
    backend.invoke.mockRejectedValue(new ApiError('serverError'));
    expect(await getErrorCode(client.call(name, {}))).toBe('serverError');
  });

  test('times out when no reply arrives', async () => {
    const { client, backend } = setUpClient(response);
    backend.invoke.mockReturnValue(new Promise(() => {}));
    expect(await getErrorCode(client.call(name, {}))).toBe('timeout');
  });

  test('ignores a reply that arrives after the timeout', async () => {
    const { client, backend } = setUpClient(response);
    backend.invoke.mockImplementation(() => resolveAfter(timeoutMs + 1, response));
    expect(await getErrorCode(client.call(name, {}))).toBe('timeout');
  });

  test.each([null, '<html>', []])('rejects the malformed reply %j', async (malformedResponse) => {
    const { client } = setUpClient(malformedResponse);
    expect(await getErrorCode(client.call(name, {}))).toBe('malformedResponse');
  });

  test('reports a token that cannot be renewed as a refused sign-in', async () => {
    const { client, backend } = setUpClient(response);
    backend.invoke.mockRejectedValue(new ApiError('signInRefused'));
    expect(await getErrorCode(client.call(name, {}))).toBe('signInRefused');
  });
});

test('adds the UTC offset to the request', async () => {
  const { client, backend } = setUpClient(RESPONSES.recognizeLabel);
  await client.call('recognizeLabel', { imageBase64: 'AAAA' });
  expect(backend.invoke).toHaveBeenCalledWith('recognizeLabel', {
    imageBase64: 'AAAA',
    utcOffsetMinutes: 330,
  });
});

test('does not send a request whose sign-in outlasts the timeout', async () => {
  const { client, backend } = setUpClient(RESPONSES.coachReply);
  backend.signIn.mockImplementation(() => resolveAfter(CALLABLE_TIMEOUTS_MS.coachReply + 1, 'uid'));
  expect(await getErrorCode(client.call('coachReply', {}))).toBe('timeout');
  expect(backend.invoke).not.toHaveBeenCalled();
});

test('clamps scores to the range 0 to 100', async () => {
  const { client } = setUpClient({ ...RESPONSES.analyzeSkin, overall: 140, texture: -3 });
  expect(await client.call('analyzeSkin', {})).toMatchObject({ overall: 100, texture: 0 });
});

describe('runRemoteOperation', () => {
  test('wraps an unknown error as a server error', async () => {
    const { network } = setUpClient();
    const operation = () => Promise.reject(new TypeError('unexpected'));
    expect(await getErrorCode(runRemoteOperation(network, 1000, operation))).toBe('serverError');
  });

  test('keeps a refusal by the server when the device has since gone offline', async () => {
    const { network } = setUpClient();
    network.isOnline.mockResolvedValueOnce(true).mockResolvedValue(false);
    const operation = () => Promise.reject(new ApiError('proRequired'));
    expect(await getErrorCode(runRemoteOperation(network, 1000, operation))).toBe('proRequired');
  });

  test('runs the operation when the network status is unavailable', async () => {
    const { network } = setUpClient();
    network.isOnline.mockRejectedValue(new Error('no status'));
    expect(await runRemoteOperation(network, 1000, async () => 'result')).toBe('result');
  });

  test('leaves no timer after the operation settles', async () => {
    const { network } = setUpClient();
    await runRemoteOperation(network, 1000, async () => 'result');
    expect(jest.getTimerCount()).toBe(0);
  });
});
