import { createFactStep, createFraction, formatDifference, formatMath, formatValue } from '../../toolkit';

/** Returns the [minuend, subtrahend] of the rise and of the run between two points. */
export function arrangeSlopeFormula([x1, y1], [x2, y2], makesMistake) {
  const xValues = makesMistake('lines:shared.mistakes.mixOrder') ? [x1, x2] : [x2, x1];
  const yValues = [y2, y1];
  return makesMistake('lines:shared.mistakes.invertSlope') ? [xValues, yValues] : [yValues, xValues];
}

export function formatSlopeFormula([riseValues, runValues]) {
  return formatMath`${formatDifference(...riseValues)}/${formatDifference(...runValues)}`;
}

/** Finds the slope of an oblique line through two points in one step. Returns the step and the slope, a Fraction. */
export function computeSlope(first, second, makesMistake) {
  const formula = arrangeSlopeFormula(first, second, makesMistake);
  const [rise, run] = formula.map(([minuend, subtrahend]) => minuend - subtrahend);
  const slope = createFraction(rise, run);
  const forms = new Set([formatSlopeFormula(formula), formatMath`${rise}/${run}`, formatValue(slope)]);
  return { step: createFactStep('lines:shared.steps.computeSlope', ['m', ...forms].join(' = ')), slope };
}
