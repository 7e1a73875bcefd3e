import { solveLinear, solveLinearCases } from '../../steps/linear';
import { formatThreePart, solveThreePart } from '../../steps/threePart';
import {
  ALL_REALS,
  createConclusionStep,
  createEquivalentStep,
  createInterval,
  createNumberLine,
  createPrompt,
  createRay,
  formatIntervals,
  formatMath,
  holdsRelation,
  isLessThan,
  isStrict,
  mergeIntervals,
  reverseSymbol,
  toggleEndpoints,
} from '../../toolkit';
import { formatCases } from './cases';
import {
  createCase,
  createRelation,
  drawAnyBound,
  drawIntegerEndpoints,
  formatAbsolute,
  formatInner,
  formatRelation,
  isConstantFirst,
  isolateAbsoluteValue,
  SHARED_MISTAKES,
  SHARED_STEPS,
} from './isolation';

// Each solve function takes the isolated inequality |inner| (symbol) bound and returns steps and intervals.

const getStrictness = (symbol) => (isStrict(symbol) ? 'strict' : 'inclusive');
const getMessageValues = ({ inner, symbol, bound }) => ({
  inequality: formatMath`${formatAbsolute(inner)} ${symbol} ${bound}`,
  inner: formatInner(inner),
  bound,
  opposite: bound.neg(),
});

function solveBetween(inequality, makesMistake, lowerBound = inequality.bound.neg()) {
  const { inner, bound } = inequality;
  const symbol = isStrict(inequality.symbol) ? '<' : '<=';
  const definition = {
    left: lowerBound,
    leftSymbol: symbol,
    middle: inner,
    rightSymbol: symbol,
    right: bound,
    isConstantFirst: isConstantFirst(inner),
  };
  const { steps, intervals } = solveThreePart(definition, makesMistake);
  const rewrite = createEquivalentStep(`${SHARED_STEPS}.between`, formatThreePart(definition), {
    ...getMessageValues(inequality),
    context: getStrictness(symbol),
  });
  return { steps: [rewrite, steps], intervals };
}

function solveCases(inequality, cases, makesMistake) {
  const { steps, outcomes } = solveLinearCases(cases, makesMistake);
  const rewrite = createEquivalentStep(`${SHARED_STEPS}.outside`, formatCases(cases), {
    ...getMessageValues(inequality),
    context: inequality.bound.equals(0) ? 'zero' : getStrictness(inequality.symbol),
  });
  return { steps: [rewrite, steps], intervals: outcomes.map(({ symbol, value }) => createRay(symbol, value)) };
}

function solveOutside(inequality, makesMistake) {
  const { inner, symbol, bound } = inequality;
  const greaterSymbol = isStrict(symbol) ? '>' : '>=';
  const cases = [createCase(inner, reverseSymbol(greaterSymbol), bound.neg()), createCase(inner, greaterSymbol, bound)];
  return solveCases(inequality, cases, makesMistake);
}

function solveLessThan(inequality, makesMistake) {
  const values = getMessageValues(inequality);
  if (makesMistake(`${SHARED_MISTAKES}.useTwoRays`, values)) return solveOutside(inequality, makesMistake);
  const startsAtZero = makesMistake(`${SHARED_MISTAKES}.startAtZero`, values);
  return solveBetween(inequality, makesMistake, startsAtZero ? 0 : inequality.bound.neg());
}

function solveGreaterThan(inequality, makesMistake) {
  const { inner, symbol, bound } = inequality;
  const values = getMessageValues(inequality);
  if (makesMistake(`${SHARED_MISTAKES}.useBoundedInterval`, values)) return solveBetween(inequality, makesMistake);
  const negativeCase = formatCases([createCase(inner, reverseSymbol(symbol), bound.neg())]);
  if (makesMistake(`${SHARED_MISTAKES}.keepCaseDirection`, { negativeCase })) {
    const cases = [bound.neg(), bound].map((value) => createCase(inner, symbol, value));
    return solveCases(inequality, cases, makesMistake);
  }
  return solveOutside(inequality, makesMistake);
}

/** Solves an inequality that holds for all x or for none. */
function solveByInspection(inequality, makesMistake) {
  const { symbol, bound } = inequality;
  const isAlwaysTrue = !isLessThan(symbol);
  const values = { ...getMessageValues(inequality), context: isAlwaysTrue ? 'always' : 'never' };
  if (bound.lt(0) && makesMistake(`${SHARED_MISTAKES}.ignoreBoundSign`, values)) {
    return (isAlwaysTrue ? solveOutside : solveBetween)({ ...inequality, bound: bound.abs() }, makesMistake);
  }
  const swapsOutcome = makesMistake(`${SHARED_MISTAKES}.swapAllAndNone`, values);
  const intervals = isAlwaysTrue === swapsOutcome ? [] : [ALL_REALS];
  const line = intervals.length === 0 ? '{}' : 'x ∈ R';
  return { steps: [createEquivalentStep(`${SHARED_STEPS}.inspect`, line, values)], intervals };
}

