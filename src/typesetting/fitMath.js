import { typesetMath } from './typesetMath';

/** A formula shrinks to this scale before it wraps: a slightly smaller line reads better than two lines. */
const WRAP_SCALE = 0.85;

const MAX_WRAPPED_WIDTH_RATIO = 0.9;

/** A formula that cannot wrap any narrower shrinks to this scale, and then scrolls. */
export const MIN_MATH_SCALE = 0.7;

/** Returns { layout, scale, isOverflowing } for mathString in a container widthEm wide. options are typesetMath's. */
export function fitMath(mathString, widthEm, options) {
  const singleLine = typesetMath(mathString, options);
  const wrapped = typesetMath(mathString, { ...options, maxWidthEm: widthEm / WRAP_SCALE });
  // Wrapping x = (a long fraction) would leave x alone on a line and gain almost no width.
  const gainsWidth = wrapped.width < singleLine.width * MAX_WRAPPED_WIDTH_RATIO;
  const layout = gainsWidth || singleLine.width * MIN_MATH_SCALE > widthEm ? wrapped : singleLine;
  const fittingScale = Math.min(1, widthEm / layout.width);
  return { layout, scale: Math.max(MIN_MATH_SCALE, fittingScale), isOverflowing: fittingScale < MIN_MATH_SCALE };
}
