import {
  createEqualStep,
  createEquivalentStep,
  createFraction,
  formatAlternatives,
  formatMath,
  formatPolynomial,
  formatRadical,
  formatSum,
  formatValue,
  getDenominator,
  getNumerator,
  isPerfectSquare,
  sortAscending,
} from '../toolkit';
import { createConjugateRoots } from './quadratic';

// A group { variable, a, b } stands for a * variable^2 + b * variable. Coefficients are numbers or Fractions. The
// caller shows the first line of each sequence.

const getStepName = (name) => `completingSquare:steps.${name}`;
const getMistakeName = (name) => `completingSquare:mistakes.${name}`;

/** Returns group with middle, the linear coefficient after factoring out a, and the square that completes it. */
function factorGroup(group, makesMistake) {
  const { variable, a, b } = group;
  const quotient = createFraction(b, a);
  const values = { coefficient: a, term: formatMath`${b}${variable}`, quotient: formatMath`${quotient}${variable}` };
  const hasFactor = Number(a) !== 1 && Number(b) !== 0;
  const dropsSign = hasFactor && Number(a) < 0 && makesMistake(getMistakeName('dropFactorSign'), values);
  const middle = dropsSign ? quotient.neg() : quotient;
  const half = middle.div(2);
  return { ...group, middle, half, square: half.mul(half) };
}

/** Formats a(variable^2 + middle * variable + extraTerms). A group without a linear term is already a square. */
function formatFactoredGroup({ variable, a, middle }, extraTerms = []) {
  if (middle.equals(0)) return formatMath`${a}${variable}^2`;
  const content = formatSum([formatPolynomial([1, middle, 0], variable), ...extraTerms]);
  return formatMath`${a}(${content})`;
}

const formatHalving = ({ middle, square }) => `(${formatValue(middle)} ÷ 2)^2 = ${formatValue(square)}`;

/** Writes the completed group as a square. Returns its variable, coefficient, center and math. */
function createSquare({ variable, a, middle, half }, makesMistake) {
  const values = { half, middle, square: formatMath`(${variable} + ${half})^2` };
  const isShifted = !half.equals(0);
  const offset = isShifted && makesMistake(getMistakeName('skipHalving'), values) ? middle : half;
  const center = isShifted && makesMistake(getMistakeName('flipBinomialSign'), values) ? offset : offset.neg();
  return { variable, coefficient: a, center, math: formatMath`${a}(${variable} - ${center})^2` };
}

/** Returns the amount by which adding its square inside the parentheses changes group. */
function getAddedAmount({ a, square }, makesMistake) {
  const amount = square.mul(a);
  const values = { coefficient: a, square, amount };
  const isScaled = Number(a) !== 1 && !square.equals(0);
  return isScaled && makesMistake(getMistakeName('skipScaling'), values) ? square : amount;
}

/** Returns the amount that the right side of an equation gains when group is completed. */
function getBalancingAmount(group, makesMistake) {
  const amount = getAddedAmount(group, makesMistake);
  const values = { coefficient: group.a, square: group.square, amount };
  return amount.lt(0) && makesMistake(getMistakeName('dropAmountSign'), values) ? amount.neg() : amount;
}

/**
 * Rewrites the expression ax^2 + bx + c, with b not 0, as a(x - h)^2 + k.
 * Returns steps, the Fractions h and k, and the vertex form as math.
 */
