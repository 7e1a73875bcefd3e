import { findCandidates } from '../../steps/candidates';
import { solveLinear } from '../../steps/linear';
import { getDiscriminant, solveByFactoring } from '../../steps/quadratic';
import {
  createEquivalentStep,
  createFraction,
  createImpliedStep,
  createPrompt,
  createRange,
  formatMath,
  formatPolynomial,
  formatSolutionSet,
  isPerfectSquare,
  multiplyPolynomials,
  subtractPolynomials,
} from '../../toolkit';
import { checkArguments, createCheckStep, formatEquation } from './checkArguments';
import { describeConstant } from './describeConstant';
import statements from './logarithmicEquationsStatements';
import { drawPower, formatLog, formatPower, getPower } from './powers';

const MAX_MISTAKEN_POWER = 250;

/** Returns what a learner equates the argument with when its logarithm in base is exponent: its math and its value. */
function convertToPower(base, exponent, makesMistake) {
  const values = { exponent, power: formatPower(base, exponent), value: getPower(base, exponent) };
  const canSwap = exponent > 1 && exponent ** base <= MAX_MISTAKEN_POWER;
  if (canSwap && makesMistake('swapBaseAndExponent', values)) {
    return { power: formatPower(exponent, base), value: getPower(exponent, base) };
  }
  if (makesMistake('multiplyBaseAndExponent', values)) {
    return { power: formatMath`${base}(${exponent})`, value: createFraction(base * exponent) };
  }
  if (makesMistake('dropLogarithm', values)) return { power: String(exponent), value: createFraction(exponent) };
  return values;
}

/** Solves left = right after steps, and checks the result against equation. */
function finishLinear({ equation, steps, left, right }, makesMistake) {
  const linear = findCandidates([left, right], makesMistake);
  return (
    linear && checkArguments({ equation, steps: [steps, linear.steps], candidates: linear.candidates }, makesMistake)
  );
}

/** Multiplies by denominator, which leaves numerator = multiplier * binomial, and solves that linear equation. */
function clearDenominator({ equation, steps, numerator, denominator, multiplier, binomial }, makesMistake) {
  const expansion = binomial.map((coefficient) => createFraction(multiplier).mul(coefficient));
  const values = {
    denominator,
    product: formatMath`${multiplier}(${formatPolynomial(binomial)})`,
    expansion: formatPolynomial(expansion),
  };
  const right = makesMistake('distributePartially', values) ? [expansion[0], binomial[1]] : expansion;
  const math = `${formatPolynomial(numerator)} = ${formatPolynomial(right)}`;
  const step = createEquivalentStep('clearDenominator', math, values);
  return finishLinear({ equation, steps: [steps, step], left: numerator, right }, makesMistake);
}

/** Removes the logarithms term by term, which leaves left = right. */
function dropLogarithms({ equation, math, left, right }, makesMistake) {
  const steps = [
    createImpliedStep('equateArguments', math),
    createEquivalentStep('linear:steps.simplify', `${formatPolynomial(left)} = ${formatPolynomial(right)}`),
  ];
  return finishLinear({ equation, steps, left, right }, makesMistake);
}

const createEquationProblem = (equation, solve) => ({ prompt: createPrompt('solve', formatEquation(equation)), solve });

/** log_base(x + constant) = exponent */
function createDirectProblem({ base, exponent }, constant) {
  const equation = {
    linearArguments: [[1, constant]],
    format: (argument) => `${formatLog(base, argument)} = ${exponent}`,
  };
  const argument = formatMath`x + ${constant}`;

  return createEquationProblem(equation, (makesMistake) => {
    const { power, value } = convertToPower(base, exponent, makesMistake);
    const linear = solveLinear({ left: [1, constant], right: [0, value] }, makesMistake);
    const steps = [
      createEquivalentStep('exponentialForm', `${argument} = ${power}`, { base, exponent }),
      createEquivalentStep('evaluatePower', formatMath`${argument} = ${value}`, { power, value }),
      linear.steps,
      createCheckStep(equation, linear.value),
    ];
    return { steps, answer: formatSolutionSet([linear.value]) };
  });
}

