import { getGlyph, hasRole } from './nodes';

function speakTemplate({ keyId, slots }, t, language) {
  const [first, second] = slots.map((slot) => speakRow(slot, t, language));
  if (keyId === 'power' && first === '2') return t('keypad:speech.square');
  return t(`keypad:speech.${keyId}`, { first, second });
}

function speakNode(node, t, language) {
  if (node.slots) return speakTemplate(node, t, language);
  if (hasRole(node, 'digit', 'decimal')) return getGlyph(node.keyId, language);
  // A key that inserts more than its name says has its own entry under speech.
  return node.keyId.length === 1 ? node.keyId : t([`keypad:speech.${node.keyId}`, `keypad:keys.${node.keyId}`]);
}

/** Returns row as words for a screen reader. Unlike a MathString, row may be unfinished. */
export function speakRow(row, t, language) {
  if (row.length === 0) return t('keypad:speech.empty');
  return row.reduce((speech, node, index) => {
    const continuesNumber = hasRole(node, 'digit', 'decimal') && hasRole(row[index - 1], 'digit', 'decimal');
    return speech + (index === 0 || continuesNumber ? '' : ' ') + speakNode(node, t, language);
  }, '');
}
