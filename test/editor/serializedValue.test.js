import fc from 'fast-check';

import { createRealFunction } from '../../src/algebra';
import { NotationError, parseMath } from '../../src/algebra/notation';
import { serializeAnswer } from '../../src/editor';
import { getDefinition } from '../../src/editor/nodes';
import { typeKeys } from './editorHelpers';

const KEYS = '2 3 x x + - * ÷ / / ^ square sqrt abs ( ) left right right right'.split(' ');

/** An independent serialization, with parentheses around every template and every slot. */
function parenthesizeRow(row) {
  return row
    .map(({ keyId, slots }) => {
      if (!slots) return getDefinition(keyId).text;
      const [first, second] = slots.map((slot) => `(${parenthesizeRow(slot)})`);
      if (keyId === 'power') return `^${first}`;
      return keyId === 'fraction' ? `(${first}/${second})` : `(${keyId}${first})`;
    })
    .join('');
}

function canParse(text) {
  try {
    parseMath(text);
    return true;
  } catch (error) {
    if (error instanceof NotationError) return false;
    throw error;
  }
}

test('omitting parentheses never changes the value of an answer', () => {
  const stateArbitrary = fc
    .array(fc.constantFrom(...KEYS), { minLength: 4, maxLength: 10 })
    .map((keys) => typeKeys(keys.join(' ')))
    .filter((state) => canParse(serializeAnswer(state, 'en')));
  const evaluateText = (text) => createRealFunction(text)(1.3).toPrecision(9);

  const property = fc.property(stateArbitrary, (state) => {
    expect(evaluateText(serializeAnswer(state, 'en'))).toBe(evaluateText(parenthesizeRow(state.cells[0])));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
