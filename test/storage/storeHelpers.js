import {
  createAnswerUpdates,
  createPlacementUpdates,
  createSessionUpdates,
  createTimedRunUpdates,
} from '../../src/progress';
import { createRecordStore } from '../../src/storage/createRecordStore';
import { FAKE_START_TIME } from '../fakes';
import { createCheckedAnswer, parseResults } from '../progress/buildProgress';

export async function openStore(storage, deviceLanguage = 'en') {
  const store = createRecordStore({ storage, deviceLanguage });
  await store.synchronize();
  return store;
}

export function getRecords(store) {
  return { settings: store.getSettings(), ...store.getProgress() };
}

export function recordCorrectAnswer(store) {
  return store.update(createAnswerUpdates(createCheckedAnswer('line-equations', 'correct'), FAKE_START_TIME));
}

/** Changes all seven records, with a practice score and a timed result below those of the version 1 fixture. */
export async function updateEveryRecord(store) {
  const session = { kind: 'practice', subtopicIds: ['line-equations'], outcomes: parseResults('+++++-----') };
  await recordCorrectAnswer(store);
  await store.update(createSessionUpdates(session, FAKE_START_TIME));
  await store.update(createTimedRunUpdates({ scopeId: 'basic', correct: 2, answered: 3 }, FAKE_START_TIME));
  await store.update(createPlacementUpdates(parseResults('++++++++++++'), FAKE_START_TIME));
  await store.update({ settings: (settings) => ({ ...settings, haptics: true }) });
}

export function waitForPendingPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
