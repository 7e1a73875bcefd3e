import {
  chooseListedIntervals,
  createIntervalConclusion,
  formatInequalities,
  formatValueList,
  getBoundaries,
  getIntervalSigns,
  selectIntervals,
} from '../../steps/signChart';
import {
  createEquivalentStep,
  createFactStep,
  createMessage,
  createPrompt,
  createRay,
  intersectIntervals,
  isLessThan,
  isStrict,
  reverseSymbol,
  sortAscending,
} from '../../toolkit';
import {
  createComparisonGraph,
  drawCrossingCubic,
  drawParabola,
  drawParabolaAndLine,
  drawTouchingCubic,
  getLineHeight,
  getVertex,
  hasSlantedLine,
  isParabolaAgainstLevel,
} from './comparisonGraphs';
import { createRootFactor, drawSymbol } from './factoredInequality';
import statements from './inequalitiesFromGraphsStatements';

const getSide = (symbol) => (isLessThan(symbol) ? 'below' : 'above');
const formatRightSide = (comparison) => (hasSlantedLine(comparison) ? 'g(x)' : String(comparison.intercept));

/** Returns the message that names what the graph of f is compared with. */
function describeLine(comparison) {
  if (hasSlantedLine(comparison)) return createMessage('lines.graphOfG');
  const { intercept } = comparison;
  return intercept === 0 ? createMessage('lines.axis') : createMessage('lines.level', { intercept });
}

/** Returns the intervals of a misreading that ignores the common points, or null if none is made. */
function misreadGraph(comparison, symbol, makesMistake) {
  const { scale, intercept } = comparison;
  if (hasSlantedLine(comparison)) return null;
  const context = getSide(symbol);
  if (!isParabolaAgainstLevel(comparison)) {
    return makesMistake('readSignOfX', { context }) ? [createRay(symbol, 0)] : null;
  }
  const [vertexX, vertexY] = getVertex(comparison).map(Math.round);
  const opensUp = Number(scale) > 0;
  if (makesMistake('answerWithOutputs')) {
    return intersectIntervals([createRay(opensUp ? '>=' : '<=', vertexY)], [createRay(symbol, intercept)]);
  }
  if (!makesMistake('readDirection', { line: describeLine(comparison), context })) return null;
  return [createRay(opensUp ? symbol : reverseSymbol(symbol), vertexX)];
}

/** Returns, for each interval between boundaries, whether f is on side, 'above' or 'below', of its line. */
function selectSides(comparison, boundaries, side, makesMistake) {
  const touchPoint = boundaries.find((boundary) => !boundary.changesSign);
  const crosses = touchPoint && makesMistake('crossAtTouchPoint', { value: touchPoint.value });
  const crossings = crosses ? boundaries.map(() => ({ changesSign: true })) : boundaries;
  const signs = getIntervalSigns(crossings, Math.sign(Number(comparison.scale)));
  return signs.map((sign) => sign === (side === 'below' ? -1 : 1));
}

/** Returns graph with the parts of f over intervals in color and the rest in grey. */
function highlightIntervals(graph, intervals) {
  const [curve, ...lines] = graph.curves;
  const parts = intervals
    .filter(({ from, to }) => Number(from) < Number(to))
    .map(({ from, to }) => ({
      shape: 'function',
      expression: curve.expression,
      from: from === -Infinity ? undefined : Number(from),
      to: to === Infinity ? undefined : Number(to),
    }));
  const curves = [{ ...curve, style: 'reference' }, ...lines, ...parts];
  return { ...graph, description: createMessage('figures:graph'), curves };
}

function createProblem(comparison, symbol) {
  const figure = createComparisonGraph(comparison);
  const rightSide = formatRightSide(comparison);
  const line = describeLine(comparison);
  const strictness = isStrict(symbol) ? 'strict' : 'inclusive';
  const hasTouchPoint = new Set(comparison.roots).size < comparison.roots.length;

  function solve(makesMistake) {
    const readsHeights = hasSlantedLine(comparison) && makesMistake('readHeights');
    const roots = comparison.roots.map((x) => (readsHeights ? getLineHeight(comparison, x) : x));
    const boundaries = getBoundaries(sortAscending(roots).map((root) => createRootFactor(root)));
    const misreading = misreadGraph(comparison, symbol, makesMistake);
    const swapsSides = makesMistake('swapSides', { line, context: getSide(symbol) });
    const side = getSide(swapsSides ? reverseSymbol(symbol) : symbol);
    const selected = selectSides(comparison, boundaries, side, makesMistake);
    const parts = misreading ?? selectIntervals(boundaries, selected, () => !isStrict(symbol));
    const intervals = parts.length > 1 && makesMistake('omitInterval', { line }) ? parts.slice(1) : parts;
    const togglesEndpoints = !misreading && makesMistake('toggleEndpoints', { symbol, line, context: strictness });
    const finalIntervals = togglesEndpoints
      ? selectIntervals(boundaries, selected, () => isStrict(symbol))
      : chooseListedIntervals(intervals, makesMistake);
    const excludesEndpoints = isStrict(symbol) !== togglesEndpoints;
    const conclusion = createIntervalConclusion(finalIntervals, excludesEndpoints ? 'strictGraph' : 'inclusiveGraph');
    const inputs = formatValueList(boundaries.map(({ value }) => value));
    const steps = [
      createFactStep('findCommonPoints', `f(x) = ${rightSide} => ${inputs}`, { line }),
      createEquivalentStep(
        'readSide',
        formatInequalities(intervals),
        { line, context: isStrict(symbol) ? side : `${side}OrOn` },
        { figure: highlightIntervals(figure, intervals) },
      ),
      conclusion,
    ];
    return { steps, answer: conclusion.math };
  }

  const context = hasTouchPoint ? 'isolated' : undefined;
  return { prompt: createPrompt('solve', `f(x) ${symbol} ${rightSide}`, { context }), figure, solve };
}

export default {
  variables: ['x'],

  problems: [
    (random) => createProblem(drawParabola(random), drawSymbol(random)),
    (random) => createProblem(drawParabola(random, random.drawSigned(1, 4)), drawSymbol(random)),
    (random) => createProblem(drawCrossingCubic(random), drawSymbol(random)),
    (random) => createProblem(drawTouchingCubic(random), drawSymbol(random)),
    (random) => createProblem(drawParabolaAndLine(random), drawSymbol(random)),
  ],

  statements,

  concepts: ['meaning', 'whichAxis', 'twoGraphs', 'negativeAndRising', 'touchPoint', 'entirelyAbove'],
};
