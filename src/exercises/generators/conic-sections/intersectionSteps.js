import { createConclusionStep, createPrompt, formatRadical, formatSolutionSet } from '../../toolkit';
import { formatPair, swapCoordinates } from './coordinates';
import { createIllustration, markPoint } from './figures';

export const createSystemPrompt = (first, second) => createPrompt('solve', `system(${first}, ${second})`);

/** Illustrates the two curves of a system with their common points. */
export function illustrateSystem([first, second], solutions, extentPoints) {
  const points = solutions.map((point) => markPoint(point));
  return createIllustration({ curves: [first, { ...second, style: 'secondary' }], points, extentPoints });
}

/** Returns the closing step named stepName, which lists points, and their set as answer. */
export function listPoints(stepName, points, figure, makesMistake) {
  const swaps = makesMistake('swapCoordinates');
  const answer = formatSolutionSet(points.map((point) => formatPair(swaps ? swapCoordinates(point) : point)));
  return { step: createConclusionStep(stepName, answer, { count: points.length }, { figure }), answer };
}

/** Returns the one or two points with the mistakes of pairing their coordinates. */
export function pairCoordinates(points, makesMistake) {
  if (points.length === 1) return makesMistake('omitY') ? [[points[0][0], 0]] : points;
  const [[x1, y1], [x2, y2]] = points;
  if (makesMistake('crossPairs'))
    return [
      [x1, y2],
      [x2, y1],
    ];
  return makesMistake('omitPoint') ? points.slice(1) : points;
}

/** Returns the real square roots of an integer as MathStrings, in ascending order. */
export function getSquareRoots(square) {
  if (square < 0) return [];
  return square === 0 ? ['0'] : [formatRadical(-1, square), formatRadical(1, square)];
}
