import {
  createConclusionStep,
  createFactStep,
  createFraction,
  createGridGraph,
  createMessage,
  createPremiseStep,
  createPrompt,
  formatMath,
  formatPoint,
  markGridPoints,
} from '../../toolkit';
import statements from './functionTransformationsStatements';
import {
  drawKeyPoint,
  findStretch,
  formatTransformed,
  getPointAtRun,
  PARENTS,
  readShifts,
  writeHorizontalShift,
} from './transformedGraphs';

const MAX_MARKED_HEIGHT = 4;

const drawParent = (random) => random.drawMember(Object.values(PARENTS));
const formatParent = (parent) => `f(x) = ${parent.format('x')}`;

function createGraph(transformed, points, description) {
  return createGridGraph({
    description,
    curves: [
      { shape: 'function', expression: transformed.parent.format('x'), style: 'reference', label: 'f' },
      { shape: 'function', expression: formatTransformed(transformed), label: 'g' },
    ],
    points: markGridPoints(points),
  });
}

/** Returns the steps that write g in terms of f and then as a formula, and that formula as the answer. */
function writeFormula({ parent, a, h, k }, makesMistake, figure) {
  const shift = writeHorizontalShift(h, makesMistake);
  const isStretched = Math.abs(Number(a)) !== 1;
  // Reflecting the input of the odd parent gives the same graph, and the root's graph would leave its domain.
  const isEvenParent = parent === PARENTS.square || parent === PARENTS.absolute;
  const reflectsInput = Number(a) < 0 && isEvenParent && makesMistake('reflectInput');
  const factor = reflectsInput ? createFraction(a).neg() : a;
  const input = reflectsInput ? formatMath`-x - ${shift}` : formatMath`x - ${shift}`;
  const constant = isStretched && k !== 0 && makesMistake('stretchShift', { k }) ? createFraction(a).mul(k) : k;

  function formatAnswer() {
    if (h !== 0 && k === 0 && makesMistake('moveShiftOutside', { input }))
      return formatMath`${factor}${parent.format('x')} - ${shift}`;
    if (h === 0 && makesMistake('moveShiftInside'))
      return formatMath`${factor}${parent.format(formatMath`x + ${constant}`)}`;
    return formatMath`${factor}${parent.format(input)} + ${constant}`;
  }

  const answer = formatAnswer();
  const context = Number(a) === 1 ? undefined : 'stretched';
  const steps = [
    createPremiseStep('applyPattern', formatMath`g(x) = ${factor}f(${input}) + ${constant}`, { context }),
    createConclusionStep('insertParent', `g(x) = ${answer}`, { definition: formatParent(parent) }, { figure }),
  ];
  return { steps, answer };
}

function describeShifts({ h, k }) {
  const horizontal = createMessage(h > 0 ? 'moves.right' : 'moves.left', { count: Math.abs(h) });
  const vertical = createMessage(k > 0 ? 'moves.up' : 'moves.down', { count: Math.abs(k) });
  if (h === 0) return vertical;
  return k === 0 ? horizontal : createMessage('moves.both', { horizontal, vertical });
}

/** Describes the transformation in words. a is 1, or negative for a reflection with a stretch. */
function createDescribedProblem(transformed) {
  const { parent, a, h, k } = transformed;
  const moves = describeShifts(transformed);
  const isShiftOnly = a === 1;
  const figure = createGraph(transformed, [[h, k]]);

  function solve(makesMistake) {
    const shifts = readShifts(transformed, makesMistake);
    const factor = !isShiftOnly && makesMistake('omitReflection', { a }) ? -a : a;
    const { steps, answer } = writeFormula({ parent, a: factor, ...shifts }, makesMistake, figure);
    const parameters = `${isShiftOnly ? '' : `a = ${factor}, `}h = ${shifts.h}, k = ${shifts.k}`;
    return { steps: [createFactStep(isShiftOnly ? 'readMoves' : 'readStretchAndMoves', parameters), steps], answer };
  }

  const prompt = isShiftOnly
    ? createPrompt('shift', formatParent(parent), { moves })
    : createPrompt('stretchAndShift', formatParent(parent), { factor: -a, moves });
  return { prompt, answerPrefix: 'g(x)', solve };
}

/** Shows the transformed graph beside its parent, with the key point and one more point marked. */
function createGraphProblem(transformed) {
  const { parent, a, h, k } = transformed;
  const point = getPointAtRun(transformed, 1);
  // A marked point on both curves would not show which one it belongs to.
  const marksParent = [[h, k], point].some(([x, y]) => parent.evaluate(x) === y);
  if (marksParent || Math.abs(point[1]) > MAX_MARKED_HEIGHT) return null;
  const isShiftOnly = a === 1;
  const description = createMessage('figures.pair', { keyPoint: formatPoint(h, k), point: formatPoint(...point) });

  function solve(makesMistake) {
    const shifts = readShifts(transformed, makesMistake);
    const stretch = isShiftOnly ? { a } : findStretch({ parent, ...shifts }, point, makesMistake);
    if (!stretch) return null;
    const omitsStretch = !isShiftOnly && makesMistake('functions:shared.mistakes.assumeUnitStretch', { a });
    const { steps, answer } = writeFormula({ parent, a: omitsStretch ? 1 : stretch.a, ...shifts }, makesMistake);
    const firstStep = createFactStep('readKeyPoint', `(h, k) = ${formatPoint(shifts.h, shifts.k)}`, {
      context: isShiftOnly ? undefined : 'stretched',
    });
    return { steps: [firstStep, stretch.steps, steps], answer };
  }

  return {
    prompt: createPrompt(isShiftOnly ? 'shiftedGraph' : 'stretchedGraph', formatParent(parent)),
    figure: createGraph(transformed, [[h, k], point], description),
    answerPrefix: 'g(x)',
    solve,
  };
}

function drawTransformed(random, a, maxShift) {
  const [h, k] = drawKeyPoint(random, maxShift);
  return { parent: drawParent(random), a, h, k };
}

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const [h, k] = random.shuffle([0, random.drawSigned(2, 7)]);
      return createDescribedProblem({ parent: drawParent(random), a: 1, h, k });
    },
    (random) => createDescribedProblem(drawTransformed(random, 1, 6)),
    (random) => createGraphProblem(drawTransformed(random, 1, 4)),
    (random) => createDescribedProblem(drawTransformed(random, -random.drawInteger(2, 4), 5)),
    (random) => createGraphProblem(drawTransformed(random, random.drawMember([-3, -2, 2, 3]), 4)),
  ],

  statements,

  concepts: ['insideOrOutside', 'oppositeDirection', 'compression', 'fixedPoints', 'evenReflection', 'domainChange'],
};
