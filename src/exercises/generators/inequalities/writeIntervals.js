import {
  createConclusionStep,
  createEquivalentStep,
  createNumberLine,
  createRay,
  formatIntervals,
  formatValue,
  isLessThan,
  mergeIntervals,
  reverseSymbol,
} from '../../toolkit';

// A bound is { symbol, value } and stands for the inequality x (symbol) value.

const isFiniteEndpoint = (endpoint) => Number.isFinite(Number(endpoint));

export const formatBound = ({ symbol, value }) => `x ${symbol} ${formatValue(value)}`;

/** Returns the ray that a learner draws for bound. */
export function readRay(bound, makesMistake) {
  const { symbol, value } = bound;
  const values = { inequality: formatBound(bound), value, context: isLessThan(symbol) ? 'less' : 'greater' };
  return createRay(makesMistake('inequalities:shared.reverseRay', values) ? reverseSymbol(symbol) : symbol, value);
}

/** Returns the step that writes two rays as intervals joined by connective. */
export function createMembershipStep(rays, connective) {
  const math = rays.map((ray) => `x ∈ ${formatIntervals([ray])}`).join(` ${connective} `);
  return createEquivalentStep('inequalities:shared.writeEachRay', math);
}

/** Returns interval with the brackets that a learner writes at its finite endpoints. */
function chooseBrackets(interval, isSingleRay, makesMistake) {
  function chooseIsClosed(mistakeName, endpoint, isClosed) {
    const values = { endpoint, context: isClosed ? 'included' : 'excluded' };
    const name = `inequalities:shared.${isSingleRay ? 'swapBracket' : mistakeName}`;
    return isFiniteEndpoint(endpoint) && makesMistake(name, values) ? !isClosed : isClosed;
  }
  return {
    ...interval,
    isFromClosed: chooseIsClosed('swapLeftBracket', interval.from, interval.isFromClosed),
    isToClosed: chooseIsClosed('swapRightBracket', interval.to, interval.isToClosed),
  };
}

/** Returns the values of the sentence that explains how disjoint intervals are written. */
function getNotationValues(intervals) {
  if (intervals.length !== 1) return { context: intervals.length === 0 ? 'empty' : 'union' };
  const [{ from, to, isFromClosed, isToClosed }] = intervals;
  const endpoints = [from, to].filter(isFiniteEndpoint);
  if (endpoints.length !== 1) return { context: endpoints.length === 0 ? 'allReals' : 'segment' };
  return { endpoint: endpoints[0], context: isFromClosed || isToClosed ? 'closedRay' : 'openRay' };
}

/**
 * Returns the concluding step and the answer for the union of intervals. options.name and options.values replace the
 * step's sentence, and options.hasFigure = false leaves out its number line.
 */
export function writeIntervals(intervals, makesMistake, options = {}) {
  const mergedIntervals = mergeIntervals(intervals);
  const isSingleRay = mergedIntervals.flatMap(({ from, to }) => [from, to]).filter(isFiniteEndpoint).length === 1;
  const writtenIntervals = mergedIntervals.map((interval) => chooseBrackets(interval, isSingleRay, makesMistake));
  const answer = formatIntervals(writtenIntervals);
  const { name = 'inequalities:shared.write', values = getNotationValues(mergedIntervals), hasFigure = true } = options;
  const figure = hasFigure && intervals.length > 0 ? createNumberLine(writtenIntervals) : undefined;
  return { step: createConclusionStep(name, answer, values, { figure }), answer };
}
