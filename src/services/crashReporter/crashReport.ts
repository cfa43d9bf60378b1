import type { CrashReport, StackFrame } from './CrashReporter';

const ERROR_TYPE_PATTERN = /^\w*Error$/;

/** Matches `at name (path/file:line:column)`. Hermes puts `address at` before the path. */
const FRAME_PATTERN = /^\s+at ([\w$.<>?]+) \((?:address at )?(?:.*\/)?([\w.-]+:\d+:\d+)\)$/;

function parseFrames({ stack = '', message }: Error): StackFrame[] {
  // The stack starts with the message, whose own lines can look like frames.
  const frameLines = stack.split('\n').slice(message.split('\n').length);
  return frameLines.flatMap((line) => {
    const [, functionName, location] = FRAME_PATTERN.exec(line) ?? [];
    return functionName && location ? [{ functionName, location }] : [];
  });
}

/** Reduces a thrown value to its type and stack frames. */
export function createCrashReport(error: unknown): CrashReport {
  if (!(error instanceof Error)) return { errorType: 'NonError', frames: [] };
  return {
    errorType: ERROR_TYPE_PATTERN.test(error.name) ? error.name : 'Error',
    frames: parseFrames(error),
  };
}

/** Returns an error that holds only the type and the stack frames of `error`. */
export function redactError(error: unknown): Error {
  const { errorType, frames } = createCrashReport(error);
  const frameLines = frames.map((frame) => `    at ${frame.functionName} (${frame.location})`);
  return Object.assign(new Error(errorType), { stack: [errorType, ...frameLines].join('\n') });
}
