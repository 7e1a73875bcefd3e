import { formatValue } from './toolkit';

const isMessage = (value) => typeof value?.key === 'string' && 'values' in value;

function mapEntries(object, transform) {
  const entries = Object.entries(object).filter(([, value]) => value !== undefined && value !== null);
  return Object.fromEntries(entries.map(([name, value]) => [name, transform(value)]));
}

function finalizeMessage({ key, values }, keyPrefix) {
  const finalizeValue = (value) => {
    if (isMessage(value)) return finalizeMessage(value, keyPrefix);
    return typeof value === 'string' || Number.isInteger(value) ? finalizeData(value, keyPrefix) : formatValue(value);
  };
  return { key: key.includes(':') ? key : keyPrefix + key, values: mapEntries(values, finalizeValue) };
}

function finalizeData(data, keyPrefix) {
  // JSON has no negative zero.
  if (data === 0) return 0;
  if (data === null || typeof data !== 'object') return data;
  if (Array.isArray(data)) return data.map((member) => finalizeData(member, keyPrefix));
  if (isMessage(data)) return finalizeMessage(data, keyPrefix);
  const entries = Object.entries(data).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, finalizeData(value, keyPrefix)]));
}

/** Returns item as plain JSON data, with every message key qualified by subtopic's entry in its locale file. */
export function finalizeItem(item, subtopic) {
  return finalizeData(item, `${subtopic.topicId}:${subtopic.id}.`);
}
