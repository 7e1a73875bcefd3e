import { formatMath, getOtherAxis } from '../../toolkit';
import { createFromSemiAxes, drawDescendingPair, formatClearedForm, formatStandardForm } from './centralConics';
import { drawAxis, drawPoint, formatPair, negatePoint, ORIGIN } from './coordinates';

function drawEllipse(random, { center = ORIGIN, axis = drawAxis(random) } = {}) {
  const [a, b] = drawDescendingPair(random, 2, 7);
  return createFromSemiAxes({ shape: 'ellipse', center, axis, a, b });
}

export default {
  majorAxisDirection(random, isTrue) {
    const ellipse = drawEllipse(random, { axis: isTrue ? 'y' : 'x' });
    const { a, aSquare, axis } = ellipse;
    const math = formatStandardForm(ellipse);
    return { math, values: { aSquare, axis }, claim: ['x = 0', `y = ${a}`, math] };
  },
  majorAxisLength(random, isTrue) {
    const ellipse = drawEllipse(random, { axis: 'x' });
    const { a } = ellipse;
    const [math, claimed] = [formatStandardForm(ellipse), isTrue ? 2 * a : a];
    return { math, values: { claimed, a, length: 2 * a }, claim: [`x = ${claimed}/2`, 'y = 0', math] };
  },
  interceptFromDenominator(random, isTrue) {
    const ellipse = drawEllipse(random, { axis: 'x' });
    const { b, bSquare } = ellipse;
    const [math, claimed] = [formatStandardForm(ellipse), isTrue ? b : bSquare];
    return { math, values: { claimed, b, bSquare }, claim: ['x = 0', `y = ${claimed}`, math] };
  },
  centerSigns(random, isTrue) {
    const ellipse = drawEllipse(random, { center: drawPoint(random, 7) });
    const claimed = isTrue ? ellipse.center : negatePoint(ellipse.center);
    const math = formatStandardForm(ellipse);
    return {
      math,
      values: { claimed: formatPair(claimed), center: formatPair(ellipse.center) },
      claim: `${math} <=> ${formatStandardForm({ ...ellipse, center: claimed })}`,
    };
  },
  coefficientsAndDenominators(random, isTrue) {
    const ellipse = drawEllipse(random);
    const claimed = isTrue ? ellipse : { ...ellipse, axis: getOtherAxis(ellipse.axis) };
    const math = [formatClearedForm(ellipse), formatStandardForm(claimed)];
    return { math, values: { standard: formatStandardForm(ellipse) }, claim: math.join(' <=> ') };
  },
  scaleAddedSquare(random, isTrue) {
    const [scale, half] = random.drawDistinct(2, 2, 5);
    const [square, amount] = [half ** 2, scale * half ** 2];
    const before = formatMath`${scale}(x^2 + ${2 * half}x)`;
    const after = formatMath`${scale}(x^2 + ${2 * half}x + ${square})`;
    const claimed = isTrue ? amount : square;
    return { values: { before, after, claimed, scale, square, amount }, claim: `${after} = ${before} + ${claimed}` };
  },
  focalSum(random, isTrue) {
    const ellipse = drawEllipse(random);
    const { a, b, bSquare, cSquare } = ellipse;
    const claimed = isTrue ? 2 * a : a + b;
    return {
      math: formatStandardForm(ellipse),
      values: { claimed, sum: 2 * a },
      claim: `2sqrt(${bSquare} + ${cSquare}) = ${claimed}`,
    };
  },
  signsOfSquares(random, isTrue) {
    const [first, second] = random.drawDistinct(2, 2, 9);
    const math = formatMath`${first}x^2 + ${isTrue ? second : -second}y^2 = ${first * second}`;
    return { math, claim: `${math} => x^2 <= ${second}` };
  },
};
