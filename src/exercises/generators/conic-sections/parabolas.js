import { completeSquaresInEquation } from '../../steps/completingSquare';
import {
  createConclusionStep,
  createEquivalentStep,
  createFactStep,
  createFraction,
  createGridGraph,
  createMessage,
  createPrompt,
  formatDifference,
  formatMath,
  formatOperand,
  formatSolutionSet,
  formatValue,
  getOtherAxis,
  isInteger,
} from '../../toolkit';
import {
  drawAxis,
  drawPoint,
  formatGeneralEquation,
  formatPair,
  isOrigin,
  orderByAxis,
  ORIGIN,
  swapCoordinates,
} from './coordinates';
import {
  createDirectrix,
  createIllustration,
  createParabolaCurve,
  getBoundingCorners,
  illustrateParabola,
  markPoint,
} from './figures';
import { createParabola, formatStandardForm, formatVertexForm } from './parabolaForms';
import statements from './parabolasStatements';

function drawVertexProblem(random) {
  const parabola = { vertex: drawPoint(random, 7), axis: drawAxis(random), scale: random.drawSigned(1, 3) };
  const { vertex, axis } = parabola;
  const variable = getOtherAxis(axis);
  const [along, across] = orderByAxis(axis, vertex);
  const binomial = formatMath`${variable} - ${across}`;
  const figure = createIllustration({
    curves: [createParabolaCurve(parabola)],
    points: [markPoint(vertex, 'V')],
    extentPoints: getBoundingCorners(vertex, [4, 4]),
  });

  function solve(makesMistake) {
    const root = makesMistake('copyInnerSign', { binomial, variable, root: across }) ? -across : across;
    const constant = makesMistake('flipOuterSign', { axis, constant: along }) ? -along : along;
    const ordered = orderByAxis(axis, [constant, root]);
    const point = formatPair(
      makesMistake('swapCoordinates', { x: vertex[0], y: vertex[1] }) ? swapCoordinates(ordered) : ordered,
    );
    const steps = [
      createFactStep('zeroSquare', `${binomial} = 0 => ${variable} = ${root}`),
      createFactStep('readConstant', `${axis} = ${constant}`, { axis }),
      createConclusionStep('writeVertex', `V = ${point}`, {}, { figure }),
    ];
    return { steps, answer: formatSolutionSet([point]) };
  }

  return { prompt: createPrompt('vertex', formatVertexForm(parabola)), solve };
}

/** Moves from vertex by p to the focus. vertex and p carry earlier mistakes; parabola is the true curve. */
function locateFocus(parabola, { vertex, p }, makesMistake) {
  const axis = makesMistake('moveAlongOtherAxis', { context: parabola.axis })
    ? getOtherAxis(parabola.axis)
    : parabola.axis;
  const sign = makesMistake('moveTowardDirectrix') ? -1 : 1;
  const [along, across] = orderByAxis(axis, vertex);
  const sum = `${formatValue(along)} ${sign > 0 ? '+' : '-'} ${formatOperand(p)}`;
  const focus = formatPair(orderByAxis(axis, [createFraction(p).mul(sign).add(along), across]));
  const steps = [
    createConclusionStep('addFocalLength', `F = (${orderByAxis(axis, [sum, formatValue(across)]).join(', ')})`, {
      context: axis,
    }),
    createConclusionStep('writeFocus', `F = ${focus}`, {}, { figure: illustrateParabola(parabola) }),
  ];
  return { steps, answer: formatSolutionSet([focus]) };
}

/** Finds the focus from the standard form whose vertex is shownVertex. */
function findFocus(parabola, shownVertex, makesMistake) {
  const coefficient = 4 * parabola.p;
  const values = { coefficient, p: createFraction(parabola.p), vertex: formatPair(parabola.vertex) };
  const copiesSigns = !isOrigin(parabola.vertex) && makesMistake('copyVertexSigns', values);
  const vertex = copiesSigns ? shownVertex.map((coordinate) => createFraction(coordinate).neg()) : shownVertex;
  const shownCoefficient = coefficient < 0 && makesMistake('dropCoefficientSign', values) ? -coefficient : coefficient;
  const skipsDivision = makesMistake('useCoefficientAsP', values);
  const p = createFraction(shownCoefficient, skipsDivision ? 1 : 4);
  const { steps, answer } = locateFocus(parabola, { vertex, p }, makesMistake);
  return {
    steps: [
      createFactStep('readForm', `(h, k) = ${formatPair(vertex)}, 4p = ${shownCoefficient}`, {
        context: parabola.axis,
      }),
      createFactStep('findFocalLength', `p = ${formatValue(p)}`),
      steps,
    ],
    answer,
  };
}

