import {
  createEquivalentStep,
  createFraction,
  createPrompt,
  formatPolynomial,
  formatSolutionSet,
  scalePolynomial,
} from '../../toolkit';
import { formatCases, solveEquationCases } from './cases';
import { formatAbsolute, formatInner } from './isolation';

const formatEquation = (left, right) => `${formatAbsolute(left)} = ${formatAbsolute(right)}`;
const cancelsVariable = ({ left, right }) => left[0] === right[0];

function negateSide(side, makesMistake) {
  const [coefficient, constant] = side;
  const opposite = scalePolynomial(side, -1);
  if (constant === 0) return opposite;
  const values = { negation: `-(${formatInner(side)}) = ${formatPolynomial(opposite)}` };
  if (makesMistake('negateVariableOnly', values)) return [-coefficient, constant];
  return makesMistake('negateConstantOnly', values) ? [coefficient, -constant] : opposite;
}

/** Continues after previousSteps when the x terms of one of the two cases cancel. */
function solveWithCancellation(previousSteps, cases, makesMistake) {
  const reducedCases = cases.map(({ left, right }) => ({ left: [left[0] - right[0], left[1]], right: [0, right[1]] }));
  const constantCase = reducedCases.find(cancelsVariable);
  const linearCase = reducedCases.find((equation) => !cancelsVariable(equation));
  if (!linearCase) return null;
  const steps = [previousSteps, createEquivalentStep('collect', formatCases(reducedCases))];
  const values = { statement: formatCases([constantCase]) };
  const concludeWith = (answer) => ({ steps: [steps, createEquivalentStep('identity', answer, values)], answer });

  if (constantCase.left[1] === constantCase.right[1]) {
    if (makesMistake('identityMeansNone', values)) return concludeWith('{}');
    if (!makesMistake('discardIdentity', values)) return concludeWith('R');
  } else {
    if (makesMistake('impossibleMeansNone', values)) return concludeWith('{}');
    if (makesMistake('impossibleMeansAll', values)) return concludeWith('R');
  }
  const discard = createEquivalentStep('discardCase', formatCases([linearCase]), values);
  return solveEquationCases([steps, discard], [linearCase], makesMistake);
}

/** Solves |left| = |right| after previousSteps. */
function solveEqualMagnitudes(previousSteps, left, right, makesMistake) {
  const [leftMath, rightMath] = [left, right].map(formatInner);
  const solveOneCase = (equation) =>
    solveEquationCases(
      [previousSteps, createEquivalentStep('split', formatCases([equation]))],
      [equation],
      makesMistake,
    );
  if (makesMistake('dropBars')) return solveOneCase({ left, right });
  if (makesMistake('omitEqualCase')) return solveOneCase({ left, right: scalePolynomial(right, -1) });

  const opposite = negateSide(right, makesMistake);
  const cases = [right, opposite].map((side) => ({ left, right: side }));
  const formatBothCases = (oppositeMath) => `${leftMath} = ${rightMath} or ${leftMath} = ${oppositeMath}`;
  const distributedLine = formatBothCases(formatPolynomial(opposite));
  const splitLine = right[1] === 0 ? distributedLine : formatBothCases(`-(${rightMath})`);
  const steps = [
    previousSteps,
    createEquivalentStep('split', splitLine),
    createEquivalentStep('distribute', distributedLine),
  ];
  const solveCases = cases.some(cancelsVariable) ? solveWithCancellation : solveEquationCases;
  return solveCases(steps, cases, makesMistake);
}

function createProblem(left, right) {
  return {
    prompt: createPrompt('solve', formatEquation(left, right)),
    solve: (makesMistake) => solveEqualMagnitudes([], left, right, makesMistake),
  };
}

function createDifferenceProblem(left, right) {
  const step = createEquivalentStep('separate', formatEquation(left, right), { absolute: formatAbsolute(right) });
  return {
    prompt: createPrompt('solve', `${formatAbsolute(left)} - ${formatAbsolute(right)} = 0`),
    solve: (makesMistake) => solveEqualMagnitudes([step], left, right, makesMistake),
  };
}

function createMultiplierProblem(multiplier, inner, right) {
  const leftSide = `${multiplier}${formatAbsolute(inner)}`;
  const product = scalePolynomial(inner, multiplier);

  function solve(makesMistake) {
    const values = { multiplier, identity: `${leftSide} = ${formatAbsolute(product)}` };
    const left = makesMistake('multiplyOneTerm', values) ? [product[0], inner[1]] : product;
    const step = createEquivalentStep('moveMultiplier', formatEquation(left, right), values);
    return solveEqualMagnitudes([step], left, right, makesMistake);
  }

  return { prompt: createPrompt('solve', `${leftSide} = ${formatAbsolute(right)}`), solve };
}

/** Whether both cases of |ax + b| = |cx + d| have distinct solutions with denominators up to maxDenominator. */
function hasSimpleSolutions([a, b], [c, d], maxDenominator) {
  const [first, second] = [createFraction(d - b, a - c), createFraction(-d - b, a + c)];
  return !first.equals(second) && [first, second].every((solution) => Number(solution.d) <= maxDenominator);
}

