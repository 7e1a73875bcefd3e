import { BACKUP_REASONS, decodeRecord, encodeRecord, getBackupKey, getRecordKey } from './recordFormat';

/** One record in memory and its storage key. value changes at once; synchronize() brings the key up to date. */
export default class StoredRecord {
  constructor(storage, definition) {
    this.storage = storage;
    this.definition = definition;
    this.key = getRecordKey(definition.name);
    this.value = definition.defaultValue;
    this.savedValue = definition.defaultValue;
    this.isLoaded = false;
    this.updatesBeforeLoad = [];
    this.pendingBackup = null;
    this.resetCount = 0;
    this.savedResetCount = 0;
    this.hasFailed = false;
    this.queue = Promise.resolve();
  }

  hasUnsavedChanges() {
    return this.value !== this.savedValue || this.resetCount !== this.savedResetCount;
  }

  update(getNextValue) {
    this.value = getNextValue(this.value);
    if (!this.isLoaded) {
      this.updatesBeforeLoad.push(getNextValue);
    }
  }

  reset() {
    this.value = this.definition.defaultValue;
    this.isLoaded = true;
    this.updatesBeforeLoad = [];
    this.pendingBackup = null;
    this.resetCount += 1;
  }

  /** Queues the outstanding read, removal and write. Never rejects: a failure sets hasFailed until a later call. */
  synchronize() {
    this.queue = this.queue.then(async () => {
      try {
        await this.loadIfNeeded();
        await this.removeIfReset();
        await this.saveIfChanged();
        this.hasFailed = false;
      } catch {
        this.hasFailed = true;
      }
    });
    return this.queue;
  }

  async loadIfNeeded() {
    if (this.isLoaded) {
      return;
    }
    const text = await this.storage.get(this.key);
    // A reset during the read makes text obsolete.
    if (this.isLoaded) {
      return;
    }
    const { value, backup } = decodeRecord(text, this.definition);
    this.savedValue = value;
    this.pendingBackup = backup;
    this.value = this.updatesBeforeLoad.reduce((current, getNextValue) => getNextValue(current), value);
    this.updatesBeforeLoad = [];
    this.isLoaded = true;
  }

  async removeIfReset() {
    const { resetCount } = this;
    if (resetCount === this.savedResetCount) {
      return;
    }
    const backupKeys = BACKUP_REASONS.map((reason) => getBackupKey(this.definition.name, reason));
    await this.storage.remove([this.key, ...backupKeys]);
    this.savedValue = this.definition.defaultValue;
    this.savedResetCount = resetCount;
  }

  async saveIfChanged() {
    if (this.value === this.savedValue) {
      return;
    }
    if (this.pendingBackup) {
      await this.storage.set(getBackupKey(this.definition.name, this.pendingBackup.reason), this.pendingBackup.text);
      this.pendingBackup = null;
    }
    const { value } = this;
    await this.storage.set(this.key, encodeRecord(value));
    this.savedValue = value;
  }
}
