import { evaluateMath, getCurveFunction, solveEquation } from '../../oracle';

const BASE_PATTERN = /\(x\^2 [-+] \d*x\)|sqrt\(x\)|x\^\(1\/3\)|x\^2/;
const PROBE_DISTANCE = 1e-4;
const FAR_RIGHT = 100;

const findZeros = ({ math }) => ({ answer: 'f(x) = 0', definitions: math });

function solveQuadraticForm({ math: [equation] }) {
  return { answer: equation, definitions: [`u = ${equation.match(BASE_PATTERN)[0]}`] };
}

function solveDivision({ promptName, math, values: { divisor } }) {
  const [root] = solveEquation(`${divisor} = 0`);
  if (promptName === 'coefficient') return { answer: `${math[0].replaceAll('x', `(${root})`)} = 0`, unknowns: ['k'] };
  const remainder = `f(${root})`;
  return { answer: promptName === 'remainder' ? remainder : `(f(x) - ${remainder})/(${divisor})`, definitions: math };
}

/** Measures each marked zero's multiplicity on the drawn curve, then fixes the leading coefficient as the prompt says. */
function readPolynomialGraph({ promptName, values, figure }) {
  const getHeight = getCurveFunction(figure.curves[0]);
  const zeros = figure.points.filter(({ y }) => y === 0).map(({ x }) => x);
  const multiplicities = zeros.map((zero) =>
    Math.round(Math.log2(getHeight(zero + 2 * PROBE_DISTANCE) / getHeight(zero + PROBE_DISTANCE))),
  );
  const degree = multiplicities.reduce((sum, multiplicity) => sum + multiplicity);
  if (degree !== (values.degree ?? 3)) throw new Error(`The marked zeros give degree ${degree}, unlike the prompt`);
  const product = zeros.map((zero, index) => `(x - (${zero}))^${multiplicities[index]}`).join(' * ');

  function getLeadingCoefficient() {
    if (promptName === 'monic') return '1';
    if (promptName === 'unit') return String(Math.sign(getHeight(FAR_RIGHT)));
    const [x, y] = evaluateMath(values.point);
    return `${y}/(${evaluateMath(product, { x })})`;
  }

  const leading = getLeadingCoefficient();
  return { answer: 'f(x)', definitions: [`f(x) = (${leading}) * ${product}`], bindings: { a: leading } };
}

export default {
  'quadratic-form-equations': solveQuadraticForm,
  'synthetic-division': solveDivision,
  'polynomial-graphs': readPolynomialGraph,
  'rational-zeros': findZeros,
  'complex-zeros': (prompt) => ({ ...findZeros(prompt), isComplex: true }),
};
