import { existsSync, readFileSync } from 'node:fs';
import * as z from 'zod/mini';

import { openDatabase } from '@/store/database';
import { MIGRATIONS } from '@/store/persistence/migrations';
import { openCollection } from '@/store/persistence/storedCollection';
import { openDocument } from '@/store/persistence/storedDocument';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createFakeSystem } from '../../dev/fakes/fakeSystem';
import { readProgress } from './support/storeHarness';

// The spies record every entry that the database opens, so a new one cannot be overlooked.
jest.mock('@/store/persistence/storedDocument', () => {
  const actual = jest.requireActual('@/store/persistence/storedDocument');
  return { ...actual, openDocument: jest.fn(actual.openDocument) };
});
jest.mock('@/store/persistence/storedCollection', () => {
  const actual = jest.requireActual('@/store/persistence/storedCollection');
  return { ...actual, openCollection: jest.fn(actual.openCollection) };
});

const CURRENT_VERSION = MIGRATIONS.length + 1;
const VERSIONS = Array.from({ length: CURRENT_VERSION }, (_, index) => index + 1);

function readFixture(fileName) {
  return JSON.parse(readFileSync(`${__dirname}/fixtures/${fileName}`, 'utf8'));
}

async function openEntries(envelopesByKey) {
  jest.clearAllMocks();
  const services = {
    storage: createFakeStorage(),
    clock: createFakeClock(),
    system: createFakeSystem(),
  };
  for (const [key, envelope] of Object.entries(envelopesByKey))
    services.storage.entries.set(key, JSON.stringify(envelope));
  return { services, database: await openDatabase(services) };
}

function listOpenedSchemas() {
  return [...openDocument.mock.calls, ...openCollection.mock.calls].map(([, name, schema]) => ({
    name,
    schema,
  }));
}

/** Leaves out the regular expressions of string formats, which change with the zod version. */
function describeSchema(schema) {
  const override = ({ jsonSchema }) => jsonSchema.format && delete jsonSchema.pattern;
  return z.toJSONSchema(schema, { io: 'input', override });
}

/** Resolves to the data of every entry that the database has opened, by key. */
async function readOpenedEntries() {
  const dataByKey = {};
  for (const [index, [, name]] of openDocument.mock.calls.entries()) {
    dataByKey[`basin:${name}`] = (await openDocument.mock.results[index].value).state.getState();
  }
  for (const [index, [, name]] of openCollection.mock.calls.entries()) {
    const collection = openCollection.mock.results[index].value;
    for (const id of collection.state.getState().partitionIds)
      dataByKey[`basin:${name}:${id}`] = await collection.load([id]);
  }
  return dataByKey;
}

test('the stored schemas change only together with a migration', async () => {
  await openEntries({});

  const schemas = Object.fromEntries(
    listOpenedSchemas().map(({ name, schema }) => [name, describeSchema(schema)]),
  );

  const fileName = `version${CURRENT_VERSION}.schema.json`;
  if (!existsSync(`${__dirname}/fixtures/${fileName}`)) {
    throw new Error(`Create fixtures/${fileName} with this content: ${JSON.stringify(schemas)}`);
  }
  expect(schemas).toEqual(readFixture(fileName));
});

test('the current fixture has every kind of entry, and each opens unchanged', async () => {
  const fixture = readFixture(`version${CURRENT_VERSION}.json`);
  await openEntries(fixture);

  const dataByKey = await readOpenedEntries();

  expect(new Set(Object.keys(fixture).map((key) => key.split(':')[1]))).toEqual(
    new Set(listOpenedSchemas().map(({ name }) => name)),
  );
  expect(dataByKey).toEqual(
    Object.fromEntries(Object.entries(fixture).map(([key, { data }]) => [key, data])),
  );
});

test.each(VERSIONS)('data of format version %i opens whole', async (version) => {
  const { services, database } = await openEntries(readFixture(`version${version}.json`));

  await readOpenedEntries();

  expect(database.corruptNames.getState()).toEqual([]);
  expect(readProgress(database, services)).toMatchObject({ currentStreak: 2, xp: 75 });
});
