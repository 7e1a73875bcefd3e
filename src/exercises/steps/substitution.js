import {
  addPolynomials,
  createEqualStep,
  formatMath,
  formatOperand,
  formatPolynomial,
  formatPolynomialTerms,
  formatSum,
  formatValue,
  limitToFirstUse,
  multiplyPolynomials,
  scalePolynomial,
  subtractPolynomials,
} from '../toolkit';

// A rule is a polynomial of degree 1 or 2, and an input is a polynomial too: [4] is the number 4. Substituting gives
// terms { coefficient, base, degree }, each standing for coefficient * (base)^degree.

const STAGES = ['substitute', 'square', 'multiply', 'combine'];

const getMistakeName = (name) => `substitution:mistakes.${name}`;
const isNumber = (polynomial) => polynomial.length === 1;
const hasSeveralTerms = (polynomial) => formatPolynomialTerms(polynomial).length > 1;
const getLeadingTerm = (polynomial) => polynomial.map((coefficient, index) => (index === 0 ? coefficient : 0));
const createConstantTerm = (coefficient) => ({ coefficient, base: [1], degree: 0 });

/** Orders the terms of polynomial as a teacher writes them: 8 - x rather than -x + 8. */
function orderTerms(polynomial, terms) {
  return polynomial.length === 2 && polynomial[0] < 0 && polynomial[1] > 0 ? [...terms].reverse() : terms;
}

export function formatRule(polynomial) {
  return formatSum(orderTerms(polynomial, formatPolynomialTerms(polynomial)));
}

export const formatDefinition = (name, rule) => `${name}(x) = ${formatRule(rule)}`;

function formatTerm({ coefficient, base, degree }) {
  if (degree === 0) return formatValue(coefficient);
  const baseMath = formatRule(base);
  return baseMath === 'x' ? formatMath`${coefficient}x^${degree}` : formatMath`${coefficient}(${baseMath})^${degree}`;
}

const formatTerms = (terms) => formatSum(terms.map(formatTerm));

/** Returns the terms of rule with input in place of x. */
function createTerms(rule, input) {
  const terms = rule.map((coefficient, index) => {
    const degree = rule.length - 1 - index;
    return degree === 0 ? createConstantTerm(coefficient) : { coefficient, base: input, degree };
  });
  return orderTerms(rule, terms).filter(({ coefficient }) => coefficient !== 0);
}

function substituteNumber(rule, [value], makesMistake) {
  const [slope, constant] = rule;
  if (rule.length === 2 && slope > 1 && value > 0) {
    const values = { term: formatMath`${slope}x`, product: formatMath`${slope}(${value}) = ${slope * value}` };
    if (makesMistake(getMistakeName('joinDigits'), values)) {
      return [Number(`${slope}${value}`), constant].map(createConstantTerm);
    }
    if (makesMistake(getMistakeName('addCoefficient'), values)) return [slope, value, constant].map(createConstantTerm);
  }
  return createTerms(rule, [value]);
}

function substituteExpression(rule, input, makesMistake) {
  const terms = createTerms(rule, input);
  const values = { input: formatRule(input) };
  if (rule.length === 3 && rule[1] !== 0 && makesMistake(getMistakeName('substituteOnce'), values)) {
    return terms.map((term) => (term.degree === 1 ? { ...term, base: [1, 0] } : term));
  }
  const isAffectedByParentheses = rule.length === 2 && rule[0] !== 1 && hasSeveralTerms(input);
  if (isAffectedByParentheses && makesMistake(getMistakeName('omitParentheses'), { ...values, coefficient: rule[0] })) {
    const [slope, constant] = rule;
    return [...createTerms([slope * input[0], ...input.slice(1)], [1, 0]), createConstantTerm(constant)];
  }
  return terms;
}

function squareBase(base, makesMistake) {
  const square = multiplyPolynomials(base, base);
  const values = { power: `(${formatRule(base)})^2 = ${formatPolynomial(square)}` };
  const [first, second] = base;
  if (isNumber(base)) {
    if (first < 0 && makesMistake(getMistakeName('keepNegativeSquare'), values)) return [-square[0]];
    return first !== 2 && makesMistake(getMistakeName('doubleBase'), values) ? [2 * first] : square;
  }
  if (first !== 1 && makesMistake(getMistakeName('skipCoefficientSquare'), values)) return [first, ...square.slice(1)];
  if (second === 0) return square;
  if (makesMistake(getMistakeName('omitMiddleTerm'), values)) return [square[0], 0, square[2]];
  return makesMistake(getMistakeName('halveMiddleTerm'), values) ? [square[0], square[1] / 2, square[2]] : square;
}

function squareTerm(term, makesMistake) {
  return term.degree === 2 ? { ...term, base: squareBase(term.base, makesMistake), degree: 1 } : term;
}

