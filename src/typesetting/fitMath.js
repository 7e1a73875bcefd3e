import { typesetMath } from './typesetMath';

/** A formula shrinks to this scale before it wraps: a slightly smaller line reads better than two lines. */
const WRAP_SCALE = 0.85;

/** A formula that cannot wrap any narrower shrinks to this scale, and then scrolls. */
export const MIN_MATH_SCALE = 0.7;

/** Returns { layout, scale, isOverflowing } for mathString in a container widthEm wide. options are typesetMath's. */
export function fitMath(mathString, widthEm, options) {
  const layout = typesetMath(mathString, { ...options, maxWidthEm: widthEm / WRAP_SCALE });
  const fittingScale = Math.min(1, widthEm / layout.width);
  return { layout, scale: Math.max(MIN_MATH_SCALE, fittingScale), isOverflowing: fittingScale < MIN_MATH_SCALE };
}
