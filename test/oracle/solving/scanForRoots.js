import { createScalar, EPSILON, snapToFraction } from '../arithmetic/numbers';

const { abs, max, sign } = Math;
const { isNaN } = Number;

const GOLDEN_SECTION = 0.381966;
const MAX_ITERATION_COUNT = 200;
const MAX_RELATIVE_ROOT_WIDTH = 1e-3;
const BREAKPOINT_OFFSETS = [1e-9, 1e-6, 1e-4, 1e-2, 0.1];

function createGrid() {
  const positives = [1e-6, 1e-3, 0.03, 0.125, 0.25];
  for (let x = 0.5; x < 16; x += 0.5) positives.push(x);
  for (let x = 16; x < 1e12; x = Math.round(x * (x < 1500 ? 1.2 : 4))) positives.push(x);
  return [...positives.map((x) => -x).reverse(), 0, ...positives];
}

const GRID = createGrid();

function bisect(calculate, start, end) {
  const startSign = sign(calculate(start));
  let [low, high] = [start, end];
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && high - low > EPSILON * abs(low); iteration += 1) {
    const middle = (low + high) / 2;
    const value = calculate(middle);
    if (value === 0) return middle;
    if (sign(value) === startSign) low = middle;
    else high = middle;
  }
  return low;
}

/** Follows a local minimum of |calculate| at start < x < end, which may hide a double root or two close roots. */
function searchMinimum(calculate, start, x, end) {
  const side = sign(calculate(x));
  let [low, best, high] = [start, x, end];
  let bestValue = side * calculate(x);
  while (high - low > 1e-10 * max(1, abs(best))) {
    const isRightWider = high - best > best - low;
    const trial = best + GOLDEN_SECTION * ((isRightWider ? high : low) - best);
    const value = side * calculate(trial);
    if (value === 0) return [trial];
    if (value < 0) return [bisect(calculate, start, trial), bisect(calculate, trial, end)];
    if (value < bestValue) {
      [low, high] = isRightWider ? [best, high] : [low, best];
      [best, bestValue] = [trial, value];
    } else {
      [low, high] = isRightWider ? [low, trial] : [trial, high];
    }
  }
  return [];
}

/** The error of a root is the width over which calculate is zero. A wide range of zeros is not an isolated root. */
function measureRoot(calculate, x) {
  const scale = max(abs(x), 1e-3);
  for (let width = 2 * EPSILON * scale; width < MAX_RELATIVE_ROOT_WIDTH * max(1, scale); width *= 4) {
    if (calculate(x - width) !== 0 && calculate(x + width) !== 0) return [snapToFraction(createScalar(x, 0, width))];
  }
  return [];
}

/** Returns the isolated real roots of calculate, a function that is continuous except at breakpoints (numbers). */
export function scanForRoots(calculate, breakpoints) {
  const nearBreakpoints = breakpoints.flatMap((x) => [
    x,
    ...BREAKPOINT_OFFSETS.flatMap((offset) => [x - offset, x + offset]),
  ]);
  const grid = breakpoints.length === 0 ? GRID : [...new Set([...GRID, ...nearBreakpoints])].sort((a, b) => a - b);
  const values = grid.map(calculate);
  const roots = [];
  for (let index = 1; index < grid.length - 1; index += 1) {
    const [previous, value, next] = [values[index - 1], values[index], values[index + 1]];
    if (isNaN(value)) continue;
    if (value === 0) {
      if (previous !== 0 && next !== 0) roots.push(grid[index]);
      // A second root may lie between a root on the grid and its neighbor.
      for (const neighborIndex of [index - 1, index + 1]) {
        const inner = grid[index] + (grid[neighborIndex] - grid[index]) * 1e-4;
        if (sign(calculate(inner)) * sign(values[neighborIndex]) !== -1) continue;
        roots.push(bisect(calculate, Math.min(inner, grid[neighborIndex]), max(inner, grid[neighborIndex])));
      }
    } else if (sign(value) * sign(next) === -1) {
      roots.push(bisect(calculate, grid[index], grid[index + 1]));
    } else if (previous / value > 1 + 1e-9 && next / value >= 1) {
      roots.push(...searchMinimum(calculate, grid[index - 1], grid[index], grid[index + 1]));
    }
  }
  return roots.flatMap((x) => measureRoot(calculate, x));
}
