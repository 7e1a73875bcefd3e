import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  formatDifference,
  formatMath,
  formatValue,
} from '../../toolkit';
import statements from './arithmeticSequencesStatements';
import { findDifference } from './findDifference';
import { formatSequence, getArithmeticTerm, getArithmeticTerms } from './progressions';

/** Returns the constant term of (n - 1) * difference. */
function getShift(difference, makesMistake) {
  if (makesMistake('distributeOnce', { difference })) return -1;
  const shift = difference.neg();
  return difference.lt(0) && makesMistake('flipProductSign', { difference, shift }) ? difference : shift;
}

/** Writes and simplifies the general term, after earlierSteps. */
function writeGeneralTerm({ first, difference, earlierSteps = [] }, makesMistake) {
  const isSwapped = earlierSteps.length === 0 && makesMistake('swapValues', { first, difference });
  const [start, increment] = (isSwapped ? [difference, first] : [first, difference]).map((value) =>
    createFraction(value),
  );
  const omitsShift = makesMistake('useIndexAsStepCount');
  const shift = omitsShift ? 0 : getShift(increment, makesMistake);
  const answer = formatMath`${increment}n + ${start.add(shift)}`;
  const substitution = `a_n = ${formatValue(start)} + ${omitsShift ? 'n' : '(n - 1)'}(${formatValue(increment)})`;
  const steps = [
    earlierSteps,
    createPremiseStep('substitute', substitution, { first, difference }),
    createEquivalentStep('distribute', formatMath`a_n = ${start} + ${increment}n + ${shift}`, {
      difference: increment,
    }),
    createEquivalentStep('combine', `a_n = ${answer}`),
  ];
  return { steps, answer };
}

/** Returns the first term of the sequence whose term at index is term, and the step that finds it. */
function findFirstTerm({ index, term, difference }, makesMistake) {
  const values = { index, stepCount: index - 1 };
  const stepCount = makesMistake('miscountStepsBack', values) ? index : index - 1;
  const direction = makesMistake('stepForward', values) ? 1 : -1;
  const first = difference.mul(direction * stepCount).add(term);
  const work = formatMath`${formatValue(term)} + ${direction * stepCount}(${difference})`;
  return { step: createFactStep('findFirstTerm', `a_1 = ${work} = ${formatValue(first)}`, values), first };
}

const createProblem = (givens, solve) => ({ prompt: createPrompt('findFormula', givens), answerPrefix: 'a_n', solve });

function drawFirstTermProblem(random) {
  const [first, difference] = [random.drawInteger(1, 20), random.drawInteger(2, 9)];
  return createProblem([`a_1 = ${first}`, `d = ${difference}`], (makesMistake) =>
    writeGeneralTerm({ first, difference }, makesMistake),
  );
}

function drawRecursiveProblem(random) {
  const [first, trueDifference] = [random.drawSigned(1, 15), random.drawSigned(2, 9)];

  return createProblem([`a_1 = ${first}`, formatMath`a_n = a_(n - 1) + ${trueDifference}`], (makesMistake) => {
    const dropsSign = trueDifference < 0 && makesMistake('dropDifferenceSign', { difference: trueDifference });
    const difference = dropsSign ? -trueDifference : trueDifference;
    const earlierSteps = [createFactStep('readDifference', `d = ${difference}`)];
    return writeGeneralTerm({ first, difference, earlierSteps }, makesMistake);
  });
}

function drawListProblem(random) {
  const terms = getArithmeticTerms(random.drawExcluding(-12, 40, [0]), random.drawSigned(3, 12));

  return createProblem(formatSequence(terms), (makesMistake) => {
    const { step, difference } = findDifference(terms, makesMistake);
    return writeGeneralTerm({ first: terms[0], difference, earlierSteps: [step] }, makesMistake);
  });
}

function drawLaterTermProblem(random) {
  const denominator = random.drawMember([1, 2, 2, 3]);
  const difference = createFraction(random.drawSign() * random.drawMember([5, 7, denominator + 1]), denominator);
  const index = denominator === 1 ? random.drawInteger(5, 12) : denominator * random.drawInteger(2, 5) + 1;
  const term = getArithmeticTerm(random.drawSigned(1, 12), difference, index);

  return createProblem([formatMath`a_${index} = ${term}`, formatMath`d = ${difference}`], (makesMistake) => {
    const { step, first } = findFirstTerm({ index, term, difference }, makesMistake);
    return writeGeneralTerm({ first, difference, earlierSteps: [step] }, makesMistake);
  });
}

function drawTwoTermProblem(random) {
  const [trueFirst, trueDifference] = [random.drawSigned(1, 20), random.drawSigned(2, 7)];
  const [index, gap] = [random.drawInteger(3, 7), random.drawInteger(3, 9)];
  const laterIndex = index + gap;
  const [term, laterTerm] = [index, laterIndex].map((n) => getArithmeticTerm(trueFirst, trueDifference, n));

  return createProblem(
    [formatMath`a_${index} = ${term}`, formatMath`a_${laterIndex} = ${laterTerm}`],
    (makesMistake) => {
      const values = { index, laterIndex, gap };
      const stepCount = makesMistake('miscountStepsBetween', values) ? gap + 1 : gap;
      const isReversed = makesMistake('reverseTerms', values);
      const [minuend, subtrahend] = isReversed ? [term, laterTerm] : [laterTerm, term];
      const difference = minuend.sub(subtrahend).div(stepCount);
      const work = `(${formatDifference(minuend, subtrahend)})/${stepCount}`;
      const { step, first } = findFirstTerm({ index, term, difference }, makesMistake);
      const earlierSteps = [createFactStep('divideChange', `d = ${work} = ${formatValue(difference)}`, values), step];
      return writeGeneralTerm({ first, difference, earlierSteps }, makesMistake);
    },
  );
}

export default {
  variables: ['n'],
  domainHints: 'positiveInteger',

  problems: [drawFirstTermProblem, drawRecursiveProblem, drawListProblem, drawLaterTermProblem, drawTwoTermProblem],

  statements,

  concepts: ['definition', 'stepCount', 'slope', 'negativeDifference', 'situation', 'shiftTerms'],
};
