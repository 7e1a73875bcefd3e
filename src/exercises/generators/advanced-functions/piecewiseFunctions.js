import { evaluateRule, formatRule } from '../../steps/substitution';
import {
  createConclusionStep,
  createEqualStep,
  createEquivalentStep,
  createFactStep,
  createGridGraph,
  createImpliedStep,
  createMessage,
  createPrompt,
  evaluatePolynomial,
  formatAlternatives,
  formatGridPoints,
  formatMath,
  formatOperand,
  formatPoint,
  formatValue,
  makeNoMistake,
  markGridPoints,
  sortAscending,
} from '../../toolkit';
import {
  createPieces,
  drawLinearPieces,
  evaluatePieces,
  formatCondition,
  formatPiecewise,
  selectPieces,
} from './pieces';
import statements from './piecewiseFunctionsStatements';

const MAX_COORDINATE = 6;

const createValueSolution = (steps, value) => ({ steps, answer: formatValue(value) });
const createSubstitutionStep = (input, expression) => createFactStep('substitute', `f(${input}) = ${expression}`);
const createNestingStep = (input, expression) => createFactStep('nestOutput', `f(f(${input})) = ${expression}`);

/** Tests input against the condition of testedPiece, and then evaluates rule there. */
function evaluatePiece({ testedPiece, rule, input }, makesMistake) {
  const { lines, result } = evaluateRule(rule, [input], makesMistake);
  const stages = ['square', 'multiply', 'combine'].filter((stage) => lines[stage] !== lines.substitute);
  const steps = [
    createFactStep('testCondition', formatCondition(testedPiece, input)),
    createSubstitutionStep(input, lines.substitute),
    stages.map((stage) => createEqualStep(`substitution:steps.${stage}`, lines[stage], { context: 'number' })),
  ];
  return createValueSolution(steps, result[0]);
}

function createEvaluationProblem(pieces, input) {
  const [piece, otherPiece] = selectPieces(pieces, input);
  const values = { input, condition: formatCondition(piece) };

  function addPieces() {
    const evaluations = pieces.map(({ rule }) => evaluateRule(rule, [input], makeNoMistake));
    const [first, second] = evaluations.map(({ result }) => result[0]);
    const steps = [
      createFactStep('testCondition', formatCondition(piece, input)),
      createSubstitutionStep(input, evaluations.map(({ lines }) => `(${lines.substitute})`).join(' + ')),
      createEqualStep('substitution:steps.combine', formatValue(first + second), { context: 'number' }),
    ];
    return createValueSolution(steps, first + second);
  }

  function solve(makesMistake) {
    if (makesMistake('addPieces', values)) return addPieces();
    const isBoundary = input === piece.boundary;
    const usesOtherPiece = makesMistake(isBoundary ? 'misplaceBoundary' : 'useOtherPiece', values);
    const testedPiece = usesOtherPiece && isBoundary ? otherPiece : piece;
    return evaluatePiece({ testedPiece, rule: usesOtherPiece ? otherPiece.rule : piece.rule, input }, makesMistake);
  }

  const expression = `f(${input})`;
  return {
    prompt: createPrompt('findValue', formatPiecewise(pieces), { expression }),
    answerPrefix: expression,
    solve,
  };
}

/** Returns the graph of two linear pieces as rays, with the points at inputs marked. */
function createJumpGraph(pieces, inputs) {
  const [{ boundary }] = pieces;
  const [closedEnd, openEnd] = selectPieces(pieces, boundary).map(({ rule }) => [
    boundary,
    evaluatePolynomial(rule, boundary),
  ]);
  const points = sortAscending([...new Set(inputs)]).map((x) => [x, evaluatePieces(pieces, x)]);
  if (points.flat().some((coordinate) => Math.abs(coordinate) > MAX_COORDINATE)) return null;
  const createRayCurve = ({ rule }, from, to) => ({
    shape: 'polyline',
    points: [from, to].map((x) => [x, evaluatePolynomial(rule, x)]),
    extendsLeft: to === boundary,
    extendsRight: from === boundary,
  });
  return createGridGraph({
    description: createMessage('figures.jump', {
      closedEnd: formatPoint(...closedEnd),
      openEnd: formatPoint(...openEnd),
      points: formatGridPoints(points),
    }),
    curves: [createRayCurve(pieces[0], boundary - 1, boundary), createRayCurve(pieces[1], boundary, boundary + 1)],
    points: [...markGridPoints([closedEnd, ...points]), ...markGridPoints([openEnd], { isOpen: true })],
  });
}

/** Asks for f(f(boundary)) on a graph whose jump is at boundary. */
function drawGraphProblem(random) {
  const boundary = random.drawInteger(-2, 2);
  const heights = random.drawDistinct(2, -4, 4, [boundary]);
  const rules = heights.map((height) => {
    const slope = random.drawSign();
    return [slope, height - slope * boundary];
  });
  const pieces = createPieces(rules, boundary, random.drawBoolean());
  const figure = createJumpGraph(pieces, [...heights, boundary - 2, boundary + 2]);
  if (!figure || Math.abs(heights[0] - heights[1]) < 2) return null;
  // Reading the open dot must not lead to the correct answer.
  if (evaluatePieces(pieces, heights[0]) === evaluatePieces(pieces, heights[1])) return null;

  function solve(makesMistake) {
    const [closedPiece, openPiece] = selectPieces(pieces, boundary);
    const inner = evaluatePolynomial(
      (makesMistake('readOpenDot', { boundary }) ? openPiece : closedPiece).rule,
      boundary,
    );
    const innerStep = createFactStep('readInner', `f(${boundary}) = ${inner}`, { boundary });
    if (makesMistake('multiplyOutputs', { inner })) {
      const product = `${inner} * ${formatOperand(inner)}`;
      const steps = [
        innerStep,
        createNestingStep(boundary, product),
        createEqualStep('readOuter', formatValue(inner ** 2)),
      ];
      return createValueSolution(steps, inner ** 2);
    }
    const outer = makesMistake('stopAtInner', { inner }) ? inner : evaluatePieces(pieces, inner);
    const steps = [
      innerStep,
      createNestingStep(boundary, `f(${inner})`),
      createEqualStep('readOuter', formatValue(outer)),
    ];
    return createValueSolution(steps, outer);
  }

  return { prompt: createPrompt('readGraph', [], { expression: `f(f(${boundary}))` }), figure, solve };
}

