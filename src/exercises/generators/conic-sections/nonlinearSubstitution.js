import { solveByFactoring } from '../../steps/quadratic';
import {
  createEquivalentStep,
  createFactStep,
  createPremiseStep,
  formatAlternatives,
  formatMath,
  formatOperand,
  formatPolynomial,
  formatRadical,
  isPerfectSquare,
} from '../../toolkit';
import { ORIGIN } from './coordinates';
import { createCircleCurve, createParabolaCurve, getBoundingCorners } from './figures';
import { createSystemPrompt, getSquareRoots, illustrateSystem, listPoints, pairCoordinates } from './intersectionSteps';

// A line is [slope, intercept].

const evaluateLine = ([slope, intercept], x) => slope * x + intercept;

export function createLineCurve(line) {
  return { shape: 'line', points: [0, 1].map((x) => [x, evaluateLine(line, x)]) };
}

/** Formats y with x put into line, and its value. */
function formatEvaluation([slope, intercept], x, y) {
  const coefficient = slope === -1 ? '-' : slope;
  const product = slope === 1 ? String(x) : `${coefficient}(${x})`;
  return intercept === 0 && slope === 1 ? `y = ${y}` : `y = ${formatMath`${product} + ${intercept}`} = ${y}`;
}

function illustrateCircleSystem(radiusSquare, curve, solutions, extentPoints = []) {
  const radius = Math.sqrt(radiusSquare);
  const corners = getBoundingCorners(ORIGIN, [radius, radius]);
  return illustrateSystem([createCircleCurve(ORIGIN, radius), curve], solutions, [...corners, ...extentPoints]);
}

/** Solves the quadratic in x with the given coefficients, and puts its roots into line. */
function solveAlongLine(coefficients, line, figure, makesMistake) {
  const { steps, roots } = solveByFactoring(coefficients, makesMistake);
  const points = roots.map((root) => [Number(root), evaluateLine(line, Number(root))]);
  const evaluations = points.map(([x, y]) => formatEvaluation(line, x, y));
  const values = { line: `y = ${formatPolynomial(line)}`, count: points.length };
  const { step, answer } = listPoints('pairCoordinates', pairCoordinates(points, makesMistake), figure, makesMistake);
  return {
    steps: [
      createEquivalentStep('collectTerms', `${formatPolynomial(coefficients)} = 0`),
      steps,
      createFactStep('substituteBack', evaluations.join(' or '), values, { isAside: true }),
      step,
    ],
    answer,
  };
}

/** Returns the system of y = x^2 + shift and the line that meets it at the x of roots. Equal roots make a tangent. */
export function createLineAndParabolaProblem(roots, shift) {
  const line = [roots[0] + roots[1], shift - roots[0] * roots[1]];
  if (line[0] === 0) return null;
  const [parabolaMath, lineMath] = [formatPolynomial([1, 0, shift]), formatPolynomial(line)];
  const solutions = [...new Set(roots)].map((x) => [x, evaluateLine(line, x)]);
  const curves = [createParabolaCurve({ vertex: [0, shift], axis: 'y', scale: 1 }), createLineCurve(line)];
  const figure = illustrateSystem(curves, solutions, [
    [-5, shift],
    [5, shift + 6],
  ]);

  function solve(makesMistake) {
    const keepsSign = makesMistake('keepTermSign', {
      term: formatMath`${line[0]}x`,
      opposite: formatMath`${-line[0]}x`,
    });
    const solution = solveAlongLine([1, keepsSign ? line[0] : -line[0], shift - line[1]], line, figure, makesMistake);
    return { ...solution, steps: [createPremiseStep('equate', `${parabolaMath} = ${lineMath}`), solution.steps] };
  }

  return { prompt: createSystemPrompt(`y = ${parabolaMath}`, `y = ${lineMath}`), solve };
}

/** Finishes 2x^2 = 2square, which is what squaring the line term by term leaves. Returns null unless square is positive. */
function solveWithoutMiddleTerm(square, [slope, intercept], makesMistake) {
  if (square <= 0) return null;
  const root = formatRadical(1, square);
  const getY = (sign) =>
    isPerfectSquare(square)
      ? intercept + sign * slope * Number(root)
      : formatMath`${intercept} ${sign * slope > 0 ? '+' : '-'} ${root}`;
  const points = [-1, 1].map((sign) => [formatRadical(sign, square), getY(sign)]);
  const { step, answer } = listPoints('pairCoordinates', points, undefined, makesMistake);
  return {
    steps: [
      createEquivalentStep('isolateX', `x^2 = ${square}`),
      createEquivalentStep('takeRootsOfX', `x = ±${root}`),
      step,
    ],
    answer,
  };
}

