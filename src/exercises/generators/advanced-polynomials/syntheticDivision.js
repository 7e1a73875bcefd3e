import {
  addPolynomials,
  createConclusionStep,
  createFactStep,
  createFraction,
  createPrompt,
  evaluatePolynomial,
  formatMath,
  formatOperand,
  formatPolynomial,
  formatValue,
  multiplyPolynomials,
} from '../../toolkit';
import { createCoefficientProblem, createEvaluationProblem } from './remainderTheorem';
import { createSyntheticFigure } from './syntheticTable';
import { formatFunction, formatZeroFactor } from './zeros';

const MAX_SUM = 40;

/** Formats a polynomial with a term for every power, 0x^2 included. */
function formatWithPlaceholders(coefficients) {
  const terms = coefficients.map((coefficient, index) => {
    const degree = coefficients.length - 1 - index;
    const term = formatPolynomial([coefficient || 1, ...Array(degree).fill(0)]);
    return coefficient === 0 ? `0${term}` : term;
  });
  return terms.join(' + ').replace(/\+ -/g, '- ');
}

function setUpTable(dividend, trueRoot, makesMistake) {
  const divisor = formatZeroFactor(trueRoot);
  const root = makesMistake('flipRootSign', { divisor, root: trueRoot }) ? trueRoot.neg() : trueRoot;
  const omitsPlaceholder = dividend.includes(0) && makesMistake('omitPlaceholder');
  const coefficients = omitsPlaceholder ? dividend.filter((coefficient) => coefficient !== 0) : dividend;
  const line = `f(x)/(${divisor}) = (${formatWithPlaceholders(coefficients)})/(x - ${formatOperand(root)})`;
  return { root, coefficients, step: createFactStep('setUp', line, { root, coefficients: coefficients.join(', ') }) };
}

/** Returns the bottom row as Fractions, and one step per column after the first. */
function fillTable([leading, ...laterCoefficients], root, makesMistake) {
  const subtractsProducts = makesMistake('subtractProducts', { root });
  const sums = [createFraction(leading)];
  const steps = laterCoefficients.map((coefficient, index) => {
    const previousSum = sums[index];
    const product = previousSum.mul(root);
    const productMath = `(${formatValue(previousSum)})(${formatValue(root)})`;
    const dropsSign =
      index === 1 &&
      product.lt(0) &&
      makesMistake('dropProductSign', { product: `${productMath} = ${formatValue(product)}` });
    const sum = (subtractsProducts || dropsSign ? product.neg() : product).add(coefficient);
    sums.push(sum);
    const line = `${coefficient} + ${productMath} = ${formatValue(sum)}`;
    return createFactStep(index === 0 ? 'firstColumn' : 'nextColumn', line, { leading, previousSum });
  });
  return { sums, steps };
}

function readRemainder(sums, makesMistake) {
  return formatValue(sums[sums.length - (makesMistake('readEarlierSum') ? 2 : 1)]);
}

function readQuotient(sums, makesMistake) {
  const quotient = sums.slice(0, -1);
  const keepsDegree = makesMistake('keepDegree', { power: formatMath`x^${quotient.length - 1}` });
  return formatPolynomial(keepsDegree ? [...quotient, 0] : quotient);
}

const RESULTS = {
  remainder: { stepName: 'readRemainder', readAnswer: readRemainder },
  quotient: { stepName: 'readQuotient', readAnswer: readQuotient },
};

/** Asks for the resultName of dividend divided by x - divisorRoot, and solves with the table. */
function createTableProblem(resultName, dividend, divisorRoot) {
  const { stepName, readAnswer } = RESULTS[resultName];
  const trueSums = dividend.map((_, index) => evaluatePolynomial(dividend.slice(0, index + 1), Number(divisorRoot)));
  // Equal sums would make two columns interchangeable in Order steps.
  if (new Set(trueSums).size < trueSums.length || trueSums.some((sum) => Math.abs(sum) > MAX_SUM)) return null;

  function solve(makesMistake) {
    const { root, coefficients, step } = setUpTable(dividend, createFraction(divisorRoot), makesMistake);
    const { sums, steps } = fillTable(coefficients, root, makesMistake);
    const answer = readAnswer(sums, makesMistake);
    const figure = createSyntheticFigure(coefficients, root, sums);
    return { steps: [step, steps, createConclusionStep(stepName, answer, {}, { figure })], answer };
  }

  return {
    prompt: createPrompt(resultName, formatFunction(dividend), { divisor: formatZeroFactor(divisorRoot) }),
    solve,
  };
}

