import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatDifference,
  formatMath,
  formatValue,
  getDenominator,
} from '../../toolkit';
import { findFirstSigmaTerm } from './findFirstSigmaTerm';
import { findRatio } from './findRatio';
import statements from './infiniteGeometricSeriesStatements';
import { drawProperFraction, formatQuotient, formatScaledPower, formatSeries, getGeometricTerms } from './progressions';
import { formatGeneralTerm, readGeneralTerm } from './readGeneralTerm';

const MAX_SUM_DENOMINATOR = 1000;

/** Returns the denominator of the sum formula, as written and as a value. */
function writeDenominator(ratio, makesMistake) {
  if (makesMistake('divideByRatio')) return { work: ratio, value: ratio };
  if (makesMistake('reverseDenominator')) return { work: formatDifference(ratio, 1), value: ratio.sub(1) };
  const work = formatDifference(1, ratio);
  const value = ratio.neg().add(1);
  const addsRatio = makesMistake('flipRatioSign', { difference: `${work} = ${formatValue(value)}` });
  return { work, value: addsRatio ? ratio.add(1) : value };
}

/** Applies S = offset + a_1/(1 - r) after earlierSteps. ratio is a Fraction. */
function applySumFormula({ first, ratio, offset = 0, earlierSteps = [] }, makesMistake) {
  const denominator = writeDenominator(ratio, makesMistake);
  const reciprocal = denominator.value.inverse();
  const factor = makesMistake('skipReciprocal', { denominator: denominator.value, reciprocal })
    ? denominator.value
    : reciprocal;
  const seriesSum = factor.mul(first);
  const hasOffset = Number(offset) !== 0;
  const total = hasOffset && makesMistake('omitOffset', { offset }) ? seriesSum : seriesSum.add(offset);
  if (getDenominator(total) > MAX_SUM_DENOMINATOR) return null;
  const formatLine = (expression) => formatMath`S = ${offset} + ${expression}`;
  const steps = [
    earlierSteps,
    createPremiseStep('applyFormula', formatLine(formatQuotient(first, denominator.work)), {
      first,
      ratio,
      ...(hasOffset && { context: 'offset', offset, decimal: String(Number(offset)) }),
    }),
    createEquivalentStep('subtract', formatLine(formatQuotient(first, denominator.value))),
    createEquivalentStep('useReciprocal', formatLine(formatMath`${formatValue(first)} * ${factor}`)),
    createEquivalentStep('multiply', formatLine(seriesSum)),
    hasOffset && createEquivalentStep('addOffset', formatMath`S = ${total}`),
  ];
  return { steps, answer: formatValue(total) };
}

function drawGivenValuesProblem(random) {
  const ratio = createFraction(1, random.drawInteger(2, 6));
  const first = (getDenominator(ratio) - 1) * random.drawInteger(2, 16);
  return {
    prompt: createPrompt('sumSeries', [`a_1 = ${first}`, formatMath`r = ${ratio}`]),
    solve: (makesMistake) => applySumFormula({ first, ratio }, makesMistake),
  };
}

function drawGeneralTermProblem(random) {
  const ratio = drawProperFraction(random, 5);
  const coefficient = getDenominator(ratio) * random.drawInteger(2, 12);

  function solve(makesMistake) {
    const { step, first } = readGeneralTerm({ coefficient, ratio }, makesMistake);
    return applySumFormula({ first, ratio, earlierSteps: step }, makesMistake);
  }

  return { prompt: createPrompt('sumSequence', formatGeneralTerm(coefficient, ratio)), solve };
}

function drawListProblem(random) {
  const trueRatio = drawProperFraction(random, 5).mul(random.drawMember([-1, -1, 1]));
  const first = getDenominator(trueRatio) ** 2 * random.drawInteger(1, 12);
  const terms = getGeometricTerms(first, trueRatio);

  function solve(makesMistake) {
    const { step, ratio } = findRatio(terms, makesMistake);
    return applySumFormula({ first, ratio, earlierSteps: step }, makesMistake);
  }

  return { prompt: createPrompt('sumSeries', formatSeries(terms)), solve };
}

function drawSigmaProblem(random) {
  const ratio = drawProperFraction(random, 5).mul(random.drawSign());
  const lower = random.drawInteger(1, 2);
  const coefficient = getDenominator(ratio) ** lower * random.drawInteger(2, 7);

  function solve(makesMistake) {
    const { first, math } = findFirstSigmaTerm({ coefficient, ratio, lower }, makesMistake);
    const line = `${math}, r = ${formatValue(ratio)}`;
    return applySumFormula({ first, ratio, earlierSteps: createFactStep('readSigma', line, { lower }) }, makesMistake);
  }

  const series = `sum(k, ${lower}, inf, ${formatScaledPower(coefficient, ratio, 'k')})`;
  return { prompt: createPrompt('sumSeries', series), solve };
}

/** The decimal is 0.dbbb... with one leading digit d and a repeating block b of one or two digits. */
function drawDecimalProblem(random) {
  const [digit, ...blockDigits] = random.drawDistinct(random.drawMember([2, 3, 3]), 1, 9);
  const block = blockDigits.join('');
  const blockScale = 10 ** block.length;
  const [firstTerm, secondTerm] = [`0.0${block}`, `0.0${'0'.repeat(block.length)}${block}`];

  function solve(makesMistake) {
    const includesDigit = makesMistake('includeLeadingDigit', { digit, block });
    const numerator = Number(includesDigit ? `${digit}${block}` : block);
    const denominator = makesMistake('shiftFirstTerm', { firstTerm }) ? blockScale : 10 * blockScale;
    const usesTenth = block.length === 2 && makesMistake('useTenthAsRatio');
    const ratio = createFraction(1, usesTenth ? 10 : blockScale);
    const first = createFraction(numerator, denominator);
    const firstTermLine = [...new Set(['a_1', `${numerator}/${denominator}`, formatValue(first)])].join(' = ');
    const earlierSteps = [
      createFactStep('splitDecimal', `S = 0.${digit} + ${firstTerm} + ${secondTerm} + ...`, { block }),
      createFactStep('readDecimalSeries', `${firstTermLine}, r = ${formatValue(ratio)}`, { digit }),
    ];
    const offset = includesDigit ? 0 : createFraction(digit, 10);
    return applySumFormula({ first, ratio, offset, earlierSteps }, makesMistake);
  }

  return { prompt: createPrompt('writeFraction', `0.${digit}${block.repeat(block.length === 1 ? 4 : 3)}...`), solve };
}

export default {
  variables: [],

  problems: [drawGivenValuesProblem, drawGeneralTermProblem, drawListProblem, drawSigmaProblem, drawDecimalProblem],

  statements,

  concepts: ['condition', 'meaningOfSum', 'vanishingPower', 'formulaMisuse', 'repeatingDecimal', 'alternatingSum'],
};
