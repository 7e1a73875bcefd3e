import { createHint } from '../createHint';
import { findFirstResult } from '../nodes';

const isUnionOfIntervals = (region) =>
  region.parts ? region.operation === 'union' && region.parts.every(isUnionOfIntervals) : Boolean(region.source);

function isClosedAtInfinity({ from, to, isFromClosed, isToClosed }) {
  return (from === -Infinity && isFromClosed) || (to === Infinity && isToClosed);
}

/** Whether the union of two ranges has no gap. */
function areConnected(first, second, line) {
  const coverage = line.getCoverage({ operation: 'union', parts: [first, second] });
  return !coverage.slice(coverage.indexOf(true), coverage.lastIndexOf(true)).includes(false);
}

/** Requires interval notation, merged and open at infinity. line is cut at the endpoints of ranges. */
export function findIntervalFault({ region, ranges }, line) {
  if (!isUnionOfIntervals(region)) {
    return createHint(ranges.every((range) => range.source) ? 'notUnionOfIntervals' : 'notIntervalNotation');
  }
  const closedRange = ranges.find(isClosedAtInfinity);
  if (closedRange) return createHint('closedAtInfinity', { part: closedRange.source });
  return findFirstResult(ranges, (range) => {
    const neighbor = ranges.find((other) => other.source !== range.source && areConnected(range, other, line));
    return neighbor && createHint('unmergedIntervals', { first: range.source, second: neighbor.source });
  });
}
