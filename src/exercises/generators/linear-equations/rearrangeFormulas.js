import { createTerm, formatSummand, formatTerms, scaleSummand } from '../../steps/terms';
import { createEquivalenceStatement, createEquivalentStep, createPrompt, formatMath, getGcd } from '../../toolkit';

// A formula is (coefficient * variable + addend)/denominator = the sum of otherTerms. coefficient is an integer or a
// letter, and addend is a term or null. Each move returns null if it does not apply, or the next formula and its step.

const negateTerm = (term) => scaleSummand(term, -1);

function formatVariableSide({ coefficient, variable, addend, denominator, isAddendFirst }) {
  const variableTerm = formatMath`${coefficient}${variable}`;
  const addendMath = addend ? formatSummand(addend) : 0;
  const numerator = isAddendFirst
    ? formatMath`${addendMath} + ${variableTerm}`
    : formatMath`${variableTerm} + ${addendMath}`;
  return formatMath`${numerator}/${denominator}`;
}

const formatFormula = (formula) => `${formatVariableSide(formula)} = ${formatTerms(formula.otherTerms)}`;

function clearDenominator(formula, makesMistake) {
  const { addend, denominator, otherTerms } = formula;
  if (denominator === 1) return null;
  const factor = makesMistake('divideByDenominator', { denominator }) ? 1 / denominator : denominator;
  const scalesAddend = addend && makesMistake('undoInWrongOrder', { denominator, term: formatSummand(addend) });
  const next = {
    ...formula,
    denominator: 1,
    addend: scalesAddend ? scaleSummand(addend, denominator) : addend,
    otherTerms: otherTerms.map((term) => scaleSummand(term, factor)),
  };
  return { next, step: createEquivalentStep('multiply', formatFormula(next), { denominator }) };
}

function moveAddend(formula, makesMistake) {
  const { addend, otherTerms, variable } = formula;
  if (!addend) return null;
  const isAdded = Number(addend.coefficient) > 0;
  const constant = formatSummand(isAdded ? addend : negateTerm(addend));
  const values = { constant, variable, context: isAdded ? 'subtract' : 'add' };
  const movedTerm = makesMistake('linear:mistakes.keepConstantSign', values) ? addend : negateTerm(addend);
  const next = { ...formula, addend: null, otherTerms: [...otherTerms, movedTerm] };
  return { next, step: createEquivalentStep('linear:steps.moveConstant', formatFormula(next), values) };
}

/** Returns the other side after a mistaken division by coefficient, or null if no such mistake is made. */
function divideWithMistake({ coefficient, variable, otherTerms }, makesMistake) {
  const dividend = formatTerms(otherTerms);
  const values = { coefficient, variable, dividend };
  if (otherTerms.length > 1 && makesMistake('divideOneTerm', values)) {
    return formatMath`${formatSummand(otherTerms[0])}/${coefficient} + ${formatSummand(otherTerms[1])}`;
  }
  if (coefficient < 0) {
    const dropsSign = makesMistake('linear:mistakes.dropCoefficientSign', values);
    return dropsSign ? formatMath`${dividend}/${-coefficient}` : null;
  }
  if (makesMistake('invertQuotient', values)) return formatMath`${coefficient}/${dividend}`;
  if (makesMistake('multiplyByCoefficient', values)) return formatMath`${coefficient}${dividend}`;
  if (otherTerms.length === 1 && makesMistake('subtractCoefficient', values)) {
    return formatMath`${dividend} - ${coefficient}`;
  }
  return null;
}

function removeCoefficient(formula, makesMistake) {
  const { coefficient, variable, otherTerms } = formula;
  const createStep = (name, math) => createEquivalentStep(name, `${variable} = ${math}`, { coefficient, variable });
  const flawedQuotient = divideWithMistake(formula, makesMistake);
  const quotient = flawedQuotient ?? formatMath`${formatTerms(otherTerms)}/${coefficient}`;
  if (flawedQuotient || !(coefficient < 0)) return { steps: [createStep('divide', quotient)], answer: quotient };
  const answer = formatMath`${formatTerms(otherTerms.map(negateTerm).reverse())}/${-coefficient}`;
  return { steps: [createStep('divide', quotient), createStep('removeNegativeDenominator', answer)], answer };
}

