import {
  createConclusionStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatValue,
  getDenominator,
} from '../../toolkit';
import { findRatio } from './findRatio';
import statements from './geometricSequencesStatements';
import {
  drawProperFraction,
  formatQuotient,
  formatScaledPower,
  formatSequence,
  getGeometricTerm,
  getGeometricTerms,
} from './progressions';

/** Returns the function that formats first * ratio^exponent for an exponent. */
function getTermFormatter(first, ratio, makesMistake) {
  if (makesMistake('multiplyBeforeRaising')) {
    return (exponent) => formatScaledPower(1, createFraction(ratio).mul(first), exponent);
  }
  const isSwapped = Number(first) > 1 && makesMistake('swapValues', { first, ratio });
  const [coefficient, base] = isSwapped ? [ratio, first] : [first, ratio];
  return (exponent) => formatScaledPower(coefficient, base, exponent);
}

function concludeGeneralTerm({ first, ratio, formatTerm }, makesMistake) {
  const answer = formatTerm(makesMistake('useIndexAsExponent') ? 'n' : 'n - 1');
  return { step: createConclusionStep('substitute', `a_n = ${answer}`, { first, ratio }), answer };
}

/** Writes the third term as a power after earlierSteps, and then the general term. */
function generalizeThirdTerm({ first, ratio, earlierSteps }, makesMistake) {
  const formatTerm = getTermFormatter(first, ratio, makesMistake);
  const { step, answer } = concludeGeneralTerm({ first, ratio, formatTerm }, makesMistake);
  return { steps: [earlierSteps, createFactStep('writeThirdTerm', `a_3 = ${formatTerm(2)}`), step], answer };
}

/** Writes the general term after earlierSteps, and checks it against the term at checkIndex. */
function writeGeneralTerm({ first, ratio, earlierSteps, checkIndex }, makesMistake) {
  const formatTerm = getTermFormatter(first, ratio, makesMistake);
  const { step, answer } = concludeGeneralTerm({ first, ratio, formatTerm }, makesMistake);
  const checkedTerm = getGeometricTerm(first, ratio, checkIndex);
  const check = formatMath`a_${checkIndex} = ${formatScaledPower(first, ratio, checkIndex - 1)} = ${checkedTerm}`;
  return {
    steps: [earlierSteps, step, createFactStep('check', check, { index: checkIndex }, { isAside: true })],
    answer,
  };
}

/** Returns the first term of the sequence whose term at index is term, and the steps that find it. */
function findFirstTerm({ index, term, ratio }, makesMistake) {
  const values = { index, exponent: index - 1 };
  const exponent = makesMistake('miscountFactors', values) ? index : index - 1;
  const truePower = ratio.pow(exponent);
  const powerValues = { power: formatMath`${ratio}^${exponent} = ${truePower}` };
  const flipsSign = exponent > 1 && ratio.lt(0) && makesMistake('flipPowerSign', powerValues);
  const power = flipsSign ? truePower.neg() : truePower;
  const first = term.div(power);
  const steps = [
    createPremiseStep('relateToFirstTerm', formatMath`a_1 * ${formatMath`${ratio}^${exponent}`} = ${term}`, {
      index,
    }),
    exponent > 1 && createEquivalentStep('evaluatePower', formatMath`${power}a_1 = ${term}`),
    createEquivalentStep('divide', formatMath`a_1 = ${first}`, { divisor: power }),
  ];
  return { steps, first };
}

const createProblem = (givens, solve) => ({ prompt: createPrompt('findFormula', givens), answerPrefix: 'a_n', solve });

function drawFirstTermProblem(random) {
  const ratio = random.drawInteger(2, 7);
  const first = random.drawExcluding(2, 20, [ratio]);
  const earlierSteps = createFactStep('writeSecondTerm', `a_2 = ${first} * ${ratio}`);
  return createProblem([`a_1 = ${first}`, `r = ${ratio}`], (makesMistake) =>
    generalizeThirdTerm({ first, ratio, earlierSteps }, makesMistake),
  );
}

