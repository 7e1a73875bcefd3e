import { formatValue } from './formatters';
import { createMessage } from './messages';

export const INEQUALITY_SYMBOLS = ['<', '<=', '>', '>='];

/** Returns the symbol that results from swapping the sides or multiplying them by a negative number. */
export function reverseSymbol(symbol) {
  return { '<': '>', '<=': '>=', '>': '<', '>=': '<=' }[symbol] ?? symbol;
}

/** Turns < into <= and back, and likewise > and >=. */
export function toggleStrictness(symbol) {
  return { '<': '<=', '<=': '<', '>': '>=', '>=': '>' }[symbol];
}

export const isStrict = (symbol) => symbol === '<' || symbol === '>';
export const isLessThan = (symbol) => symbol === '<' || symbol === '<=';

/** Whether the relation left symbol right holds for two real values. */
export function holdsRelation(left, symbol, right) {
  const difference = Number(left) - Number(right);
  if (difference === 0) return symbol === '=' || symbol === '<=' || symbol === '>=';
  return symbol === '≠' || (symbol !== '=' && isLessThan(symbol) === difference < 0);
}

/** Each endpoint is a number, a Fraction, an irrational or ±Infinity. An infinite end is always open. */
export function createInterval(from, to, isFromClosed = false, isToClosed = false) {
  return { from, to, isFromClosed: isFromClosed && from !== -Infinity, isToClosed: isToClosed && to !== Infinity };
}

/** Returns the interval of all x for which x symbol boundary holds. */
export function createRay(symbol, boundary) {
  const isClosed = !isStrict(symbol);
  return isLessThan(symbol)
    ? createInterval(-Infinity, boundary, false, isClosed)
    : createInterval(boundary, Infinity, isClosed, false);
}

export const ALL_REALS = createInterval(-Infinity, Infinity);

/** Opens each closed end of an interval, and closes each open end that is finite. */
export function toggleEndpoints({ from, to, isFromClosed, isToClosed }) {
  return createInterval(from, to, !isFromClosed, !isToClosed);
}

function isEmptyInterval({ from, to, isFromClosed, isToClosed }) {
  return Number(from) > Number(to) || (Number(from) === Number(to) && !(isFromClosed && isToClosed));
}

const startsBefore = (first, second) =>
  Number(first.from) < Number(second.from) || (Number(first.from) === Number(second.from) && first.isFromClosed);
const endsAfter = (first, second) =>
  Number(first.to) > Number(second.to) || (Number(first.to) === Number(second.to) && first.isToClosed);

/** Returns the union of intervals as disjoint intervals in ascending order. */
export function mergeIntervals(intervals) {
  const sorted = intervals
    .filter((interval) => !isEmptyInterval(interval))
    .sort((first, second) => (startsBefore(first, second) ? -1 : 1));
  return sorted.reduce((merged, next) => {
    const last = merged[merged.length - 1];
    if (!last || Number(last.to) < Number(next.from)) return [...merged, next];
    if (Number(last.to) === Number(next.from) && !last.isToClosed && !next.isFromClosed) return [...merged, next];
    const { to, isToClosed } = endsAfter(last, next) ? last : next;
    return [...merged.slice(0, -1), { ...last, to, isToClosed }];
  }, []);
}

/** Returns the intersection of two lists of intervals. */
export function intersectIntervals(firstIntervals, secondIntervals) {
  const intersect = (first, second) => {
    const { from, isFromClosed } = startsBefore(first, second) ? second : first;
    const { to, isToClosed } = endsAfter(first, second) ? second : first;
    return { from, to, isFromClosed, isToClosed };
  };
  return mergeIntervals(firstIntervals.flatMap((first) => secondIntervals.map((second) => intersect(first, second))));
}

/** Returns intervals without the given values. */
export function excludeValues(intervals, values) {
  return values.reduce(
    (remaining, value) => intersectIntervals(remaining, [createRay('<', value), createRay('>', value)]),
    intervals,
  );
}

function formatInterval({ from, to, isFromClosed, isToClosed }) {
  if (Number(from) === Number(to)) return `{${formatValue(from)}}`;
  const start = from === -Infinity ? '-inf' : formatValue(from);
  const end = to === Infinity ? 'inf' : formatValue(to);
  return `${isFromClosed ? '[' : '('}${start}, ${end}${isToClosed ? ']' : ')'}`;
}

/** Formats the union of intervals, merged, in interval notation. */
export function formatIntervals(intervals) {
  return mergeIntervals(intervals).map(formatInterval).join(' U ') || '{}';
}

/** Formats an interval as a statement about variable, such as -2 < x <= 5. */
export function formatIntervalInequality({ from, to, isFromClosed, isToClosed }, variable = 'x') {
  if (from === -Infinity && to === Infinity) return `${variable} ∈ R`;
  if (Number(from) === Number(to)) return `${variable} = ${formatValue(from)}`;
  if (to === Infinity) return `${variable} ${isFromClosed ? '>=' : '>'} ${formatValue(from)}`;
  const upperPart = `${variable} ${isToClosed ? '<=' : '<'} ${formatValue(to)}`;
  return from === -Infinity ? upperPart : `${formatValue(from)} ${isFromClosed ? '<=' : '<'} ${upperPart}`;
}

const createMark = (value) =>
  Number.isFinite(Number(value)) ? { value: Number(value), label: formatValue(value) } : null;

/** Returns the number line figure that shows the union of intervals and the given single values. */
export function createNumberLine(intervals, values = []) {
  const merged = mergeIntervals(intervals);
  const isSingleValue = ({ from, to }) => Number(from) === Number(to);
  return {
    type: 'numberLine',
    description: createMessage('figures:numberLine'),
    intervals: merged
      .filter((interval) => !isSingleValue(interval))
      .map((interval) => ({ ...interval, from: createMark(interval.from), to: createMark(interval.to) })),
    points: [...values, ...merged.filter(isSingleValue).map(({ from }) => from)].map(createMark),
  };
}
