import topicWeights from '../../functions/src/coach/classifier/topicWeights.json';
import { hashTrainingExamples, listTrainingExamples } from './trainingSet';

it('has topic weights trained on the current examples (run evaluation/coach/trainTopicWeights.ts)', () => {
  expect(topicWeights.examplesHash).toBe(hashTrainingExamples(listTrainingExamples()));
});
