import {
  createConclusionStep,
  createEquivalentStep,
  createFraction,
  createPremiseStep,
  formatMath,
  formatRadical,
} from '../../toolkit';
import { ORIGIN } from './coordinates';
import { getBoundingCorners } from './figures';
import { createSystemPrompt, getSquareRoots, illustrateSystem, listPoints } from './intersectionSteps';

// An equation is [xScale, yScale, total], for xScale * x^2 + yScale * y^2 = total.

const formatEquation = ([xScale, yScale, total]) => formatMath`${xScale}x^2 + ${yScale}y^2 = ${total}`;

function createCurve([xScale, yScale, total]) {
  const [radiusX, radiusY] = [xScale, yScale].map((scale) => Math.sqrt(Math.abs(total / scale)));
  const curve = { center: ORIGIN, radiusX, radiusY };
  return yScale > 0 ? { ...curve, shape: 'ellipse' } : { ...curve, shape: 'hyperbola', axis: total > 0 ? 'x' : 'y' };
}

const combineSigns = (xRoots, yRoots) => xRoots.flatMap((x) => yRoots.map((y) => [x, y]));

function illustrateEquations(equations, squares) {
  const curves = equations.map(createCurve);
  const solutions = combineSigns(...squares.map((square) => getSquareRoots(square).map(Number)));
  const extentPoints = curves.flatMap(({ radiusX, radiusY }) => getBoundingCorners(ORIGIN, [radiusX + 1, radiusY + 1]));
  return illustrateSystem(curves, solutions, extentPoints);
}

/** Returns the points for the squares of x and y, with the mistakes of choosing their signs. */
function choosePoints(squares, mistakes) {
  const points = combineSigns(...squares.map(getSquareRoots));
  if (mistakes.omitsNegativeRoots) return points.slice(-1);
  return mistakes.matchesSigns ? [points[0], points[points.length - 1]] : points;
}

/** Puts xSquare into ellipse and lists the points. Returns null if y^2 is not a positive integer. */
function solveForPoints([xScale, yScale, total], xSquare, { figure, mistakes }, makesMistake) {
  const ySquare = (total - xScale * xSquare) / yScale;
  if (ySquare <= 0 || !Number.isInteger(ySquare)) return null;
  const squares = [xSquare, ySquare];
  const usedSquares = makesMistake('omitRoot') ? squares.map((square) => square ** 2) : squares;
  const [xRoots, yRoots] = usedSquares.map(
    (square) => (mistakes.omitsNegativeRoots ? '' : '±') + formatRadical(1, square),
  );
  const { step, answer } = listPoints('combineSigns', choosePoints(usedSquares, mistakes), figure, makesMistake);
  const xTerm = xScale === 1 ? xSquare : `${xScale}(${xSquare})`;
  const steps = [
    createPremiseStep('substituteFirst', `${xTerm} + ${yScale}y^2 = ${total}`),
    createEquivalentStep('isolateY', `y^2 = ${ySquare}`),
    createPremiseStep('takeRootsOfBoth', `x = ${xRoots}, y = ${yRoots}`),
    step,
  ];
  return { steps, answer };
}

/**
 * Returns the system of an ellipse with the coefficients ellipseScales and of hyperbolaScale * x^2 - y^2 = total that
 * squares, the values of x^2 and y^2, satisfy. A negative x^2 leaves it without a real solution.
 */
export function createEliminationProblem(squares, ellipseScales, hyperbolaScale) {
  const [ellipse, hyperbola] = [ellipseScales, [hyperbolaScale, -1]].map(([xScale, yScale]) => [
    xScale,
    yScale,
    xScale * squares[0] + yScale * squares[1],
  ]);
  if (ellipse[2] <= 0 || hyperbola[2] === 0) return null;
  const factor = ellipse[1];
  const figure = illustrateEquations([ellipse, hyperbola], squares);

  function solve(makesMistake) {
    const product = factor * hyperbola[2];
    const scaledTotal = makesMistake('scaleLeftOnly', { factor, product }) ? hyperbola[2] : product;
    const scale = ellipse[0] + factor * hyperbolaScale;
    const sum =
      ellipse[2] + (makesMistake('subtractRightSides', { sum: ellipse[2] + product }) ? -scaledTotal : scaledTotal);
    const xSquare = sum / scale;
    const eliminationSteps = [
      createPremiseStep('scaleSecond', formatEquation([factor * hyperbolaScale, -factor, scaledTotal]), { factor }),
      createPremiseStep('addEquations', `${scale}x^2 = ${sum}`),
      createEquivalentStep('isolateX', formatMath`x^2 = ${createFraction(sum, scale)}`),
    ];
    const mistakes = {
      omitsNegativeRoots: makesMistake('omitNegativeRoots'),
      matchesSigns: makesMistake('matchSigns'),
    };
    if (xSquare < 0 && !makesMistake('ignoreNegativeSquare', { square: xSquare })) {
      return { steps: [eliminationSteps, createConclusionStep('noSolution', '{}', {}, { figure })], answer: '{}' };
    }
    if (xSquare < 0) {
      const { step, answer } = listPoints(
        'combineSigns',
        choosePoints(squares.map(Math.abs), mistakes),
        figure,
        makesMistake,
      );
      return { steps: [eliminationSteps, step], answer };
    }
    if (xSquare === 0 || !Number.isInteger(xSquare)) return null;
    const solution = solveForPoints(ellipse, xSquare, { figure, mistakes }, makesMistake);
    return solution && { ...solution, steps: [eliminationSteps, solution.steps] };
  }

  return { prompt: createSystemPrompt(formatEquation(ellipse), formatEquation(hyperbola)), solve };
}