function createStandardFormProblem(parabola) {
  return {
    prompt: createPrompt('focus', formatStandardForm(parabola)),
    solve: (makesMistake) => findFocus(parabola, parabola.vertex, makesMistake),
  };
}

function drawDirectrixProblem(random) {
  const parabola = createParabola(drawPoint(random, 3), drawAxis(random), random.drawSigned(1, 3));
  const { vertex, axis, p } = parabola;
  const [along] = orderByAxis(axis, vertex);
  // A directrix on a coordinate axis would be hidden by it.
  if (along === p) return null;
  const directrix = `${axis} = ${along - p}`;
  const figure = {
    ...createGridGraph({
      description: createMessage('figures.parabola', { vertex: formatPair(vertex), directrix }),
      curves: [createParabolaCurve(parabola), createDirectrix(parabola)],
      points: [markPoint(vertex, 'V')],
    }),
    xRange: [-7, 7],
    yRange: [-7, 7],
  };

  function solve(makesMistake) {
    const doubles = makesMistake('doubleDistance', { distance: Math.abs(p) });
    const difference = formatDifference(along, along - p);
    const usedP = doubles ? 2 * p : p;
    const { steps, answer } = locateFocus(parabola, { vertex, p: usedP }, makesMistake);
    return {
      steps: [
        createFactStep('readGraph', `(h, k) = ${formatPair(vertex)}`, { directrix }),
        createFactStep('measureFocalLength', `p = ${doubles ? `2(${difference})` : difference} = ${usedP}`, { axis }),
        steps,
      ],
      answer,
    };
  }

  return { prompt: createPrompt('focusFromGraph'), figure, solve };
}

function createVertexFormProblem(parabola) {
  const { vertex, axis, p, scale } = parabola;
  const [along, across] = orderByAxis(axis, vertex);

  function solve(makesMistake) {
    const shift = makesMistake('keepConstantSign', { constant: along, binomial: formatMath`${axis} - ${along}` })
      ? -along
      : along;
    const shownVertex = orderByAxis(axis, [shift, across]);
    const { steps, answer } = findFocus(parabola, shownVertex, makesMistake);
    return {
      steps: [
        createEquivalentStep(
          'moveConstant',
          formatMath`${axis} - ${shift} = ${scale}(${getOtherAxis(axis)} - ${across})^2`,
        ),
        createEquivalentStep('isolateSquare', formatStandardForm({ ...parabola, vertex: shownVertex }), {
          coefficient: 4 * p,
        }),
        steps,
      ],
      answer,
    };
  }

  return { prompt: createPrompt('focus', formatVertexForm(parabola)), solve };
}

function createGeneralFormProblem(parabola) {
  const { axis, p } = parabola;
  const [along, across] = orderByAxis(axis, parabola.vertex);
  const coefficient = 4 * p;
  const linearGroup = { variable: axis, a: 0, b: -coefficient };
  const quadraticGroup = { variable: getOtherAxis(axis), a: 1, b: -2 * across };
  const equation = {
    groups: orderByAxis(axis, [linearGroup, quadraticGroup]),
    constant: across ** 2 + coefficient * along,
  };

  function solve(makesMistake) {
    const completion = completeSquaresInEquation(equation, makesMistake);
    const factorsPartly = makesMistake('factorPartly', {
      coefficient,
      factored: formatMath`${coefficient}(${axis} - ${along})`,
    });
    const shift = completion.rightConstant.neg().div(factorsPartly ? 1 : coefficient);
    if (!isInteger(shift)) return null;
    const shownVertex = orderByAxis(axis, [shift, completion.squares[0].center]);
    const factorStep = createEquivalentStep('factorRight', formatStandardForm({ ...parabola, vertex: shownVertex }), {
      coefficient,
    });
    const { steps, answer } = findFocus(parabola, shownVertex, makesMistake);
    return { steps: [completion.steps, factorStep, steps], answer };
  }

  return { prompt: createPrompt('focus', formatGeneralEquation(equation)), solve };
}

const drawShiftedParabola = (random) => createParabola(drawPoint(random, 5), drawAxis(random), random.drawSigned(1, 3));

export default {
  variables: ['x', 'y'],
  problems: [
    drawVertexProblem,
    (random) => createStandardFormProblem(createParabola(ORIGIN, drawAxis(random), random.drawSigned(2, 16) / 2)),
    drawDirectrixProblem,
    (random) => {
      const createProblem = random.drawMember([createStandardFormProblem, createVertexFormProblem]);
      return createProblem(drawShiftedParabola(random));
    },
    (random) => createGeneralFormProblem(drawShiftedParabola(random)),
  ],
  statements,
  concepts: ['definition', 'vertexPosition', 'meaningOfP', 'recognition', 'largerP', 'reflector'],
};
