const realFetch = globalThis.fetch;

afterEach(() => jest.restoreAllMocks());

/**
 * Routes each request whose URL contains `urlPart` to `respond`, which receives a function that
 * forwards it to the emulator. Returns the mock of `respond`.
 */
export function interceptRequests(urlPart, respond) {
  const interceptor = jest.fn(respond);
  jest.spyOn(globalThis, 'fetch').mockImplementation((url, options) => {
    const forward = () => realFetch(url, options);
    return String(url).includes(urlPart) ? interceptor(forward) : forward();
  });
  return interceptor;
}

export async function dropConnection() {
  throw new TypeError('Network request failed');
}

export function createErrorResponse(httpStatus, error) {
  return Response.json({ error }, { status: httpStatus });
}
