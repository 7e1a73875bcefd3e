import { formatMath, formatRadical, getOtherAxis } from '../../toolkit';
import { createFromSemiAxes, drawDescendingPair, formatStandardForm } from './centralConics';
import { drawAxis, drawPoint, formatPair, movePoint, ORIGIN } from './coordinates';

/** Draws a conic with a > b, or with a < b when isBLarger. */
function drawConic(random, shape, { center = ORIGIN, axis = drawAxis(random), isBLarger = false } = {}) {
  const pair = drawDescendingPair(random, 2, 7);
  const [a, b] = isBLarger ? pair.reverse() : pair;
  return createFromSemiAxes({ shape, center, axis, a, b });
}

/** Returns a statement that claimed, a point on the axis of conic or on the other one, is a vertex. */
function claimVertex(conic, claimed) {
  const { center, axis, a, aSquare } = conic;
  const math = formatStandardForm(conic);
  return {
    math,
    values: {
      claimed: formatPair(claimed),
      center: formatPair(center),
      vertex: formatPair(movePoint(center, axis, a)),
      axis,
      a,
      aSquare,
    },
    claim: [`x = ${claimed[0]}`, `y = ${claimed[1]}`, math],
  };
}

/** Returns a claim that the foci are c from the center, by the sum or difference of the focal distances of one point. */
function claimFocalDistance({ shape, a, b, aSquare, bSquare }, c) {
  if (shape === 'ellipse') return `2sqrt(${b}^2 + (${c})^2) = ${2 * a}`;
  const along = `sqrt(${2 * aSquare})`;
  return `sqrt((${along} + ${c})^2 + ${bSquare}) - sqrt((${along} - ${c})^2 + ${bSquare}) = ${2 * a}`;
}

function createFocalStatement(conic, claimed, c = claimed) {
  const { aSquare, bSquare, cSquare } = conic;
  return {
    math: formatStandardForm(conic),
    values: { claimed, aSquare, bSquare, cSquare, c: formatRadical(1, cSquare), length: formatRadical(2, cSquare) },
    claim: claimFocalDistance(conic, c),
  };
}

export default {
  ellipseFormula(random, isTrue) {
    const conic = drawConic(random, 'ellipse');
    return createFocalStatement(conic, formatRadical(1, isTrue ? conic.cSquare : conic.aSquare + conic.bSquare));
  },
  hyperbolaFormula(random, isTrue) {
    const conic = drawConic(random, 'hyperbola');
    return createFocalStatement(conic, formatRadical(1, isTrue ? conic.cSquare : conic.aSquare - conic.bSquare));
  },
  rootOfDifference(random, isTrue) {
    const scale = random.drawInteger(1, 3);
    const [b, c] = random.shuffle([3 * scale, 4 * scale]);
    const conic = createFromSemiAxes({ shape: 'ellipse', center: ORIGIN, axis: 'x', a: 5 * scale, b });
    return createFocalStatement(conic, isTrue ? c : conic.a - b);
  },
  distanceBetweenFoci(random, isTrue) {
    const conic = drawConic(random, random.drawMember(['ellipse', 'hyperbola']));
    const claimed = formatRadical(isTrue ? 2 : 1, conic.cSquare);
    return createFocalStatement(conic, claimed, formatMath`${claimed}/2`);
  },
  positiveTerm(random, isTrue) {
    const conic = drawConic(random, 'hyperbola', { isBLarger: true });
    const { axis, a, b } = conic;
    return claimVertex(conic, isTrue ? movePoint(ORIGIN, axis, a) : movePoint(ORIGIN, getOtherAxis(axis), b));
  },
  vertexFromSquare(random, isTrue) {
    const conic = drawConic(random, 'ellipse');
    return claimVertex(conic, movePoint(ORIGIN, conic.axis, isTrue ? conic.a : conic.aSquare));
  },
  shiftedVertex(random, isTrue) {
    const conic = drawConic(random, 'hyperbola', { center: drawPoint(random, 5) });
    return claimVertex(conic, movePoint(isTrue ? conic.center : ORIGIN, conic.axis, conic.a));
  },
  fociDirection(random, isTrue) {
    const conic = drawConic(random, 'ellipse', { axis: isTrue ? 'y' : 'x' });
    return claimVertex(conic, [0, conic.a]);
  },
};
