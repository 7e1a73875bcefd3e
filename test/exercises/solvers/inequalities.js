import { readPrompt } from './readPrompt';

/** Returns the statement that holds on the shaded part of a number line. */
function readNumberLine({ intervals }) {
  const conditions = intervals.map(({ from, to, isFromClosed, isToClosed }) => {
    const lowerBound = from ? `${from.value} ${isFromClosed ? '<=' : '<'} ` : '';
    const upperBound = to ? ` ${isToClosed ? '<=' : '<'} ${to.value}` : '';
    return `${lowerBound}x${upperBound}`;
  });
  return { answer: conditions.join(' or ') };
}

export default {
  'interval-notation': (prompt) => (prompt.figure ? readNumberLine(prompt.figure) : readPrompt(prompt)),
  'linear-inequalities': readPrompt,
  'compound-inequalities': readPrompt,
};