/** coefficient * log_base(x) + constant = total, where the logarithm is exponent. */
function createIsolationProblem({ base, exponent, coefficient, constant }) {
  const total = coefficient * exponent + constant;
  const format = (argument) => formatMath`${coefficient}${formatLog(base, argument)} + ${constant} = ${total}`;
  const equation = { linearArguments: [[1, 0]], format };
  const logarithm = formatLog(base, 'x');

  return createEquationProblem(equation, (makesMistake) => {
    const difference = makesMistake('keepConstantSign', { constant }) ? total + constant : total - constant;
    const quotient = difference / coefficient;
    if (!Number.isInteger(quotient) || base ** Math.abs(quotient) > MAX_MISTAKEN_POWER) return null;
    const { power, value } = convertToPower(base, quotient, makesMistake);
    const solution = quotient < 0 && makesMistake('negatePower', { power, value }) ? value.inverse().neg() : value;
    const steps = [
      createEquivalentStep(
        'moveConstant',
        formatMath`${coefficient}${logarithm} = ${difference}`,
        describeConstant(constant),
      ),
      createEquivalentStep('divide', `${logarithm} = ${quotient}`, { coefficient }),
      createEquivalentStep('exponentialForm', `x = ${power}`, { base, exponent: quotient }),
      createEquivalentStep('evaluatePower', formatMath`x = ${solution}`, { power, value }),
    ];
    return { steps, answer: formatSolutionSet([solution]) };
  });
}

/** log(ax + b) - log(divisor) = log(x + constant) */
function createEqualLogarithmsProblem({ base, a, divisor, constant, solution }) {
  const b = divisor * (solution + constant) - a * solution;
  if (solution + constant <= 0 || b === 0 || Math.abs(b) > 30) return null;
  const [numerator, binomial] = [
    [a, b],
    [1, constant],
  ];
  const format = (first, second) =>
    `${formatLog(base, first)} - ${formatLog(base, divisor)} = ${formatLog(base, second)}`;
  const equation = { linearArguments: [numerator, binomial], format, hasSolution: true };
  const quotient = formatMath`(${formatPolynomial(numerator)})/${divisor}`;
  const combined = formatLog(base, quotient);
  const rightArgument = formatPolynomial(binomial);

  return createEquationProblem(equation, (makesMistake) => {
    if (makesMistake('dropLogarithmsByTerm', { combined })) {
      const math = formatMath`${a}x + ${b} - ${divisor} = ${rightArgument}`;
      return dropLogarithms({ equation, math, left: [a, b - divisor], right: binomial }, makesMistake);
    }
    const steps = [
      createEquivalentStep('quotientRule', `${combined} = ${formatLog(base, rightArgument)}`),
      createImpliedStep('equateArguments', `${quotient} = ${rightArgument}`),
    ];
    return clearDenominator(
      { equation, steps, numerator, denominator: divisor, multiplier: divisor, binomial },
      makesMistake,
    );
  });
}

/** log_base(x + p) - log_base(x + q) = exponent. At candidate, x + q is argumentValue; a negative one is extraneous. */
function createDifferenceProblem({ base, exponent }, candidate, argumentValue) {
  const linearArguments = [base ** exponent * argumentValue, argumentValue].map((value) => [1, value - candidate]);
  if (linearArguments.some(([, constant]) => constant === 0)) return null;
  const format = (first, second) => `${formatLog(base, first)} - ${formatLog(base, second)} = ${exponent}`;
  const equation = { linearArguments, format, hasSolution: argumentValue > 0 };
  const formatQuotient = ([first, second]) => `(${formatPolynomial(first)})/(${formatPolynomial(second)})`;
  const combined = formatLog(base, formatQuotient(linearArguments));

  return createEquationProblem(equation, (makesMistake) => {
    const reverses = equation.hasSolution && makesMistake('reverseQuotient', { combined });
    const [numerator, binomial] = reverses ? [...linearArguments].reverse() : linearArguments;
    const quotient = formatQuotient([numerator, binomial]);
    const { power, value } = convertToPower(base, exponent, makesMistake);
    const steps = [
      createImpliedStep('quotientRule', `${formatLog(base, quotient)} = ${exponent}`),
      createEquivalentStep('exponentialForm', `${quotient} = ${power}`, { base, exponent }),
      createEquivalentStep('evaluatePower', formatMath`${quotient} = ${value}`, { power, value }),
    ];
    const denominator = formatPolynomial(binomial);
    return clearDenominator({ equation, steps, numerator, denominator, multiplier: value, binomial }, makesMistake);
  });
}

