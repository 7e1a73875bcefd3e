import { createFraction, formatMath, formatOperand, getOtherAxis } from '../../toolkit';
import {
  drawAxis,
  drawPoint,
  formatPair,
  formatSubstitutedSquares,
  movePoint,
  orderByAxis,
  ORIGIN,
  swapCoordinates,
} from './coordinates';
import { createParabola, formatStandardForm, formatVertexForm } from './parabolaForms';

/** Returns a claim that the points of parabola are as far from focus as from the line axis = position. */
function claimEquidistance(parabola, focus, position) {
  const focalSquare = formatSubstitutedSquares(focus).join(' + ');
  return `${formatStandardForm(parabola)} <=> ${focalSquare} = (${parabola.axis} - ${formatOperand(position)})^2`;
}

/** Returns a statement that the focus of parabola is claimed. */
function claimFocus(parabola, claimed) {
  const { vertex, axis, p } = parabola;
  return {
    math: formatStandardForm(parabola),
    values: {
      claimed: formatPair(claimed),
      focus: formatPair(movePoint(vertex, axis, p)),
      vertex: formatPair(vertex),
      axis,
      p,
    },
    claim: claimEquidistance(parabola, claimed, orderByAxis(axis, vertex)[0] - p),
  };
}

export default {
  sidewaysVertex(random, isTrue) {
    const vertex = drawPoint(random, 8);
    const math = formatVertexForm({ vertex, axis: 'x', scale: 1 });
    const claimed = isTrue ? vertex : swapCoordinates(vertex);
    return {
      math,
      values: { claimed: formatPair(claimed), h: vertex[0], k: vertex[1] },
      claim: `${math} <=> ${formatVertexForm({ vertex: claimed, axis: 'x', scale: 1 })}`,
    };
  },
  opensLeft(random, isTrue) {
    const vertex = drawPoint(random, 6);
    const axis = isTrue ? 'x' : 'y';
    const math = formatVertexForm({ vertex, axis, scale: -random.drawInteger(2, 5) });
    return { math, claim: `${math} => x <= ${vertex[0]}` };
  },
  quarterOfCoefficient(random, isTrue) {
    const [axis, p] = [drawAxis(random), random.drawSigned(2, 6)];
    return claimFocus(createParabola(ORIGIN, axis, p), movePoint(ORIGIN, axis, isTrue ? p : 4 * p));
  },
  focusOnAxis(random, isTrue) {
    const [vertex, axis, p] = [drawPoint(random, 5), drawAxis(random), random.drawInteger(1, 4)];
    return claimFocus(createParabola(vertex, axis, p), movePoint(vertex, isTrue ? axis : getOtherAxis(axis), p));
  },
  directrixSide(random, isTrue) {
    const [axis, p] = [drawAxis(random), random.drawSigned(1, 6)];
    const parabola = createParabola(ORIGIN, axis, p);
    const [focus, position] = [movePoint(ORIGIN, axis, p), isTrue ? -p : p];
    return {
      math: formatStandardForm(parabola),
      values: { claimed: `${axis} = ${position}`, directrix: `${axis} = ${-p}`, focus: formatPair(focus) },
      claim: claimEquidistance(parabola, focus, position),
    };
  },
  symmetryAxis(random, isTrue) {
    const [h, k] = drawPoint(random, 7);
    const math = formatVertexForm({ vertex: [h, k], axis: 'x', scale: random.drawInteger(2, 4) });
    return { math, values: { claimed: isTrue ? `y = ${k}` : `x = ${h}`, k }, claim: [] };
  },
  focusToDirectrix(random, isTrue) {
    const p = random.drawInteger(2, 6);
    const claimed = isTrue ? 2 * p : p;
    const parabola = createParabola(ORIGIN, 'y', p);
    return {
      math: formatStandardForm(parabola),
      values: { claimed, p, distance: 2 * p },
      claim: claimEquidistance(parabola, [0, p], p - claimed),
    };
  },
  coefficientAndP(random, isTrue) {
    const scale = random.drawInteger(2, 6);
    const claimed = isTrue ? createFraction(1, 4 * scale) : createFraction(scale, 4);
    const math = `y = ${scale}x^2`;
    return {
      math,
      values: { claimed, coefficient: createFraction(1, scale), p: createFraction(1, 4 * scale) },
      claim: `${math} <=> ${formatMath`x^2 + (y - ${claimed})^2 = (y + ${claimed})^2`}`,
    };
  },
};
