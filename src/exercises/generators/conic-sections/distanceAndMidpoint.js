import {
  createEqualStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createGridGraph,
  createMessage,
  createPremiseStep,
  createPrompt,
  formatDifference,
  formatMath,
  formatOperand,
  formatValue,
  getOtherAxis,
} from '../../toolkit';
import {
  drawAxis,
  drawPoint,
  findMidpoint,
  formatPair,
  getSharedMistakeName,
  isOrigin,
  negatePoint,
  orderByAxis,
  ORIGIN,
  translatePoint,
} from './coordinates';
import statements from './distanceAndMidpointStatements';
import { evaluateRoot, findDistance, solveForPositiveRoot } from './distanceSteps';
import { createIllustration, createSegment, markPoint } from './figures';

const PYTHAGOREAN_LEGS = [
  [3, 4],
  [6, 8],
  [5, 12],
  [9, 12],
  [8, 15],
];
const GRID_HALF_SPAN = 6;

const formatNamedPoints = (points) => Object.entries(points).map(([name, point]) => `${name} = ${formatPair(point)}`);
const markNamedPoints = (points) => Object.entries(points).map(([name, point]) => markPoint(point, name));

/** Illustrates the distance from start to end as the hypotenuse of a right triangle. */
function illustrateDistance([start, end], namedPoints) {
  const legs = createSegment([start, [end[0], start[1]], end], { style: 'secondary', isDashed: true });
  return createIllustration({ curves: [createSegment([start, end]), legs], points: markNamedPoints(namedPoints) });
}

/** Draws the changes in x and y along a segment of integer length, from the first legCount of PYTHAGOREAN_LEGS. */
function drawLegs(random, legCount) {
  return random.shuffle(random.drawMember(PYTHAGOREAN_LEGS.slice(0, legCount))).map((leg) => random.drawSign() * leg);
}

function drawPlottedDistance(random) {
  const legs = drawLegs(random, 4);
  const A = legs.map((leg) =>
    random.drawInteger(-GRID_HALF_SPAN - Math.min(leg, 0), GRID_HALF_SPAN - Math.max(leg, 0)),
  );
  const B = translatePoint(A, legs);
  const description = createMessage('figures.twoPoints', { first: formatPair(A), second: formatPair(B) });
  return {
    prompt: createPrompt('plottedDistance'),
    figure: createGridGraph({ description, curves: [createSegment([A, B])], points: markNamedPoints({ A, B }) }),
    solve: (makesMistake) => findDistance([A, B], illustrateDistance([A, B], { A, B }), makesMistake),
  };
}

