const SCHEMA_VERSION = 1;

export const BACKUP_REASONS = ['invalid', 'newer'];

export function getRecordKey(name) {
  return `equis.${name}`;
}

export function getBackupKey(name, reason) {
  return `${getRecordKey(name)}.backup.${reason}`;
}

export function encodeRecord(data) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Decodes a stored text, which is null for an absent key, to { value, backup }.
 * backup is { reason, text } if value omits any part of text, otherwise null.
 */
export function decodeRecord(text, { defaultValue, sanitize }) {
  if (text === null) {
    return { value: defaultValue, backup: null };
  }
  const envelope = parseJson(text);
  if (envelope?.schemaVersion > SCHEMA_VERSION) {
    return { value: defaultValue, backup: { reason: 'newer', text } };
  }
  const value = envelope?.schemaVersion === SCHEMA_VERSION ? sanitize(envelope.data, defaultValue) : defaultValue;
  return { value, backup: encodeRecord(value) === text ? null : { reason: 'invalid', text } };
}
