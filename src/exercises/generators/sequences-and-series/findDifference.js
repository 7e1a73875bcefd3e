import { createFactStep, formatDifference, formatValue, makeNoMistake } from '../../toolkit';

/** Returns the common difference of an arithmetic progression that starts with the given terms, and its step. */
export function findDifference([first, second], makesMistake = makeNoMistake) {
  const values = { difference: second.sub(first) };
  const isReversed = makesMistake('sequences-and-series:shared.mistakes.reverseDifference', values);
  const [minuend, subtrahend] = isReversed ? [first, second] : [second, first];
  const difference = minuend.sub(subtrahend);
  const math = `d = ${formatDifference(minuend, subtrahend)} = ${formatValue(difference)}`;
  return { step: createFactStep('sequences-and-series:shared.steps.findDifference', math), difference };
}