/** Draws a polynomial of degree whose power missingDegree has the coefficient 0. */
function drawSparsePolynomial(random, leading, degree, missingDegree) {
  const lowerCoefficients = Array.from({ length: degree }, (_, index) =>
    degree - 1 - index === missingDegree ? 0 : random.drawSigned(1, 9),
  );
  return [leading, ...lowerCoefficients];
}

const drawQuadratic = (random) => [random.drawInteger(1, 2), random.drawSigned(1, 4), random.drawSigned(1, 4)];

export default {
  variables: ['x'],

  problems: [
    (random) =>
      createTableProblem(
        'remainder',
        drawSparsePolynomial(random, 1, 3, random.drawInteger(1, 2)),
        random.drawInteger(1, 3),
      ),
    (random) =>
      createEvaluationProblem(
        drawSparsePolynomial(random, random.drawInteger(1, 2), 3, random.drawInteger(1, 2)),
        -random.drawInteger(1, 3),
      ),
    (random) =>
      createTableProblem(
        'quotient',
        drawSparsePolynomial(random, random.drawInteger(1, 3), 4, random.drawInteger(1, 3)),
        random.drawSigned(1, 2),
      ),
    (random) => {
      const divisor = [2, random.drawMember([-3, -1, 1, 3])];
      const dividend = addPolynomials(multiplyPolynomials(divisor, drawQuadratic(random)), [random.drawSigned(1, 5)]);
      return dividend[3] === 0 ? null : createTableProblem('quotient', dividend, createFraction(-divisor[1], 2));
    },
    (random) => {
      const root = random.drawSigned(2, 3);
      return createCoefficientProblem(
        multiplyPolynomials([1, -root], drawQuadratic(random)),
        root,
        random.drawInteger(1, 2),
      );
    },
  ],

  statements: {
    rootSign(random, isTrue) {
      const root = random.drawSigned(2, 9);
      const [divisor, input] = [formatZeroFactor(root), isTrue ? root : -root];
      return { values: { divisor, input, root }, claim: [`x = ${input}`, `${divisor} = 0`] };
    },
    placeholder(random, isTrue) {
      const coefficients = drawSparsePolynomial(random, random.drawInteger(2, 5), 3, random.drawInteger(1, 2));
      const nonzeroCoefficients = coefficients.filter((coefficient) => coefficient !== 0);
      const wrongRow = random.drawMember([nonzeroCoefficients, [...nonzeroCoefficients, 0]]);
      const row = isTrue ? coefficients : wrongRow;
      const polynomial = formatPolynomial(coefficients);
      return {
        values: { polynomial, row: row.join(', '), correctRow: coefficients.join(', ') },
        claim: `${polynomial} = ${formatPolynomial(row)}`,
      };
    },
    quotientDegree(random, isTrue) {
      const degree = random.drawInteger(3, 8);
      const claimedDegree = isTrue ? degree - 1 : degree;
      const divisor = formatZeroFactor(random.drawSigned(2, 9));
      return { values: { degree, claimedDegree, divisor }, claim: `${claimedDegree} + 1 = ${degree}` };
    },
    factorTheorem(random, isTrue) {
      const zero = random.drawSigned(1, 3);
      const coefficients = multiplyPolynomials([1, -zero], [1, zero, zero ** 2 + random.drawInteger(1, 4)]);
      const root = isTrue ? zero : -zero;
      const [divisor, polynomial] = [formatZeroFactor(root), formatPolynomial(coefficients)];
      return {
        values: { divisor, polynomial, root, remainder: evaluatePolynomial(coefficients, root) },
        claim: `${divisor} = 0 => ${polynomial} = 0`,
      };
    },
    remainderAsValue(random, isTrue) {
      const [root, remainder] = random.drawDistinct(2, 2, 9);
      const divisor = formatZeroFactor(root);
      const correctEquation = `f(${root}) = ${remainder}`;
      const equation = isTrue ? correctEquation : `f(${remainder}) = ${root}`;
      return {
        values: { divisor, remainder, equation, correctEquation },
        claim: [`f(x) = x(${divisor}) + ${remainder}`, equation],
      };
    },
  },

  concepts: ['allowedDivisors', 'zeroRemainder', 'constantRemainder', 'whyAdd', 'bottomRow'],
};
