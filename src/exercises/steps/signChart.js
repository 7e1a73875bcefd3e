import {
  createConclusionStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createInterval,
  createMessage,
  createNumberLine,
  evaluatePolynomial,
  formatIntervalInequality,
  formatIntervals,
  formatPolynomial,
  formatPolynomialTerms,
  formatSum,
  formatValue,
  isLessThan,
  isStrict,
  mergeIntervals,
  sortAscending,
} from '../toolkit';

// An inequality is { factors, symbol }: the product or quotient of factors, compared with 0.
// A boundary is { value, changesSign, isUndefined }, where value is a zero of one or more factors.

/**
 * Returns the factor polynomial^power. A linear polynomial finds its own zero; any other needs its real zeros.
 * A linear factor with a negative coefficient is written as 5 - x.
 */
export function createFactor(polynomial, { power = 1, isDenominator = false, zeros = [] } = {}) {
  const isLinear = polynomial.length === 2;
  const terms = formatPolynomialTerms(polynomial);
  return {
    polynomial,
    power,
    isDenominator,
    math:
      isLinear && polynomial[0] < 0 && polynomial[1] > 0 ? formatSum(terms.reverse()) : formatPolynomial(polynomial),
    zeros: isLinear ? [createFraction(-polynomial[1], polynomial[0])] : zeros,
  };
}

const formatPower = (base, power) => (power === 1 ? base : `${base}^${power}`);

/** Returns the factors of the numerator and those of the denominator. */
function partitionFactors(factors) {
  return [false, true].map((isDenominator) => factors.filter((factor) => factor.isDenominator === isDenominator));
}

/** Formats factors as a product or a quotient, with formatBase(factor) in place of each polynomial. */
function formatQuotient(factors, formatBase) {
  const [numerator, denominator] = partitionFactors(factors);
  const formatProduct = (members) => members.map((factor) => formatPower(formatBase(factor), factor.power)).join('');
  if (denominator.length === 0) return formatProduct(numerator);
  return `${formatProduct(numerator)}/${denominator.length > 1 ? `(${formatProduct(denominator)})` : formatProduct(denominator)}`;
}

const formatFactorBase = ({ math }) => (math === 'x' ? math : `(${math})`);
const isSingleFactor = (factors) => factors.length === 1 && factors[0].power === 1;

export function formatFactors(factors) {
  return isSingleFactor(factors) ? factors[0].math : formatQuotient(factors, formatFactorBase);
}

/** Formats the union of intervals as inequalities in x joined by "or". */
export function formatInequalities(intervals) {
  return (
    mergeIntervals(intervals)
      .map((interval) => formatIntervalInequality(interval))
      .join(' or ') || '{}'
  );
}

/** Formats values as the list x = 1, x = 2. */
export const formatValueList = (values) => values.map((value) => `x = ${formatValue(value)}`).join(', ');

const evaluateFactor = ({ polynomial, power }, x) => evaluatePolynomial(polynomial, x) ** power;
const formatSign = (value) => (value < 0 ? '-' : '+');

export function getBoundaries(factors) {
  const zeros = sortAscending(factors.flatMap((factor) => factor.zeros));
  return zeros
    .filter((zero, index) => Number(zero) !== Number(zeros[index - 1]))
    .map((value) => {
      const vanishingFactors = factors.filter((factor) => factor.zeros.some((zero) => Number(zero) === Number(value)));
      return {
        value,
        changesSign: vanishingFactors.filter((factor) => factor.power % 2 === 1).length % 2 === 1,
        isUndefined: vanishingFactors.some((factor) => factor.isDenominator),
      };
    });
}

/** Returns the sign, 1 or -1, in each interval between boundaries, given that of the last interval. */
export function getIntervalSigns(boundaries, lastSign) {
  return boundaries.reduceRight((signs, { changesSign }) => [changesSign ? -signs[0] : signs[0], ...signs], [lastSign]);
}

/** Returns the open intervals whose entry in selected is true, joined with the boundaries that isIncluded accepts. */
export function selectIntervals(boundaries, selected, isIncluded) {
  const edges = [-Infinity, ...boundaries.map(({ value }) => value), Infinity];
  return mergeIntervals([
    ...selected.flatMap((isSelected, index) => (isSelected ? createInterval(edges[index], edges[index + 1]) : [])),
    ...boundaries.filter(isIncluded).map(({ value }) => createInterval(value, value, true, true)),
  ]);
}

