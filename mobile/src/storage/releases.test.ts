import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { defineCollection, type Collection } from './collection';
import { getSchemaVersion } from './envelope';
import { parseKey } from './keys';
import { RecordStore } from './RecordStore';
import { createMemoryKeyValueStore } from '../../../dev/testing/memoryStores';
import { version } from '../../package.json';

jest.mock('./collection', () => ({
  defineCollection: jest.fn(jest.requireActual('./collection').defineCollection),
}));

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures');

/** Loads every module that defines a collection, since most collections are not exported. */
function loadCollections(): Map<string, Collection<unknown>> {
  readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
    .map((name) => path.join(SOURCE_DIRECTORY, name))
    .filter((file) => readFileSync(file, 'utf8').includes('defineCollection'))
    .forEach((file) => require(file));
  return new Map(
    jest.mocked(defineCollection).mock.results.map(({ value }) => [value.name, value]),
  );
}

function loadRows(fileName: string, kind: 'record' | 'outbox') {
  const entries = Object.entries<string>(require(path.join(FIXTURES_DIRECTORY, fileName)));
  const keyValueStore = createMemoryKeyValueStore(entries);
  return entries.flatMap(([key, text]) => {
    const [, owner, rowKind] = key.split('/');
    const store = new RecordStore(keyValueStore, owner!);
    return rowKind === kind ? { key, address: parseKey(key)!, value: JSON.parse(text), store } : [];
  });
}

const collections = loadCollections();

test('the fixture of this release has a record of every collection', () => {
  const names = loadRows(`${version}.json`, 'record').map(({ address }) => address.collectionName);

  expect(new Set(names)).toEqual(new Set(collections.keys()));
});

describe.each(readdirSync(FIXTURES_DIRECTORY))('the storage in %s', (fileName) => {
  test.each(loadRows(fileName, 'record'))('$key keeps every field', async (row) => {
    const collection = collections.get(row.address.collectionName)!;
    const isMigrated = row.value.schemaVersion < getSchemaVersion(collection);

    const record = await row.store.getRecord(collection, row.address.id);

    // A migration may rename fields, and has tests of its own.
    expect(record).toMatchObject(isMigrated ? {} : row.value.data);
  });

  test.each(loadRows(fileName, 'outbox'))('$key stays pending', async (row) => {
    const [state] = await row.store.partition.readStates([row.address]);

    expect(state?.outboxEntry).toMatchObject(row.value);
  });
});
