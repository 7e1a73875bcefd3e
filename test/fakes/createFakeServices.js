import { createRandom } from '../../src/exercises/random';
import { INITIAL_PROGRESS, getSubtopicProgress } from '../../src/progress';
import { createDefaultSettings } from '../../src/storage/recordDefinitions';
import { encodeRecord, getRecordKey } from '../../src/storage/recordFormat';
import { createFakeAppState } from './createFakeAppState';
import { createFakeClock } from './createFakeClock';
import { createFakeStorage } from './createFakeStorage';

/** Monday 2026-03-16 at 10:00 local time. */
export const FAKE_START_TIME = new Date(2026, 2, 16, 10).getTime();

/** Returns the storage entries of records, which is { recordName: value }. */
export function encodeRecords(records) {
  return Object.fromEntries(Object.entries(records).map(([name, value]) => [getRecordKey(name), encodeRecord(value)]));
}

/** Completes partial entries, such as { 'function-notation': { stars: 2 } }, to a subtopicProgress record. */
export function createSubtopicProgress(partialEntries) {
  return Object.fromEntries(
    Object.entries(partialEntries).map(([subtopicId, fields]) => [
      subtopicId,
      { subtopicId, ...getSubtopicProgress(INITIAL_PROGRESS, subtopicId), ...fields },
    ]),
  );
}

function createFakeHaptics() {
  const playedEffects = [];
  return { playedEffects, play: (effect) => playedEffects.push(effect) };
}

function createFakeKeepAwake() {
  let lockCount = 0;
  return {
    isActive: () => lockCount > 0,
    acquire() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
  };
}

/**
 * Returns in-memory services. Without settings and progress the storage is that of a fresh install.
 * settings is merged over the defaults; progress holds any of the progress records. Pass storage to relaunch on it.
 */
export function createFakeServices({
  settings,
  progress,
  storage,
  deviceLanguage = 'en',
  seed = 1,
  now = FAKE_START_TIME,
} = {}) {
  const settingsRecord = settings && { settings: { ...createDefaultSettings(deviceLanguage), ...settings } };
  return {
    storage: storage ?? createFakeStorage(encodeRecords({ ...settingsRecord, ...progress })),
    clock: createFakeClock(now),
    random: createRandom(seed).drawFloat,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    appState: createFakeAppState(),
    deviceLanguage,
  };
}

/** Returns the value that a fake storage holds for the record name, or undefined. */
export function readStoredRecord(storage, name) {
  const text = storage.getEntries()[getRecordKey(name)];
  return text && JSON.parse(text).data;
}
