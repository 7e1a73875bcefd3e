import { createRange, getGcd } from '../../toolkit';
import { createMonomial } from './products';

/** Draws count nonzero integers of either sign, with distinct magnitudes of at most max. */
export function drawConstants(random, count, max = 9) {
  return random.drawDistinct(count, 1, max).map((magnitude) => random.drawSign() * magnitude);
}

/** Draws two different positive integers that have a common divisor. */
export function drawReduciblePair(random) {
  const divisor = random.drawInteger(2, 5);
  return random.drawDistinct(2, 1, 5).map((multiplier) => multiplier * divisor);
}

/** Draws two fractions of monomials, each in lowest terms, whose product can be reduced. */
export function drawMonomialFractions(random, sign = 1) {
  const [a, d] = drawReduciblePair(random);
  const [b, c] = [a, d].map((number) =>
    random.drawMember(createRange(2, 9).filter((other) => getGcd(number, other) === 1)),
  );
  const [firstDegree, secondDegree] = random.drawDistinct(2, 1, 4);
  return [
    [createMonomial(sign * a, firstDegree), [b]],
    [[c], createMonomial(d, secondDegree)],
  ];
}
