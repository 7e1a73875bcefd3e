import { createHint } from '../createHint';
import { factorInteger, getGcd } from '../exact/integers';
import { getAtoms, getContent, getDegree } from '../exact/polynomial';
import { hasRepeatedFactor, holdsInVariable } from '../exact/univariate';
import { toRational } from '../exact/toExactValue';
import { getRootIndex, hasVariable } from '../nodes';
import { createNumber } from '../notation';
import { getIntegerPolynomial } from './terms';

const MAX_RADICAND_DEGREE = 24;

export const isFractionalPower = (node) => node.type === 'power' && toRational(node.exponent)?.d > 1n;

/**
 * Returns { radicand, index } for a root, or for a fractional power of anything but a variable or a sum of variables,
 * and null otherwise. x^(3/2) is a simplified power, but 8^(1/2) is an unsimplified root.
 */
export function toRadical(node) {
  if (node.type === 'root') return { radicand: node.radicand, index: toRational(getRootIndex(node))?.valueOf() };
  if (!isFractionalPower(node) || node.base.type === 'constant') return null;
  if (hasVariable(node.base) && node.base.type !== 'product') return null;
  const exponent = toRational(node.exponent);
  return {
    radicand: { type: 'power', base: node.base, exponent: createNumber(exponent.n) },
    index: Number(exponent.d),
  };
}

function hasPolynomialPower(polynomial, multiplicity) {
  const hasPower = ([image]) => hasRepeatedFactor(image, multiplicity);
  return getAtoms(polynomial).some((atom) => {
    const degree = getDegree(polynomial, atom);
    return degree >= multiplicity && (degree > MAX_RADICAND_DEGREE || holdsInVariable([polynomial], atom, hasPower));
  });
}

/** Requires a radicand without fractions and perfect powers, and the lowest possible index. */
export function findRadicalFault(node) {
  const { radicand, index } = toRadical(node);
  const polynomial = getIntegerPolynomial(radicand);
  if (!polynomial) return createHint('fractionInRadical', { part: node });
  if (!Number.isInteger(index) || index < 2 || polynomial.length === 0 || radicand.type === 'root')
    return createHint('unfinishedArithmetic', { part: node });
  if (index % 2 === 0 && toRational(radicand)?.s < 0n) return createHint('negativeRadicand', { part: node });

  const multiplicities = Object.values(factorInteger(getContent(polynomial)) ?? {});
  if (multiplicities.some((multiplicity) => multiplicity >= index) || hasPolynomialPower(polynomial, index)) {
    return createHint('perfectPowerInRadical', { part: node });
  }
  const exponents = polynomial.length === 1 ? [...multiplicities, ...Object.values(polynomial[0].powers)] : [1];
  const divisor = exponents.reduce((gcd, exponent) => getGcd(gcd, BigInt(exponent)), BigInt(index));
  return divisor > 1n && node.type === 'root' ? createHint('reducibleIndex', { part: node }) : null;
}
