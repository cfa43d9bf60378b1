export interface StackFrame {
  functionName: string;
  /** `file:line:column`, without a directory. */
  location: string;
}

/** It has no field for a message, which could hold the user's text. */
export interface CrashReport {
  errorType: string;
  frames: StackFrame[];
}

export interface CrashReporter {
  record(report: CrashReport): void;
}
