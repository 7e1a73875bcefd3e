import { formatLinear, solveLinear } from '../../steps/linear';
import {
  ALL_REALS,
  createConclusionStep,
  createEquivalentStep,
  createNumberLine,
  createPrompt,
  createRay,
  excludeValues,
  expandRoots,
  formatIntervals,
  formatMath,
  formatPolynomial,
  reverseSymbol,
  sortAscending,
  toggleStrictness,
} from '../../toolkit';
import statements from './domainFromFormulaStatements';

const MAX_PLAUSIBLE_ENDPOINT = 30;

const createDomainPrompt = (formula) => createPrompt('findDomain', `f(x) = ${formula}`);
const joinConditions = (conditions) => conditions.filter(Boolean).join(' and ');
const formatExclusions = (values) => joinConditions(sortAscending(values).map((value) => formatMath`x ≠ ${value}`));

/** Returns the solution whose steps end on the union of intervals, with the sentence called name. */
function concludeDomain(steps, name, intervals) {
  const answer = formatIntervals(intervals);
  return { steps: [steps, createConclusionStep(name, answer, {}, { figure: createNumberLine(intervals) })], answer };
}

/** The formula is a polynomial numerator over x - pole. */
function createLinearDenominatorProblem(numerator, pole) {
  const denominator = formatMath`x - ${pole}`;

  function chooseExpression(makesMistake) {
    if (numerator.length === 1) return makesMistake('excludeZero', { denominator }) ? [1, 0] : [1, -pole];
    return makesMistake('excludeNumeratorZero') ? numerator : [1, -pole];
  }

  function solve(makesMistake) {
    const symbol = makesMistake('requirePositiveDenominator') ? '>' : '≠';
    const condition = { left: chooseExpression(makesMistake), right: [0, 0], symbol };
    const { steps, value } = solveLinear(condition, makesMistake);
    const keepsRightSide = symbol === '>' || makesMistake('omitSmallerInputs', { value });
    const intervals = keepsRightSide ? [createRay('>', value)] : excludeValues([ALL_REALS], [value]);
    return concludeDomain(
      [createEquivalentStep('restrictDenominator', formatLinear(condition)), steps],
      'removeValues',
      intervals,
    );
  }

  return { prompt: createDomainPrompt(formatMath`${formatPolynomial(numerator)}/${denominator}`), solve };
}

/** The radicand is slope * (x - zero). The root is divided into numerator if that is given, else added to constant. */
function createRadicalProblem({ slope, zero, numerator, constant = 0 }) {
  const [left, isConstantFirst] = [[slope, -slope * zero], slope < 0];
  const radicand = isConstantFirst ? formatMath`${left[1]} + ${slope}x` : formatPolynomial(left);
  const formula = numerator ? formatMath`${numerator}/sqrt(${radicand})` : formatMath`sqrt(${radicand}) + ${constant}`;
  const trueSymbol = numerator ? '>' : '>=';

  function solve(makesMistake) {
    const togglesZero = makesMistake(numerator ? 'allowZeroDenominator' : 'excludeZeroRadicand');
    const symbol = togglesZero ? toggleStrictness(trueSymbol) : trueSymbol;
    const expression = makesMistake('restrictInputOnly', { radicand }) ? [1, 0] : left;
    const condition = { left: expression, right: [0, 0], symbol, isConstantFirst };
    const solution = solveLinear(condition, makesMistake);
    if (solution.value.abs().gt(MAX_PLAUSIBLE_ENDPOINT)) return null;
    const inequality = formatMath`x ${solution.symbol} ${solution.value}`;
    const raySymbol = makesMistake('reverseRay', { inequality }) ? reverseSymbol(solution.symbol) : solution.symbol;
    const firstStep = createEquivalentStep(
      numerator ? 'restrictRootDenominator' : 'restrictRadicand',
      formatLinear(condition),
    );
    return concludeDomain([firstStep, solution.steps], 'writeRay', [createRay(raySymbol, solution.value)]);
  }

  return { prompt: createDomainPrompt(formula), solve };
}

/** Factors the denominator that has poles and solves it, beside the condition prefix if there is one. */
function excludePoles(poles, prefix, makesMistake) {
  // A bare x reads better as the first factor.
  const [first, second] = [...poles].sort((left, right) => Math.abs(left) - Math.abs(right));
  const factor = formatMath`x - ${second}`;
  const signedPoles = makesMistake('copyFactorSigns', { factor, pole: second }) ? [-first, -second] : [first, second];
  const excluded = makesMistake('missFactor', { first, second }) ? signedPoles.slice(1) : signedPoles;
  const steps = [
    createEquivalentStep('factorDenominator', joinConditions([prefix, formatMath`(x - ${first})(${factor}) ≠ 0`])),
    createEquivalentStep('solveFactors', joinConditions([prefix, formatExclusions(excluded)])),
  ];
  return { steps, excluded };
}

