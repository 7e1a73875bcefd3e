import { INITIAL_PROGRESS } from '../progress';
import { createRecordDefinitions } from './recordDefinitions';
import StoredRecord from './StoredRecord';

const PROGRESS_RECORD_NAMES = Object.keys(INITIAL_PROGRESS);

/** Returns an external store of the settings and progress records. Call synchronize() once to load them. */
export function createRecordStore({ storage, deviceLanguage }) {
  const records = Object.fromEntries(
    createRecordDefinitions(deviceLanguage).map((definition) => [
      definition.name,
      new StoredRecord(storage, definition),
    ]),
  );
  const listeners = new Set();
  let progress = INITIAL_PROGRESS;

  function notifyListeners() {
    // progress keeps its identity until a record changes, as useSyncExternalStore requires.
    if (PROGRESS_RECORD_NAMES.some((name) => progress[name] !== records[name].value)) {
      progress = Object.fromEntries(PROGRESS_RECORD_NAMES.map((name) => [name, records[name].value]));
    }
    listeners.forEach((listener) => listener());
  }

  /** Saves every change and retries every failed read, write and removal. Never rejects. */
  async function synchronize() {
    await Promise.all(Object.values(records).map((record) => record.synchronize()));
    notifyListeners();
  }

  /** Applies updates, { recordName: (value) => nextValue }, in memory at once and then saves them. */
  function update(updates) {
    Object.entries(updates).forEach(([name, getNextValue]) => records[name].update(getNextValue));
    notifyListeners();
    return synchronize();
  }

  function resetProgress() {
    PROGRESS_RECORD_NAMES.forEach((name) => records[name].reset());
    notifyListeners();
    return synchronize();
  }

  /** Returns 'save' if a change could not be stored, 'load' if a key is only unreadable, otherwise null. */
  function getFailure() {
    const failedRecords = Object.values(records).filter((record) => record.hasFailed);
    if (failedRecords.length === 0) {
      return null;
    }
    return failedRecords.some((record) => record.hasUnsavedChanges()) ? 'save' : 'load';
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getSettings: () => records.settings.value,
    getProgress: () => progress,
    getFailure,
    subscribe,
    synchronize,
    update,
    resetProgress,
  };
}
