import { parseMath, printMath } from '../../algebra/notation';
import { fillTemplate } from './fillTemplate';

// An operator, a bracket, a letter or a function name is part of the template's syntax, not an operand.
const SYNTAX_PATTERN = /^([^a-z\d]*|[a-z]|or|and|ln|log|sqrt|cbrt)$/i;

// Keys hold slot indices instead of values, so the size is bounded by the templates in the source.
const templatesByText = new Map();

function getTemplate(text) {
  if (!templatesByText.has(text)) templatesByText.set(text, parseMath(text, { hasSlots: true }));
  return templatesByText.get(text);
}

/**
 * Template tag that returns a canonical MathString.
 * - A number or Fraction is tidied: signs merge, and a zero term, a unit coefficient, a denominator of 1 and an
 *   exponent of 1 disappear. Brackets written around it are kept, so `3(${-2})` gives 3(-2).
 * - A MathString is inserted as one operand, untidied, in brackets where precedence needs them.
 * - An array is inserted as comma-separated members.
 */
export function formatMath(strings, ...values) {
  const slotValues = [];
  const createSlot = (value) => {
    if (Array.isArray(value)) return value.map(createSlot).join(', ');
    if (typeof value === 'string' && SYNTAX_PATTERN.test(value)) return value;
    if (value === undefined || value === null)
      throw new TypeError(`formatMath received ${value} in ${strings.join('_')}`);
    return `#${slotValues.push(value) - 1} `;
  };
  const text = strings.reduce((prefix, string, index) => prefix + createSlot(values[index - 1]) + string);
  return printMath(fillTemplate(getTemplate(text), slotValues));
}

/** Formats values with operator between them, by the rules of formatMath. */
export function joinMath(values, operator) {
  return formatMath(['', ...values.slice(1).map(() => ` ${operator} `), ''], ...values);
}
