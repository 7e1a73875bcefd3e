import { getChildren } from '../../../src/algebra/notation';
import { createScalar, ONE, toReal, ZERO } from '../arithmetic/numbers';
import { findPolynomialRoots, removeDuplicates } from '../arithmetic/polynomials';
import { compileExpression } from '../evaluation/compileExpression';
import {
  createDifference,
  createValue,
  getVariables,
  hasVariable,
  isChain,
  memoizeByObject,
} from '../evaluation/nodes';
import { getRationalForms } from './rationalForms';
import { scanForRoots } from './scanForRoots';

const OUTER_DISTANCE = 1.3719;
const GAP_FRACTION = 0.4371;

// A JavaScript function usually stands for a drawn curve, whose corners and ends have integer coordinates.
const FIGURE_COORDINATES = Array.from({ length: 53 }, (_, index) => createScalar(index - 26));

function getOwnBoundaries(node) {
  if (isChain(node, 'relation'))
    return node.operands.slice(1).map((right, index) => createDifference(node.operands[index], right));
  if (node.type === 'fraction') return [node.denominator];
  if (node.type === 'root') return [node.radicand];
  if (node.type === 'abs') return [node.body];
  if (node.type === 'power') return /^[1-9]\d*$/.test(node.exponent.value) ? [] : [node.base];
  if (node.type !== 'log') return [];
  return node.base ? [node.argument, node.base, createDifference(node.base, createValue(ONE))] : [node.argument];
}

/** Lists the expressions at whose roots the truth or domain of node may change, innermost first. */
function listBoundaries(node) {
  if (getVariables(node).length === 0) return [];
  const ownBoundaries = node.isOpaque ? [node] : getOwnBoundaries(node);
  return [...getChildren(node).flatMap(listBoundaries), ...ownBoundaries];
}

const getBoundaries = memoizeByObject(listBoundaries);

function findRoots(expression, variable, point, knownPoints) {
  if (expression.isOpaque) return FIGURE_COORDINATES;
  const forms = getRationalForms(expression, { [variable]: [ZERO, ONE] }, point);
  if (forms) return forms.flatMap(({ numerator }) => findPolynomialRoots(numerator));
  const evaluate = compileExpression(expression);
  const scanPoint = { ...point };
  const calculate = (x) => {
    scanPoint[variable] = createScalar(x);
    return toReal(evaluate(scanPoint));
  };
  const breakpoints = knownPoints.filter((known) => known.im === 0 && !FIGURE_COORDINATES.includes(known));
  return scanForRoots(calculate, breakpoints.map(toReal));
}

function computeCriticalPoints(node, variable, point) {
  const points = [];
  for (const boundary of getBoundaries(node)) {
    if (hasVariable(boundary, variable)) points.push(...findRoots(boundary, variable, point, points));
  }
  return point.isComplex ? points : points.filter(({ im }) => im === 0);
}

const getCache = memoizeByObject(() => new Map());

function findCriticalPoints(node, variable, point) {
  if (!hasVariable(node, variable)) return [];
  if (getVariables(node).length > 1) return computeCriticalPoints(node, variable, point);
  const cache = getCache(node);
  if (!cache.has(point.isComplex)) cache.set(point.isComplex, computeCriticalPoints(node, variable, point));
  return cache.get(point.isComplex);
}

/**
 * Returns the values of variable at which any of nodes may change truth or domain, and one value inside each interval
 * between them. point fixes the other variables.
 */
export function getTestValues(nodes, variable, point) {
  const criticalValues = removeDuplicates(nodes.flatMap((node) => findCriticalPoints(node, variable, point)));
  const reals = criticalValues
    .filter(({ im }) => im === 0)
    .map(toReal)
    .sort((a, b) => a - b);
  const gaps = reals.slice(1).map((x, index) => reals[index] + GAP_FRACTION * (x - reals[index]));
  const getOuterDistance = (x) => OUTER_DISTANCE + Math.abs(x) / 100;
  const ends =
    reals.length === 0
      ? [GAP_FRACTION]
      : [reals[0] - getOuterDistance(reals[0]), reals.at(-1) + getOuterDistance(reals.at(-1))];
  return { criticalValues, intervalValues: [...gaps, ...ends].map((x) => createScalar(x)) };
}
