import { completeSquaresInEquation } from '../../steps/completingSquare';
import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatDifference,
  formatMath,
  formatOperand,
  getOtherAxis,
  isInteger,
  isPerfectSquare,
} from '../../toolkit';
import { clearDenominators, formatConicTerms } from './centralConics';
import {
  expandSquares,
  formatGeneralEquation,
  formatPair,
  formatShiftedSquares,
  formatSubstitutedSquares,
  getSharedMistakeName,
  getSharedStepName,
  isOrigin,
  movePoint,
  negatePoint,
  orderByAxis,
  swapCoordinates,
} from './coordinates';
import { illustrateCentralConic, illustrateLastStep } from './figures';

// In these sequences conic is the true curve. The other parameters are what the solution has found so far, which may
// carry a mistake.

const getOtherShape = (shape) => (shape === 'ellipse' ? 'hyperbola' : 'ellipse');

/** Returns the step that sketches conic before its equation is written. */
function createGraphStep(conic) {
  const options = { figure: illustrateCentralConic(conic), isAside: true };
  return createFactStep(
    getSharedStepName('showGraph'),
    `(h, k) = ${formatPair(conic.center)}`,
    { context: conic.shape },
    options,
  );
}

/** Substitutes center, a and either b or bSquare into the standard form, and simplifies it. */
export function writeStandardForm(conic, { center, a, b, bSquare = b ** 2 }, makesMistake) {
  const { aSquare, axis, shape } = conic;
  const values = {
    aSquare,
    bSquare: conic.bSquare,
    axis,
    center: formatPair(conic.center),
    squares: formatShiftedSquares(conic.center).join(', '),
  };
  const makesSharedMistake = (name, context) => makesMistake(getSharedMistakeName(name), { ...values, context });
  const isShifted = !isOrigin(conic.center);
  const layout = {
    shape: makesSharedMistake('swapOperator', shape) ? getOtherShape(shape) : shape,
    axis: shape === 'hyperbola' && makesSharedMistake('swapPositiveTerm') ? getOtherAxis(axis) : axis,
  };
  const denominatorAxis = makesSharedMistake('swapDenominators', shape) ? getOtherAxis(layout.axis) : layout.axis;
  // The sentence names the axis that the line shows, so that it does not reveal a mistake.
  const statedAxis = shape === 'ellipse' ? denominatorAxis : layout.axis;
  const signedCenter = isShifted && makesSharedMistake('copyCenterSigns') ? negatePoint(center) : center;
  const formatEquation = (squares, denominators) =>
    `${formatConicTerms(layout, squares, orderByAxis(denominatorAxis, denominators))} = 1`;

  const squares = formatShiftedSquares(signedCenter);
  const answer = formatEquation(squares, b && makesSharedMistake('omitSquaring') ? [a, b] : [a ** 2, bSquare]);
  const substitution = formatEquation(isShifted ? formatSubstitutedSquares(signedCenter) : squares, [
    `${a}^2`,
    b ? `${b}^2` : bSquare,
  ]);
  const hasNegativeCoordinate = signedCenter.some((coordinate) => coordinate < 0);
  const steps = [
    createGraphStep(conic),
    createPremiseStep(getSharedStepName('substituteConic'), substitution, { context: shape + statedAxis }),
    createEquivalentStep(getSharedStepName('simplifyConic'), answer, {
      context: hasNegativeCoordinate ? 'signs' : undefined,
    }),
  ];
  return { steps, answer };
}

/** Finds b^2 from a and c, and writes the standard form. Returns null if they leave no positive b^2. */
export function writeFromFocalDistance(conic, { center, a, c }, makesMistake) {
  const context = conic.shape;
  const [minuend, subtrahend] = conic.shape === 'ellipse' ? [a, c] : [c, a];
  const sign = makesMistake(getSharedMistakeName('addFocalSquares'), { context }) ? 1 : -1;
  const usesC = makesMistake(getSharedMistakeName('useFocalDistance'), { c: conic.c, bSquare: conic.bSquare });
  const bSquare = usesC ? c ** 2 : minuend ** 2 + sign * subtrahend ** 2;
  if (bSquare <= 0) return null;
  const computation = usesC ? `${c}^2` : `${minuend}^2 ${sign > 0 ? '+' : '-'} ${subtrahend}^2`;
  const { steps, answer } = writeStandardForm(conic, { center, a, bSquare }, makesMistake);
  return {
    steps: [createFactStep(getSharedStepName('findBSquare'), `b^2 = ${computation} = ${bSquare}`, { context }), steps],
    answer,
  };
}

