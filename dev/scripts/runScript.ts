const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/**
 * Runs `main` and exits with the code that it resolves to, or prints its error without a stack
 * trace. A termination signal aborts `signal` instead of ending the process, so `main` can clean up.
 */
export function runScript(main: (signal: AbortSignal) => Promise<number>): void {
  const controller = new AbortController();
  for (const signalName of TERMINATION_SIGNALS) process.on(signalName, () => controller.abort());
  main(controller.signal).then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exit(1);
    },
  );
}
