import { subtopics } from '../../src/content';
import { applyUpdates, createAnswerUpdates, INITIAL_PROGRESS } from '../../src/progress';
import { createFakeStorage, encodeRecords, FAKE_START_TIME, readStoredRecord } from '../fakes';
import { parseResults } from '../progress/buildProgress';
import version1 from './fixtures/version1.json';
import { getRecords, openStore, recordCorrectAnswer, updateEveryRecord, waitForPendingPromises } from './storeHelpers';

const SETTINGS_ONLY = { 'equis.settings': version1['equis.settings'] };

let storage;
let store;

beforeEach(async () => {
  storage = createFakeStorage(version1);
  store = await openStore(storage);
});

const getStoredAttemptCount = () => readStoredRecord(storage, 'subtopicProgress')['line-equations'].attempts;

describe('a failed write', () => {
  beforeEach(async () => {
    storage.failOperation('set');
    await recordCorrectAnswer(store);
  });

  it('keeps the change in memory', () => {
    expect(store.getProgress().subtopicProgress['line-equations'].attempts).toBe(21);
  });

  it('is reported', () => {
    expect(store.getFailure()).toBe('save');
  });

  it('is retried at the next event, also one that changes another record', async () => {
    storage.clearFailures();
    await store.update({ settings: (settings) => ({ ...settings, language: 'en' }) });
    expect(getStoredAttemptCount()).toBe(21);
  });

  it('is no longer reported after a successful retry', async () => {
    storage.clearFailures();
    await store.synchronize();
    expect(store.getFailure()).toBeNull();
  });
});

it('never lets a slow write overwrite a later one', async () => {
  const resumeWrites = storage.suspendWrites();
  recordCorrectAnswer(store);
  await waitForPendingPromises();
  const resumeLaterWrites = storage.suspendWrites();
  resumeLaterWrites();
  recordCorrectAnswer(store);
  await waitForPendingPromises();
  resumeWrites();
  await store.synchronize();
  expect(getStoredAttemptCount()).toBe(22);
});

it('reopens with the stored stars and bests when the app ends between any two writes', async () => {
  const snapshots = [];
  const { set } = storage;
  jest.spyOn(storage, 'set').mockImplementation(async (key, text) => {
    await set(key, text);
    snapshots.push(storage.getEntries());
  });
  await updateEveryRecord(store);

  expect(snapshots.length).toBeGreaterThanOrEqual(7);
  for (const snapshot of snapshots) {
    expect(getRecords(await openStore(createFakeStorage(snapshot)))).toMatchObject({
      settings: { language: 'es', onboarded: true },
      subtopicProgress: { 'line-equations': { stars: 3, bestPracticeScore: 9 }, 'exponent-rules': { stars: 1 } },
      streak: { best: 9 },
      timedBests: { basic: { correct: 11 } },
    });
  }
});

describe('reset', () => {
  it('removes every key except the settings', async () => {
    await store.resetProgress();
    expect(storage.getEntries()).toEqual(SETTINGS_ONLY);
  });

  it('removes the backups', async () => {
    storage = createFakeStorage({ ...version1, 'equis.attempts': '{' });
    store = await openStore(storage);
    await recordCorrectAnswer(store);
    await store.resetProgress();
    expect(storage.getEntries()).toEqual(SETTINGS_ONLY);
  });

  it('is not undone by a pending write', async () => {
    const resumeWrites = storage.suspendWrites();
    recordCorrectAnswer(store);
    await waitForPendingPromises();
    const removal = store.resetProgress();
    resumeWrites();
    await removal;
    expect(storage.getEntries()).toEqual(SETTINGS_ONLY);
  });

  it('is not undone by the retry of a failed write', async () => {
    storage.failOperation('set');
    await recordCorrectAnswer(store);
    await store.resetProgress();
    storage.clearFailures();
    await store.synchronize();
    expect(storage.getEntries()).toEqual(SETTINGS_ONLY);
  });

  it('is not undone by the retry of a failed read', async () => {
    storage.failOperation('get');
    store = await openStore(storage);
    storage.clearFailures();
    store.synchronize();
    await Promise.resolve();
    await store.resetProgress();
    expect(store.getProgress()).toEqual(INITIAL_PROGRESS);
  });

  it('reports a failed removal', async () => {
    storage.failOperation('remove');
    await store.resetProgress();
    expect(store.getFailure()).toBe('save');
  });

  it('retries a failed removal and keeps the answers given since', async () => {
    storage.failOperation('remove');
    await store.resetProgress();
    await recordCorrectAnswer(store);
    storage.clearFailures();
    await store.synchronize();
    expect((await openStore(storage)).getProgress()).toMatchObject({
      subtopicProgress: { 'line-equations': { attempts: 1, stars: 0 } },
      placementResult: null,
    });
  });
});

describe('size', () => {
  /** Fills the history of every subtopic with attempts of the largest plausible size. */
  function fillHistories(initialProgress) {
    const results = parseResults(`${'+'.repeat(20)}~~~`);
    return subtopics
      .flatMap(({ id }) => results.map((result) => ({ subtopicId: id, result })))
      .reduce((progress, { subtopicId, result }) => {
        const item = { seed: 2 ** 32, subtopicId, mode: 'truefalse', difficulty: 5 };
        const answer = { item, answer: '9'.repeat(500), result, durationMs: 3_600_000 };
        return applyUpdates(progress, createAnswerUpdates(answer, FAKE_START_TIME));
      }, initialProgress);
  }

  const getByteCount = (progress) => Buffer.byteLength(Object.values(encodeRecords(progress)).join(''));
  const fullProgress = fillHistories(INITIAL_PROGRESS);

  it('stays under 1 MB with every history full', () => {
    expect(getByteCount(fullProgress)).toBeLessThan(1_000_000);
  });

  it('stops growing once every history is full', () => {
    expect(getByteCount(fillHistories(fullProgress))).toBe(getByteCount(fullProgress));
  });
});
