/** Returns the accessible name of the key keyId. Digits and letters name themselves. */
export function getKeyLabel(keyId, t) {
  if (keyId === 'check') return t('keypad:check');
  return keyId.length === 1 ? keyId : t(`keypad:keys.${keyId}`);
}
