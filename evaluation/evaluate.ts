import { loadTaskCommand, printMeasurements } from './task';

async function runEvaluation(): Promise<void> {
  const [taskName, dataDirectory] = process.argv.slice(2);
  if (!dataDirectory) {
    console.error('Usage: npm run evaluate -- <task> <dataDirectory>');
    process.exit(2);
  }
  const evaluate = await loadTaskCommand(taskName, 'evaluate');
  printMeasurements(await evaluate(dataDirectory));
}

void runEvaluation();
