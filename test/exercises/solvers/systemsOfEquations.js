import { getCurveEquation, solveEquation } from '../../oracle';
import { readPrompt } from './readPrompt';

const MAX_QUANTITY = 100;

const formatSystem = (statements) => `system(${statements.join(', ')})`;

function solveByGraph({ math: [givenLine], figure }) {
  const drawnLines = figure.curves.map(getCurveEquation);
  if (!givenLine) return { answer: formatSystem(drawnLines) };
  const getHeight = (x) => solveEquation(givenLine, { variable: 'y', scope: { x } })[0];
  return {
    answer: formatSystem([...drawnLines, givenLine]),
    givens: [givenLine],
    bindings: { m: getHeight(1) - getHeight(0), b: getHeight(0) },
  };
}

/** Each returns whether x and y fit the story that the prompt tells with values. */
const STORIES = {
  difference: (x, y, { total, difference }) => x + y === total && y + difference === x,
  multiple: (x, y, { total, factor }) => x + y === total && x / y === factor,
  prices: (x, y, { a, b, c, d, firstCost, secondCost }) => a * x + b * y === firstCost && c * x + d * y === secondCost,
  counts: (x, y, { a, b, itemCount, total }) => x + y === itemCount && a * x + b * y === total,
  current: (x, y, { distance, fastTime, slowTime }) =>
    distance / (x + y) === fastTime && distance / (x - y) === slowTime,
};

function solveStory({ promptName, values }) {
  const quantities = Array.from({ length: MAX_QUANTITY }, (_, index) => index + 1);
  const pairs = quantities.flatMap((x) => quantities.map((y) => ({ x, y })));
  return { solutions: pairs.filter(({ x, y }) => STORIES[promptName](x, y, values)) };
}

/** Returns the inequality that one drawn edge and its shading, ax + by >= c, show. */
function readHalfPlane({ points, isDashed }, { a, b, c }) {
  if (points.some(([x, y]) => Math.abs(a * x + b * y - c) > 1e-9))
    throw new Error('The shading does not end at its edge');
  const [[x1, y1], [x2, y2]] = points;
  const symbol = `${b > 0 ? '>' : '<'}${isDashed ? '' : '='}`;
  return `y - (${y1}) ${symbol} (x - (${x1}))(${y2 - y1})/(${x2 - x1})`;
}

function solveInequality(prompt) {
  if (!prompt.figure) return readPrompt(prompt);
  const { curves, regions } = prompt.figure;
  const inequalities = curves.map((curve, index) => readHalfPlane(curve, regions[0].halfPlanes[index]));
  return {
    answer: inequalities.join(' and '),
    givens: [curves.map(getCurveEquation).join(' and ')],
  };
}

export default {
  'systems-by-graphing': solveByGraph,
  'systems-by-substitution': readPrompt,
  'systems-by-elimination': readPrompt,
  'system-word-problems': solveStory,
  'two-variable-inequalities': solveInequality,
};
