import { removeRepeatedSentences } from './replyText';

it('removes only the sentence that repeats the earlier text', () => {
  expect(
    removeRepeatedSentences(
      'Reapply sunscreen after swimming. Wear a wide hat.',
      'After swimming, reapply your sunscreen.',
    ),
  ).toBe('Wear a wide hat.');
});