export function completeSquareInExpression([a, b, c], makesMistake, { variable = 'x' } = {}) {
  const group = factorGroup({ variable, a, b }, makesMistake);
  const { square } = group;
  const isMonic = Number(a) === 1;
  const values = { coefficient: a, square, variable, halving: formatHalving(group) };
  const compensationSign = makesMistake(getMistakeName('addTwice'), { square }) ? 1 : -1;
  const compensation = square.mul(compensationSign);
  const amount = getAddedAmount(group, makesMistake).mul(compensationSign);
  const binomialSquare = createSquare(group, makesMistake);
  const omitsConstant = Number(c) !== 0 && makesMistake(getMistakeName('omitConstant'), { constant: c });
  const k = omitsConstant ? amount : amount.add(c);
  const math = formatSum([binomialSquare.math, k]);

  const createLine = (name, terms) => createEqualStep(getStepName(name), formatSum(terms), values);
  const steps = [
    !isMonic && createLine('factorCoefficient', [formatFactoredGroup(group), c]),
    createLine('addAndSubtract', [formatFactoredGroup(group, [square, compensation]), c]),
    !isMonic && createLine('moveOutside', [formatFactoredGroup(group, [square]), amount, c]),
    createLine('writeSquare', [binomialSquare.math, amount, c]),
    createLine('combineConstants', [math]),
  ];
  return { steps: steps.filter(Boolean), h: binomialSquare.center, k, math };
}

/**
 * Completes the squares of the equation (sum of groups) + constant = 0. One group may have a = 0, as in a parabola: its
 * linear term goes to the right side. isArranged says that the caller's line already has the constant on the right.
 * Returns steps, one of squares ({ variable, coefficient, center, math }) per quadratic group, the Fraction
 * rightConstant, and the last line as math.
 */
export function completeSquaresInEquation({ groups, constant, isArranged = false }, makesMistake) {
  const quadraticGroups = groups.filter(({ a }) => Number(a) !== 0);
  const movedTerms = groups
    .filter(({ a }) => Number(a) === 0)
    .map(({ variable, b }) => formatMath`${createFraction(b).neg()}${variable}`);
  const opposite = createFraction(constant).neg();
  const keepsSign =
    !isArranged && !opposite.equals(0) && makesMistake(getMistakeName('keepConstantSign'), { constant, opposite });
  const movedConstant = keepsSign ? opposite.neg() : opposite;

  const factoredGroups = quadraticGroups.map((group) => factorGroup(group, makesMistake));
  const incompleteGroups = factoredGroups.filter(({ square }) => !square.equals(0));
  const addsToLeftOnly = makesMistake(getMistakeName('addToOneSide'));
  const amounts = addsToLeftOnly ? [] : incompleteGroups.map((group) => getBalancingAmount(group, makesMistake));
  const squares = factoredGroups.map((group) => createSquare(group, makesMistake));
  const rightConstant = amounts.reduce((sum, amount) => sum.add(amount), movedConstant);

  const formatEquation = (leftTerms, rightTerms) =>
    `${formatSum(leftTerms)} = ${formatSum([...movedTerms, ...rightTerms])}`;
  const math = formatEquation(
    squares.map((square) => square.math),
    [rightConstant],
  );
  const arrangedTerms = quadraticGroups.map(({ variable, a, b }) => formatPolynomial([a, b, 0], variable));
  const factoredTerms = factoredGroups.map((group) => formatFactoredGroup(group));
  const completedTerms = factoredGroups.map((group) => formatFactoredGroup(group, [group.square]));
  const hasCoefficient = incompleteGroups.some(({ a }) => Number(a) !== 1);
  const [firstHalving, secondHalving] = incompleteGroups.map(formatHalving);
  const context = secondHalving ? 'two' : undefined;

  const createLine = (name, line, values) => createEquivalentStep(getStepName(name), line, values);
  const steps = [
    !isArranged &&
      createLine(
        quadraticGroups.length > 1 ? 'groupTerms' : 'isolateTerms',
        formatEquation(arrangedTerms, [movedConstant]),
        {
          variable: quadraticGroups[0].variable,
        },
      ),
    hasCoefficient && createLine('factorCoefficients', formatEquation(factoredTerms, [movedConstant]), { context }),
    createLine(
      hasCoefficient ? 'addScaledSquares' : 'addSquares',
      formatEquation(completedTerms, [movedConstant, ...amounts]),
      { firstHalving, secondHalving, context },
    ),
    createLine('writeSquares', math, { context }),
  ];
  return { steps: steps.filter(Boolean), squares, rightConstant, math };
}

