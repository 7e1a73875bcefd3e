import { createFunction, createInverse, evaluateMath, getCurveFunction, getDomainStatement } from '../../oracle';
import { readPrompt } from './readPrompt';

const SCAN_LIMIT = 20;
const SCAN_STEP = 0.25;

const getFormula = (definition) => definition.split(' = ')[1];

/** Returns the function that the curves of figure draw, without its open points. */
function readDrawnFunction({ curves, points }) {
  const branches = curves.map(getCurveFunction);
  const isOpen = (x, y) => points.some((point) => point.isOpen && point.x === x && point.y === y);
  return (x) => branches.map((branch) => branch(x)).find((y) => !Number.isNaN(y) && !isOpen(x, y)) ?? NaN;
}

function solvePiecewise({ promptName, math, values, figure }) {
  if (promptName === 'findInput') return { answer: `f(x) = ${values.output}`, definitions: math };
  return { answer: values.expression, definitions: math, bindings: figure && { f: readDrawnFunction(figure) } };
}

/** Scans f for the inputs where its direction changes. */
function findTurningInputs(f) {
  const inputs = [];
  for (let x = -SCAN_LIMIT; x <= SCAN_LIMIT; x += SCAN_STEP) {
    if ((f(x) - f(x - SCAN_STEP)) * (f(x + SCAN_STEP) - f(x)) < 0) inputs.push(x);
  }
  return inputs;
}

function solveMonotonicity({ math, values, figure }) {
  const f = figure ? getCurveFunction(figure.curves[0]) : createFunction(getFormula(math[0]));
  const turningInputs = findTurningInputs(f);
  const edges = [-SCAN_LIMIT, ...turningInputs, SCAN_LIMIT];
  const conditions = edges.slice(1).flatMap((to, index) => {
    const from = edges[index];
    if (f(to) > f(from) !== (values.context === 'increasing')) return [];
    return `${from === -SCAN_LIMIT ? '' : `${from} < `}x${to === SCAN_LIMIT ? '' : ` < ${to}`}`;
  });
  const bindings = {
    ...Object.fromEntries(turningInputs.map((x, index) => [`x_${index + 1}`, x])),
    h: turningInputs[0],
    a: (f(1) + f(-1)) / 2 - f(0),
    b: (f(1) - f(-1)) / 2,
  };
  return { answer: conditions.join(' or '), bindings };
}

function solveRateOfChange(prompt) {
  if (prompt.promptName === 'simplifyQuotient') return readPrompt(prompt);
  const [start, end] = evaluateMath(prompt.values.interval.replace('[', '(').replace(']', ')'));
  return { answer: `(f(${end}) - f(${start}))/((${end}) - (${start}))`, definitions: prompt.math };
}

function solveInverse({ math, values: { domain } }) {
  const answer = createInverse(getFormula(math[0]), { domain });
  return { answer, definitions: math, givens: ['x = f(y)'], domain: domain && `y ∈ ${domain}` };
}

export default {
  'piecewise-functions': solvePiecewise,
  'increasing-decreasing-intervals': solveMonotonicity,
  'average-rate-of-change': solveRateOfChange,
  'composite-function-domains': ({ math }) => ({ answer: getDomainStatement('f(g(x))'), definitions: math }),
  'advanced-inverses': solveInverse,
};
