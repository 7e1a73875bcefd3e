import {
  createEqualStep,
  createPrompt,
  formatComplex,
  formatMath,
  formatRadical,
  formatSum,
  formatValue,
  getSum,
} from '../../toolkit';
import { formatImaginary } from './complexArithmetic';
import statements from './imaginaryUnitStatements';

const POWER_CYCLE = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

/** Returns the factor that stands for sqrt(-1): i when correct, else the real number that replaces it. */
function getUnitFactor(makesMistake) {
  if (makesMistake('negateRoot')) return -1;
  return makesMistake('complex-numbers:shared.mistakes.dropUnit') ? 1 : 'i';
}

/** The expression is coefficient * sqrt(-(outside^2 * inside)). */
function createRootProblem({ coefficient, outside, inside }) {
  const square = outside ** 2;
  const radicand = square * inside;

  function solve(makesMistake) {
    const unit = getUnitFactor(makesMistake);
    const isImaginary = unit === 'i';
    const formatLine = (factor) =>
      isImaginary ? formatMath`${coefficient}${factor}i` : formatMath`${unit * coefficient}${factor}`;
    const keepsSquare = makesMistake('complex-numbers:shared.mistakes.keepSquare', { square, root: outside });
    const multiplier = coefficient * (keepsSquare ? square : outside);
    const answer = isImaginary ? formatImaginary(multiplier, inside) : formatRadical(unit * multiplier, inside);
    const steps = [
      createEqualStep('splitRoot', formatMath`${coefficient}sqrt(${radicand})sqrt(-1)`, { radicand }),
      createEqualStep('replaceRoot', formatLine(formatMath`sqrt(${radicand})`)),
      inside > 1 &&
        createEqualStep('findSquare', formatLine(formatMath`sqrt(${square} * ${inside})`), { square, radicand }),
      createEqualStep('takeRoot', answer, {
        square,
        root: outside,
        ...(Math.abs(coefficient) > 1 && { context: 'scaled', coefficient }),
      }),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('simplify', formatMath`${coefficient}sqrt(${-radicand})`), solve };
}

/** Formats constant plus one term per power, whose factor after the coefficient is formatFactor(power). */
function formatPowerSum(constant, powers, formatFactor) {
  return formatSum([constant, ...powers.map((power) => formatMath`${power.coefficient}${formatFactor(power)}`)]);
}

const formatUnitPower = ({ exponent }) => (exponent === 1 ? 'i' : `i^${exponent}`);
const getQuotient = (exponent) => Math.floor(exponent / 4);
const formatDivision = (exponent) =>
  formatMath`4 * ${formatValue(getQuotient(exponent))} + ${formatValue(exponent % 4)}`;

function reduceExponent(exponent, makesMistake) {
  const [quotient, remainder] = [getQuotient(exponent), exponent % 4];
  const values = { exponent, quotient, remainder, division: formatDivision(exponent) };
  return quotient % 4 !== remainder && makesMistake('useQuotient', values) ? quotient : remainder;
}

function evaluatePower(exponent, makesMistake) {
  const index = exponent % 4;
  if (index === 2 && makesMistake('complex-numbers:shared.mistakes.makeSquarePositive')) return POWER_CYCLE[0];
  if (index === 3 && makesMistake('makeCubePositive')) return POWER_CYCLE[1];
  if (index < 2 && makesMistake('negateFourthPower')) return POWER_CYCLE[index + 2];
  return POWER_CYCLE[makesMistake('shiftCycle') ? (index + 1) % 4 : index];
}

/** Simplifies constant plus the sum of coefficient * i^exponent over powers. */
function simplifyPowers(constant, powers, makesMistake) {
  const reducedPowers = powers.map((power) => ({ ...power, exponent: reduceExponent(power.exponent, makesMistake) }));
  const evaluatedPowers = reducedPowers.map((power) => ({
    ...power,
    value: evaluatePower(power.exponent, makesMistake),
  }));
  const [real, imaginary] = [0, 1].map((partIndex) =>
    getSum(evaluatedPowers.map(({ coefficient, value }) => coefficient * value[partIndex])),
  );
  const answer = formatComplex(constant + real, imaginary);
  const context = powers.length > 1 ? 'several' : undefined;
  const steps = [
    createEqualStep(
      'divideExponent',
      formatPowerSum(constant, powers, ({ exponent }) => `i^(${formatDivision(exponent)})`),
      { context },
    ),
    createEqualStep('removeCycles', formatPowerSum(constant, reducedPowers, formatUnitPower)),
    powers.length > 1 &&
      createEqualStep(
        'evaluatePowers',
        formatPowerSum(constant, evaluatedPowers, ({ value }) => `(${formatComplex(...value)})`),
      ),
    createEqualStep(powers.length > 1 ? 'collectParts' : 'evaluatePowers', answer),
  ];
  return { steps, answer };
}

function createPowerProblem(powers) {
  return {
    prompt: createPrompt('simplify', formatPowerSum(0, powers, formatUnitPower)),
    solve: (makesMistake) => simplifyPowers(0, powers, makesMistake),
  };
}

function drawPowerSumProblem(random) {
  const exponents = random.drawDistinct(2, 8, 60);
  if (exponents[0] % 4 === exponents[1] % 4) return null;
  const magnitudes = random.drawDistinct(2, 2, 9);
  return createPowerProblem(
    exponents.map((exponent, index) => ({ coefficient: random.drawSign() * magnitudes[index], exponent })),
  );
}

function drawRootProductProblem(random) {
  const inside = random.drawMember([2, 3, 5, 6]);
  const [first, second] = random.drawDistinct(2, 1, 4).map((outside) => outside ** 2 * inside);
  const root = Math.sqrt(first * second);
  if (root > 30) return null;
  const power = { coefficient: 1, exponent: 2 * random.drawInteger(4, 25) + 1 };
  const formatLine = (product) => formatMath`${product} + ${formatUnitPower(power)}`;

  function solve(makesMistake) {
    const multipliesFirst = makesMistake('multiplyRadicands');
    const isPositive = multipliesFirst || makesMistake('complex-numbers:shared.mistakes.makeSquarePositive');
    const constant = isPositive ? root : -root;
    const productSteps = multipliesFirst
      ? [createEqualStep('multiplyRoots', formatLine(`sqrt(${first * second})`))]
      : [
          createEqualStep('rewriteRoots', formatLine(`sqrt(${first})i * sqrt(${second})i`)),
          createEqualStep('multiplyRoots', formatLine(`sqrt(${first * second})i^2`)),
        ];
    const { steps, answer } = simplifyPowers(constant, [power], makesMistake);
    const evaluationStep = createEqualStep('evaluateProduct', formatLine(constant), { square: first * second, root });
    return { steps: [productSteps, evaluationStep, steps], answer };
  }

  return { prompt: createPrompt('simplify', formatLine(`sqrt(-${first})sqrt(-${second})`)), solve };
}

export default {
  variables: [],

  problems: [
    (random) => {
      const coefficient = random.drawMember([1, 1, 1, -1, 2, 3]);
      const outside = random.drawMember([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 15, 20, 30]);
      return createRootProblem({ coefficient, outside, inside: 1 });
    },
    (random) =>
      createRootProblem({
        coefficient: random.drawMember([1, 1, -1]),
        outside: random.drawInteger(2, 5),
        inside: random.drawMember([2, 3, 5, 6, 7, 10]),
      }),
    (random) => createPowerProblem([{ coefficient: 1, exponent: random.drawInteger(9, 130) }]),
    drawPowerSumProblem,
    drawRootProductProblem,
  ],

  statements,

  concepts: ['definition', 'noRealRoot', 'cycleLength', 'evenPower', 'productRule', 'realAsComplex'],
};