/** Solves |inner| <= 0 and |inner| > 0, which differ from "none" and "all" at the zero of inner. */
function solveZeroBound(inequality, makesMistake) {
  const { inner, symbol } = inequality;
  const values = { ...getMessageValues(inequality), context: isLessThan(symbol) ? 'included' : 'excluded' };
  if (makesMistake(`${SHARED_MISTAKES}.overlookZero`, values)) return solveByInspection(inequality, makesMistake);
  if (!isLessThan(symbol)) return solveOutside(inequality, makesMistake);
  const equation = createCase(inner, '=', 0);
  const { steps, value } = solveLinear(equation, makesMistake);
  const rewrite = createEquivalentStep(`${SHARED_STEPS}.atMostZero`, formatCases([equation]));
  return { steps: [rewrite, steps], intervals: [createInterval(value, value, true, true)] };
}

function solveIsolated(inequality, makesMistake) {
  const { inner, symbol, bound } = inequality;
  const direction = isLessThan(symbol) ? 'less' : 'greater';
  const context = bound.gt(0) ? direction : undefined;
  if (makesMistake(`${SHARED_MISTAKES}.dropBars`, { ...getMessageValues(inequality), context })) {
    return solveCases(inequality, [createCase(inner, symbol, bound)], makesMistake);
  }
  if (bound.gt(0)) return (isLessThan(symbol) ? solveLessThan : solveGreaterThan)(inequality, makesMistake);
  const dependsOnX = holdsRelation(0, symbol, bound) !== holdsRelation(1, symbol, bound);
  return (dependsOnX ? solveZeroBound : solveByInspection)(inequality, makesMistake);
}

function createConclusion(solutionIntervals, symbol, makesMistake) {
  const merged = mergeIntervals(solutionIntervals);
  const hasEndpoints = merged.some(({ from, to }) => from !== -Infinity || to !== Infinity);
  const isSinglePoint = merged.some(({ from, to }) => Number(from) === Number(to));
  const strictness = getStrictness(symbol);
  const hasBrackets = hasEndpoints && !isSinglePoint;
  const swapsBrackets = hasBrackets && makesMistake(`${SHARED_MISTAKES}.swapBrackets`, { symbol, context: strictness });
  const intervals = swapsBrackets ? merged.map(toggleEndpoints) : merged;
  return createConclusionStep(
    `${SHARED_STEPS}.writeIntervals`,
    formatIntervals(intervals),
    { context: hasBrackets ? strictness : undefined },
    { figure: intervals.length > 0 ? createNumberLine(intervals) : undefined },
  );
}

/** parameters are those of createRelation. */
function createInequalityProblem(parameters) {
  const relation = createRelation(parameters);

  function solve(makesMistake) {
    const { steps: isolationSteps, symbol, bound } = isolateAbsoluteValue(relation, makesMistake);
    const { steps, intervals } = solveIsolated({ inner: relation.inner, symbol, bound }, makesMistake);
    const conclusion = createConclusion(intervals, symbol, makesMistake);
    return { steps: [isolationSteps, steps, conclusion], answer: conclusion.math };
  }

  return { prompt: createPrompt('absolute-value:shared.prompts.solveInequality', formatRelation(relation)), solve };
}

/** Returns the five difficulties for isolated inequalities with one of symbols. drawHardestInner serves the last. */
export function createInequalityProblems(symbols, drawHardestInner) {
  const parameterDraws = [
    (random) => ({ inner: [1, 0], bound: random.drawInteger(2, 30) }),
    (random) => ({ inner: [1, random.drawSigned(1, 12)], bound: random.drawInteger(2, 12) }),
    drawIntegerEndpoints,
    (random) => ({
      inner: [1, random.drawSigned(1, 9)],
      bound: drawAnyBound(random),
      multiplier: random.drawInteger(2, 5),
      offset: random.drawSigned(2, 15),
    }),
    (random) => ({
      inner: drawHardestInner(random),
      bound: random.drawInteger(2, 9),
      multiplier: -random.drawInteger(2, 4),
      offset: random.drawInteger(1, 12),
    }),
  ];
  return parameterDraws.map(
    (drawParameters) => (random) =>
      createInequalityProblem({ ...drawParameters(random), symbol: random.drawMember(symbols) }),
  );
}
