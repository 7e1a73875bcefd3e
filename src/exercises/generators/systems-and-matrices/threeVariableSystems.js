import { solveByElimination } from '../../steps/systems';
import {
  createConclusionStep,
  createFraction,
  createPrompt,
  formatMath,
  formatPoint,
  formatSolutionSet,
  getGcd,
  makeNoMistake,
} from '../../toolkit';
import { areSmallRationals, drawSignedMatrix, getDeterminant, getDotProduct } from './matrices';
import { eliminateVariable, formatEquation, substituteKnownValues, VARIABLES } from './threeVariableSteps';

const MAX_DENOMINATOR = 4;
const MAX_REDUCED_COEFFICIENT = 9;
const NO_SOLUTION_PROBABILITY = 0.12;

// Only the first unknown comes from the solver for two equations, so the mistakes in its second one would not show.
const BACK_SUBSTITUTION_MISTAKES = [
  'systems:mistakes.dropValueSign',
  'systems:mistakes.flipSecondValueSign',
  'linear:mistakes.keepConstantSign',
];

const formatEquations = (equations) => `system(${equations.map(formatEquation).join(', ')})`;
const createEquations = (coefficients, solution) => coefficients.map((row) => [...row, getDotProduct(row, solution)]);
const markAsAside = (step) => ({ ...step, isAside: true });

/**
 * Continues from the Fraction value of one variable. Each of the two targets is { equation, index }: the equation that
 * gives the variable at index. Only 4 steps are cards, so that a whole elimination has at most 8.
 */
function backSubstitute({ steps, index, value, targets }, makesMistake) {
  const knownValues = VARIABLES.map((_, column) => (column === index ? value : null));
  const [second, third] = targets.map((target) => {
    const result = substituteKnownValues({ ...target, knownValues }, makesMistake);
    knownValues[target.index] = result.value;
    return result;
  });
  if (!areSmallRationals(knownValues, MAX_DENOMINATOR)) return null;
  const foundOrder = [index, ...targets.map((target) => target.index)];
  const coordinates = makesMistake('listInFoundOrder') ? foundOrder.map((column) => knownValues[column]) : knownValues;
  const triple = formatPoint(...coordinates);
  return {
    steps: [
      steps,
      second.substitution,
      second.steps.slice(0, -1).map(markAsAside),
      second.steps.slice(-1),
      third.substitution,
      third.steps.map(markAsAside),
      createConclusionStep('writeTriple', `(x, y, z) = ${triple}`),
    ],
    answer: formatSolutionSet([triple]),
  };
}

function createTriangularProblem([firstRow, secondRow], solution) {
  const equations = createEquations([firstRow, [0, ...secondRow], [0, 0, 1]], solution);
  const targets = [1, 0].map((index) => ({ equation: equations[index], index }));
  return {
    prompt: createPrompt('solve', formatEquations(equations)),
    solve: (makesMistake) =>
      backSubstitute({ steps: [], index: 2, value: createFraction(solution[2]), targets }, makesMistake),
  };
}

function concludeNoSolution(steps, makesMistake) {
  const answer = makesMistake('answerOrigin') ? '{(0, 0, 0)}' : '{}';
  return { steps: [steps, createConclusionStep('noSolution', answer)], answer };
}

/** The solution first eliminates the variable at index with the equation in pivotRow. */
function createEliminationProblem({ equations, index, pivotRow }) {
  const isSolvable = getDeterminant(equations.map((equation) => equation.slice(0, 3))) !== 0;
  const reducedCoefficients = eliminateVariable({ equations, index, pivotRow }, makeNoMistake).system.equations.flatMap(
    (equation) => equation.slice(0, 2),
  );
  if (reducedCoefficients.some((entry) => entry === 0 || Math.abs(entry) > MAX_REDUCED_COEFFICIENT)) return null;

  function solve(makesMistake) {
    // Any line follows from a contradiction, so a slip before reaching it could not be called invalid.
    const { steps, system } = eliminateVariable(
      { equations, index, pivotRow },
      isSolvable ? makesMistake : makeNoMistake,
    );
    const result = solveByElimination(
      system,
      (name, values) => !BACK_SUBSTITUTION_MISTAKES.includes(name) && makesMistake(name, values),
    );
    if (!result) return null;
    if (!result.values) return isSolvable ? null : concludeNoSolution([steps, result.steps], makesMistake);

    const { firstFound } = result;
    const firstIndex = VARIABLES.indexOf(firstFound.variable);
    const secondIndex = [0, 1, 2].find((column) => column !== index && column !== firstIndex);
    const reducedEquation = [...system.equations[0].slice(0, index), 0, ...system.equations[0].slice(index)];
    const targets = [
      { equation: reducedEquation, index: secondIndex },
      { equation: equations[pivotRow], index },
    ];
    return backSubstitute(
      { steps: [steps, firstFound.steps], index: firstIndex, value: firstFound.value, targets },
      makesMistake,
    );
  }

  return { prompt: createPrompt('solve', formatEquations(equations)), solve };
}

const drawSolution = (random, max = 5) => random.drawDistinct(3, -max, max, [0]);

