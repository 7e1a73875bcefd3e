import { createEquivalentStep, createPrompt, formatMath, formatSolutionSet } from '../../toolkit';
import { formatCases, solveEquationCases } from './cases';
import {
  createCase,
  createRelation,
  drawAnyBound,
  drawIntegerEndpoints,
  formatAbsolute,
  formatInner,
  formatLeftSide,
  formatRelation,
  isolateAbsoluteValue,
  SHARED_STEPS,
} from './isolation';

function splitIntoCases(inner, bound, makesMistake) {
  const [coefficient, constant] = inner;
  const positiveCase = createCase(inner, '=', bound);
  const negativeCase = createCase(inner, '=', bound.neg());
  const values = { inner: formatInner(inner), bound, opposite: bound.neg() };
  if (makesMistake('omitNegativeCase', values)) return [positiveCase];
  if (constant === 0) {
    if (makesMistake('omitPositiveCase', values)) return [negativeCase];
    const halves = [bound.div(2), bound.div(-2)];
    if (makesMistake('halveDistance', values)) return halves.map((half) => createCase(inner, '=', half));
  } else {
    if (makesMistake('negateConstant', values)) return [positiveCase, createCase([coefficient, -constant], '=', bound)];
    if (makesMistake('negateVariable', values)) return [positiveCase, createCase([-coefficient, constant], '=', bound)];
  }
  return [positiveCase, negativeCase];
}

/** Returns the cases of |inner| = bound, which are none for a negative bound. */
function getCases(inner, bound, makesMistake) {
  if (bound.gt(0)) return splitIntoCases(inner, bound, makesMistake);
  const directCase = createCase(inner, '=', bound);
  if (bound.equals(0)) return makesMistake('rejectZero') ? [] : [directCase];
  const values = { equation: formatMath`${formatAbsolute(inner)} = ${bound}` };
  if (makesMistake('splitNegativeBound', values)) return [directCase, createCase(inner, '=', bound.neg())];
  return makesMistake('dropBars', values) ? [directCase] : [];
}

function solveBySplittingEarly(relation, makesMistake) {
  const { inner, multiplier, offset, total } = relation;
  const totals = [total, total.neg()];
  const leftSide = formatLeftSide(relation, formatInner(inner));
  const cases = totals.map((value) => createCase(inner, '=', value.sub(offset).div(multiplier)));
  const lines = [totals.map((value) => formatMath`${leftSide} = ${value}`).join(' or '), formatCases(cases)];
  const steps = lines.map((line) => createEquivalentStep('split', line));
  return solveEquationCases(steps, cases, makesMistake);
}

function createProblem(parameters) {
  const relation = createRelation(parameters);
  const { inner, offset, total } = relation;

  function solve(makesMistake) {
    if (offset !== 0 && !total.equals(0) && makesMistake('splitEarly')) {
      return solveBySplittingEarly(relation, makesMistake);
    }
    const { steps, bound } = isolateAbsoluteValue(relation, makesMistake);
    const rejectsEarly = total.lt(0) && bound.gt(0) && makesMistake('rejectEarly', { total, bound });
    const cases = rejectsEarly ? [] : getCases(inner, bound, makesMistake);
    if (cases.length === 0) {
      return { steps: [steps, createEquivalentStep('noSolution', '{}', { bound })], answer: '{}' };
    }
    const name = bound.equals(0) ? `${SHARED_STEPS}.zeroBound` : 'split';
    const split = createEquivalentStep(name, formatCases(cases), { bound, opposite: bound.neg() });
    return solveEquationCases([steps, split], cases, makesMistake);
  }

  return { prompt: createPrompt('solve', formatRelation(relation)), solve };
}

function drawNegativeMultiplierProblem(random) {
  const inner = [random.drawInteger(2, 4), random.drawSigned(1, 7)];
  const bound = Math.abs(inner[0] * random.drawSigned(1, 3) + inner[1]);
  if (bound > 12) return null;
  return createProblem({
    inner,
    bound: random.drawBoolean(0.15) ? -bound : bound,
    multiplier: -random.drawInteger(2, 4),
    offset: random.drawInteger(3, 12),
  });
}

