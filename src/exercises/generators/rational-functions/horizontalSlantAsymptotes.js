import { dividePolynomials } from '../../steps/division';
import {
  addPolynomials,
  createConclusionStep,
  createFactStep,
  createFraction,
  createMessage,
  createPremiseStep,
  createPrompt,
  evaluatePolynomial,
  formatMath,
  formatOperand,
  formatPoint,
  formatPolynomial,
  formatPolynomialTerms,
  formatSlopeIntercept,
  formatSum,
  getGcd,
  multiplyPolynomials,
} from '../../toolkit';
import { createAsymptoteGraph } from './asymptoteGraphs';
import { drawFractionalRoot, formatFactored, multiplyRootFactors } from './rootPolynomials';

const getDegree = (polynomial) => polynomial.length - 1;
const getConstant = (polynomial) => polynomial[polynomial.length - 1];
const formatLevel = (height) => formatMath`y = ${height}`;
const createAsymptotePrompt = (formula) => createPrompt('findAsymptote', `f(x) = ${formula}`);

/** Shows the graph of k + a/(x - h). */
function createGraphProblem(a, h, k) {
  const figure = createAsymptoteGraph({
    formula: formatMath`${k} + ${a}/(x - ${h})`,
    poles: [h],
    line: [0, k],
    halfSpan: 7,
    description: createMessage('figures.branches', { center: formatPoint(h, k) }),
  });

  function readLine(makesMistake) {
    if (makesMistake('giveVertical')) return `x = ${h}`;
    if (makesMistake('useVerticalValue')) return formatLevel(h);
    if (makesMistake('assumeAxis')) return formatLevel(0);
    return formatLevel(makesMistake('flipHeight', { context: k > 0 ? 'above' : 'below' }) ? -k : k);
  }

  function solve(makesMistake) {
    const answer = readLine(makesMistake);
    const steps = [
      createFactStep('readCenter', `(h, k) = ${formatPoint(h, k)}`),
      createConclusionStep('readLevel', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('readGraph'), figure, solve };
}

/** Returns the two numbers whose quotient the learner takes as the height of the asymptote, or null for y = 0. */
function chooseRatio(numerator, denominator, makesMistake) {
  const leadingCoefficients = [numerator[0], denominator[0]];
  const degrees = [numerator, denominator].map(getDegree);
  if (numerator[0] < 0 && makesMistake('useFirstWritten', { coefficient: numerator[0] }))
    return [getConstant(numerator), denominator[0]];
  if (makesMistake('useConstants')) return [numerator, denominator].map(getConstant);
  if (degrees[0] < degrees[1]) {
    if (makesMistake('divideDegrees')) return degrees;
    return makesMistake('ignoreDegrees') ? leadingCoefficients : null;
  }
  if (makesMistake('invertRatio')) return leadingCoefficients.reverse();
  return makesMistake('useZeroForEqual') ? null : leadingCoefficients;
}

/** numerator has at most the degree of the denominator, which has poles and is shown factored. */
function createHorizontalProblem(numerator, poles, scale = 1) {
  const denominator = multiplyPolynomials([scale], multiplyRootFactors(poles));
  if (poles.some((pole) => Math.abs(evaluatePolynomial(numerator, Number(pole))) < 1e-9)) return null;
  const terms = formatPolynomialTerms(numerator);
  const denominatorMath = poles.length > 1 ? formatFactored(poles) : formatPolynomial(denominator);
  const formula = formatMath`${formatSum(numerator[0] < 0 ? terms.reverse() : terms)}/${denominatorMath}`;
  const context = numerator.length === denominator.length ? 'equal' : 'lower';

  function solve(makesMistake) {
    const dropsCoefficient =
      poles.length > 1 &&
      context === 'equal' &&
      makesMistake('dropLeadingCoefficient', { term: formatMath`${denominator[0]}x^2` });
    const expanded = dropsCoefficient ? [1, ...denominator.slice(1)] : denominator;
    const ratio = chooseRatio(numerator, expanded, makesMistake);
    const height = ratio ? createFraction(...ratio) : 0;
    const answer = formatLevel(height);
    const figure = createAsymptoteGraph({ formula, poles, line: [0, height] });
    const steps = [
      poles.length > 1 && createFactStep('expandDenominator', `${denominatorMath} = ${formatPolynomial(expanded)}`),
      createFactStep('compareDegrees', `n = ${getDegree(numerator)}, m = ${getDegree(denominator)}`),
      context === 'equal' &&
        ratio &&
        createPremiseStep('divideCoefficients', `y = ${ratio[0]}/${formatOperand(ratio[1])}`),
      createConclusionStep('concludeLevel', answer, { context }, { figure }),
    ];
    return { steps, answer };
  }

  return { prompt: createAsymptotePrompt(formula), solve };
}

/** The function is quotient + remainder/(x - pole), written as one fraction. */
function createSlantProblem(quotient, remainder, pole) {
  const divisor = [1, -pole];
  const dividend = addPolynomials(multiplyPolynomials(quotient, divisor), [remainder]);
  if (dividend.includes(0)) return null;
  const formula = formatMath`${formatPolynomial(dividend)}/${formatPolynomial(divisor)}`;

  function chooseLine([slope, intercept], makesMistake) {
    if (makesMistake('omitConstant', { constant: intercept })) return [slope, 0];
    return makesMistake('useLeadingRatio') ? [0, slope] : [slope, intercept];
  }

  function solve(makesMistake) {
    const division = dividePolynomials(dividend, divisor, makesMistake);
    if (!division || division.quotient.includes(0) || division.remainder[0] === 0) return null;
    const line = chooseLine(division.quotient, makesMistake);
    const answer = formatSlopeIntercept(...line);
    const [rest] = division.remainder;
    const mixedForm = `f(x) = ${formatPolynomial(division.quotient)} ${rest < 0 ? '-' : '+'} ${Math.abs(rest)}/(${formatPolynomial(divisor)})`;
    const steps = [
      createFactStep('needDivision', 'n = 2, m = 1', {}, { isAside: true }),
      division.steps,
      createFactStep('writeQuotient', mixedForm, {}, { figure: division.figure }),
      createConclusionStep(
        'concludeSlant',
        answer,
        {},
        { figure: createAsymptoteGraph({ formula, poles: [pole], line, halfSpan: 12 }) },
      ),
    ];
    return { steps, answer };
  }

  return { prompt: createAsymptotePrompt(formula), solve };
}

function drawLinearQuotientProblem(random) {
  const scale = random.drawInteger(2, 4);
  // The ratio of the leading coefficients reduces, but the whole fraction does not.
  const magnitudes = [2, 3, 4, 6, 8, 9, 10, 12].filter((value) => value !== scale && getGcd(value, scale) > 1);
  const constants = [1, 2, 3, 4, 5, 7, 8, 9].filter((value) => getGcd(value, scale) === 1);
  const numerator = [random.drawSign() * random.drawMember(magnitudes), random.drawMember(constants)];
  return createHorizontalProblem(numerator, [random.drawSigned(1, 4)], scale);
}

function drawFactoredProblem(random) {
  const poles = [drawFractionalRoot(random), random.drawSigned(1, 4)];
  const leadingCoefficient = multiplyRootFactors(poles)[0] * random.drawMember([-4, -3, -2, 2, 3]);
  const constant = random.drawInteger(1, 9);
  return createHorizontalProblem(
    random.drawBoolean(0.25) ? [leadingCoefficient, constant] : [leadingCoefficient, 0, constant],
    poles,
  );
}

/** Claims that the graph of formula approaches the first of lines, or the second in the false version. */
function createLineStatement(formula, [line, falseLine], isTrue) {
  const math = `f(x) = ${formula}`;
  const [asymptote, claimed] = [line, isTrue ? line : falseLine].map((right) => formatMath`${right}`);
  return {
    math,
    values: { claimed, asymptote },
    claim: [math, `g(x) = ${claimed}`, 'abs(f(100000) - g(100000)) < 0.01'],
  };
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      const [h, k] = random.drawDistinct(2, 1, 4).map((distance) => random.drawSign() * distance);
      return createGraphProblem(random.drawSigned(1, 3), h, k);
    },
    drawLinearQuotientProblem,
    drawFactoredProblem,
    (random) => createSlantProblem([1, random.drawSigned(1, 5)], random.drawSigned(1, 5), random.drawSigned(1, 4)),
    (random) => {
      const [slope, pole] = [random.drawMember([-2, 2, 3]), random.drawSigned(1, 3)];
      const intercept = -Math.sign(slope * pole) * random.drawInteger(1, 4);
      return createSlantProblem([slope, intercept], random.drawSigned(1, 4), pole);
    },
  ],

  statements: {
    equalDegrees(random, isTrue) {
      const [a, b, c] = random.drawDistinct(3, 2, 9);
      return createLineStatement(`(${a}x + ${b})/(x - ${c})`, [a, 0], isTrue);
    },
    lowerDegree(random, isTrue) {
      const [a, b, c] = random.drawDistinct(3, 2, 9);
      return createLineStatement(`(${a}x + ${b})/(x^2 + ${c})`, [0, a], isTrue);
    },
    leadingTerm(random, isTrue) {
      const [a, b, c] = random.drawDistinct(3, 2, 9);
      return createLineStatement(`(${b} - ${a}x)/(x + ${c})`, [-a, b], isTrue);
    },
    slantConstant(random, isTrue) {
      const [b, c] = random.drawDistinct(2, 2, 9);
      return createLineStatement(`(x^2 + ${b})/(x - ${c})`, [`x + ${c}`, 'x'], isTrue);
    },
    verticalShift(random, isTrue) {
      const [a, h, k] = random.drawDistinct(3, 2, 9);
      return createLineStatement(`${a}/(x - ${h}) + ${k}`, [k, h], isTrue);
    },
  },

  concepts: ['meaning', 'whenSlant', 'crossing', 'remainder', 'context'],
};