/** Asks for f(f(input)), where the two evaluations use different pieces. */
function createNestedProblem(pieces, input) {
  const [firstPiece, secondPiece] = selectPieces(pieces, input);
  const { lines, result } = evaluateRule(firstPiece.rule, [input], makeNoMistake);
  const [inner] = result;
  if (selectPieces(pieces, inner)[0] !== secondPiece || Math.abs(inner) > 12 || inner === 0) return null;

  function solve(makesMistake) {
    const innerStep = createFactStep('evaluateInner', `f(${input}) = ${lines.substitute} = ${inner}`, {
      input,
      condition: formatCondition(firstPiece),
    });
    if (makesMistake('stopAtInner', { inner })) return createValueSolution([innerStep], inner);
    const reusesPiece = makesMistake('reusePiece', { inner, condition: formatCondition(secondPiece) });
    const { rule } = reusesPiece ? firstPiece : secondPiece;
    const { steps, answer } = evaluatePiece({ testedPiece: secondPiece, rule, input: inner }, makesMistake);
    return { steps: [innerStep, createNestingStep(input, `f(${inner})`), steps], answer };
  }

  return { prompt: createPrompt('findValue', formatPiecewise(pieces), { expression: `f(f(${input}))` }), solve };
}

/** Asks for the x with f(x) = output. Of the three candidates, only one root of the square lies in its own piece. */
function drawEquationProblem(random) {
  const side = random.drawSign();
  const [root, linearRoot] = random.drawDistinct(2, 3, 6).map((distance) => side * distance);
  const squareRule = [1, 0, -random.drawInteger(0, 20)];
  const output = evaluatePolynomial(squareRule, root);
  const slope = random.drawSigned(1, 3);
  const linearRule = [slope, output - slope * linearRoot];
  const rules = side < 0 ? [squareRule, linearRule] : [linearRule, squareRule];
  const pieces = createPieces(rules, random.drawInteger(-2, 2), random.drawBoolean());
  const [squareCondition, linearCondition] = selectPieces(pieces, root).map((piece) => formatCondition(piece));

  function chooseCandidate(squareRoot, makesMistake) {
    if (makesMistake('keepOutsideRoot', { candidate: -squareRoot, condition: squareCondition })) return -squareRoot;
    return makesMistake('keepOutsideLinear', { candidate: linearRoot, condition: linearCondition })
      ? linearRoot
      : squareRoot;
  }

  function solve(makesMistake) {
    const square = root ** 2;
    const squareRoot = makesMistake('omitSquareRoot', { square, root: Math.abs(root) }) ? side * square : root;
    const solution = chooseCandidate(squareRoot, makesMistake);
    const steps = [
      createImpliedStep(
        'equatePieces',
        `${formatRule(squareRule)} = ${output} or ${formatRule(linearRule)} = ${output}`,
        { output },
      ),
      createEquivalentStep('isolateTerms', formatMath`x^2 = ${square} or ${slope}x = ${slope * linearRoot}`),
      createEquivalentStep('listCandidates', `${formatAlternatives([-squareRoot, squareRoot])} or x = ${linearRoot}`),
      createConclusionStep('keepCandidate', `x = ${solution}`, { squareCondition, linearCondition }),
    ];
    return createValueSolution(steps, solution);
  }

  return { prompt: createPrompt('findInput', formatPiecewise(pieces), { output }), answerPrefix: 'x', solve };
}

function drawQuadraticPieceProblem(random) {
  const boundary = random.drawInteger(-5, -2);
  const rules = random.shuffle([
    [1, 0, random.drawSigned(1, 9)],
    [-random.drawInteger(2, 5), random.drawInteger(1, 9)],
  ]);
  const input = random.drawBoolean(0.6) ? boundary : random.drawExcluding(-7, -1, [boundary]);
  return createEvaluationProblem(createPieces(rules, boundary, random.drawBoolean()), input);
}

function drawNestedProblem(random) {
  const rules = random.drawDistinct(2, 2, 4).map((size) => [-size, random.drawSigned(1, 7)]);
  return createNestedProblem(
    createPieces(rules, random.drawInteger(-2, 2), random.drawBoolean()),
    random.drawSigned(1, 4),
  );
}

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const [boundary, input] = random.drawDistinct(2, 2, 8);
      return createEvaluationProblem(drawLinearPieces(random, boundary), input);
    },
    drawQuadraticPieceProblem,
    drawGraphProblem,
    drawNestedProblem,
    drawEquationProblem,
  ],

  statements,

  concepts: ['choosePiece', 'openDot', 'overlap', 'context', 'checkCandidates'],
};
