import fc from 'fast-check';

import { createCrashReport, redactError } from './crashReport';

function createHermesError(message: string) {
  const error = new TypeError(message);
  error.stack = [
    `TypeError: ${message}`,
    '    at StepPage (address at /var/containers/4F2A/Basin.app/main.jsbundle:1:5210)',
    '    at forEach (native)',
    '    at anonymous (address at index.android.bundle:1:88)',
  ].join('\n');
  return error;
}

const EXPECTED_REPORT = {
  errorType: 'TypeError',
  frames: [
    { functionName: 'StepPage', location: 'main.jsbundle:1:5210' },
    { functionName: 'anonymous', location: 'index.android.bundle:1:88' },
  ],
};

test('a report has the type and the frames, without directories', () => {
  expect(createCrashReport(createHermesError('My rash is worse'))).toEqual(EXPECTED_REPORT);
});

test('a report does not depend on the message, even one with lines that look like frames', () => {
  const lines = fc.array(fc.oneof(fc.string(), fc.constant('    at myNote (diary.txt:1:2)')));
  fc.assert(
    fc.property(lines, (messageLines) => {
      expect(createCrashReport(createHermesError(messageLines.join('\n')))).toEqual(
        EXPECTED_REPORT,
      );
    }),
  );
});

test('a name that is not an error type is replaced', () => {
  const error = Object.assign(new Error(), { name: 'user 81f3 failed' });

  expect(createCrashReport(error).errorType).toBe('Error');
});

test('a thrown string is not reported', () => {
  expect(createCrashReport('My rash is worse')).toEqual({ errorType: 'NonError', frames: [] });
});

test('a redacted error keeps the frames and loses the message', () => {
  const error = redactError(createHermesError('My rash is worse'));

  expect(`${error.message}${error.stack}`).not.toContain('My rash');
  expect(createCrashReport(error).frames).toEqual(EXPECTED_REPORT.frames);
});