/** log_base(x + p) + log_base(x + q) = exponent. At solution, x + p is factor. */
function createSumProblem({ base, exponent }, solution, factor) {
  const [p, q] = [factor - solution, base ** exponent / factor - solution];
  if (p === q || q === 0 || Math.abs(p * q) > 40 || Math.abs(p + q) > 14) return null;
  const linearArguments = [
    [1, p],
    [1, q],
  ];
  const format = (first, second) => `${formatLog(base, first)} + ${formatLog(base, second)} = ${exponent}`;
  const equation = { linearArguments, format, hasSolution: true };
  const product = formatMath`(x + ${p})(x + ${q})`;
  const combined = formatLog(base, product);
  const expansion = multiplyPolynomials(...linearArguments);
  const sum = [2, p + q];

  function solveWithAddedArguments(makesMistake) {
    const value = base ** exponent;
    const steps = [
      createImpliedStep('productRule', `${formatLog(base, formatPolynomial(sum))} = ${exponent}`),
      createEquivalentStep('exponentialForm', `${formatPolynomial(sum)} = ${value}`, { base, exponent }),
    ];
    return finishLinear({ equation, steps, left: sum, right: [0, value] }, makesMistake);
  }

  return createEquationProblem(equation, (makesMistake) => {
    if (makesMistake('addArguments', { combined })) return solveWithAddedArguments(makesMistake);
    if (makesMistake('dropLogarithmsByTerm', { combined })) {
      const math = formatMath`x + ${p} + x + ${q} = ${exponent}`;
      return dropLogarithms({ equation, math, left: sum, right: [0, exponent] }, makesMistake);
    }
    const { power, value } = convertToPower(base, exponent, makesMistake);
    const quadratic = subtractPolynomials(expansion, [Number(value)]);
    if (!isPerfectSquare(getDiscriminant(quadratic))) return null;
    const factoring = solveByFactoring(quadratic, makesMistake);
    const steps = [
      createImpliedStep('productRule', `${combined} = ${exponent}`),
      createEquivalentStep('exponentialForm', `${product} = ${power}`, { base, exponent }),
      createEquivalentStep('expandProduct', formatMath`${formatPolynomial(expansion)} = ${value}`, { power, value }),
      createEquivalentStep('standardForm', `${formatPolynomial(quadratic)} = 0`, { value }),
      factoring.steps,
    ];
    return checkArguments({ equation, steps, candidates: factoring.roots }, makesMistake);
  });
}

export default {
  variables: ['x'],

  problems: [
    (random) => createDirectProblem(drawPower(random, [2, 3, 4, 5, 6, 7, 10], 125), random.drawSigned(1, 12)),
    (random) => {
      const { base, exponent } = drawPower(random, [2, 3, 4, 5, 10], 125);
      const coefficient = random.drawInteger(2, 5);
      const constant = random.drawSigned(1, 9);
      return createIsolationProblem({ base, exponent: random.drawSign() * exponent, coefficient, constant });
    },
    (random) => {
      const divisor = random.drawInteger(2, 5);
      return createEqualLogarithmsProblem({
        base: random.drawMember(['e', 'e', 10]),
        a: divisor + random.drawInteger(1, 4),
        divisor,
        constant: random.drawSigned(1, 9),
        solution: random.drawExcluding(-4, 9, [0]),
      });
    },
    (random) => {
      const argumentValue = (random.drawBoolean(0.3) ? -1 : 1) * random.drawInteger(1, 3);
      return createDifferenceProblem(drawPower(random, [2, 3], 9), random.drawSigned(1, 9), argumentValue);
    },
    (random) => {
      const power = drawPower(random, [2, 3, 4, 6], 36);
      const value = power.base ** power.exponent;
      const factor = random.drawMember(createRange(1, value).filter((divisor) => value % divisor === 0));
      return createSumProblem(power, random.drawExcluding(-3, 9, [0]), factor);
    },
  ],

  statements,

  concepts: ['extraneousSource', 'whereToCheck', 'negativeSolution', 'oneToOne', 'inverseOperation', 'solutionCount'],
};
