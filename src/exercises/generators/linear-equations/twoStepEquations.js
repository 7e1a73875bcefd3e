import { formatLinear, solveLinear } from '../../steps/linear';
import {
  createEquivalenceStatement,
  createFactStep,
  createFraction,
  createPrompt,
  formatMath,
  formatOperand,
  formatSolutionSet,
  formatSum,
  getDenominator,
  getNumerator,
  isInteger,
} from '../../toolkit';

/** Formats coefficient * x + constant with solution written in place of x. */
function formatSubstitution({ coefficient, constant, solution, isConstantFirst }) {
  const fraction = createFraction(coefficient);
  const term = isInteger(fraction)
    ? formatMath`${coefficient}(${solution})`
    : formatMath`${getNumerator(fraction)}(${formatOperand(solution)}/${getDenominator(fraction)})`;
  return formatSum(isConstantFirst ? [constant, term] : [term, constant]);
}

/** The equation is coefficient * x + constant = total, with its sides swapped when isReversed. */
function createProblem(parameters) {
  const { coefficient, constant, solution, isConstantFirst, isReversed } = parameters;
  const total = createFraction(coefficient).mul(solution).add(constant);
  const [left, right] = [
    [coefficient, constant],
    [0, total],
  ];
  const sides = isReversed ? { left: right, right: left } : { left, right };
  const equation = { ...sides, isConstantFirst, isDetailed: true };
  const check = formatMath`${formatSubstitution(parameters)} = ${total}`;

  function solve(makesMistake) {
    const { steps, value } = solveLinear(equation, makesMistake);
    return {
      steps: [steps, createFactStep('check', check, { solution }, { isAside: true })],
      answer: formatSolutionSet([value]),
    };
  }

  return { prompt: createPrompt('solve', formatLinear(equation)), solve };
}

export default {
  variables: ['x'],

  problems: [
    (random) =>
      createProblem({ coefficient: 1, constant: random.drawSigned(2, 15), solution: random.drawInteger(2, 20) }),
    (random) =>
      createProblem({ coefficient: random.drawSigned(2, 9), constant: 0, solution: random.drawSigned(2, 12) }),
    (random) =>
      createProblem({
        coefficient: random.drawInteger(2, 9),
        constant: random.drawSigned(2, 15),
        solution: random.drawSigned(2, 9),
      }),
    (random) =>
      createProblem({
        coefficient: -random.drawInteger(1, 9),
        constant: random.drawInteger(2, 20),
        solution: random.drawSigned(2, 9),
        isConstantFirst: true,
        isReversed: random.drawBoolean(),
      }),
    (random) => {
      const denominator = random.drawInteger(2, 8);
      return createProblem({
        coefficient: createFraction(-1, denominator),
        constant: random.drawSigned(2, 15),
        solution: denominator * random.drawSigned(2, 9),
        isConstantFirst: true,
      });
    },
  ],

  statements: {
    undoAddition(random, isTrue) {
      const [constant, total] = random.drawDistinct(2, 2, 15);
      const equation = formatMath`x + ${constant} = ${total}`;
      const result = formatMath`x = ${total} ${isTrue ? '-' : '+'} ${constant}`;
      return createEquivalenceStatement(equation, result, { constant, solution: total - constant });
    },
    undoMultiplication(random, isTrue) {
      const [coefficient, solution] = random.drawDistinct(2, 3, 9);
      const total = coefficient * solution;
      const equation = formatMath`${coefficient}x = ${total}`;
      const result = formatMath`x = ${isTrue ? solution : total - coefficient}`;
      return createEquivalenceStatement(equation, result, { coefficient, solution });
    },
    undoDivision(random, isTrue) {
      const [divisor, factor] = random.drawDistinct(2, 2, 6);
      const total = divisor * factor;
      const equation = formatMath`x/${divisor} = ${total}`;
      const result = formatMath`x = ${isTrue ? total * divisor : factor}`;
      return createEquivalenceStatement(equation, result, { divisor, solution: total * divisor });
    },
    oppositeOfVariable(random, isTrue) {
      const total = random.drawSigned(2, 15);
      const equation = formatMath`-x = ${total}`;
      const result = formatMath`x = ${isTrue ? -total : total}`;
      return createEquivalenceStatement(equation, result, { solution: -total });
    },
    testSolution(random, isTrue) {
      const [coefficient, constant] = random.drawDistinct(2, 2, 9);
      const solution = random.drawSigned(2, 6);
      const candidate = isTrue ? solution : -solution;
      const equation = formatMath`${coefficient}x + ${constant} = ${coefficient * solution + constant}`;
      const substitution = formatMath`${coefficient}(${candidate}) + ${constant} = ${coefficient * candidate + constant}`;
      return { values: { equation, candidate, substitution }, claim: [`x = ${candidate}`, equation] };
    },
  },

  concepts: ['meaningOfSolution', 'bothSides', 'inverseOperations', 'zeroSolution', 'forbiddenOperation'],
};
