import { formatMath, formatPoint } from '../../toolkit';

/** Returns the statement that a point of f moves to the true or the false image on the graph of transformed. */
function createImageStatement([x, y], transformed, [trueImage, falseImage], isTrue) {
  const [imageX, imageY] = isTrue ? trueImage : falseImage;
  return {
    values: {
      point: formatPoint(x, y),
      transformed,
      claimed: formatPoint(imageX, imageY),
      image: formatPoint(...trueImage),
    },
    // A steep line through the point stands for any function whose graph has it.
    claim: [formatMath`f(x) = 17(x - ${x}) + ${y}`, `g(x) = ${transformed}`, `g(${imageX}) = ${imageY}`],
  };
}

const drawPoint = (random) => random.drawDistinct(2, 2, 7);

export default {
  horizontalDirection(random, isTrue) {
    const distance = random.drawInteger(2, 9);
    const [trueFormula, falseFormula] = ['+', '-'].map((sign) => `(x ${sign} ${distance})^2`);
    const formula = isTrue ? trueFormula : falseFormula;
    return { values: { distance, formula, result: trueFormula }, claim: [`g(x) = ${formula}`, `g(${-distance}) = 0`] };
  },
  insideOrOutside(random, isTrue) {
    const distance = random.drawInteger(2, 9);
    const result = `sqrt(x) - ${distance}`;
    const formula = isTrue ? result : `sqrt(x - ${distance})`;
    return { values: { distance, formula, result }, claim: [`g(x) = ${formula}`, `g(16) = 4 - ${distance}`] };
  },
  reflectOutputs(random, isTrue) {
    const [x, y] = drawPoint(random);
    return createImageStatement(
      [x, y],
      '-f(x)',
      [
        [x, -y],
        [-x, y],
      ],
      isTrue,
    );
  },
  reflectInputs(random, isTrue) {
    const [x, y] = drawPoint(random);
    return createImageStatement(
      [x, y],
      'f(-x)',
      [
        [-x, y],
        [x, -y],
      ],
      isTrue,
    );
  },
  verticalStretch(random, isTrue) {
    const [[x, y], factor] = [drawPoint(random), random.drawInteger(2, 4)];
    return createImageStatement(
      [x, y],
      `${factor}f(x)`,
      [
        [x, factor * y],
        [factor * x, factor * y],
      ],
      isTrue,
    );
  },
  horizontalCompression(random, isTrue) {
    const [[x, y], factor] = [drawPoint(random), random.drawInteger(2, 3)];
    return createImageStatement(
      [factor * x, y],
      `f(${factor}x)`,
      [
        [x, y],
        [factor ** 2 * x, y],
      ],
      isTrue,
    );
  },
  stretchThenShift(random, isTrue) {
    const [[x, y], [factor, shift]] = [drawPoint(random), random.drawDistinct(2, 2, 4)];
    return createImageStatement(
      [x, y],
      `${factor}f(x) + ${shift}`,
      [
        [x, factor * y + shift],
        [x, factor * (y + shift)],
      ],
      isTrue,
    );
  },
  vertexPosition(random, isTrue) {
    const [h, k] = random.drawDistinct(2, -7, 7, [0]);
    const math = formatMath`g(x) = |x - ${h}| + ${k}`;
    const x = isTrue ? h : -h;
    return { math, values: { claimed: formatPoint(x, k), h, k }, claim: [math, `g(${x}) = ${k}`] };
  },
};
