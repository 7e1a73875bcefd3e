import {
  createEqualStep,
  createFraction,
  createPrompt,
  formatMath,
  formatOperand,
  formatSum,
  formatValue,
  getSum,
} from '../../toolkit';

// A term is coefficient * base^exponent, where base is a letter until its value is substituted. An expression is an
// array that holds one array of terms, or two for the numerator and the denominator of a fraction.

const createConstant = (coefficient) => ({ coefficient, base: 1, exponent: 0 });
const createPower = (coefficient, base, exponent = 1) => ({ coefficient, base, exponent });

function formatTerm({ coefficient, base, exponent }) {
  if (exponent === 0) return formatValue(coefficient);
  if (typeof base === 'string') return formatMath`${coefficient}${base}^${exponent}`;
  if (Math.abs(coefficient) !== 1) return formatMath`${coefficient}(${base})^${exponent}`;
  const power = formatMath`${formatOperand(base)}^${exponent}`;
  return coefficient < 0 ? formatMath`-${power}` : power;
}

function formatExpression(expression) {
  const [numerator, denominator = 1] = expression.map((terms) => formatSum(terms.map(formatTerm)));
  return formatMath`${numerator}/${denominator}`;
}

const mapTerms = (expression, transform) => expression.map((terms) => terms.map(transform));
const findLinearTerm = (expression, predicate) =>
  expression.flat().find((term) => term.exponent === 1 && predicate(term));

function substituteValues(expression, inputs, makesMistake) {
  const swapsValues = 'y' in inputs && makesMistake('swapValues', inputs);
  const values = swapsValues ? { x: inputs.y, y: inputs.x } : inputs;
  const digitTerm = findLinearTerm(expression, ({ coefficient, base }) => coefficient > 1 && values[base] > 0);
  const negativeTerm = findLinearTerm(expression, ({ base }) => values[base] < 0);
  return mapTerms(expression, (term) => {
    if (term.exponent === 0) return term;
    const { coefficient, base: variable } = term;
    const value = values[variable];
    if (term === digitTerm && makesMistake('joinDigits', { coefficient, variable, value })) {
      return createConstant(Number(`${coefficient}${value}`));
    }
    const dropsSign = term === negativeTerm && makesMistake('dropValueSign', { variable, value });
    return { ...term, base: dropsSign ? -value : value };
  });
}

function evaluatePowers(expression, makesMistake) {
  return mapTerms(expression, (term) => {
    const { coefficient, base, exponent } = term;
    if (exponent !== 2) return term;
    const values = { base: formatOperand(base), square: base * base };
    const createResult = (square) => (coefficient === 1 ? createConstant(square) : createPower(coefficient, square));
    if (makesMistake('doubleBase', values)) return createResult(2 * base);
    const sign = base < 0 && makesMistake('negativeSquare', values) ? -1 : 1;
    return createResult(sign * values.square);
  });
}

/** Returns what a product and a constant, in either order, become when they are added before multiplying. */
function addBeforeMultiplying([first, second]) {
  return first.exponent === 1
    ? createPower(first.coefficient, first.base + second.coefficient)
    : createPower(first.coefficient + second.coefficient, second.base);
}

function evaluateProducts(expression, makesMistake) {
  const productTerm = findLinearTerm(expression, ({ coefficient }) => Math.abs(coefficient) > 1);
  const isProductAndConstant = productTerm && expression.flat().length === 2;
  if (isProductAndConstant && makesMistake('addFirst', { product: formatTerm(productTerm) })) {
    return [[addBeforeMultiplying(expression[0])]];
  }
  const negativeTerm = findLinearTerm(expression, ({ coefficient, base }) => coefficient < 0 && base < 0);
  return mapTerms(expression, (term) => {
    const value = term.coefficient * term.base;
    const values = { product: formatTerm(term), value };
    if (term === productTerm && makesMistake('addFactors', values)) return createConstant(term.coefficient + term.base);
    return createConstant(term === negativeTerm && makesMistake('negativeProduct', values) ? -value : value);
  });
}

const getTermValues = (terms) => terms.map(({ coefficient, base }) => coefficient * base);

function addTerms(terms, makesMistake) {
  const values = getTermValues(terms);
  const sum = getSum(values);
  const flipsSign =
    values.some((value) => value < 0) &&
    makesMistake('linear:mistakes.flipSumSign', { sum: `${formatSum(values)} = ${sum}` });
  return flipsSign ? -sum : sum;
}

function divideSums(numerator, denominator, makesMistake) {
  const quotient = createFraction(numerator, denominator);
  if (makesMistake('invertQuotient', { numerator, denominator })) return quotient.inverse();
  const hasNegative = numerator < 0 || denominator < 0;
  return hasNegative && makesMistake('linear:mistakes.flipQuotientSign', { quotient }) ? quotient.neg() : quotient;
}

