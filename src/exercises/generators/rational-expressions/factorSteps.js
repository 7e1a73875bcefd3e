import { createEqualStep, createMessage, formatMath, limitToFirstUse } from '../../toolkit';
import { createProduct, factorPolynomial, formatExpanded, formatFactored } from './products';
import { reduceQuotient } from './reduceQuotient';

const SHARED = 'rational-expressions:shared';

function getFactoringMethod(polynomial, { factors }) {
  if (factors.length < 2) return 'common';
  if (polynomial[1] === 0) return 'squares';
  return polynomial[0] === 1 ? 'monic' : 'general';
}

/** Returns the product that a learner writes for polynomial. */
export function factorWithMistakes(polynomial, makesMistake) {
  const product = factorPolynomial(polynomial);
  const { coefficient, factors, degree } = product;
  if (factors.length === 0) return product;
  const [first, second] = factors;
  const values = { polynomial: formatExpanded(polynomial), factored: formatFactored(product) };
  const method = getFactoringMethod(polynomial, product);

  if (method === 'common') {
    const dividesOneTerm =
      coefficient > 1 && first.length === 2 && makesMistake(`${SHARED}.mistakes.divideOneTerm`, values);
    return dividesOneTerm ? createProduct(coefficient, [[first[0], first[1] * coefficient]], degree) : product;
  }
  if (method === 'squares') {
    return makesMistake(`${SHARED}.mistakes.factorAsSquare`, values)
      ? { ...product, factors: [first, first] }
      : product;
  }
  const swapsSigns = makesMistake(`${SHARED}.mistakes.swapSigns`, values);
  return swapsSigns ? { ...product, factors: [first, second].map(([a, b]) => [a, -b]) } : product;
}

/** Returns the step that factors polynomial, the numerator or denominator as part says, and shows math. */
export function createFactorStep(part, polynomial, math) {
  const product = factorPolynomial(polynomial);
  return createEqualStep(`${SHARED}.steps.factor`, math, {
    context: getFactoringMethod(polynomial, product),
    part: createMessage(`${SHARED}.parts.${part}`),
    commonFactor: formatFactored({ ...product, factors: [] }),
    sum: polynomial[1] ?? 0,
    product: polynomial[2] ?? 0,
  });
}

export function needsFactoring(polynomial) {
  return formatFactored(factorPolynomial(polynomial)) !== formatExpanded(polynomial);
}

/** Factors and reduces a fraction of two polynomials. The caller shows that first line. */
export function simplifyFraction([top, bottom], makesMistake) {
  const makesMistakeOnce = limitToFirstUse(makesMistake);
  const [numerator, denominator] = [top, bottom].map((polynomial) => factorWithMistakes(polynomial, makesMistakeOnce));
  const formatLine = (denominatorMath) => formatMath`${formatFactored(numerator)}/${denominatorMath}`;
  const { steps, answer } = reduceQuotient({ numerator, denominator }, makesMistake);
  return {
    steps: [
      needsFactoring(top) && createFactorStep('numerator', top, formatLine(formatExpanded(bottom))),
      needsFactoring(bottom) && createFactorStep('denominator', bottom, formatLine(formatFactored(denominator))),
      steps,
    ],
    answer,
  };
}
