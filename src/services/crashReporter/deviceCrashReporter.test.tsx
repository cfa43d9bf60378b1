import { requireNativeModule } from 'expo';

import { createDeviceCrashReporter, redactUncaughtErrors } from './deviceCrashReporter';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

test('a report goes to the native module', () => {
  const record = jest.fn();
  jest.mocked(requireNativeModule).mockReturnValue({ record });
  const report = {
    errorType: 'TypeError',
    frames: [{ functionName: 'App', location: 'a.js:1:2' }],
  };

  createDeviceCrashReporter().record(report);

  expect(requireNativeModule).toHaveBeenCalledWith('BasinCrashReporter');
  expect(record).toHaveBeenCalledWith(report);
});

test('an uncaught error stays fatal and reaches React Native without its message', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  redactUncaughtErrors();

  ErrorUtils.getGlobalHandler()(new TypeError('My rash is worse'), true);

  const [error, isFatal] = defaultHandler.mock.lastCall;
  expect(error.message).toBe('TypeError');
  expect(error.stack).not.toContain('My rash');
  expect(isFatal).toBe(true);
});
