import * as z from 'zod/mini';

import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { DatabaseClosedError, openEntryStorage } from './entryStorage';

const schema = z.object({ count: z.int() });

async function openWithEntry(text, migrations = []) {
  const storage = createFakeStorage();
  storage.entries.set('basin:counter', text);
  return { storage, entries: await openEntryStorage(storage, migrations) };
}

test.each(['', '{"version":1,"da', 'null', '{"version":1,"data":{"count":"x"}}'])(
  'the invalid entry %j moves to a backup key',
  async (text) => {
    const { storage, entries } = await openWithEntry(text);

    expect(await entries.read('counter', schema)).toBeUndefined();
    expect([...storage.entries]).toEqual([['basin:backup:counter:0', text]]);
  },
);

test('a second backup of an entry keeps the first', async () => {
  const { storage, entries } = await openWithEntry('first');
  await entries.read('counter', schema);
  storage.entries.set('basin:counter', 'second');

  await (await openEntryStorage(storage)).read('counter', schema);

  expect([...storage.entries.values()]).toEqual(['first', 'second']);
});

test('one garbled read of a valid entry loses nothing', async () => {
  const { storage, entries } = await openWithEntry('{"version":1,"data":{"count":3}}');
  jest.spyOn(storage, 'getItem').mockResolvedValueOnce('{"vers');

  expect(await entries.read('counter', schema)).toEqual({ count: 3 });
});

test('an entry from a newer release is refused and left untouched', async () => {
  const text = '{"version":2,"data":{"total":3}}';
  const { storage, entries } = await openWithEntry(text);

  await expect(entries.read('counter', schema)).rejects.toThrow('version 2');
  expect([...storage.entries]).toEqual([['basin:counter', text]]);
});

test('the migrations after the stored version run in order', async () => {
  const migrations = [
    () => 'skipped',
    (_name, data) => data * 2,
    (_name, data) => ({ count: data }),
  ];
  const { entries } = await openWithEntry('{"version":2,"data":4}', migrations);

  expect(await entries.read('counter', schema)).toEqual({ count: 8 });
});

test('a value that could not be read back is not written', async () => {
  const { storage, entries } = await openWithEntry('original');

  await expect(entries.write('counter', schema, { count: 0.5 })).rejects.toThrow();
  expect(storage.entries.get('basin:counter')).toBe('original');
});

test('a closed storage runs no more tasks', async () => {
  const { entries } = await openWithEntry('');

  await entries.close();

  await expect(entries.enqueue(async () => 1)).rejects.toThrow(DatabaseClosedError);
});