function drawSparseProblem(random) {
  const drawCoefficient = () => random.drawMember([1, 1, -1, 2]);
  const coefficients = [
    [1, drawCoefficient(), 0],
    [0, 1, drawCoefficient()],
    [1, 0, drawCoefficient()],
  ];
  if (getDeterminant(coefficients) === 0) return null;
  return createEliminationProblem({
    equations: createEquations(coefficients, drawSolution(random, 7)),
    index: 0,
    pivotRow: 0,
  });
}

/** Draws rows of coprime coefficients with a positive first one, and magnitudes in the column at index. */
function drawCoefficients(random, index, magnitudes) {
  return drawSignedMatrix(random, { rowCount: 3, columnCount: 3, max: 3 }).map((entries, row) => {
    entries[index] = random.drawSign() * magnitudes[row];
    const divisor = Math.sign(entries[0]) * getGcd(...entries);
    return entries.map((entry) => entry / divisor);
  });
}

function drawDenseProblem(random, magnitudes) {
  const index = random.drawInteger(0, 2);
  const coefficients = drawCoefficients(random, index, magnitudes);
  if (getDeterminant(coefficients) === 0) return null;
  return createEliminationProblem({
    equations: createEquations(coefficients, drawSolution(random)),
    index,
    pivotRow: 0,
  });
}

/** The left side of the third equation is a combination of the other two, and its right side is not. */
function drawInconsistentProblem(random) {
  const [first, second] = createEquations(drawCoefficients(random, 0, [1, 1, 1]), drawSolution(random));
  const factor = random.drawInteger(1, 2);
  const third = first.map((entry, column) => factor * entry + second[column]);
  third[3] += random.drawSigned(1, 4);
  return createEliminationProblem({ equations: [first, second, third], index: 0, pivotRow: 0 });
}

function createTripleStatement(equations, triple, values) {
  const definitions = VARIABLES.map((variable, index) => `${variable} = ${triple[index]}`);
  return {
    math: formatEquations(equations),
    values: { triple: formatPoint(...triple), ...values },
    claim: [...definitions, equations.map(formatEquation).join(' and ')],
  };
}

export default {
  variables: [],

  problems: [
    (random) =>
      createTriangularProblem(
        [
          [1, random.drawSign(), 1],
          [1, random.drawSign()],
        ],
        random.drawDistinct(3, 1, 9),
      ),
    (random) =>
      createTriangularProblem(
        [
          [1, random.drawSigned(1, 3), random.drawSigned(2, 3)],
          [random.drawInteger(1, 3), random.drawSigned(1, 4)],
        ],
        drawSolution(random),
      ),
    drawSparseProblem,
    (random) => drawDenseProblem(random, [1, 1, 1]),
    (random) =>
      random.drawBoolean(NO_SOLUTION_PROBABILITY)
        ? drawInconsistentProblem(random)
        : drawDenseProblem(random, [1, 2, random.drawInteger(1, 3)]),
  ],

  statements: {
    allThreeEquations(random, isTrue) {
      const triple = random.drawDistinct(3, 1, 6);
      const equations = createEquations(
        [
          [1, 1, 1],
          [1, -1, 1],
          [2, 1, -1],
        ],
        triple,
      );
      const [x, y, z] = triple;
      const evaluation = `2(${x}) + ${y} - ${z} = ${equations[2][3]}`;
      if (!isTrue) equations[2][3] += random.drawSigned(1, 3);
      return createTripleStatement(equations, triple, { evaluation });
    },
    coordinateOrder(random, isTrue) {
      const [x, y, z] = random.drawDistinct(3, 1, 9);
      const equations = createEquations(
        [
          [1, 1, 0],
          [0, 1, 1],
          [0, 0, 1],
        ],
        [x, y, z],
      );
      return createTripleStatement(equations, isTrue ? [x, y, z] : [z, y, x], { x, y, z });
    },
    scaledEquation(random, isTrue) {
      const factor = random.drawInteger(2, 4);
      const equation = [1, random.drawSigned(1, 3), random.drawSigned(1, 3), random.drawInteger(2, 9)];
      const scaled = equation.map((entry) => factor * entry);
      const math = [equation, isTrue ? scaled : [...scaled.slice(0, 3), equation[3]]].map(formatEquation);
      return { math, values: { factor, product: scaled[3] }, claim: math.join(' <=> ') };
    },
    cancelingSum(random, isTrue) {
      const [a, b, c] = random.drawDistinct(3, 2, 6);
      const otherCoefficient = isTrue ? -c : c;
      return {
        math: [
          [1, a, c, random.drawInteger(1, 9)],
          [b, 1, otherCoefficient, random.drawInteger(1, 9)],
        ].map(formatEquation),
        values: { sum: formatMath`${c}z + ${otherCoefficient}z = ${c + otherCoefficient}z` },
        claim: formatMath`${c}z + ${otherCoefficient}z = 0`,
      };
    },
    contradiction: (random) => ({ values: { constant: random.drawSigned(2, 12) }, claim: [] }),
  },

  concepts: ['meaningOfSolution', 'sameVariable', 'everyEquation', 'identity', 'solutionCount'],
};
