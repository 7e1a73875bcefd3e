import { createFraction, formatMath, getOtherAxis } from '../../toolkit';
import { orderByAxis } from './coordinates';

/** Returns the parabola that opens along axis. p is the signed distance from vertex to the focus; 4p is an integer. */
export function createParabola(vertex, axis, p) {
  return { vertex, axis, p, scale: createFraction(1, 4 * p) };
}

/** Formats y = scale(x - h)^2 + k, or x = scale(y - k)^2 + h. */
export function formatVertexForm({ vertex, axis, scale }) {
  const [along, across] = orderByAxis(axis, vertex);
  return formatMath`${axis} = ${scale}(${getOtherAxis(axis)} - ${across})^2 + ${along}`;
}

/** Formats (x - h)^2 = 4p(y - k), or (y - k)^2 = 4p(x - h). */
export function formatStandardForm({ vertex, axis, p }) {
  const [along, across] = orderByAxis(axis, vertex);
  return formatMath`(${getOtherAxis(axis)} - ${across})^2 = ${4 * p}(${axis} - ${along})`;
}