function createSolutionStatement(equation, solutions, values) {
  const set = formatSolutionSet(solutions);
  return { values: { equation, set, ...values }, claim: `${equation} <=> x ∈ ${set}` };
}

export default {
  variables: ['x'],

  problems: [
    (random) => createProblem({ inner: [1, 0], bound: random.drawInteger(3, 60) }),
    (random) => createProblem({ inner: [1, random.drawSigned(1, 12)], bound: random.drawInteger(2, 15) }),
    (random) => createProblem(drawIntegerEndpoints(random)),
    (random) =>
      createProblem({
        inner: [1, random.drawSigned(1, 9)],
        bound: drawAnyBound(random),
        multiplier: random.drawInteger(2, 5),
        offset: random.drawSigned(2, 15),
      }),
    drawNegativeMultiplierProblem,
  ],

  statements: {
    twoSolutions(random, isTrue) {
      const [center, bound] = random.drawDistinct(2, 2, 9);
      const [smaller, larger] = [center - bound, center + bound];
      const equation = formatMath`|x - ${center}| = ${bound}`;
      return createSolutionStatement(equation, [isTrue ? smaller : -larger, larger], { bound, smaller, larger });
    },
    negativeBound(random, isTrue) {
      const [constant, magnitude] = random.drawDistinct(2, 2, 12);
      const bound = isTrue ? -magnitude : magnitude;
      return createSolutionStatement(formatMath`|x + ${constant}| = ${bound}`, [], {
        bound,
        solution: bound - constant,
      });
    },
    zeroBound(random, isTrue) {
      const root = random.drawSigned(2, 12);
      return createSolutionStatement(formatMath`|x - ${root}| = 0`, isTrue ? [root] : [root, -root], { root });
    },
    secondCase(random, isTrue) {
      const [coefficient, constant, bound] = random.drawDistinct(3, 2, 9);
      const inner = formatInner([coefficient, -constant]);
      const equation = `|${inner}| = ${bound}`;
      const first = `${inner} = ${bound}`;
      const second = isTrue ? `${inner} = ${-bound}` : `${formatInner([coefficient, constant])} = ${bound}`;
      return { values: { equation, first, second, inner, bound }, claim: `${equation} <=> ${first} or ${second}` };
    },
    isolateFirst(random, isTrue) {
      const [offset, bound] = random.drawDistinct(2, 2, 9);
      const total = bound + offset;
      const equation = `|x| + ${offset} = ${total}`;
      return createSolutionStatement(equation, [bound, isTrue ? -bound : -total - offset], { offset, bound });
    },
    distance(random, isTrue) {
      const center = random.drawSigned(2, 9);
      const bound = random.drawInteger(2, 9);
      const equation = formatMath`|x - ${center}| = ${bound}`;
      const point = isTrue ? center : -center;
      return {
        values: { equation, bound, point, center, absolute: formatAbsolute([1, -center]) },
        claim: formatMath`${equation} <=> x = ${point - bound} or x = ${point + bound}`,
      };
    },
    negativeMultiplier(random, isTrue) {
      const [multiplier, bound] = random.drawDistinct(2, 2, 9);
      const total = (isTrue ? -1 : 1) * multiplier * bound;
      const values = { multiplier: -multiplier, quotient: -total / multiplier };
      return createSolutionStatement(`-${multiplier}|x| = ${total}`, [-bound, bound], values);
    },
    negativeSolution(random, isTrue) {
      const [constant, magnitude] = random.drawDistinct(2, 2, 9);
      const bound = isTrue ? constant + magnitude : Math.abs(constant - magnitude);
      const equation = `|x - ${constant}| = ${bound}`;
      const substitution = `|-${magnitude} - ${constant}| = ${constant + magnitude}`;
      return { values: { equation, candidate: -magnitude, substitution }, claim: [`x = ${-magnitude}`, equation] };
    },
  },

  concepts: ['meaning', 'whyTwoCases', 'oneSolution', 'whenToSplit', 'midpoint', 'graphMeaning'],
};
