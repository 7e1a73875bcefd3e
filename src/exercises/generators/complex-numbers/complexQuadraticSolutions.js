import { getDiscriminant, substituteIntoFormula } from '../../steps/quadratic';
import {
  createEquivalentStep,
  createFraction,
  createPrompt,
  createRange,
  formatAlternatives,
  formatMath,
  formatPolynomial,
  formatRadical,
  formatSolutionSet,
  formatSum,
  formatValue,
  getGcd,
  isPerfectSquare,
  splitRadicand,
} from '../../toolkit';
import { formatImaginary } from './complexArithmetic';
import statements from './complexQuadraticSolutionsStatements';

const MAX_RADICAND = 200;
const MAX_SIMPLIFIED_RADICAND = 15;

/** Returns the function that formats coefficient * sqrt(-radicand), given those two arguments. */
function getRootFormatter(makesMistake) {
  return makesMistake('complex-numbers:shared.mistakes.dropUnit') ? formatRadical : formatImaginary;
}

/** Lists the solutions center ± coefficient * formatRoot(1, radicand). */
function listSolutions({ center, coefficient, radicand, formatRoot }, makesMistake) {
  const signs = makesMistake('omitConjugate') ? [1] : [-1, 1];
  const solutions = signs.map((sign) => {
    const offset = createFraction(coefficient).mul(sign);
    const isRational = formatRoot === formatRadical && isPerfectSquare(radicand);
    return isRational ? offset.mul(Math.sqrt(radicand)).add(center) : formatSum([center, formatRoot(offset, radicand)]);
  });
  return {
    step: createEquivalentStep('listSolutions', formatAlternatives(solutions)),
    answer: formatSolutionSet(solutions),
  };
}

/** The equation is (x - center)^2 + root^2 = 0, with both terms multiplied by scale. */
function createSquareProblem({ center = 0, root, scale = 1 }) {
  const base = formatMath`x - ${center}`;
  const square = root ** 2;

  function solve(makesMistake) {
    const formatRoot = getRootFormatter(makesMistake);
    const keepsSquare = makesMistake('skipRoot', { square, root });
    const coefficient = keepsSquare ? square : root;
    const shift = center !== 0 && makesMistake('keepShiftSign', { base, center }) ? -center : center;
    const { step, answer } = listSolutions({ center: shift, coefficient, radicand: 1, formatRoot }, makesMistake);
    const steps = [
      createEquivalentStep('isolateSquare', formatMath`${scale}${base}^2 = ${-scale * square}`, {
        constant: scale * square,
      }),
      scale > 1 && createEquivalentStep('divide', formatMath`${base}^2 = ${-square}`, { scale }),
      createEquivalentStep('takeRoots', `${base} = ±sqrt(-${square})`),
      createEquivalentStep('rewriteRoot', `${base} = ±${formatRoot(coefficient, 1)}`),
      center !== 0 &&
        createEquivalentStep('isolateVariable', `x = ${shift} ± ${formatRoot(coefficient, 1)}`, {
          constant: Math.abs(center),
          context: center > 0 ? 'add' : 'subtract',
        }),
      step,
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('solve', formatMath`${scale}${base}^2 + ${scale * square} = 0`), solve };
}

function solveWithFormula(coefficients, makesMistake) {
  const { steps: formulaSteps, formula } = substituteIntoFormula(coefficients, makesMistake);
  const { offset, discriminant, denominator } = formula;
  if (discriminant >= 0) return null;
  const { outside, inside } = splitRadicand(-discriminant);
  const formatRoot = getRootFormatter(makesMistake);
  const values = { denominator };
  const center = createFraction(offset, makesMistake('divideImaginaryOnly', values) ? 1 : denominator);
  const coefficient = createFraction(outside, makesMistake('divideRealOnly', values) ? 1 : denominator);
  const { step, answer } = listSolutions({ center, coefficient, radicand: inside, formatRoot }, makesMistake);
  const steps = [
    formulaSteps,
    createEquivalentStep('rewriteRoot', formatMath`x = (${offset} ± ${formatRoot(outside, inside)})/${denominator}`),
    createEquivalentStep('divideTerms', `x = ${formatValue(center)} ± ${formatRoot(coefficient, inside)}`, values),
    step,
  ];
  return { steps, answer };
}

function createFormulaProblem(coefficients) {
  return {
    prompt: createPrompt('solve', `${formatPolynomial(coefficients)} = 0`),
    solve: (makesMistake) => solveWithFormula(coefficients, makesMistake),
  };
}

/** The solutions are (real ± imaginary * i) / denominator, with at least one part that is not an integer. */
function drawFractionProblem(random) {
  const [real, imaginary, denominator] = [random.drawSigned(1, 5), random.drawInteger(1, 5), random.drawInteger(2, 3)];
  const coefficients = [denominator ** 2, -2 * real * denominator, real ** 2 + imaginary ** 2];
  const divisor = getGcd(...coefficients);
  const reduced = coefficients.map((coefficient) => coefficient / divisor);
  return reduced[0] === 1 || getDiscriminant(reduced) < -MAX_RADICAND ? null : createFormulaProblem(reduced);
}

/** Whether coefficients are coprime and their solutions are complex with a radical that is workable by hand. */
function hasSmallRadical(coefficients) {
  const radicand = -getDiscriminant(coefficients);
  if (radicand <= 0 || radicand > MAX_RADICAND || getGcd(...coefficients) > 1) return false;
  const { inside } = splitRadicand(radicand);
  return inside > 1 && inside <= MAX_SIMPLIFIED_RADICAND;
}

/** The equation is ax(x + shift) = -c, and its solutions have a radical. */
function drawUnexpandedProblem(random) {
  const [a, shift] = [random.drawInteger(2, 5), random.drawSigned(1, 4)];
  const constants = createRange(1, 25).filter((constant) => hasSmallRadical([a, a * shift, constant]));
  if (constants.length === 0) return null;
  const c = random.drawMember(constants);

  function solve(makesMistake) {
    const b = makesMistake('distributeOnce', { a, term: formatMath`${a * shift}x` }) ? shift : a * shift;
    const solution = solveWithFormula([a, b, c], makesMistake);
    const steps = [
      createEquivalentStep('expand', formatMath`${a}x^2 + ${b}x = ${-c}`, { a }),
      createEquivalentStep('moveConstant', `${formatPolynomial([a, b, c])} = 0`, { c }),
    ];
    return solution && { steps: [steps, solution.steps], answer: solution.answer };
  }

  return { prompt: createPrompt('solve', formatMath`${a}x(x + ${shift}) = ${-c}`), solve };
}

export default {
  variables: ['x'],
  keys: ['i'],

  problems: [
    (random) => {
      const scale = random.drawMember([1, 1, 2, 3, 4, 5]);
      return createSquareProblem({ scale, root: random.drawInteger(2, scale === 1 ? 15 : 7) });
    },
    (random) => createSquareProblem({ center: random.drawSigned(1, 9), root: random.drawInteger(2, 12) }),
    (random) => {
      const [real, imaginary] = [random.drawSigned(1, 9), random.drawInteger(1, 8)];
      return createFormulaProblem([1, -2 * real, real ** 2 + imaginary ** 2]);
    },
    drawFractionProblem,
    drawUnexpandedProblem,
  ],

  statements,

  concepts: ['negativeDiscriminant', 'graph', 'conjugatePair', 'realPart', 'mixedSolutions', 'noRealSolution'],
};
