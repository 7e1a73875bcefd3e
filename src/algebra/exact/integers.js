const MAX_TRIAL_DIVISOR = 10000n;

export const getMagnitude = (integer) => (integer < 0n ? -integer : integer);

export function getGcd(first, second) {
  return second === 0n ? getMagnitude(first) : getGcd(second, first % second);
}

/** Returns base^exponent. Babel compiles the ** operator to Math.pow, which rejects a BigInt. */
export function raiseInteger(base, exponent) {
  let power = 1n;
  for (let count = 0; count < exponent; count += 1) power *= base;
  return power;
}

/** Returns { prime: multiplicity } for a positive BigInt, or null if trial division cannot finish. */
export function factorInteger(integer) {
  const multiplicities = {};
  let cofactor = integer;
  for (let divisor = 2n; divisor * divisor <= cofactor; divisor += 1n) {
    if (divisor > MAX_TRIAL_DIVISOR) return null;
    while (cofactor % divisor === 0n) {
      multiplicities[divisor] = (multiplicities[divisor] ?? 0) + 1;
      cofactor /= divisor;
    }
  }
  if (cofactor > 1n) multiplicities[cofactor] = (multiplicities[cofactor] ?? 0) + 1;
  return multiplicities;
}
