/** The exports of each module in evaluation/tasks. A command imports only the task it runs. */
export interface Task {
  /** Maps one parsed input line to one output line. An ApiError becomes `{"error": code}`. */
  predict?(input: unknown): Promise<object>;
  /** Measures accuracy on the data set under `dataDirectory`. */
  evaluate?(dataDirectory: string): Promise<Measurement[]>;
  /** Measures time and memory. A task that needs photos takes them from `dataDirectory`. */
  benchmark?(dataDirectory: string | undefined): Promise<Measurement[]>;
}

export interface Measurement {
  name: string;
  value: string;
  target?: string;
}

const TASK_LOADERS: Record<string, () => Promise<Task>> = {
  routines: () => import('./tasks/routines'),
  ingredients: () => import('./tasks/ingredients'),
  label: () => import('./tasks/label'),
  skin: () => import('./tasks/skin'),
  coach: () => import('./tasks/coach'),
  app: () => import('./tasks/app'),
  bundle: () => import('./tasks/bundle'),
  callables: () => import('./tasks/callables'),
};

export const TASK_NAMES = Object.keys(TASK_LOADERS);

/** Returns the `command` export of task `taskName`, or exits with a usage message. */
export async function loadTaskCommand<Command extends keyof Task>(
  taskName: string | undefined,
  command: Command,
): Promise<NonNullable<Task[Command]>> {
  const task = await TASK_LOADERS[taskName ?? '']?.();
  const runCommand = task?.[command];
  if (!runCommand) {
    console.error(`Task "${taskName}" has no ${command} command. Tasks: ${TASK_NAMES.join(', ')}.`);
    process.exit(2);
  }
  return runCommand;
}

export function printMeasurements(measurements: Measurement[]): void {
  const nameWidth = Math.max(...measurements.map(({ name }) => name.length));
  for (const { name, value, target } of measurements) {
    console.log(`${name.padEnd(nameWidth)}  ${value}${target ? `  (target: ${target})` : ''}`);
  }
}
