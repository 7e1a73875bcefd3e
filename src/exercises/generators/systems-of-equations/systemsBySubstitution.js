import { formatSystem, hasOneSolution, orderPair, prependSteps } from '../../steps/systems';
import { formatIsolated, solveBySubstitution, substituteIsolated } from '../../steps/systemsBySubstitution';
import {
  createEquivalenceStatement,
  createEquivalentStep,
  formatMath,
  formatOperand,
  formatPoint,
  formatSlopeIntercept,
  formatStandardForm,
  getLcm,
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

const MAX_CONSTANT = 20;

/** The variable at index is given as slope times the other one plus a constant; the other equation has a and b. */
function createIsolatedProblem({ index, slope, a, b, solution }) {
  const intercept = solution[index] - slope * solution[1 - index];
  const isolated = { index, slope, intercept };
  const equation = createEquation(a, b, solution);
  if (!isReduced(equation) || !hasOneSolution([orderPair(index, 1, -slope), equation])) return null;

  const formatChecks = (values) => [
    formatMath`${values[index]} = ${slope}(${values[1 - index]}) + ${intercept}`,
    formatSubstitutedEquation(equation, values),
  ];
  return {
    prompt: createSystemPrompt(`system(${formatIsolated(isolated)}, ${formatStandardForm(equation)})`),
    solve: (makesMistake) =>
      concludeAndCheck(substituteIsolated({ isolated, equation }, makesMistake), formatChecks, makesMistake),
  };
}

function createStandardProblem(equations) {
  if (!equations.every(isReduced)) return null;
  const formatChecks = (values) => equations.map((equation) => formatSubstitutedEquation(equation, values));
  return {
    prompt: createSystemPrompt(formatSystem(equations), true),
    solve: (makesMistake) =>
      concludeAndCheck(solveBySubstitution({ equations }, makesMistake), formatChecks, makesMistake),
  };
}

/** The second equation is x/p + y/q = total, where p and q are denominators. */
function createFractionProblem(first, [p, q], solution) {
  const total = solution[0] / p + solution[1] / q;
  const multiple = getLcm(p, q);
  const cleared = createEquation(multiple / p, multiple / q, solution);
  if (total === 0 || Math.abs(first[2]) > MAX_CONSTANT || !hasOneSolution([first, cleared])) return null;

  const formatFractions = (x, y) => formatMath`${x}/${p} + ${y}/${q} = ${total}`;
  const formatChecks = (values) => [
    formatSubstitutedEquation(first, values),
    formatFractions(...values.map(formatOperand)),
  ];

  function solve(makesMistake) {
    const clearsLeftOnly = makesMistake('clearLeftOnly', { multiple, product: cleared[2] });
    const equations = [first, clearsLeftOnly ? [cleared[0], cleared[1], total] : cleared];
    const result = solveBySubstitution({ equations }, makesMistake);
    const clearingStep = createEquivalentStep('clearFractions', formatSystem(equations), { multiple });
    return concludeAndCheck(result && prependSteps(result, clearingStep), formatChecks, makesMistake);
  }
  return { prompt: createSystemPrompt(`system(${formatStandardForm(first)}, ${formatFractions('x', 'y')})`), solve };
}

function drawStandardProblem(random) {
  const solution = drawSolution(random, -6, 6);
  const [a, b] = orderPair(random.drawInteger(0, 1), 1, random.drawSigned(2, 4));
  const first = createEquation(a, b, solution);
  if (random.drawBoolean(NO_SOLUTION_PROBABILITY)) {
    const factor = random.drawInteger(2, 3);
    return createStandardProblem([first, [factor * a, factor * b, factor * first[2] + random.drawSigned(1, 5)]]);
  }
  const equations = [first, createEquation(random.drawInteger(2, 5), random.drawSigned(2, 5), solution)];
  return hasOneSolution(equations) ? createStandardProblem(random.shuffle(equations)) : null;
}

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => {
      const [index, slope, input] = [random.drawInteger(0, 1), random.drawInteger(2, 5), random.drawInteger(2, 8)];
      const [a, b] = orderPair(index, 1, random.drawInteger(1, 2));
      return createIsolatedProblem({ index, slope, a, b, solution: orderPair(index, slope * input, input) });
    },
    (random) =>
      createIsolatedProblem({
        index: 1,
        slope: random.drawSigned(1, 3),
        a: random.drawInteger(1, 4),
        b: 1,
        solution: drawSolution(random, -5, 6),
      }),
    (random) => {
      const index = random.drawInteger(0, 1);
      const [a, b] = orderPair(index, random.drawInteger(2, 4), random.drawMember([1, 1, 2, 3, 5]));
      const solution = drawSolution(random, -5, 6);
      return createIsolatedProblem({ index, slope: random.drawSigned(1, 3), a, b: random.drawSign() * b, solution });
    },
    drawStandardProblem,
    (random) => {
      const denominators = random.shuffle(
        random.drawMember([
          [2, 3],
          [3, 4],
          [2, 5],
        ]),
      );
      const solution = denominators.map((denominator) => denominator * random.drawSigned(1, 2));
      return createFractionProblem(createEquation(random.drawInteger(2, 5), -1, solution), denominators, solution);
    },
  ],

  statements: {
    useParentheses(random, isTrue) {
      const [factor, constant, total] = [random.drawInteger(2, 5), random.drawSigned(1, 6), random.drawInteger(5, 20)];
      const isolated = formatSlopeIntercept(1, constant);
      const equation = formatStandardForm([1, factor, total]);
      const candidate = formatMath`x + ${factor}x + ${isTrue ? factor * constant : constant} = ${total}`;
      const identity = formatMath`${factor}(x + ${constant}) = ${factor}x + ${factor * constant}`;
      return { values: { isolated, equation, candidate, identity }, claim: [isolated, `${equation} <=> ${candidate}`] };
    },
    subtractExpression(random, isTrue) {
      const [coefficient, constant] = [random.drawInteger(3, 7), random.drawSigned(1, 9)];
      const isolated = formatSlopeIntercept(1, constant);
      const expression = formatMath`${coefficient}x - y`;
      const candidate = formatMath`${coefficient - 1}x + ${isTrue ? -constant : constant}`;
      const identity = formatMath`${coefficient}x - (x + ${constant}) = ${coefficient - 1}x - ${constant}`;
      return {
        values: { isolated, expression, candidate, identity },
        claim: [isolated, `${expression} = ${candidate}`],
      };
    },
    isolateVariable(random, isTrue) {
      const [a, c] = random.drawDistinct(2, 2, 9);
      const isolated = formatSlopeIntercept(a, -c);
      const result = isTrue ? isolated : formatSlopeIntercept(-a, c);
      const moved = formatMath`-y = ${-a}x + ${c}`;
      return createEquivalenceStatement(formatStandardForm([a, -1, c]), result, { moved, isolated });
    },
    bothEquations(random, isTrue) {
      const [slope, x] = [random.drawInteger(2, 5), random.drawInteger(2, 6)];
      const first = formatSlopeIntercept(slope, 0);
      const second = formatStandardForm(createEquation(1, 1, [x, slope * x]));
      const candidate = isTrue ? x : x + random.drawSign();
      const pair = formatPoint(candidate, slope * candidate);
      return { values: { pair, first, second }, claim: `(x, y) = ${pair} => ${first} and ${second}` };
    },
    vanishingVariable(random, isTrue) {
      const [left, other] = random.drawDistinct(2, -9, 12);
      const right = isTrue ? other : left;
      return { values: { statement: `${left} = ${right}` }, claim: `${left} ≠ ${right}` };
    },
  },

  concepts: ['purpose', 'sameEquation', 'easiestUnknown', 'afterFirstValue', 'whyAllowed'],
};
