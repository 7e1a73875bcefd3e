import { createFraction, formatValue } from '../../toolkit';

/** Returns the figure of the synthetic division at root whose bottom row is sums. */
export function createSyntheticFigure(coefficients, root, sums) {
  return {
    type: 'syntheticDivision',
    root: formatValue(root),
    coefficients: coefficients.map((coefficient) => formatValue(coefficient)),
    products: sums.slice(0, -1).map((sum) => formatValue(createFraction(root).mul(sum))),
    sums: sums.map((sum) => formatValue(sum)),
  };
}

/** Divides an integer polynomial by x - zero, where zero is one of its rational zeros. */
export function divideByZeroFactor(coefficients, zero) {
  const sums = [coefficients[0]];
  for (const coefficient of coefficients.slice(1)) {
    const product = createFraction(zero).mul(sums[sums.length - 1]);
    sums.push(Number(product.add(coefficient)));
  }
  return { quotient: sums.slice(0, -1), figure: createSyntheticFigure(coefficients, zero, sums) };
}