/** Returns the system of a circle about the origin and a line of slope 1 or -1, both through [x, y]. */
export function createLineAndCircleProblem([x, y], slope) {
  const intercept = y - slope * x;
  if (intercept === 0) return null;
  const line = [slope, intercept];
  const radiusSquare = x ** 2 + y ** 2;
  const lineMath = formatPolynomial(line);
  const solutions =
    y === -slope * x
      ? [[x, y]]
      : [
          [x, y],
          [-slope * y, -slope * x],
        ];
  const figure = illustrateCircleSystem(radiusSquare, createLineCurve(line), solutions);
  const [middle, constant] = [2 * slope * intercept, intercept ** 2];

  function solve(makesMistake) {
    const expansion = `(${lineMath})^2 = ${formatPolynomial([1, middle, constant])}`;
    const omitsMiddle = makesMistake('squareTermByTerm', { expansion });
    const usedMiddle = omitsMiddle ? 0 : middle;
    const solution = omitsMiddle
      ? solveWithoutMiddleTerm((radiusSquare - constant) / 2, line, makesMistake)
      : solveAlongLine([2, middle, constant - radiusSquare], line, figure, makesMistake);
    const steps = [
      createPremiseStep('substituteLine', `x^2 + (${lineMath})^2 = ${radiusSquare}`, { line: lineMath }),
      createEquivalentStep('expand', `x^2 + ${formatPolynomial([1, usedMiddle, constant])} = ${radiusSquare}`),
    ];
    return solution && { ...solution, steps: [steps, solution.steps] };
  }

  return { prompt: createSystemPrompt(`x^2 + y^2 = ${radiusSquare}`, `y = ${lineMath}`), solve };
}

/** Returns the points [x, y] for pairs of y and the value of x^2 there. */
function getSolutionPoints(cases, makesMistake) {
  const negativeCase = cases.find(({ square }) => square < 0);
  const keepsNegative = negativeCase && makesMistake('ignoreNegativeSquare', { square: negativeCase.square });
  const omitsNegativeRoots = makesMistake('omitNegativeRoots');
  const omitsRoot = makesMistake('omitRoot');
  return cases.flatMap(({ y, square }) => {
    const usedSquare = keepsNegative ? Math.abs(square) : square;
    const roots = getSquareRoots(omitsRoot ? usedSquare * Math.abs(usedSquare) : usedSquare);
    return (omitsNegativeRoots ? roots.slice(-1) : roots).map((x) => [x, y]);
  });
}

/**
 * Returns the system of a circle about the origin and y = direction(x^2 - shift), for which x^2 takes the two values
 * of squares. They have an odd sum, and the second may be 0 or negative.
 */
export function createParabolaAndCircleProblem(squares, direction) {
  const shift = (squares[0] + squares[1] + 1) / 2;
  if (shift === 0) return null;
  const radiusSquare = squares[0] + (squares[0] - shift) ** 2;
  const solutions = squares.flatMap((square) =>
    getSquareRoots(square).map((x) => [Number(x), direction * (square - shift)]),
  );
  const vertex = [0, -direction * shift];
  const figure = illustrateCircleSystem(
    radiusSquare,
    createParabolaCurve({ vertex, axis: 'y', scale: direction }),
    solutions,
    [vertex],
  );
  const operator = direction > 0 ? '+' : '-';
  const isolated = formatMath`${shift} ${operator} y`;

  function solve(makesMistake) {
    const coefficients = [1, direction, shift - radiusSquare];
    const { steps, roots } = solveByFactoring(coefficients, makesMistake, { variable: 'y' });
    const cases = roots.map(Number).map((y) => ({ y, square: shift + direction * y }));
    const evaluations = cases.map(({ y, square }) => `x^2 = ${shift} ${operator} ${formatOperand(y)} = ${square}`);
    const xValues = cases.flatMap(({ square }) => getSquareRoots(square));
    const context = cases.some(({ square }) => square < 0) ? 'negative' : undefined;
    const { step, answer } = listPoints('pairWithY', getSolutionPoints(cases, makesMistake), figure, makesMistake);
    return {
      steps: [
        createPremiseStep('isolateSquare', `x^2 = ${isolated}`),
        createPremiseStep('substituteSquare', `${isolated} + y^2 = ${radiusSquare}`),
        createEquivalentStep('collectTerms', `${formatPolynomial(coefficients, 'y')} = 0`),
        steps,
        createFactStep('findSquares', evaluations.join(' or '), { isolated }),
        xValues.length > 0 &&
          createFactStep('takeRootsOfX', formatAlternatives(xValues), { context }, { isAside: true }),
        step,
      ],
      answer,
    };
  }

  const parabola = direction > 0 ? formatMath`y = x^2 - ${shift}` : formatMath`y = ${shift} - x^2`;
  return { prompt: createSystemPrompt(`x^2 + y^2 = ${radiusSquare}`, parabola), solve };
}
