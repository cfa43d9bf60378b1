// Preloaded with --require. In a function's process it keeps a report of the peak memory and the
// loaded model runtime in the file PROBE_DIRECTORY/<function name>.json.
const { renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const MODEL_RUNTIME_PATTERN = /onnxruntime-node|@tensorflow|@energetic-ai/;
const REPORT_INTERVAL_MS = 250;

const functionName = process.env.FUNCTION_TARGET;

function writeReport() {
  const reportPath = path.join(process.env.PROBE_DIRECTORY, `${functionName}.json`);
  const report = {
    peakMemoryKiB: process.resourceUsage().maxRSS,
    isModelLoaded: Object.keys(require.cache).some((file) => MODEL_RUNTIME_PATTERN.test(file)),
  };
  writeFileSync(`${reportPath}.tmp`, JSON.stringify(report));
  renameSync(`${reportPath}.tmp`, reportPath);
}

if (functionName) setInterval(writeReport, REPORT_INTERVAL_MS).unref();
