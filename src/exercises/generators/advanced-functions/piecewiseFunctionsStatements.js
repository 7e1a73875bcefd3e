import { evaluatePolynomial, formatMath } from '../../toolkit';
import { createPieces, drawLinearPieces, formatCondition, formatPiecewise, selectPieces } from './pieces';

/** Claims the value of f at input. getFalseOutput receives the values there of the right piece and of the other. */
function createValueStatement({ pieces, input, getFalseOutput }, isTrue) {
  const selectedPieces = selectPieces(pieces, input);
  const [output, otherOutput] = selectedPieces.map(({ rule }) => evaluatePolynomial(rule, input));
  const falseOutput = getFalseOutput(output, otherOutput);
  if (falseOutput === output) return null;
  const math = formatPiecewise(pieces);
  const equality = `f(${input}) = ${isTrue ? output : falseOutput}`;
  return {
    math,
    values: { equality, input, output, condition: formatCondition(selectedPieces[0]) },
    claim: [math, equality],
  };
}

export default {
  boundaryValue(random, isTrue) {
    const input = random.drawInteger(1, 6);
    const getFalseOutput = (_, otherOutput) => otherOutput;
    return createValueStatement({ pieces: drawLinearPieces(random, input), input, getFalseOutput }, isTrue);
  },
  singlePiece(random, isTrue) {
    const [boundary, input] = random.drawDistinct(2, 1, 6);
    const getFalseOutput = (output, otherOutput) => output + otherOutput;
    return createValueStatement({ pieces: drawLinearPieces(random, boundary), input, getFalseOutput }, isTrue);
  },
  constantPiece(random, isTrue) {
    const [constant, input] = random.drawDistinct(2, 2, 9);
    const pieces = createPieces([[2, 1], [constant]], 1, random.drawBoolean());
    return createValueStatement({ pieces, input, getFalseOutput: (output) => output * input }, isTrue);
  },
  rootInPiece(random, isTrue) {
    const root = random.drawInteger(2, 7);
    const math = formatPiecewise(
      createPieces(
        [
          [1, 0, 0],
          [-1, random.drawInteger(1, 3)],
        ],
        0,
        false,
      ),
    );
    const [input, output] = [isTrue ? -root : root, root ** 2];
    return { math, values: { input, output, root: -root }, claim: [math, `f(${input}) = ${output}`] };
  },
  piecesMeet(random, isTrue) {
    const [boundary, slope] = random.drawDistinct(2, 2, 5);
    const rightHeight = slope * boundary;
    const leftHeight = isTrue ? rightHeight : rightHeight + random.drawInteger(1, 3);
    const shift = leftHeight - boundary;
    return {
      math: formatPiecewise(
        createPieces(
          [
            [1, shift],
            [slope, 0],
          ],
          boundary,
          random.drawBoolean(),
        ),
      ),
      values: { boundary, leftHeight, rightHeight },
      claim: formatMath`${boundary} + ${shift} = ${slope} * ${boundary}`,
    };
  },
};
