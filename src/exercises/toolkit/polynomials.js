// A polynomial is an array of number coefficients in descending order of degree: [2, 0, -1] is 2x^2 - 1.

function removeLeadingZeros(polynomial) {
  const leadingIndex = polynomial.findIndex((coefficient) => coefficient !== 0);
  return leadingIndex === -1 ? [0] : polynomial.slice(leadingIndex);
}

export function addPolynomials(first, second) {
  const length = Math.max(first.length, second.length);
  const getCoefficient = (polynomial, index) => polynomial[index - length + polynomial.length] ?? 0;
  return removeLeadingZeros(
    Array.from({ length }, (_, index) => getCoefficient(first, index) + getCoefficient(second, index)),
  );
}

export function scalePolynomial(polynomial, factor) {
  return polynomial.map((coefficient) => coefficient * factor || 0);
}

export function subtractPolynomials(first, second) {
  return addPolynomials(first, scalePolynomial(second, -1));
}

export function multiplyPolynomials(...polynomials) {
  return polynomials.reduce(
    (product, polynomial) =>
      polynomial.reduce((sum, coefficient) => addPolynomials([...sum, 0], scalePolynomial(product, coefficient)), [0]),
    [1],
  );
}

/** Returns outer(inner(x)). */
export function composePolynomials(outer, inner) {
  return outer.reduce((result, coefficient) => addPolynomials(multiplyPolynomials(result, inner), [coefficient]), [0]);
}

/** Returns the monic polynomial that has roots. */
export function expandRoots(roots) {
  return multiplyPolynomials(...roots.map((root) => [1, -root]));
}

export function evaluatePolynomial(polynomial, x) {
  return polynomial.reduce((value, coefficient) => value * x + coefficient, 0);
}
