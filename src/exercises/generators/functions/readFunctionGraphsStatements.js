import { drawWavePoints } from '../../toolkit';
import { createCurveGraph, drawCurvePoints } from './curveGraphs';

/** Returns a statement about the curve through points. The claim is the statement with heights read off. */
const createGraphStatement = (points, values, claim) => ({ figure: createCurveGraph(points), values, claim });

export default {
  inputAndOutput(random, isTrue) {
    const points = drawCurvePoints(random);
    const [x, y] = random.drawMember(points);
    const swappedPoint = points.find(([input]) => input === y);
    if (!swappedPoint || swappedPoint[1] === x) return null;
    const [input, output] = isTrue ? [x, y] : [y, x];
    const height = isTrue ? y : swappedPoint[1];
    return createGraphStatement(points, { input, output, height }, `${height} = ${output}`);
  },
  signOfOutput(random, isTrue) {
    const points = drawCurvePoints(random);
    const point = points.find(([x, y]) => x * y < 0);
    if (!point) return null;
    const [input, height] = point;
    const symbol = height > 0 === isTrue ? '>' : '<';
    return createGraphStatement(
      points,
      { input, height, inequality: `f(${input}) ${symbol} 0` },
      `${height} ${symbol} 0`,
    );
  },
  compareOutputs(random, isTrue) {
    const points = drawCurvePoints(random);
    const [first, second] = random.shuffle(points);
    const [higher, lower] = first[1] > second[1] ? [first, second] : [second, first];
    const [[firstInput, firstHeight], [secondInput, secondHeight]] = isTrue ? [higher, lower] : [lower, higher];
    return createGraphStatement(
      points,
      { firstInput, firstHeight, secondInput, secondHeight },
      `${firstHeight} > ${secondHeight}`,
    );
  },
  solutionCount(random, isTrue) {
    const level = random.drawSigned(1, 2);
    const sides = isTrue ? [1, 0, -1, 0, 1] : [1, 0, -1, 0, 1, 0, -1];
    const points = drawWavePoints(random, sides, { getLevel: () => level, maxDistance: 3 });
    const total = points.filter(([, y]) => y === level).length;
    return createGraphStatement(points, { level, total }, `${total} = 2`);
  },
  outputAtZero(random, isTrue) {
    const points = drawCurvePoints(random);
    const [yIntercept, xIntercept] = [points.find(([x]) => x === 0), points.find(([, y]) => y === 0)];
    if (!yIntercept || yIntercept[1] === 0) return null;
    const height = yIntercept[1];
    const wrongOutput = xIntercept && xIntercept[0] !== height ? xIntercept[0] : 0;
    const output = isTrue ? height : wrongOutput;
    return createGraphStatement(points, { output, height }, `${height} = ${output}`);
  },
  greatestOutput(random, isTrue) {
    const points = drawCurvePoints(random);
    const [input, height] = points.reduce((highest, point) => (point[1] > highest[1] ? point : highest));
    if (input === height) return null;
    const output = isTrue ? height : input;
    return createGraphStatement(points, { input, height, output }, `${height} = ${output}`);
  },
  sharedCoordinate(random, isTrue) {
    const [shared, first, second] = random.drawDistinct(3, -6, 6);
    const [firstPoint, secondPoint] = [first, second].map((other) =>
      isTrue ? `(${other}, ${shared})` : `(${shared}, ${other})`,
    );
    return { values: { firstPoint, secondPoint }, claim: [] };
  },
  intersectionInput(random, isTrue) {
    const [x, y] = random.drawDistinct(2, -6, 6);
    return { values: { x, y, solution: isTrue ? x : y }, claim: [] };
  },
};