function createProblem(expression, inputs) {
  function solve(makesMistake) {
    const substituted = substituteValues(expression, inputs, makesMistake);
    const powers = evaluatePowers(substituted, makesMistake);
    const products = evaluateProducts(powers, makesMistake);
    const isQuotient = products.length === 2;
    const numerator = isQuotient ? getSum(getTermValues(products[0])) : addTerms(products[0], makesMistake);
    const denominator = isQuotient ? getSum(getTermValues(products[1])) : 1;
    if (denominator === 0 || (isQuotient && numerator === 0)) return null;
    const answer = formatValue(isQuotient ? divideSums(numerator, denominator, makesMistake) : numerator);
    const hasNegativeFactors = findLinearTerm(powers, ({ coefficient, base }) => coefficient < 0 && base < 0);
    return {
      steps: [
        createEqualStep('y' in inputs ? 'substituteBoth' : 'substitute', formatExpression(substituted), inputs),
        createEqualStep('evaluatePowers', formatExpression(powers)),
        createEqualStep(hasNegativeFactors ? 'multiplyNegatives' : 'multiply', formatExpression(products)),
        createEqualStep(isQuotient ? 'addInFraction' : 'add', formatMath`${numerator}/${denominator}`),
        createEqualStep('divide', answer),
      ],
      answer,
    };
  }

  const promptName = 'y' in inputs ? 'evaluateBoth' : 'evaluate';
  return { prompt: createPrompt(promptName, formatExpression(expression), inputs), solve };
}

function drawPositiveLinear(random) {
  const terms = [createPower(random.drawInteger(2, 9), 'x'), createConstant(random.drawInteger(1, 12))];
  return createProblem([terms], { x: random.drawInteger(2, 9) });
}

function drawNegativeLinear(random) {
  const terms = random.drawBoolean()
    ? [createPower(random.drawInteger(2, 9), 'x'), createConstant(random.drawSigned(1, 12))]
    : [createConstant(random.drawInteger(1, 15)), createPower(-random.drawInteger(2, 7), 'x')];
  return createProblem([terms], { x: -random.drawInteger(2, 7) });
}

function drawQuadratic(random) {
  const terms = [
    createConstant(random.drawInteger(1, 12)),
    createPower(random.drawSign(), 'x', 2),
    createPower(random.drawSigned(2, 6), 'x'),
  ];
  return createProblem([terms], { x: -random.drawInteger(2, 6) });
}

function drawTwoVariables(random) {
  const [x, y] = random.drawDistinct(2, -5, 4, [-1, 0, 1]);
  const terms = [
    createPower(random.drawSigned(2, 3), 'x', 2),
    createPower(-random.drawInteger(2, 6), 'y'),
    createConstant(random.drawSigned(1, 9)),
  ];
  return x > 0 && y > 0 ? null : createProblem([terms], { x, y });
}

function drawQuotient(random) {
  const [x, y, factor] = [-random.drawInteger(2, 5), random.drawSigned(2, 10), random.drawInteger(2, 4)];
  if (x === y || Math.abs(factor * x + y) < 2 || Math.abs(factor * x + y) > 12) return null;
  const numerator = [createPower(1, 'x', 2), createPower(-1, 'y')];
  return createProblem([numerator, [createPower(factor, 'x'), createPower(1, 'y')]], { x, y });
}

/** Returns the statement that expression equals result when x is value. */
function createValueStatement(expression, value, result, values) {
  return {
    values: { expression, value, result, ...values },
    claim: [`x = ${value}`, `${expression} = ${result}`],
  };
}

export default {
  variables: [],

  problems: [drawPositiveLinear, drawNegativeLinear, drawQuadratic, drawTwoVariables, drawQuotient],

  statements: {
    impliedProduct(random, isTrue) {
      const [factor, value] = random.drawDistinct(2, 3, 9);
      const product = factor * value;
      return createValueStatement(`${factor}x`, value, isTrue ? product : 10 * factor + value, { factor, product });
    },
    squareOfNegative(random, isTrue) {
      const value = -random.drawInteger(2, 12);
      return createValueStatement('x^2', value, isTrue ? value ** 2 : -(value ** 2), { square: value ** 2 });
    },
    oppositeOfSquare(random, isTrue) {
      const value = random.drawInteger(2, 12);
      return createValueStatement('-x^2', value, isTrue ? -(value ** 2) : value ** 2, { square: value ** 2 });
    },
    subtractNegative(random, isTrue) {
      const [constant, magnitude] = random.drawDistinct(2, 2, 15);
      const result = isTrue ? constant + magnitude : constant - magnitude;
      return createValueStatement(`${constant} - x`, -magnitude, result, { constant, magnitude });
    },
    powerBeforeProduct(random, isTrue) {
      const [factor, value] = random.drawDistinct(2, 2, 5);
      const product = factor * value ** 2;
      return createValueStatement(`${factor}x^2`, value, isTrue ? product : factor * product, { factor, product });
    },
  },

  concepts: ['meaningOfVariable', 'repeatedVariable', 'purposeOfParentheses', 'signOfOpposite', 'firstOperation'],
};