/** Draws two sides for which the equal case has an integer solution. rightSign is the sign of the right coefficient. */
function drawSides(random, rightSign) {
  const rightCoefficient = random.drawInteger(1, 3);
  const left = [rightCoefficient + random.drawInteger(1, 3), random.drawSigned(1, 12)];
  const right = [rightCoefficient, left[1] + (left[0] - rightCoefficient) * random.drawSigned(1, 6)];
  const isUsable = right[1] !== 0 && Math.abs(right[1]) <= 20 && hasSimpleSolutions(left, right, 3);
  if (!isUsable || (rightSign < 0 && right[1] > 0)) return drawSides(random, rightSign);
  return [left, scalePolynomial(right, rightSign)];
}

function drawMonomialProblem(random) {
  // A constant that is a multiple of both coefficient - 1 and coefficient + 1 gives integer solutions.
  const [coefficient, unit] = random.drawMember([
    [2, 3],
    [3, 4],
    [5, 12],
  ]);
  const constant = unit * random.drawSigned(1, Math.floor(36 / unit));
  const [left, right] = random.shuffle([
    [1, constant],
    [coefficient, 0],
  ]);
  return createProblem(left, right);
}

function drawEqualCoefficientProblem(random) {
  const constant = random.drawSigned(1, 12);
  const otherConstant = constant + 2 * random.drawSigned(1, 7);
  if (otherConstant === 0 || otherConstant === -constant) return null;
  return createProblem([1, constant], [1, otherConstant]);
}

function drawMultiplierProblem(random) {
  const multiplier = random.drawInteger(2, 4);
  const root = random.drawSigned(1, 6);
  if (root > 0 && random.drawBoolean(0.2)) {
    return createMultiplierProblem(multiplier, [1, -root], [-multiplier, multiplier * root]);
  }
  const right = [-random.drawInteger(1, multiplier), random.drawInteger(1, 12)];
  const isUsable = right[0] === -multiplier || hasSimpleSolutions([multiplier, -multiplier * root], right, 3);
  return isUsable ? createMultiplierProblem(multiplier, [1, -root], right) : null;
}

export default {
  variables: ['x'],

  problems: [
    drawMonomialProblem,
    drawEqualCoefficientProblem,
    (random) => createProblem(...drawSides(random, 1)),
    (random) => createDifferenceProblem(...drawSides(random, -1)),
    drawMultiplierProblem,
  ],

  statements: {
    oppositeCase(random, isTrue) {
      const [coefficient, constant] = random.drawDistinct(2, 2, 9);
      const [left, right] = [formatInner([coefficient, 0]), formatInner([1, -constant])];
      const equation = `|${left}| = |${right}|`;
      const first = `${left} = ${right}`;
      const second = `${left} = ${formatPolynomial([-1, isTrue ? constant : -constant])}`;
      const negation = `-(${right}) = -x + ${constant}`;
      return { values: { equation, first, second, negation }, claim: `${equation} <=> ${first} or ${second}` };
    },
    reversedDifference(random, isTrue) {
      const constant = random.drawInteger(2, 15);
      const equation = `|x - ${constant}| = |${constant} ${isTrue ? '-' : '+'} x|`;
      return { values: { equation, constant }, claim: equation };
    },
    impossibleCase(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 1, 7).map((half) => 2 * half);
      const equation = `|x + ${first}| = |x - ${second}|`;
      const solution = (second - first) / 2;
      const set = isTrue ? formatSolutionSet([solution]) : '{}';
      return { values: { equation, set, solution }, claim: `${equation} <=> x ∈ ${set}` };
    },
    positiveMultiplier(random, isTrue) {
      const [multiplier, constant] = random.drawDistinct(2, 2, 7);
      const formatIdentity = (product) => `${multiplier}|x - ${constant}| = |${multiplier}x - ${product}|`;
      const equation = formatIdentity(isTrue ? multiplier * constant : constant);
      return { values: { equation, identity: formatIdentity(multiplier * constant) }, claim: equation };
    },
    negativeMultiplier(random, isTrue) {
      const multiplier = random.drawInteger(2, 12);
      const equation = `|-${multiplier}x| = ${isTrue ? multiplier : -multiplier}|x|`;
      return { values: { equation, multiplier }, claim: equation };
    },
    equalMagnitudes(random, isTrue) {
      const value = random.drawInteger(2, 20);
      const equation = `|x| = |-${value}|`;
      const set = formatSolutionSet(isTrue ? [-value, value] : [-value]);
      return { values: { equation, set, value }, claim: `${equation} <=> x ∈ ${set}` };
    },
    midpoint(random, isTrue) {
      const [radius, gap] = random.drawDistinct(2, 1, 6);
      const center = radius + gap;
      const [first, second] = [center - radius, center + radius];
      const equation = `|x - ${first}| = |x - ${second}|`;
      const candidate = isTrue ? center : radius;
      return { values: { equation, candidate, first, second, center }, claim: [`x = ${candidate}`, equation] };
    },
    negateBothSides(random, isTrue) {
      const [coefficient, constant] = random.drawDistinct(2, 2, 9);
      const [left, right] = [`${coefficient}x + 1`, `x + ${constant}`];
      const equation = `|${left}| = |${right}|`;
      const first = `${left} = ${right}`;
      const second = `-(${left}) = ${isTrue ? right : `-(${right})`}`;
      return { values: { equation, first, second }, claim: `${equation} <=> ${first} or ${second}` };
    },
  },

  concepts: ['meaning', 'equidistant', 'impossibleCase', 'identityCase', 'twoCasesSuffice', 'graphMeaning'],
};
