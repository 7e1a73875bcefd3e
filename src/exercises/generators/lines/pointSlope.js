import {
  createConclusionStep,
  createEquivalentStep,
  createFraction,
  createPremiseStep,
  formatMath,
  formatOperand,
  formatPoint,
  formatSlopeIntercept,
} from '../../toolkit';

export function formatPointSlope([x, y], slope) {
  return formatMath`y - ${y} = ${slope}(x - ${x})`;
}

/** Solves the point-slope form of a point off both axes for y. The caller shows that form. Returns steps and intercept. */
export function expandPointSlope([x, y], slope, makesMistake) {
  const product = createFraction(slope).mul(-x);
  const identity = formatMath`${slope}(x - ${x}) = ${slope}x + ${product}`;
  const distributed = makesMistake('lines:shared.mistakes.skipDistribution', { identity })
    ? createFraction(-x)
    : product;
  const flipsSign = Number(slope) < 0 && makesMistake('lines:shared.mistakes.flipProductSign', { identity });
  const constant = flipsSign ? distributed.neg() : distributed;

  const values = { constant: Math.abs(y), context: y > 0 ? 'add' : 'subtract' };
  const intercept = constant.add(makesMistake('linear:mistakes.keepConstantSign', values) ? -y : y);
  const steps = [
    createEquivalentStep('lines:shared.steps.distribute', formatMath`y - ${y} = ${slope}x + ${constant}`, { slope }),
    createEquivalentStep('lines:shared.steps.isolateY', formatSlopeIntercept(slope, intercept), values),
  ];
  return { steps, intercept };
}

/** Finds the line with slope through point, which is off both axes, in at most 4 steps. Returns steps and answer. */
export function findLineThroughPoint(point, slope, makesMistake) {
  const values = { point: formatPoint(...point) };
  if (makesMistake('lines:shared.mistakes.useYAsIntercept', values)) {
    const answer = formatSlopeIntercept(slope, point[1]);
    return { steps: [createConclusionStep('lines:shared.steps.writeLineThroughPoint', answer, values)], answer };
  }
  const [x, y] = makesMistake('lines:shared.mistakes.swapPointCoordinates', values) ? [...point].reverse() : point;
  const substitution = formatMath`y - ${formatOperand(y)} = ${slope}(x - ${formatOperand(x)})`;
  const identity = formatMath`x - ${formatOperand(x)} = x - ${x}`;
  const dropsSign = x < 0 && makesMistake('lines:shared.mistakes.dropDoubleNegative', { identity });
  const writtenPoint = [dropsSign ? -x : x, y];
  const { steps, intercept } = expandPointSlope(writtenPoint, slope, makesMistake);
  return {
    steps: [
      createPremiseStep('lines:shared.steps.writePointSlope', substitution, values),
      createEquivalentStep('lines:shared.steps.simplifySigns', formatPointSlope(writtenPoint, slope)),
      steps,
    ],
    answer: formatSlopeIntercept(slope, intercept),
  };
}
