import { createIntervalStatement, formatMath } from '../../toolkit';
import {
  createComparisonGraph,
  drawCrossingCubic,
  drawParabola,
  drawParabolaAndLine,
  drawTouchingCubic,
  formatCurve,
  getVertex,
} from './comparisonGraphs';

/** Returns the statement that makes claim about the graph of comparison. */
function createGraphStatement(comparison, claim, values) {
  const { slope, intercept } = comparison;
  const definitions = [`f(x) = ${formatCurve(comparison)}`, formatMath`g(x) = ${slope}x + ${intercept}`];
  return { figure: createComparisonGraph(comparison), values, claim: [...definitions, claim] };
}

/** Returns the strict symbol of f against its line to the right of the last root, or the reverse if not isLastSide. */
const getSymbol = ({ scale }, isLastSide) => (Number(scale) > 0 === isLastSide ? '>' : '<');

function createSetStatement(comparison, inequality, set, values) {
  const statement = createIntervalStatement(inequality, set, values);
  return createGraphStatement(comparison, statement.claim, statement.values);
}

export default {
  betweenZeros(random, isTrue) {
    const parabola = drawParabola(random);
    const [first, second] = parabola.roots;
    const inequality = `f(x) ${getSymbol(parabola, !isTrue)} 0`;
    const fact = `f(x) ${getSymbol(parabola, false)} 0`;
    return createSetStatement(parabola, inequality, `(${first}, ${second})`, { first, second, fact });
  },
  zeroAsSolution(random, isTrue) {
    const cubic = drawCrossingCubic(random);
    const candidate = random.drawMember(cubic.roots);
    const symbol = random.drawMember(isTrue ? ['<=', '>='] : ['<', '>']);
    return createGraphStatement(cubic, `f(${candidate}) ${symbol} 0`, { candidate, inequality: `f(x) ${symbol} 0` });
  },
  decreasing(random, isTrue) {
    const parabola = drawParabola(random);
    if (Number(parabola.scale) < 0) return null;
    const [first, second] = parabola.roots;
    const [vertexX] = getVertex(parabola);
    const set = isTrue ? `(${first}, ${second})` : `(-inf, ${vertexX})`;
    return createSetStatement(parabola, 'f(x) < 0', set, { first, second, vertexX });
  },
  inputsOrOutputs(random, isTrue) {
    const parabola = drawParabola(random);
    const [first, second] = parabola.roots;
    const height = Math.round(getVertex(parabola)[1]);
    if (height < 0 || (first === 0 && second === height)) return null;
    const set = isTrue ? `[${first}, ${second}]` : `[0, ${height}]`;
    return createSetStatement(parabola, 'f(x) >= 0', set, { first, second });
  },
  touchPoint(random, isTrue) {
    const cubic = drawTouchingCubic(random);
    const touch = cubic.roots[1];
    const crossing = cubic.roots.find((root) => root !== touch);
    const value = isTrue ? crossing : touch;
    return createGraphStatement(cubic, `f(${value - 1}) * f(${value + 1}) < 0`, { value, touch, crossing });
  },
  higherGraph(random, isTrue) {
    const comparison = drawParabolaAndLine(random);
    const x = comparison.roots[0] + random.drawInteger(1, 2);
    const formatComparison = (isLastSide) => `f(${x}) ${getSymbol(comparison, isLastSide)} g(${x})`;
    const inequality = formatComparison(!isTrue);
    return createGraphStatement(comparison, inequality, { inequality, x, fact: formatComparison(false) });
  },
  unboundedInterval(random, isTrue) {
    const cubic = drawCrossingCubic(random);
    const last = cubic.roots[2];
    const inequality = `f(x) ${getSymbol(cubic, isTrue)} 0`;
    const fact = `f(x) ${getSymbol(cubic, true)} 0`;
    return createGraphStatement(cubic, `x > ${last} => ${inequality}`, { inequality, last, fact });
  },
  beyondVertex(random, isTrue) {
    const parabola = drawParabola(random);
    const [x, height] = getVertex(parabola).map(Math.round);
    const inequality = `f(x) ${getSymbol(parabola, false)}${isTrue ? '' : '='} ${height}`;
    const statement = createSetStatement(parabola, inequality, '{}', { height });
    return { ...statement, figure: { ...statement.figure, points: [{ x, y: height }] } };
  },
};
