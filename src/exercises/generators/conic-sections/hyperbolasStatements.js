import { createFraction, formatMath } from '../../toolkit';
import { createFromSemiAxes, drawDescendingPair, formatStandardForm } from './centralConics';
import { drawAxis, drawPoint, formatPair, orderByAxis, ORIGIN } from './coordinates';

function drawHyperbola(
  random,
  { center = ORIGIN, axis = drawAxis(random), semiAxes = random.drawDistinct(2, 2, 7) } = {},
) {
  const [a, b] = semiAxes;
  return createFromSemiAxes({ shape: 'hyperbola', center, axis, a, b });
}

/** Returns a statement that the asymptotes have the slopes ±claimed, which then make the left side 0. */
function claimSlopes(hyperbola, claimed) {
  const [run, rise] = orderByAxis(hyperbola.axis, [hyperbola.a, hyperbola.b]);
  const math = formatStandardForm(hyperbola);
  return {
    math,
    values: { claimed, run, rise, slope: createFraction(rise, run) },
    claim: ['x = 1', formatMath`y = ${claimed}`, math.replace('= 1', '= 0')],
  };
}

export default {
  openingDirection(random, isTrue) {
    // The larger denominator is under the negative term, so it points to the wrong direction in both versions.
    const hyperbola = drawHyperbola(random, {
      axis: isTrue ? 'y' : 'x',
      semiAxes: drawDescendingPair(random, 2, 7).reverse(),
    });
    const math = formatStandardForm(hyperbola);
    return { math, values: { axis: hyperbola.axis }, claim: ['x = 0', `y = ${hyperbola.a}`, math] };
  },
  slopeOrder(random, isTrue) {
    const hyperbola = drawHyperbola(random, { axis: 'y' });
    const slope = createFraction(hyperbola.a, hyperbola.b);
    return claimSlopes(hyperbola, isTrue ? slope : slope.inverse());
  },
  slopeFromSquares(random, isTrue) {
    const hyperbola = drawHyperbola(random, { axis: 'x' });
    const slope = createFraction(hyperbola.b, hyperbola.a);
    return claimSlopes(hyperbola, isTrue ? slope : slope.mul(slope));
  },
  intercepts(random, isTrue) {
    const hyperbola = drawHyperbola(random, { axis: isTrue ? 'x' : 'y' });
    const [claimed] = orderByAxis(hyperbola.axis, [hyperbola.a, hyperbola.b]);
    const math = formatStandardForm(hyperbola);
    return {
      math,
      values: { claimed, square: (isTrue ? 1 : -1) * claimed ** 2 },
      claim: [`x = ${claimed}`, 'y = 0', math],
    };
  },
  centerOrder(random, isTrue) {
    const hyperbola = drawHyperbola(random, { axis: 'y', center: drawPoint(random, 7) });
    const [h, k] = hyperbola.center;
    const claimed = isTrue ? [h, k] : [k, h];
    const math = formatStandardForm(hyperbola);
    return {
      math,
      values: { claimed: formatPair(claimed), h, k },
      claim: `${math} <=> ${formatStandardForm({ ...hyperbola, center: claimed })}`,
    };
  },
  negativeRightSide(random, isTrue) {
    const [a, b] = random.drawDistinct(2, 2, 7);
    const original = `x^2/${b ** 2} - y^2/${a ** 2} = -1`;
    const standard = formatStandardForm(drawHyperbola(random, { axis: 'y', semiAxes: [a, b] }));
    const math = [
      original,
      isTrue ? standard : formatStandardForm(drawHyperbola(random, { axis: 'y', semiAxes: [b, a] })),
    ];
    return { math, values: { standard }, claim: math.join(' <=> ') };
  },
  factorNegative(random, isTrue) {
    const [scale, middle] = [-random.drawInteger(2, 9), 2 * random.drawSigned(1, 4)];
    const expanded = formatMath`${scale}y^2 + ${scale * middle}y`;
    return {
      math: formatMath`${expanded} = ${scale}(y^2 + ${isTrue ? middle : -middle}y)`,
      values: { scale, term: formatMath`${scale * middle}y`, quotient: formatMath`${middle}y` },
    };
  },
  gapBetweenBranches(random, isTrue) {
    const hyperbola = drawHyperbola(random, { axis: 'x' });
    const { a } = hyperbola;
    const [math, claimed] = [formatStandardForm(hyperbola), isTrue ? 2 * a : a];
    return { math, values: { claimed, a, length: 2 * a }, claim: [`x = ${claimed}/2`, 'y = 0', math] };
  },
};
