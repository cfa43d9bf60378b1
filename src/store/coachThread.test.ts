import fc from 'fast-check';

import { MAX_THREAD_LENGTH, mergeMessages } from './coachThread';

function createMessages(count) {
  return Array.from({ length: count }, (_, index) => ({ id: String(index) }));
}

test('mergeMessages keeps the latest messages in order, up to MAX_THREAD_LENGTH', () => {
  fc.assert(
    fc.property(fc.nat(MAX_THREAD_LENGTH), fc.nat(300), (storedCount, newCount) => {
      const messages = createMessages(storedCount + newCount);

      const merged = mergeMessages(messages.slice(0, storedCount), messages.slice(storedCount));

      expect(merged).toEqual(messages.slice(-200));
    }),
  );
});

test('mergeMessages does not repeat a message that the thread already holds', () => {
  const messages = createMessages(4);

  expect(mergeMessages(messages.slice(0, 2), messages)).toEqual(messages);
});
