import {
  createConclusionStep,
  createEqualStep,
  createEquivalentStep,
  createPremiseStep,
  formatAlternatives,
  formatDifference,
  formatMath,
  formatOperand,
  formatRadical,
  formatValue,
  isPerfectSquare,
} from '../../toolkit';
import { formatPair, translatePoint } from './coordinates';

function subtractPoints(start, end, makesMistake) {
  const negativeIndex = start.findIndex((coordinate) => coordinate < 0);
  return end.map((coordinate, index) => {
    const difference = coordinate - start[index];
    const subtraction = `${formatDifference(coordinate, start[index])} = ${difference}`;
    const dropsSign = index === negativeIndex && makesMistake('subtractNegative', { subtraction });
    return dropsSign ? coordinate + start[index] : difference;
  });
}

/** Returns the steps that evaluate the root of the sum of two squares, and its value as answer. */
export function evaluateRoot([dx, dy], makesMistake) {
  const squares = [dx ** 2, dy ** 2];
  const squareStep = createEqualStep('square', `sqrt(${squares.join(' + ')})`);
  const sum = squares[0] + squares[1];
  if (makesMistake('rootEachSquare')) {
    const answer = formatValue(Math.abs(dx) + Math.abs(dy));
    return {
      steps: [
        squareStep,
        createEqualStep('takeRoot', `${Math.abs(dx)} + ${Math.abs(dy)}`),
        createEqualStep('add', answer),
      ],
      answer,
    };
  }
  const omitsRoot = makesMistake('omitRoot', { sum });
  const answer = omitsRoot ? formatValue(sum) : formatRadical(1, sum);
  const rootStep = createEqualStep(omitsRoot || isPerfectSquare(sum) ? 'takeRoot' : 'simplifyRoot', answer);
  return { steps: [squareStep, createEqualStep('addSquares', `sqrt(${sum})`), rootStep], answer };
}

/** Returns the steps of the distance formula, with figure on the first, and the distance as answer. */
export function findDistance([start, end], figure, makesMistake) {
  const addsCoordinates = makesMistake('addCoordinates');
  const operator = addsCoordinates ? '+' : '-';
  const terms = end.map((coordinate, index) => `(${coordinate} ${operator} ${formatOperand(start[index])})^2`);
  const differences = addsCoordinates ? translatePoint(start, end) : subtractPoints(start, end, makesMistake);
  const { steps, answer } = evaluateRoot(differences, makesMistake);
  const values = { start: formatPair(start), end: formatPair(end) };
  return {
    steps: [
      createPremiseStep('substitute', `sqrt(${terms.join(' + ')})`, values, { figure }),
      createEqualStep('subtract', `sqrt(${differences.map((value) => `${formatOperand(value)}^2`).join(' + ')})`),
      steps,
    ],
    answer,
  };
}

/** Solves (k - center)^2 = radicand and selects the positive root. */
export function solveForPositiveRoot(center, radicand, makesMistake) {
  const binomial = formatMath`k - ${center}`;
  const root = makesMistake('omitRoot', { sum: radicand }) ? radicand : Math.sqrt(radicand);
  const offset = makesMistake('keepSign', { binomial, center }) ? -center : center;
  const roots = [offset - root, offset + root];
  const answer = formatValue(makesMistake('chooseNegative') ? roots[0] : roots[1]);
  const steps = [
    createEquivalentStep('takeBothRoots', `${binomial} = ±${root}`),
    createEquivalentStep('isolateUnknown', formatAlternatives(roots, 'k')),
    createConclusionStep('choosePositive', `k = ${answer}`),
  ];
  return { steps, answer };
}
