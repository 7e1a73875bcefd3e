import { Platform } from 'react-native';

function parseQueryValue(text) {
  return /^(\d+$|true$|false$|[[{])/.test(text) ? JSON.parse(text) : text;
}

/**
 * Returns the browser's query parameters, such as ?language=es&seed=7&route=Topic&params={"topicId":"functions"}.
 * Numbers, booleans, arrays and objects are parsed as JSON. A phone has no URL and gets the defaults.
 */
export function readLaunchOptions() {
  const query = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');
  return Object.fromEntries([...query].map(([name, text]) => [name, parseQueryValue(text)]));
}