function drawRecursiveProblem(random) {
  const trueRatio = random.drawSigned(2, 6);
  const first = random.drawExcluding(-9, 15, [-1, 0, 1, trueRatio]);

  return createProblem([`a_1 = ${first}`, formatMath`a_n = ${trueRatio}a_(n - 1)`], (makesMistake) => {
    const dropsSign =
      trueRatio < 0 && makesMistake('sequences-and-series:shared.mistakes.dropRatioSign', { ratio: trueRatio });
    const ratio = dropsSign ? -trueRatio : trueRatio;
    return generalizeThirdTerm(
      { first, ratio, earlierSteps: createFactStep('readRatio', `r = ${ratio}`) },
      makesMistake,
    );
  });
}

function drawListProblem(random) {
  const fraction = drawProperFraction(random, 5).mul(random.drawSign());
  const trueRatio = random.drawBoolean(0.7) ? fraction : fraction.inverse();
  const first = getDenominator(trueRatio) ** 2 * random.drawInteger(2, 10);
  const terms = getGeometricTerms(first, trueRatio);
  if (trueRatio.equals(first)) return null;

  return createProblem(formatSequence(terms), (makesMistake) => {
    const { step, ratio } = findRatio(terms, makesMistake);
    return generalizeThirdTerm({ first, ratio, earlierSteps: step }, makesMistake);
  });
}

function drawLaterTermProblem(random) {
  const ratio = createFraction(random.drawSigned(2, 4));
  const index = random.drawInteger(3, ratio.abs().equals(2) ? 6 : 4);
  const trueFirst = random.drawSigned(2, 9);
  if (ratio.equals(trueFirst)) return null;
  const term = getGeometricTerm(trueFirst, ratio, index);

  return createProblem([formatMath`a_${index} = ${term}`, formatMath`r = ${ratio}`], (makesMistake) => {
    const { steps, first } = findFirstTerm({ index, term, ratio }, makesMistake);
    return writeGeneralTerm({ first, ratio, earlierSteps: steps, checkIndex: index }, makesMistake);
  });
}

// Terms an odd number of positions apart determine the sign of the ratio.
const INDEX_GAP = 3;

function drawTwoTermProblem(random) {
  const trueRatio = createFraction(random.drawSigned(2, 4));
  const trueFirst = random.drawSigned(2, 9);
  if (trueRatio.equals(trueFirst)) return null;
  const index = trueRatio.abs().equals(4) ? 2 : random.drawInteger(2, 3);
  const laterIndex = index + INDEX_GAP;
  const [term, laterTerm] = [index, laterIndex].map((n) => getGeometricTerm(trueFirst, trueRatio, n));

  return createProblem(
    [formatMath`a_${index} = ${term}`, formatMath`a_${laterIndex} = ${laterTerm}`],
    (makesMistake) => {
      const isInverted = makesMistake('divideInReverse', { term, laterTerm });
      const root = isInverted ? trueRatio.inverse() : trueRatio;
      const cube = root.pow(INDEX_GAP);
      const ratio = root.lt(0) && makesMistake('dropRootSign', { cube, root }) ? root.abs() : root;
      const exponent = makesMistake('miscountFactors', { index, exponent: index - 1 }) ? index : index - 1;
      const first = term.div(ratio.pow(exponent));
      const quotient = formatQuotient(term, formatMath`${ratio}^${exponent}`);
      const earlierSteps = [
        createPremiseStep('relateTerms', formatMath`${term}r^${INDEX_GAP} = ${laterTerm}`, { index, laterIndex }),
        createEquivalentStep('divide', formatMath`r^${INDEX_GAP} = ${cube}`, { divisor: term }),
        createEquivalentStep('takeCubeRoot', formatMath`r = ${ratio}`),
        createFactStep('divideToFirstTerm', `a_1 = ${quotient} = ${formatValue(first)}`, { index }),
      ];
      return writeGeneralTerm({ first, ratio, earlierSteps, checkIndex: laterIndex }, makesMistake);
    },
  );
}

export default {
  variables: ['n'],
  domainHints: 'positiveInteger',

  problems: [drawFirstTermProblem, drawRecursiveProblem, drawListProblem, drawLaterTermProblem, drawTwoTermProblem],

  statements,

  concepts: ['definition', 'exponent', 'negativeRatio', 'smallRatio', 'situation', 'twoRatios'],
};