/** isReversed puts the variable's side on the right in the prompt. */
function createProblem({ isReversed, ...parameters }) {
  const initialFormula = { addend: null, denominator: 1, ...parameters };
  const { coefficient, variable, otherTerms } = initialFormula;
  const sides = [formatVariableSide(initialFormula), formatTerms(otherTerms)];
  const math = (isReversed ? sides.reverse() : sides).join(' = ');

  function solve(makesMistake) {
    let formula = initialFormula;
    const moveSteps = [clearDenominator, moveAddend].map((applyMove) => {
      const move = applyMove(formula, makesMistake);
      formula = move?.next ?? formula;
      return move?.step;
    });
    const { steps, answer } = removeCoefficient(formula, makesMistake);
    const swapStep = isReversed && createEquivalentStep('swapSides', formatFormula(initialFormula), { variable });
    return { steps: [swapStep, moveSteps, steps], answer };
  }

  const prompt =
    typeof coefficient === 'string'
      ? createPrompt('solveWithNonzero', math, { variable, coefficient })
      : createPrompt('solve', math, { variable });
  return { prompt, answerPrefix: variable, solve };
}

/** Draws which of x and y is solved for; the other letter stands alone on the left of the prompt. */
function drawRoles(random) {
  const [variable, subject] = random.shuffle(['x', 'y']);
  return { variable, otherTerms: [createTerm(1, subject)], isReversed: true };
}

/** ax + by = c, for y */
function drawStandardForm(random) {
  const [a, b, c] = [random.drawInteger(1, 9), random.drawSigned(2, 7), random.drawInteger(2, 20)];
  if (getGcd(b, c) > 1) return null;
  return createProblem({
    variable: 'y',
    coefficient: b,
    addend: createTerm(a, 'x'),
    isAddendFirst: true,
    otherTerms: [createTerm(c)],
  });
}

function drawLetterCoefficient(random) {
  const [coefficient, letter] = random.shuffle(['a', 'b']);
  return createProblem({ ...drawRoles(random), coefficient, addend: createTerm(random.drawSigned(1, 9), letter) });
}

function drawQuotient(random) {
  const [magnitude, denominator] = random.drawDistinct(2, 2, 7);
  return createProblem({
    ...drawRoles(random),
    coefficient: random.drawSign() * magnitude,
    addend: createTerm(1, random.drawMember(['a', 'b'])),
    isAddendFirst: true,
    denominator,
  });
}

export default {
  variables: ['x', 'y', 'a', 'b'],
  keys: ['a', 'b'],

  problems: [
    (random) => createProblem({ ...drawRoles(random), coefficient: random.drawInteger(2, 15) }),
    (random) =>
      createProblem({
        ...drawRoles(random),
        coefficient: random.drawInteger(2, 9),
        addend: createTerm(random.drawSigned(1, 12)),
      }),
    drawStandardForm,
    drawLetterCoefficient,
    drawQuotient,
  ],

  statements: {
    quotientOrder(random, isTrue) {
      const factor = random.drawInteger(2, 12);
      return createEquivalenceStatement(`y = ${factor}x`, isTrue ? `x = y/${factor}` : `x = ${factor}/y`, { factor });
    },
    divideWholeSide(random, isTrue) {
      const [factor, constant] = random.drawDistinct(2, 2, 9);
      const result = isTrue ? `x = (y + ${constant})/${factor}` : `x = y/${factor} + ${constant}`;
      return createEquivalenceStatement(`${factor}x = y + ${constant}`, result, { factor, constant });
    },
    negativeCoefficient(random, isTrue) {
      const [factor, constant] = random.drawDistinct(2, 2, 9);
      const result = isTrue ? `y = ${factor}x - ${constant}` : `y = ${constant} - ${factor}x`;
      return createEquivalenceStatement(`${factor}x - y = ${constant}`, result, { factor, constant });
    },
    undoOrder(random, isTrue) {
      const [denominator, constant] = random.drawDistinct(2, 2, 9);
      const result = isTrue ? `x = ${denominator}y - ${constant}` : `x = ${denominator}(y - ${constant})`;
      return createEquivalenceStatement(`y = (x + ${constant})/${denominator}`, result, { denominator, constant });
    },
    isolatedVariable(random, isTrue) {
      const [factor, constant] = random.drawDistinct(2, 2, 9);
      const rightSide = `${factor}y - ${constant}${isTrue ? 'a' : 'x'}`;
      // The formula is solved for x if the value of rightSide does not depend on x.
      return { values: { formula: `x = ${rightSide}` }, claim: `${rightSide} = ${rightSide.replace('x', '(x + 1)')}` };
    },
  },

  concepts: ['meaningOfSolving', 'otherLetters', 'nonzeroDivisor', 'purpose', 'equivalentAnswers'],
};