/** Returns the polynomial that a term of degree 0 or 1 equals. */
function multiplyTerm(term, makesMistake) {
  const { coefficient, base } = term;
  const product = scalePolynomial(base, coefficient);
  if (term.degree === 0 || coefficient === 1) return product;
  const values = { product: `${formatTerm(term)} = ${formatSum(orderTerms(base, formatPolynomialTerms(product)))}` };
  const remainder = subtractPolynomials(base, getLeadingTerm(base));
  const lastCoefficient = base[base.length - 1] || base[base.length - 2];
  if (hasSeveralTerms(base) && base[0] > 0 && makesMistake(getMistakeName('distributePartly'), values)) {
    return addPolynomials(getLeadingTerm(product), remainder);
  }
  if (coefficient < 0 && lastCoefficient < 0 && makesMistake(getMistakeName('keepNegativeProduct'), values)) {
    return product.map((value, index) => (base[index] < 0 ? -value : value));
  }
  return product;
}

function combineProducts(products, makesMistake) {
  const sum = products.reduce(addPolynomials);
  const constants = products.map((product) => product[product.length - 1]).filter((constant) => constant !== 0);
  const total = sum[sum.length - 1];
  const hasMixedSigns = constants.some((constant) => constant > 0) && constants.some((constant) => constant < 0);
  const values = { sum: `${formatSum(constants)} = ${total}` };
  // Nobody gets the sign of a plain subtraction such as 45 - 4 wrong.
  const isPlainSubtraction = constants[0] > 0 && total > 0;
  const flipsSign =
    hasMixedSigns && !isPlainSubtraction && total !== 0 && makesMistake(getMistakeName('flipSumSign'), values);
  return flipsSign ? [...sum.slice(0, -1), -total] : sum;
}

/** Simplifies terms. Returns the polynomial result, and lines with the MathString of each stage. */
export function simplifyTerms(terms, makesMistake) {
  const makesMistakeOnce = limitToFirstUse(makesMistake);
  const squaredTerms = terms.map((term) => squareTerm(term, makesMistakeOnce));
  const products = squaredTerms.map((term) => multiplyTerm(term, makesMistakeOnce));
  const result = combineProducts(products, makesMistake);
  const productTerms = products.flatMap((product, index) =>
    orderTerms(squaredTerms[index].base, formatPolynomialTerms(product)),
  );
  const lines = {
    substitute: formatTerms(terms),
    square: formatTerms(squaredTerms),
    multiply: formatSum(productTerms),
    combine: formatPolynomial(result),
  };
  return { lines, result };
}

/** Evaluates rule at input. Returns what simplifyTerms does. */
export function evaluateRule(rule, input, makesMistake) {
  const substitute = isNumber(input) ? substituteNumber : substituteExpression;
  return simplifyTerms(substitute(rule, input, makesMistake), makesMistake);
}

/** Returns the solution that shows evaluation, the result of evaluateRule for the function called name. */
export function createEvaluationSolution({ lines, result }, { name, input }) {
  const context = isNumber(input) ? 'number' : undefined;
  const values = { name, input: formatRule(input), context };
  const steps = STAGES.map((stage) => createEqualStep(`substitution:steps.${stage}`, lines[stage], values));
  return { steps, answer: formatPolynomial(result) };
}

/** Returns the solution that simplifies two evaluations side by side and subtracts the second from the first. */
export function createDifferenceSolution(first, second, makesMistake) {
  const context = isNumber(first.result) && isNumber(second.result) ? 'number' : undefined;
  const createLine = (name, math) => createEqualStep(`substitution:steps.${name}`, math, { context });
  const formatDifference = (stage) => formatMath`${first.lines[stage]} - ${second.lines[stage]}`;
  const steps = [
    createLine('substituteBoth', formatDifference('substitute')),
    createLine('square', formatDifference('square')),
    createLine('multiply', formatDifference('multiply')),
    createLine('combineEach', formatDifference('combine')),
  ];

  if (context === 'number') {
    const [[minuend], [subtrahend]] = [first.result, second.result];
    const values = { difference: `${minuend} - ${formatOperand(subtrahend)} = ${minuend - subtrahend}` };
    const adds = makesMistake(getMistakeName('addOutputs'), values);
    const answer = formatValue(adds ? minuend + subtrahend : minuend - subtrahend);
    return { steps: [steps, createLine('subtract', answer)], answer };
  }
  const changesFirstSignOnly = makesMistake(getMistakeName('subtractFirstTermOnly'), {
    subtrahend: second.lines.combine,
  });
  const opposite = second.result.map((value, index) => (changesFirstSignOnly && index > 0 ? value : -value));
  const answer = formatPolynomial(addPolynomials(first.result, opposite));
  const sum = formatSum([first.lines.combine, formatPolynomial(opposite)]);
  return { steps: [steps, createLine('subtract', sum), createLine('combine', answer)], answer };
}

/** Returns a statement that equates expression with trueResult or falseResult under the definitions of rules. */
export function createEqualityStatement(rules, expression, [trueResult, falseResult], isTrue) {
  const equality = `${expression} = ${isTrue ? trueResult : falseResult}`;
  const definitions = Object.entries(rules).map(([name, rule]) => formatDefinition(name, rule));
  return { math: definitions, values: { equality, result: trueResult }, claim: [...definitions, equality] };
}
