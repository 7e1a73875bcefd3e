import { formatLinear, solveLinear } from '../../steps/linear';
import { isWorkableSolution } from '../../steps/multistepLinear';
import { createLinearTerms, createQuotient, createTerm } from '../../steps/terms';
import {
  createEquivalenceStatement,
  createFraction,
  createPrompt,
  formatMath,
  formatSolutionSet,
  getGcd,
  getLcm,
  isInteger,
} from '../../toolkit';
import { createEquationProblem } from './createEquationProblem';

const DENOMINATOR_PAIRS = [
  [2, 3],
  [2, 4],
  [2, 5],
  [3, 4],
  [3, 6],
  [4, 6],
  [2, 6],
];

const drawDenominators = (random) => random.shuffle(random.drawMember(DENOMINATOR_PAIRS));

/** (numerator/denominator)x = total */
function drawFractionCoefficient(random) {
  const [numerator, denominator] = [random.drawInteger(2, 5), random.drawInteger(3, 9)];
  if (getGcd(numerator, denominator) > 1) return null;
  const total = numerator * random.drawSigned(2, 7);
  const equation = { left: [createFraction(numerator, denominator), 0], right: [0, total], isDetailed: true };

  function solve(makesMistake) {
    const ignoresDenominator = makesMistake('ignoreDenominator', { numerator, denominator });
    const ignoresNumerator = makesMistake('ignoreNumerator', { numerator, denominator });
    const coefficient = createFraction(ignoresNumerator ? 1 : numerator, ignoresDenominator ? 1 : denominator);
    const { steps, value } = solveLinear({ ...equation, left: [coefficient, 0] }, makesMistake);
    return isWorkableSolution(value) ? { steps, answer: formatSolutionSet([value]) } : null;
  }

  return { prompt: createPrompt('solve', formatLinear(equation)), solve };
}

/** x/first ± x/second = total */
function drawUnitFractions(random) {
  const [first, second] = drawDenominators(random);
  const coefficients = [createFraction(1, first), createFraction(random.drawSign(), second)];
  const solution = getLcm(first, second) * random.drawSigned(1, 4);
  return createEquationProblem({
    left: coefficients.map((coefficient) => createTerm(coefficient, 'x')),
    right: [createTerm(coefficients[0].add(coefficients[1]).mul(solution))],
  });
}

/** ax + b = cx + d, in which a is a multiple of 1/scale and c is a multiple of 1/10. */
function drawDecimals(random, scale) {
  const scaledA = scale === 10 ? random.drawInteger(1, 9) : 5 + 10 * random.drawInteger(0, 7);
  const scaledC = (random.drawInteger(1, 8) * scale) / 10;
  const scaledB = (random.drawSigned(2, 25) * scale) / 10;
  const scaledD = (scaledA - scaledC) * random.drawSigned(2, 9) + scaledB;
  if (scaledA === scaledC || scaledD === 0) return null;
  return createEquationProblem({
    left: createLinearTerms(scaledA / scale, scaledB / scale),
    right: createLinearTerms(scaledC / scale, scaledD / scale),
  });
}

/** ax + b = cx + d, in which a and d are fractions. */
function drawFractionsOnBothSides(random) {
  const [first, second] = drawDenominators(random);
  const a = createFraction(random.drawMember([1, first - 1]), first);
  const c = createFraction(random.drawSign(), second);
  const b = random.drawSigned(1, 4);
  const d = a.sub(c).mul(random.drawSigned(1, 9)).add(b);
  if (a.equals(c) || isInteger(d) || d.abs().gt(4)) return null;
  return createEquationProblem({ left: createLinearTerms(a, b), right: createLinearTerms(c, d) });
}

/** (x + firstShift)/first - (x + secondShift)/second = total */
function drawQuotients(random) {
  const [first, second] = drawDenominators(random);
  const [firstShift, secondShift] = random.drawDistinct(2, -7, 7, [0]);
  const total = random.drawSigned(1, 3);
  const solution = createFraction(total * first * second - second * firstShift + first * secondShift, second - first);
  if (!isInteger(solution) || solution.abs().gt(40)) return null;
  return createEquationProblem({
    left: [
      createQuotient(createLinearTerms(1, firstShift), first),
      createQuotient(createLinearTerms(1, secondShift), -second),
    ],
    right: [createTerm(total)],
  });
}

export default {
  variables: ['x'],

  problems: [
    drawFractionCoefficient,
    drawUnitFractions,
    (random) => drawDecimals(random, 10),
    (random) => (random.drawBoolean(0.35) ? drawDecimals(random, 100) : drawFractionsOnBothSides(random)),
    drawQuotients,
  ],

  statements: {
    reciprocal(random, isTrue) {
      const [numerator, denominator] = random.shuffle([2, 3, 5, 7]);
      const total = random.drawInteger(4, 20);
      const [coefficient, reciprocal] = [`${numerator}/${denominator}`, `${denominator}/${numerator}`];
      const result = `x = (${isTrue ? reciprocal : coefficient}) * ${total}`;
      return createEquivalenceStatement(`(${coefficient})x = ${total}`, result, { coefficient, reciprocal });
    },
    wholeTerm(random, isTrue) {
      const [denominator, constant, total] = random.drawDistinct(3, 2, 9);
      const product = denominator * constant;
      const result = formatMath`x + ${isTrue ? product : constant} = ${denominator * total}`;
      const given = formatMath`x/${denominator} + ${constant} = ${total}`;
      return createEquivalenceStatement(given, result, { denominator, constant, product });
    },
    minusBeforeFraction(random, isTrue) {
      const [denominator, shift, total] = random.drawDistinct(3, 2, 7);
      const result = formatMath`${denominator}x - x + ${isTrue ? -shift : shift} = ${denominator * total}`;
      const given = formatMath`x - (x + ${shift})/${denominator} = ${total}`;
      return createEquivalenceStatement(given, result, { denominator, shift });
    },
    decimalScale(random, isTrue) {
      const [tenths, hundredths] = [random.drawInteger(2, 9), 5 + 10 * random.drawInteger(1, 9)];
      const [coefficient, product] = [tenths / 10, tenths * 10];
      const result = formatMath`${isTrue ? product : tenths}x = ${hundredths}`;
      const given = formatMath`${coefficient}x = ${hundredths / 100}`;
      return createEquivalenceStatement(given, result, { coefficient, product });
    },
    commonDenominator(random, isTrue) {
      const [first, second] = drawDenominators(random);
      const multiple = getLcm(first, second);
      const equation = formatMath`x/${first} + 1/${second} = ${random.drawInteger(2, 9)}`;
      const multiplier = isTrue ? multiple : first + second;
      const claim = `${(multiplier % first) + (multiplier % second)} = 0`;
      return { values: { equation, multiplier, first, second, multiple }, claim };
    },
  },

  concepts: ['purposeOfClearing', 'largerMultiple', 'fractionBar', 'powerOfTen', 'expressionOrEquation'],
};