function createChart({ factors, boundaries, signs, selected, isIncluded }) {
  const values = boundaries.map(({ value }) => Number(value));
  const edges = [values[0] - 2, ...values, values[values.length - 1] + 2];
  const testValues = signs.map((_, index) => (edges[index] + edges[index + 1]) / 2);
  return {
    type: 'signChart',
    description: createMessage('figures:signChart'),
    boundaries: boundaries.map((boundary) => ({
      label: formatValue(boundary.value),
      isUndefined: boundary.isUndefined,
      isIncluded: isIncluded(boundary),
    })),
    rows: (isSingleFactor(factors) ? [] : factors).map((factor) => ({
      label: formatFactors([{ ...factor, isDenominator: false }]),
      signs: testValues.map((x) => formatSign(evaluateFactor(factor, x))),
    })),
    signs: signs.map(formatSign),
    selected,
  };
}

function formatSubstitution({ polynomial, math }, x) {
  return `${math.replace(/x/g, `(${x})`)} = ${evaluatePolynomial(polynomial, x)}`;
}

/** Finds the sign to the right of every boundary from the value of each factor at one integer. */
function testLastInterval(factors, boundaries, makesMistake) {
  const zeros = [...boundaries, ...getBoundaries(factors)].map(({ value }) => Number(value));
  const testValue = Math.floor(Math.max(...zeros)) + 1;
  const trueSign = Math.sign(factors.reduce((product, factor) => product * evaluateFactor(factor, testValue), 1));
  const negativeFactor = factors.find((factor) => evaluateFactor(factor, testValue) < 0);
  const assumesPositive =
    trueSign < 0 && makesMistake('signChart:mistakes.assumeLastPositive', { factor: negativeFactor.math, testValue });
  const sign = assumesPositive ? 1 : trueSign;
  const evaluateBase = ({ polynomial }) => formatValue(evaluatePolynomial(polynomial, testValue));
  const result = isSingleFactor(factors)
    ? formatSubstitution(factors[0], testValue)
    : formatQuotient(factors, (factor) => `(${evaluateBase(factor)})`);
  const math = `x = ${testValue} => ${result} ${sign > 0 ? '>' : '<'} 0`;
  return { sign, step: createFactStep('signChart:steps.testLastInterval', math) };
}

function describeSignChanges(boundaries) {
  const evenBoundary = boundaries.find((boundary) => !boundary.changesSign);
  if (!evenBoundary) return createMessage('signChart:signChanges.everywhere');
  const name = boundaries.length === 1 ? 'nowhere' : 'exceptAtSquare';
  return createMessage(`signChart:signChanges.${name}`, { value: evenBoundary.value });
}

/** Returns the last step, which writes intervals in interval notation above a number line. */
export function createIntervalConclusion(intervals, context) {
  const figure = intervals.length > 0 ? createNumberLine(intervals) : undefined;
  return createConclusionStep('signChart:steps.conclude', formatIntervals(intervals), { context }, { figure });
}

function describeEndpoints(boundaries, isIncluded) {
  if (!boundaries.some(isIncluded)) return 'strict';
  return boundaries.every(isIncluded) ? 'inclusive' : 'undefined';
}

/** Returns intervals, without the one that holds a single value if the learner overlooks it. */
export function chooseListedIntervals(intervals, makesMistake) {
  const isolated = intervals.length > 1 && intervals.find(({ from, to }) => Number(from) === Number(to));
  if (!isolated) return intervals;
  const values = { value: isolated.from, set: formatIntervals([isolated]) };
  const omitsValue = makesMistake('signChart:mistakes.omitIsolatedValue', values);
  return omitsValue ? intervals.filter((interval) => interval !== isolated) : intervals;
}

