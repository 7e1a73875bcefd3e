import { solveLinear } from '../../steps/linear';
import {
  createEquivalentStep,
  createPremiseStep,
  formatMath,
  formatPoint,
  formatValue,
  isInteger,
} from '../../toolkit';

// A transformed function { parent, a, h, k } is a * parent(x - h) + k. Its key point, such as a vertex, is (h, k).

const MAX_PLAUSIBLE_STRETCH = 12;

export const PARENTS = {
  square: { format: (input) => formatMath`${input}^2`, evaluate: (input) => input ** 2 },
  absolute: { format: (input) => formatMath`|${input}|`, evaluate: Math.abs },
  root: { format: (input) => formatMath`sqrt(${input})`, evaluate: Math.sqrt },
  cube: { format: (input) => formatMath`${input}^3`, evaluate: (input) => input ** 3 },
};

export function formatTransformed({ parent, a, h, k }) {
  return formatMath`${a}${parent.format(formatMath`x - ${h}`)} + ${k}`;
}

/** Draws [h, k], both nonzero and with different absolute values up to max. */
export function drawKeyPoint(random, max) {
  return random.drawDistinct(2, 1, max).map((distance) => random.drawSign() * distance);
}

/** Returns the point of the graph that lies run units to the right of its key point. */
export function getPointAtRun({ parent, a, h, k }, run) {
  return [h + run, Number(a) * parent.evaluate(run) + k];
}

/** Returns the shifts { h, k } as the learner reads them from a key point or a description. */
export function readShifts({ h, k }, makesMistake) {
  if (h !== k && makesMistake('functions:shared.mistakes.swapShifts', { h, k })) return { h: k, k: h };
  return { h, k: k !== 0 && makesMistake('functions:shared.mistakes.flipVerticalShift', { k }) ? -k : k };
}

/** Returns the number that the learner subtracts from x for the horizontal shift h. */
export function writeHorizontalShift(h, makesMistake) {
  const values = { h, binomial: formatMath`x - ${h}` };
  return h !== 0 && makesMistake('functions:shared.mistakes.flipHorizontalShift', values) ? -h : h;
}

/** Finds a from a point [x, y] of the graph. Returns steps and a, or null if a mistake leaves no plausible value. */
export function findStretch({ parent, h, k }, [x, y], makesMistake) {
  const factor = parent.evaluate(x - h);
  if (!Number.isInteger(factor) || factor === 0) return null;
  const { steps, value } = solveLinear({ left: [factor, k], right: [0, y], variable: 'a' }, makesMistake);
  if (value.equals(0) || value.abs().gt(MAX_PLAUSIBLE_STRETCH) || !isInteger(value.mul(2))) return null;
  const substitution = formatMath`a${parent.format(formatMath`${formatValue(x)} - ${h}`)} + ${k} = ${y}`;
  const openingSteps = [
    createPremiseStep('functions:shared.steps.substitutePoint', substitution, { point: formatPoint(x, y) }),
    createEquivalentStep('functions:shared.steps.simplifyFactor', formatMath`${factor}a + ${k} = ${y}`),
  ];
  return { steps: [openingSteps, steps], a: value };
}
