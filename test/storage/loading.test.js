import { INITIAL_PROGRESS } from '../../src/progress';
import { createDefaultSettings } from '../../src/storage/recordDefinitions';
import { createFakeStorage } from '../fakes';
import version1 from './fixtures/version1.json';
import { getRecords, openStore, updateEveryRecord } from './storeHelpers';

const DEFAULT_RECORDS = { settings: createDefaultSettings('en'), ...INITIAL_PROGRESS };
const RECORD_NAMES = Object.keys(DEFAULT_RECORDS);
const STORED_RECORDS = Object.fromEntries(
  RECORD_NAMES.map((name) => [name, JSON.parse(version1[`equis.${name}`]).data]),
);

it('opens version 1 data unchanged', async () => {
  expect(getRecords(await openStore(createFakeStorage(version1)))).toEqual(STORED_RECORDS);
});

it('reads back every record that it wrote', async () => {
  const storage = createFakeStorage();
  const store = await openStore(storage);
  await updateEveryRecord(store);
  expect(getRecords(await openStore(storage))).toEqual(getRecords(store));
});

it('makes no backup of valid data', async () => {
  const storage = createFakeStorage(version1);
  await updateEveryRecord(await openStore(storage));
  await updateEveryRecord(await openStore(storage));
  expect(Object.keys(storage.getEntries())).toEqual(Object.keys(version1));
});

it.each([
  ['es', 'es'],
  ['fr', 'en'],
  [null, 'en'],
])('defaults the device language %s to %s', async (deviceLanguage, expected) => {
  expect((await openStore(createFakeStorage(), deviceLanguage)).getSettings().language).toBe(expected);
});

describe.each(RECORD_NAMES)('the %s key', (name) => {
  const key = `equis.${name}`;
  const recordsWithDefault = { ...STORED_RECORDS, [name]: DEFAULT_RECORDS[name] };

  describe.each([
    ['truncated', version1[key].slice(0, 40), 'invalid'],
    ['JSON without an envelope', 'null', 'invalid'],
    ['of the wrong shape', '{"schemaVersion":1,"data":["text",7]}', 'invalid'],
    ['from a newer version', version1[key].replace('"schemaVersion":1', '"schemaVersion":2'), 'newer'],
  ])('when %s', (_, text, backupReason) => {
    it('starts from its default and leaves the other records intact', async () => {
      expect(getRecords(await openStore(createFakeStorage({ ...version1, [key]: text })))).toEqual(recordsWithDefault);
    });

    it('is copied to a backup key', async () => {
      const storage = createFakeStorage({ ...version1, [key]: text });
      await updateEveryRecord(await openStore(storage));
      expect(storage.getEntries()[`${key}.backup.${backupReason}`]).toBe(text);
    });

    it('is not overwritten while the backup fails', async () => {
      const storage = createFakeStorage({ ...version1, [key]: text });
      storage.failOperation('set', `${key}.backup.${backupReason}`);
      await updateEveryRecord(await openStore(storage));
      expect(storage.getEntries()[key]).toBe(text);
    });
  });

  describe('when unreadable', () => {
    let storage;
    let store;

    beforeEach(async () => {
      storage = createFakeStorage(version1);
      storage.failOperation('get', key);
      store = await openStore(storage);
    });

    it('starts from its default and leaves the other records intact', () => {
      expect(getRecords(store)).toEqual(recordsWithDefault);
    });

    it('reports a load failure', () => {
      expect(store.getFailure()).toBe('load');
    });

    it('is not overwritten', async () => {
      await updateEveryRecord(store);
      expect(storage.getEntries()[key]).toBe(version1[key]);
    });

    it('ends with the same data as without the failure once it is readable', async () => {
      const referenceStorage = createFakeStorage(version1);
      await updateEveryRecord(await openStore(referenceStorage));

      await updateEveryRecord(store);
      storage.clearFailures();
      await store.synchronize();

      expect(storage.getEntries()).toEqual(referenceStorage.getEntries());
    });
  });
});

describe('an invalid entry', () => {
  async function loadEditedRecord(name, validText, invalidText) {
    const key = `equis.${name}`;
    const storage = createFakeStorage({ [key]: version1[key].replace(validText, invalidText) });
    return getRecords(await openStore(storage))[name];
  }

  it('is dropped alone from the subtopic progress', async () => {
    expect(await loadEditedRecord('subtopicProgress', '"stars":1', '"stars":4')).toEqual({
      'line-equations': STORED_RECORDS.subtopicProgress['line-equations'],
    });
  });

  it('is dropped alone from the attempts', async () => {
    const attempts = await loadEditedRecord('attempts', '"wrongForm"', 'null');
    expect(attempts['line-equations'].map(({ result }) => result)).toEqual(['correct', 'wrong']);
  });

  it('is replaced alone in the settings', async () => {
    expect(await loadEditedRecord('settings', '"es"', '"de"')).toEqual({ ...STORED_RECORDS.settings, language: 'en' });
  });

  it('is replaced alone in the streak', async () => {
    expect(await loadEditedRecord('streak', '"current":3', '"current":-3')).toEqual({
      ...STORED_RECORDS.streak,
      current: 0,
    });
  });

  it('is dropped when it recommends an unknown subtopic', async () => {
    expect(await loadEditedRecord('placementResult', 'exponent-rules', 'unknown-subtopic')).toBeNull();
  });
});
