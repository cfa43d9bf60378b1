import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { embedText } from '../../functions/src/coach/classifier/encoder';
import {
  computeDotProduct,
  computeSoftmax,
} from '../../functions/src/coach/classifier/linearModel';
import { TOPIC_IDS } from '../../functions/src/coach/knowledge/topic';
import { hashTrainingExamples, listTrainingExamples } from './trainingSet';

interface Sample {
  topicIndex: number;
  embedding: Float64Array;
}

const OUTPUT_PATH = path.join(__dirname, '../../functions/src/coach/classifier/topicWeights.json');
const EMBEDDING_SIZE = 512;
const EPOCH_COUNT = 150;
const LEARNING_RATE = 10;
const MOMENTUM = 0.9;
const WEIGHT_DECAY = 0.00002;
const MAX_INT8 = 127;

function addScaled(target: Float64Array, source: Float64Array, factor: number): void {
  for (let index = 0; index < target.length; index += 1) {
    target[index] = (target[index] ?? 0) + factor * (source[index] ?? 0);
  }
}

/** Fits a multinomial logistic regression by gradient descent with momentum. A row is a topic. */
function fitWeights(samples: readonly Sample[]): Float64Array[] {
  const rows = TOPIC_IDS.map(() => ({
    weights: new Float64Array(EMBEDDING_SIZE),
    velocity: new Float64Array(EMBEDDING_SIZE),
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const predictions = samples.map((sample) => ({
      ...sample,
      probabilities: computeSoftmax(
        rows.map(({ weights }) => computeDotProduct(weights, sample.embedding)),
      ),
    }));
    rows.forEach(({ weights, velocity }, rowIndex) => {
      addScaled(velocity, velocity, MOMENTUM - 1);
      addScaled(velocity, weights, -WEIGHT_DECAY);
      for (const { topicIndex, embedding, probabilities } of predictions) {
        const error = Number(topicIndex === rowIndex) - (probabilities[rowIndex] ?? 0);
        addScaled(velocity, embedding, error / samples.length);
      }
      addScaled(weights, velocity, LEARNING_RATE);
    });
  }
  return rows.map(({ weights }) => weights);
}

function encodeRow(row: Float64Array, scale: number): string {
  const integers = Int8Array.from(row, (weight) => Math.round(weight / scale));
  return Buffer.from(integers.buffer).toString('base64');
}

async function trainTopicWeights(): Promise<void> {
  const examples = listTrainingExamples();
  const samples: Sample[] = [];
  for (const { topicId, text } of examples) {
    samples.push({
      topicIndex: TOPIC_IDS.indexOf(topicId),
      embedding: Float64Array.from(await embedText(text)),
    });
  }
  const rows = fitWeights(samples);
  const scale = Math.max(...rows.map((row) => Math.max(...row.map(Math.abs)))) / MAX_INT8;
  const weights = Object.fromEntries(
    rows.map((row, index) => [TOPIC_IDS[index], encodeRow(row, scale)]),
  );
  const table = { examplesHash: hashTrainingExamples(examples), scale, weights };
  await writeFile(OUTPUT_PATH, `${JSON.stringify(table, null, 2)}\n`);
  console.log(`Wrote ${OUTPUT_PATH} from ${examples.length} examples.`);
}

void trainTopicWeights();
