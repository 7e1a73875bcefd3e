import { formatMath } from '../../toolkit';

/** The arithmetic that a phrase can describe, applied to an operand (a MathString) and a number. */
const FORMATTERS = {
  sum: (operand, number) => formatMath`${operand} + ${number}`,
  difference: (operand, number) => formatMath`${operand} - ${number}`,
  reversedDifference: (operand, number) => formatMath`${number} - ${operand}`,
  product: (operand, number) => formatMath`${number}${operand}`,
  quotient: (operand, number) => formatMath`${operand}/${number}`,
  reversedQuotient: (operand, number) => formatMath`${number}/${operand}`,
  power: (operand, number) => formatMath`${operand}^${number}`,
};

/**
 * Each wording with its arithmetic, the number that it implies, if any, and the arithmetic that each of its mistakes
 * uses instead.
 */
export const WORDINGS = {
  moreThan: { form: 'sum', mistakes: { useProduct: 'product', useDifference: 'difference', useQuotient: 'quotient' } },
  sumOf: { form: 'sum', mistakes: { useDifference: 'difference' } },
  lessThan: {
    form: 'difference',
    mistakes: { reverseOrder: 'reversedDifference', useSum: 'sum', useQuotient: 'quotient' },
  },
  decreasedBy: {
    form: 'difference',
    mistakes: { reverseOrder: 'reversedDifference', useSum: 'sum', useQuotient: 'quotient' },
  },
  differenceOf: { form: 'difference', mistakes: { reverseOrder: 'reversedDifference', useSum: 'sum' } },
  subtractedFrom: {
    form: 'reversedDifference',
    mistakes: { reverseOrder: 'difference', useSum: 'sum', useQuotient: 'reversedQuotient' },
  },
  times: { form: 'product', mistakes: { useSum: 'sum', usePower: 'power', useQuotient: 'quotient' } },
  double: { form: 'product', number: 2, mistakes: { usePower: 'power', useQuotient: 'quotient' } },
  triple: { form: 'product', number: 3, mistakes: { usePower: 'power' } },
  quotientOf: {
    form: 'quotient',
    mistakes: { reverseOrder: 'reversedQuotient', useProduct: 'product', useDifference: 'difference' },
  },
  half: { form: 'quotient', number: 2, mistakes: { useProduct: 'product' } },
  square: { form: 'power', number: 2, mistakes: { useProduct: 'product' } },
  sumWithVariable: { form: 'sum', number: 'x', mistakes: { useDifference: 'difference' } },
};

export function formatOperation({ form, number }, operand) {
  return FORMATTERS[form](operand, number);
}
