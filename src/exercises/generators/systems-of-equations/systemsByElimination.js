import { formatSystem, hasOneSolution, orderPair, prependSteps, solveByElimination } from '../../steps/systems';
import {
  createEquivalenceStatement,
  createEquivalentStep,
  formatMath,
  formatStandardForm,
  getGcd,
} from '../../toolkit';
import {
  concludeAndCheck,
  createEquation,
  createSystemPrompt,
  drawSolution,
  formatSubstitutedEquation,
  isReduced,
  NO_SOLUTION_PROBABILITY,
} from './solvedSystem';

function createProblem(equations, { mayBeEmpty = false } = {}) {
  if (!equations.every(isReduced)) return null;
  const formatChecks = (values) => equations.map((equation) => formatSubstitutedEquation(equation, values));
  return {
    prompt: createSystemPrompt(formatSystem(equations), mayBeEmpty),
    solve: (makesMistake) =>
      concludeAndCheck(solveByElimination({ equations }, makesMistake), formatChecks, makesMistake),
  };
}

/** rows holds [a, b] for each equation. */
function createSolvableProblem(rows, solution, options) {
  const equations = rows.map(([a, b]) => createEquation(a, b, solution));
  return hasOneSolution(equations) ? createProblem(equations, options) : null;
}

/** Whether no unknown cancels until an equation is multiplied. */
const needsScaling = ([first, second]) =>
  first.every((coefficient, index) => Math.abs(coefficient) !== Math.abs(second[index]));

/** The first equation is given with its y term on the right. */
function createUnarrangedProblem(rows, solution) {
  const [first, second] = rows.map(([a, b]) => createEquation(a, b, solution));
  if (!hasOneSolution(rows) || !needsScaling(rows) || ![first, second].every(isReduced)) return null;
  const [a, b, c] = first;
  const formatChecks = ([x, y]) => [
    formatMath`${a}(${x}) = ${-b}(${y}) + ${c}`,
    formatSubstitutedEquation(second, [x, y]),
  ];

  function solve(makesMistake) {
    const values = {
      term: formatMath`${Math.abs(b)}y`,
      signedTerm: formatMath`${-b}y`,
      context: b < 0 ? 'subtract' : 'add',
    };
    const equations = [[a, makesMistake('linear:mistakes.keepVariableSign', values) ? -b : b, c], second];
    const result = hasOneSolution(equations) && solveByElimination({ equations }, makesMistake);
    if (!result) return null;
    const arrangingStep = createEquivalentStep('arrange', formatSystem(equations), values);
    return concludeAndCheck(prependSteps(result, arrangingStep), formatChecks, makesMistake);
  }
  const unarranged = formatMath`${a}x = ${-b}y + ${c}`;
  return { prompt: createSystemPrompt(`system(${unarranged}, ${formatStandardForm(second)})`), solve };
}

/** Draws [a, b] with coprime a > 1 and |b| > 1. */
function drawRow(random) {
  const row = [random.drawInteger(2, 6), random.drawSigned(2, 5)];
  return getGcd(...row) === 1 ? row : drawRow(random);
}

/** Draws a row that shares no coefficient, or its opposite, with otherRow. */
function drawRowToScale(random, otherRow) {
  const row = drawRow(random);
  return needsScaling([row, otherRow]) ? row : drawRowToScale(random, otherRow);
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      const [a, b] = [random.drawMember([1, 1, 2, 3]), random.drawMember([1, 1, 2])];
      return createSolvableProblem(
        [
          [a, b],
          [1, -b],
        ],
        drawSolution(random, 1, 9),
      );
    },
    (random) => {
      const [index, shared] = [random.drawInteger(0, 1), random.drawInteger(1, 4)];
      const [smaller, gap] = [random.drawInteger(1, 3), random.drawInteger(1, 3)];
      const rows = [smaller + gap, smaller].map((coefficient) => orderPair(index, shared, coefficient));
      return createSolvableProblem(rows, drawSolution(random, -5, 6));
    },
    (random) => {
      const unitRow = random.drawBoolean()
        ? [1, random.drawSigned(2, 5)]
        : [random.drawInteger(2, 5), random.drawSign()];
      const rows = random.shuffle([drawRow(random), unitRow]);
      return needsScaling(rows) ? createSolvableProblem(rows, drawSolution(random, -6, 6)) : null;
    },
    (random) => {
      const [row, solution] = [drawRow(random), drawSolution(random, -5, 5)];
      const options = { mayBeEmpty: true };
      if (!random.drawBoolean(NO_SOLUTION_PROBABILITY)) {
        return createSolvableProblem([row, drawRowToScale(random, row)], solution, options);
      }
      const [a, b, c] = createEquation(...row, solution);
      const factor = random.drawSigned(2, 3);
      return createProblem(
        [
          [a, b, c],
          [factor * a, factor * b, factor * c + random.drawSigned(1, 5)],
        ],
        options,
      );
    },
    (random) => createUnarrangedProblem([drawRow(random), drawRow(random)], drawSolution(random, -5, 5)),
  ],

  statements: {
    scaleBothSides(random, isTrue) {
      const [[a, b], c, factor] = [drawRow(random), random.drawInteger(1, 9), random.drawInteger(2, 4)];
      const result = formatStandardForm([factor * a, factor * b, isTrue ? factor * c : c]);
      return createEquivalenceStatement(formatStandardForm([a, b, c]), result, { factor, product: factor * c });
    },
    addToCancel(random, isTrue) {
      const b = random.drawSigned(2, 6);
      const otherB = isTrue ? -b : b;
      const [a, otherA, c, otherC] = random.drawDistinct(4, 1, 9);
      const terms = formatMath`${b}y + ${otherB}y`;
      return {
        values: {
          first: formatStandardForm([a, b, c]),
          second: formatStandardForm([otherA, otherB, otherC]),
          sum: formatMath`${terms} = ${b + otherB}y`,
        },
        claim: `${terms} = 0`,
      };
    },
    subtractEveryTerm(random, isTrue) {
      const [a, b, otherB] = [random.drawInteger(1, 5), random.drawInteger(5, 8), -random.drawInteger(2, 3)];
      const [c, otherC] = [random.drawInteger(10, 20), random.drawInteger(1, 9)];
      const [first, second] = [formatStandardForm([a, b, c]), formatStandardForm([a, otherB, otherC])];
      const candidate = formatMath`${isTrue ? b - otherB : b + otherB}y = ${c - otherC}`;
      const difference = formatMath`${b}y - (${otherB}y) = ${b - otherB}y`;
      return { values: { first, second, candidate, difference }, claim: `${first} and ${second} => ${candidate}` };
    },
    chooseFactor(random, isTrue) {
      const a = random.drawSigned(2, 6);
      const [b, otherB, c, otherC] = random.drawDistinct(4, 2, 9);
      if (a * b === otherB) return null;
      const candidate = isTrue ? -a : a;
      const [first, second] = [formatStandardForm([1, b, c]), formatStandardForm([a, otherB, otherC])];
      return {
        values: { first, second, candidate, factor: -a, term: formatMath`${a}x` },
        claim: formatMath`${candidate}x + ${a}x = 0`,
      };
    },
    zeroRightSide(random, isTrue) {
      const number = random.drawSigned(2, 12);
      const statement = isTrue ? formatMath`${number}x = 0` : `0 = ${number}`;
      return { values: { statement, number }, claim: ['x = 0', statement] };
    },
  },

  concepts: ['whyAdd', 'effectOfScaling', 'whenToAdd', 'zeroEqualsZero', 'choiceOfUnknown'],
};