/** The formula is x - zero over the monic quadratic that has poles. zero may be one of them. */
function createQuadraticDenominatorProblem(zero, poles) {
  const [numerator, denominator] = [formatMath`x - ${zero}`, formatPolynomial(expandRoots(poles))];

  function excludeOneValue(value) {
    const lines = [formatMath`x - ${value} ≠ 0`, formatExclusions([value])];
    const steps = lines.map((line) => createEquivalentStep('restrictDenominator', line));
    return concludeDomain(steps, 'removeValues', excludeValues([ALL_REALS], [value]));
  }

  function solve(makesMistake) {
    if (poles.includes(zero) && makesMistake('cancelFirst', { factor: numerator, zero })) {
      return excludeOneValue(poles.find((pole) => pole !== zero));
    }
    if (!poles.includes(zero) && makesMistake('excludeNumeratorZero')) return excludeOneValue(zero);
    const { steps, excluded } = excludePoles(poles, null, makesMistake);
    const intervals = excludeValues([ALL_REALS], excluded);
    const omitsMiddle = intervals.length === 3 && makesMistake('omitMiddleInterval');
    return concludeDomain(
      [createEquivalentStep('restrictDenominator', `${denominator} ≠ 0`), steps],
      'removeValues',
      omitsMiddle ? [intervals[0], intervals[2]] : intervals,
    );
  }

  return { prompt: createDomainPrompt(formatMath`${numerator}/${denominator}`), solve };
}

/** The formula is x - zero over x^2 + root^2, which is never 0. */
function createUnrestrictedProblem(zero, root) {
  const square = root ** 2;

  function chooseExclusions(makesMistake) {
    if (makesMistake('excludeNumeratorZero')) return [zero];
    if (makesMistake('excludeNegativeRoot', { root, square })) return [-root];
    return makesMistake('treatAsDifference', { square }) ? [-root, root] : [];
  }

  function solve(makesMistake) {
    const steps = [
      createEquivalentStep('restrictDenominator', `x^2 + ${square} ≠ 0`),
      createEquivalentStep('isolateSquare', `x^2 ≠ ${-square}`, { square }),
    ];
    return concludeDomain(steps, 'keepAllValues', excludeValues([ALL_REALS], chooseExclusions(makesMistake)));
  }

  return { prompt: createDomainPrompt(formatMath`(x - ${zero})/(x^2 + ${square})`), solve };
}

/** The formula is sqrt(x - start) over the monic quadratic that has poles. */
function createCombinedProblem(start, poles) {
  if (poles.includes(start) || poles.every((pole) => pole < start)) return null;
  const [radicand, denominator] = [formatMath`x - ${start}`, formatPolynomial(expandRoots(poles))];

  function solve(makesMistake) {
    const symbol = makesMistake('excludeZeroRadicand') ? '>' : '>=';
    const bound = `x ${symbol} ${start}`;
    const { steps, excluded } = excludePoles(poles, bound, makesMistake);
    const openingSteps = [
      createEquivalentStep('restrictBoth', `${radicand} ${symbol} 0 and ${denominator} ≠ 0`),
      createEquivalentStep('solveRadicand', `${bound} and ${denominator} ≠ 0`),
    ];
    const allowed = makesMistake('ignoreRoot', { radicand }) ? ALL_REALS : createRay(symbol, start);
    const gaps = makesMistake('ignoreDenominator', { denominator }) ? [] : excluded;
    return concludeDomain([openingSteps, steps], 'combineConditions', excludeValues([allowed], gaps));
  }

  return { prompt: createDomainPrompt(formatMath`sqrt(${radicand})/${denominator}`), solve };
}

function drawQuadraticDenominatorProblem(random) {
  const [zero, first, second] = random.drawDistinct(3, -7, 7, [0]);
  if (random.drawBoolean(0.15)) return createUnrestrictedProblem(zero, Math.abs(first));
  const poles = random.drawBoolean(0.3) ? [first, -first] : [first, second];
  return createQuadraticDenominatorProblem(random.drawBoolean(0.25) ? first : zero, poles);
}

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const [pole, zero] = random.drawDistinct(2, -12, 12, [0]);
      return createLinearDenominatorProblem(random.drawBoolean() ? [random.drawInteger(1, 9)] : [1, -zero], pole);
    },
    (random) => createRadicalProblem({ slope: 1, zero: random.drawSigned(1, 12), constant: random.drawInteger(-5, 5) }),
    (random) =>
      createRadicalProblem({
        slope: -random.drawInteger(2, 5),
        zero: random.drawInteger(2, 9),
        numerator: random.drawBoolean(0.35) ? random.drawInteger(1, 9) : undefined,
      }),
    drawQuadraticDenominatorProblem,
    (random) => createCombinedProblem(random.drawInteger(-9, -1), [0, random.drawSigned(2, 8)]),
  ],

  statements,

  concepts: ['meaning', 'zeroDenominator', 'polynomial', 'twoRestrictions', 'oddRoot', 'context'],
};