/** Solves (variable - center)^2 = radicand for the Fractions center and radicand. */
function solveSquare({ variable, center }, radicand, makesMistake) {
  const createLine = (name, math, values) => createEquivalentStep(getStepName(name), math, { variable, ...values });
  const base = formatMath`${variable} - ${center}`;
  if (radicand.lt(0)) return { steps: [createLine('noRealRoots', '{}', { radicand })], roots: [] };
  if (radicand.equals(0)) {
    const steps = [
      createLine('zeroSquare', `${base} = 0`),
      createLine('isolate', formatAlternatives([center], variable)),
    ];
    return { steps, roots: [center] };
  }
  const denominator = getDenominator(radicand);
  const integerRadicand = getNumerator(radicand) * denominator;
  const radical = formatRadical(createFraction(1, denominator), integerRadicand);
  const omitsNegativeRoot = makesMistake(getMistakeName('omitNegativeRoot'), { radicand, radical });
  const sign = omitsNegativeRoot ? '+' : '±';
  const formatRoots = (root) => formatMath`${base} = ${omitsNegativeRoot ? '' : '±'}${root}`;
  const context = isPerfectSquare(denominator) ? undefined : 'rationalize';
  const steps = [
    createLine('takeRoots', formatRoots(`sqrt(${formatValue(radicand)})`)),
    createLine('simplifyRoot', formatRoots(radical), { radicand, radical, context }),
    createLine('isolate', formatMath`${variable} = ${center} ${sign} ${radical}`),
  ];
  const selectRoots = (roots) => (omitsNegativeRoot ? roots.slice(1) : roots);

  if (isPerfectSquare(integerRadicand)) {
    const distance = createFraction(Math.sqrt(integerRadicand), denominator);
    const roots = selectRoots(sortAscending([center.sub(distance), center.add(distance)]));
    return { steps: [...steps, createLine('evaluateRoots', formatAlternatives(roots, variable))], roots };
  }
  const scale = getDenominator(center);
  const conjugates = createConjugateRoots(
    getNumerator(center) * denominator,
    integerRadicand * scale ** 2,
    scale * denominator,
  );
  const roots = selectRoots(conjugates.roots);
  const combined = omitsNegativeRoot ? roots[0].math : conjugates.combined;
  return { steps: [...steps, createLine('combineFractions', `${variable} = ${combined}`)], roots };
}

/**
 * Solves ax^2 + bx + c = 0, with b not 0. isArranged says that the caller's line is ax^2 + bx = -c.
 * Returns steps and the distinct real roots in ascending order, each a Fraction or an irrational.
 */
export function solveByCompletingSquare([a, b, c], makesMistake, { variable = 'x', isArranged = false } = {}) {
  const isMonic = Number(a) === 1;
  const keepsConstant = !isMonic && Number(c) !== 0 && makesMistake(getMistakeName('dividePartly'), { coefficient: a });
  const middle = createFraction(b, a);
  const constant = createFraction(c, keepsConstant ? 1 : a);
  const monicEquation = isArranged
    ? `${formatPolynomial([1, middle, 0], variable)} = ${formatValue(constant.neg())}`
    : `${formatPolynomial([1, middle, constant], variable)} = 0`;
  const completion = completeSquaresInEquation(
    { groups: [{ variable, a: 1, b: middle }], constant, isArranged },
    makesMistake,
  );
  const { steps, roots } = solveSquare(completion.squares[0], completion.rightConstant, makesMistake);
  const divisionSteps = isMonic
    ? []
    : [createEquivalentStep(getStepName('divide'), monicEquation, { coefficient: a, variable })];
  return { steps: [...divisionSteps, ...completion.steps, ...steps], roots };
}
