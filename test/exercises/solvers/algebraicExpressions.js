import { readPrompt } from './readPrompt';

// Each phrase as an expression, followed by the inner parts that its steps call A and B.
const PHRASES = {
  moreThan: ({ amount }) => [`${amount} + x`],
  decreasedBy: ({ amount }) => [`x - ${amount}`],
  times: ({ amount }) => [`x * ${amount}`],
  lessThan: ({ amount }) => [`x - ${amount}`],
  subtractedFrom: ({ amount }) => [`${amount} - x`],
  quotientOf: ({ amount }) => [`x/${amount}`],
  lessThanTriple: ({ amount }) => [`x + x + x - ${amount}`, 'A = 3x'],
  moreThanDouble: ({ amount }) => [`x + x + ${amount}`, 'A = 2x'],
  lessThanSquare: ({ amount }) => [`x * x - ${amount}`, 'A = x * x'],
  lessThanMultiple: ({ amount, factor }) => [`${factor}x - ${amount}`, `A = ${factor}x`],
  multipleOfSum: ({ amount, factor }) => [`${factor}x + ${factor * amount}`, `A = x + ${amount}`],
  doubleDifference: ({ amount }) => [`2x - ${2 * amount}`, `A = x - ${amount}`],
  squareOfSum: ({ amount }) => [`(x + ${amount})(x + ${amount})`, `A = x + ${amount}`],
  halfOfDifference: ({ amount }) => [`0.5(x - ${amount})`, `A = x - ${amount}`],
  halfOfSum: ({ amount }) => [`0.5(3x + ${amount})`, 'A = 3x', `B = 3x + ${amount}`],
  sumWithSquare: ({ factor }) => [`${factor}x(1 + x)`, 'A = x * x', 'B = x + x * x'],
  squareOfDifference: ({ amount }) => [`(2x - ${amount})(2x - ${amount})`, 'A = 2x', `B = 2x - ${amount}`],
  lessThanMultipleOfSum: ({ amount, factor, addend }) => [
    `${factor}x + ${factor * addend} - ${amount}`,
    `A = x + ${addend}`,
    `B = ${factor}x + ${factor * addend}`,
  ],
};

function translatePhrase({ promptName, values }) {
  const [answer, ...definitions] = PHRASES[promptName](values);
  return { answer, definitions };
}

export default {
  'evaluate-expressions': ({ math, values }) => ({ answer: math[0], bindings: values }),
  'combine-like-terms': readPrompt,
  'distributive-property': readPrompt,
  'translate-phrases': translatePhrase,
};