/** Returns the problem of writing conic from its center, one vertex and one focus, which lie at the given sides (1 or -1). */
export function createVertexAndFocusProblem(conic, [vertexSide, focusSide]) {
  const { center, axis, a, c } = conic;
  const [along] = orderByAxis(axis, center);
  const [vertex, focus] = [vertexSide * a, focusSide * c].map((distance) =>
    formatPair(movePoint(center, axis, distance)),
  );
  const formatDistance = (offset) =>
    along === 0
      ? Math.abs(offset)
      : `${formatDifference(Math.max(along, along + offset), Math.min(along, along + offset))} = ${Math.abs(offset)}`;
  const step = createFactStep(
    'measureFromCenter',
    `a = ${formatDistance(vertexSide * a)}, c = ${formatDistance(focusSide * c)}`,
  );

  function solve(makesMistake) {
    const solution = writeFromFocalDistance(conic, conic, makesMistake);
    return solution && { ...solution, steps: [step, solution.steps] };
  }

  return { prompt: createPrompt('fromVertex', [], { center: formatPair(center), vertex, focus }), solve };
}

/** Formats scales[0](x - h)^2 + scales[1](y - k)^2 = total divided by total, unreduced, with right as its right side. */
function formatDivision({ squares, scales, total }, right) {
  const fractions = squares.map(
    (square, index) => `${formatMath`${Math.abs(scales[index])}${square}`}/${formatOperand(total)}`,
  );
  const layout = {
    shape: scales.every((scale) => scale > 0) ? 'ellipse' : 'hyperbola',
    axis: scales[0] > 0 ? 'x' : 'y',
  };
  return `${formatConicTerms(layout, fractions, [1, 1])} = ${right}`;
}

/** Returns the denominators [x, y] that reducing the fractions gives. */
function reduceDenominators(denominators, makesMistake) {
  if (makesMistake(getSharedMistakeName('swapQuotients'), { denominator: denominators[0] }))
    return swapCoordinates(denominators);
  const areSquares = denominators.every((denominator) => isPerfectSquare(Number(denominator)));
  return areSquares && makesMistake(getSharedMistakeName('rootDenominators'))
    ? denominators.map(Math.sqrt)
    : denominators;
}

/**
 * Divides scales[0](x - h)^2 + scales[1](y - k)^2 = total into standard form. Returns steps and the answer, or null if
 * the equation has no such form. If a mistaken total leaves fractional denominators, the fractions stay unreduced.
 */
export function divideIntoStandardForm({ shape, center, scales, total }, makesMistake) {
  if (total === 0 || (shape === 'ellipse' && total < 0)) return null;
  const squares = formatShiftedSquares(center);
  const right = makesMistake(getSharedMistakeName('divideLeftOnly'), { total }) ? total : 1;
  const quotients = scales.map((scale) => createFraction(total, scale).abs());
  const division = formatDivision({ squares, scales, total }, right);
  const divisionStep = createEquivalentStep(getSharedStepName('divideByTotal'), division, { total });
  if (!quotients.every(isInteger)) return { steps: [divisionStep], answer: division };
  const denominators = reduceDenominators(quotients, makesMistake);
  const positiveAxis = scales[0] * total > 0 ? 'x' : 'y';
  const flipsSigns =
    shape === 'hyperbola' && makesMistake(getSharedMistakeName('flipTermSigns'), { total, axis: positiveAxis });
  const axis = flipsSigns ? getOtherAxis(positiveAxis) : positiveAxis;
  const answer = `${formatConicTerms({ shape, axis }, squares, denominators)} = ${right}`;
  const steps = [
    divisionStep,
    createEquivalentStep(getSharedStepName('reduceFractions'), answer, { context: total < 0 ? 'reorder' : undefined }),
  ];
  return { steps, answer };
}

// A topic's own mistakes take precedence as distractors. These would displace those of completing the square.
const EXCLUDED_MISTAKE_NAMES = ['divideLeftOnly', 'rootDenominators'].map(getSharedMistakeName);

/** Returns the problem of rewriting the expanded equation of conic, whose center is off both axes. */
export function createGeneralFormProblem(conic) {
  const cleared = clearDenominators(conic);
  const sign = Math.sign(cleared.scales[0]);
  const scales = cleared.scales.map((scale) => sign * scale);
  const equation = expandSquares(conic.center, scales, sign * cleared.total);

  function solve(makesMistake) {
    const { steps, squares, rightConstant } = completeSquaresInEquation(equation, makesMistake);
    const center = squares.map((square) => square.center);
    const division = divideIntoStandardForm(
      { shape: conic.shape, center, scales, total: Number(rightConstant) },
      (name, values) => !EXCLUDED_MISTAKE_NAMES.includes(name) && makesMistake(name, values),
    );
    if (!division) return null;
    return {
      steps: [steps, illustrateLastStep(division.steps, illustrateCentralConic(conic))],
      answer: division.answer,
    };
  }

  return { prompt: createPrompt('rewrite', formatGeneralEquation(equation)), solve };
}
