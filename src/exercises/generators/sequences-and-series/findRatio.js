import { createFactStep, createFraction, formatValue, makeNoMistake } from '../../toolkit';
import { formatQuotient } from './progressions';

/** Returns the common ratio of a geometric progression that starts with the given terms, and the step that finds it. */
export function findRatio([first, second], makesMistake = makeNoMistake) {
  const trueRatio = createFraction(second, first);
  const values = { ratio: trueRatio };
  const isInverted = makesMistake('sequences-and-series:shared.mistakes.invertRatio', values);
  const dropsSign = trueRatio.lt(0) && makesMistake('sequences-and-series:shared.mistakes.dropRatioSign', values);
  const terms = isInverted ? [first, second] : [second, first];
  const [dividend, divisor] = dropsSign ? terms.map((term) => term.abs()) : terms;
  const ratio = createFraction(dividend, divisor);
  const sides = new Set(['r', formatQuotient(dividend, divisor), formatValue(ratio)]);
  return { step: createFactStep('sequences-and-series:shared.steps.findRatio', [...sides].join(' = ')), ratio };
}