function drawMidpointCoordinate(random) {
  const [A, B] = [drawPoint(random, 9), drawPoint(random, 9)];
  if (A.some((coordinate, index) => Math.abs(coordinate) === Math.abs(B[index]))) return null;
  const axis = drawAxis(random);
  const M = translatePoint(A, B).map((sum) => sum / 2);
  if (M[0] === M[1]) return null;
  const figure = createIllustration({ curves: [createSegment([A, B])], points: markNamedPoints({ A, B, M }) });

  function solve(makesMistake) {
    const usedAxis = makesMistake('useOtherCoordinate', { context: axis }) ? getOtherAxis(axis) : axis;
    const [first, second] = [A, B].map((point) => orderByAxis(usedAxis, point)[0]);
    const sign = makesMistake(getSharedMistakeName('subtractCoordinates')) ? -1 : 1;
    const addition = `${first} + ${formatOperand(second)} = ${first + second}`;
    const dropsSign = Math.min(first, second) < 0 && makesMistake('dropNegativeSign', { addition });
    const sum = dropsSign ? Math.abs(first) + Math.abs(second) : first + sign * second;
    const answer = formatValue(makesMistake('omitHalving', { sum }) ? sum : createFraction(sum, 2));
    const steps = [
      createPremiseStep(
        'average',
        `(${first} ${sign > 0 ? '+' : '-'} ${formatOperand(second)})/2`,
        { axis },
        { figure },
      ),
      createEqualStep('addNumerator', `${sum}/2`),
      createEqualStep('halve', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('midpointCoordinate', formatNamedPoints({ A, B }), { axis }), solve };
}

function drawDistanceToMidpoint(random) {
  const [M, offset] = [drawPoint(random, 4), drawPoint(random, 4)];
  const [A, B] = [translatePoint(M, negatePoint(offset)), translatePoint(M, offset)];
  const Q = translatePoint(M, drawPoint(random, 6));
  if ([A, B].some((point) => formatPair(point) === formatPair(Q))) return null;
  const figure = illustrateDistance([Q, M], { A, B, M, Q });
  const segment = createSegment([A, B], { style: 'reference' });

  function solve(makesMistake) {
    const { midpoint, step } = findMidpoint([A, B], { stepName: 'findMidpoint', label: 'M' }, makesMistake);
    const { steps, answer } = findDistance(
      [Q, midpoint],
      { ...figure, curves: [segment, ...figure.curves] },
      makesMistake,
    );
    return { steps: [step, steps], answer };
  }

  return { prompt: createPrompt('distanceToMidpoint', formatNamedPoints({ A, B, Q })), solve };
}

function drawDistanceToEndpoint(random) {
  const [B, offset] = [drawPoint(random, 8), drawPoint(random, 4)];
  const M = translatePoint(B, offset);
  const A = translatePoint(M, offset);
  if (isOrigin(A) || isOrigin(M) || A.some((coordinate) => Math.abs(coordinate) > 9)) return null;
  const curves = [createSegment([A, B], { style: 'reference' }), createSegment([ORIGIN, B])];
  const figure = createIllustration({ curves, points: markNamedPoints({ A, M, B }) });

  function solve(makesMistake) {
    const factor = makesMistake('omitDoubling') ? 1 : 2;
    const endpoint = M.map((coordinate, index) => factor * coordinate - A[index]);
    const terms = M.map((coordinate, index) =>
      formatDifference(factor === 2 ? `2(${coordinate})` : coordinate, A[index]),
    );
    const squares = endpoint.map((coordinate) => `${formatOperand(coordinate)}^2`);
    const { steps, answer } = evaluateRoot(endpoint, makesMistake);
    return {
      steps: [
        createFactStep('findEndpoint', `B = (${terms.join(', ')}) = ${formatPair(endpoint)}`),
        createPremiseStep('measureFromOrigin', `sqrt(${squares.join(' + ')})`, {}, { figure }),
        steps,
      ],
      answer,
    };
  }

  return { prompt: createPrompt('distanceToEndpoint', formatNamedPoints({ A, M })), solve };
}

function drawMissingCoordinate(random) {
  const axis = drawAxis(random);
  const [unknownLeg, knownLeg] = drawLegs(random, PYTHAGOREAN_LEGS.length);
  const distance = Math.round(Math.hypot(unknownLeg, knownLeg));
  // A center smaller in magnitude than unknownLeg leaves exactly one positive root.
  const center = random.drawSigned(1, Math.min(7, Math.abs(unknownLeg) - 1));
  const knownStart = random.drawSigned(1, 6);
  const A = orderByAxis(axis, [center, knownStart]);
  const B = orderByAxis(axis, ['k', knownStart + knownLeg]);

  function solve(makesMistake) {
    const usedCenter = makesMistake('addCoordinates') ? -center : center;
    const square = formatMath`(k - ${usedCenter})^2`;
    const terms = orderByAxis(axis, [square, `(${formatDifference(knownStart + knownLeg, knownStart)})^2`]);
    const setupStep = createPremiseStep('equateDistance', `sqrt(${terms.join(' + ')}) = ${distance}`, { distance });
    if (makesMistake('rootEachSquare')) {
      const answer = formatValue(distance - Math.abs(knownLeg) + usedCenter);
      const splitStep = createEquivalentStep(
        'takeRoot',
        formatMath`k - ${usedCenter} + ${Math.abs(knownLeg)} = ${distance}`,
      );
      return { steps: [setupStep, splitStep, createEquivalentStep('isolateUnknown', `k = ${answer}`)], answer };
    }
    const { steps, answer } = solveForPositiveRoot(usedCenter, unknownLeg ** 2, makesMistake);
    return {
      steps: [
        setupStep,
        createEquivalentStep(
          'squareSides',
          `${orderByAxis(axis, [square, knownLeg ** 2]).join(' + ')} = ${distance ** 2}`,
        ),
        createEquivalentStep('isolateSquare', `${square} = ${unknownLeg ** 2}`, { square: knownLeg ** 2 }),
        steps,
      ],
      answer,
    };
  }

  return {
    prompt: createPrompt('missingCoordinate', formatNamedPoints({ A, B }), { distance }),
    answerPrefix: 'k',
    solve,
  };
}

export default {
  variables: [],
  problems: [
    drawPlottedDistance,
    drawMidpointCoordinate,
    drawDistanceToMidpoint,
    drawDistanceToEndpoint,
    drawMissingCoordinate,
  ],
  statements,
  concepts: ['origin', 'orderOfPoints', 'meaningOfMidpoint', 'zeroDistance', 'translation', 'equidistantPoints'],
};