function concludeFromChart({ boundaries, selected, isIncluded }, symbol, makesMistake) {
  const strictness = isStrict(symbol) ? 'strict' : 'inclusive';
  const togglesZeros = makesMistake('signChart:mistakes.toggleZeros', { symbol, context: strictness });
  const isListed = (boundary) => (togglesZeros && !boundary.isUndefined ? isStrict(symbol) : isIncluded(boundary));
  const intervals = chooseListedIntervals(selectIntervals(boundaries, selected, isListed), makesMistake);
  return createIntervalConclusion(intervals, describeEndpoints(boundaries, isListed));
}

function describeSelection(intervals, selectsNegative, symbol) {
  if (intervals.length === 0) return 'empty';
  const sign = selectsNegative ? 'negative' : 'positive';
  return isStrict(symbol) ? sign : `${sign}OrZero`;
}

/**
 * Solves inequality once the caller has shown its boundaries. Returns steps and answer.
 * After a mistake, each sentence describes the mistaken choice, so that no Find error card contradicts its own line.
 */
export function readSignChart({ factors, symbol }, makesMistake, boundaries = getBoundaries(factors)) {
  const { sign, step: testStep } = testLastInterval(factors, boundaries, makesMistake);
  const evenBoundary = boundaries.find((boundary) => !boundary.changesSign);
  const alternates =
    evenBoundary && makesMistake('signChart:mistakes.alternateAtSquare', { value: evenBoundary.value });
  const signChanges = alternates ? boundaries.map(() => ({ changesSign: true })) : boundaries;
  const signs = getIntervalSigns(signChanges, sign);

  const context = isLessThan(symbol) ? 'negative' : 'positive';
  const selectsOpposite = makesMistake('signChart:mistakes.selectOppositeSign', { symbol, context });
  const selectsNegative = isLessThan(symbol) !== selectsOpposite;
  const selected = signs.map((intervalSign) => intervalSign === (selectsNegative ? -1 : 1));

  const pole = boundaries.find((boundary) => boundary.isUndefined);
  const includesPoles =
    pole && !isStrict(symbol) && makesMistake('signChart:mistakes.includePole', { value: pole.value });
  const isIncluded = (boundary) => !isStrict(symbol) && (!boundary.isUndefined || Boolean(includesPoles));

  const chart = { factors, boundaries, signs, selected, isIncluded };
  const intervals = selectIntervals(boundaries, selected, isIncluded);
  const chartStep = createEquivalentStep(
    'signChart:steps.readChart',
    formatInequalities(intervals),
    { signChanges: describeSignChanges(signChanges), context: describeSelection(intervals, selectsNegative, symbol) },
    { figure: createChart(chart) },
  );
  const conclusion = concludeFromChart(chart, symbol, makesMistake);
  return { steps: [testStep, chartStep, conclusion], answer: conclusion.math };
}

function findBoundaries(factors, makesMistake) {
  const boundaries = getBoundaries(factors);
  const mirrored = boundaries.map((boundary) => ({ ...boundary, value: boundary.value.neg() })).reverse();
  const isSymmetric = mirrored.every(({ value }, index) => value.equals(boundaries[index].value));
  if (isSymmetric) return boundaries;
  const example = factors.find(({ zeros }) => zeros.length > 0 && !zeros[0].equals(0));
  const values = { equation: `${example.math} = 0`, value: example.zeros[0] };
  return makesMistake('signChart:mistakes.copyFactorSigns', values) ? mirrored : boundaries;
}

/** Solves a factored inequality with rational zeros. The caller shows that first line. Returns steps and answer. */
export function solveBySignChart(inequality, makesMistake) {
  const { factors } = inequality;
  const boundaries = findBoundaries(factors, makesMistake);
  const isRational = factors.some((factor) => factor.isDenominator);
  const equations = partitionFactors(factors)
    .filter((members) => members.length > 0)
    .map((members) => `${formatFactors(members.map((factor) => ({ ...factor, isDenominator: false })))} = 0`)
    .join(' or ');
  const boundaryStep = createFactStep(
    'signChart:steps.findCriticalValues',
    `${equations} => ${formatValueList(boundaries.map(({ value }) => value))}`,
    { context: isRational ? 'rational' : undefined },
  );
  const { steps, answer } = readSignChart(inequality, makesMistake, boundaries);
  return { steps: [boundaryStep, ...steps], answer };
}
