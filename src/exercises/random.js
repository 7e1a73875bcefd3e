import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a deterministic random source for an integer seed. Integer bounds are inclusive. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // Without a jump, the first outputs of neighbouring seeds are correlated.
  generator.jump();

  const drawFloat = () => uniformFloat64(generator);
  const drawInteger = (min, max) => uniformInt(generator, min, max);
  const drawMember = (members) => members[drawInteger(0, members.length - 1)];
  const drawBoolean = (probability = 0.5) => drawFloat() < probability;
  const drawSign = () => drawMember([-1, 1]);

  /** Draws an integer of either sign whose magnitude is in [min, max]. */
  const drawSigned = (min, max) => drawSign() * drawInteger(min, max) || 0;

  /** Returns a shuffled copy of members. */
  function shuffle(members) {
    const remaining = [...members];
    return members.map(() => remaining.splice(drawInteger(0, remaining.length - 1), 1)[0]);
  }

  /** Draws count distinct integers in [min, max], none of them in excluded. */
  function drawDistinct(count, min, max, excluded = []) {
    const integers = Array.from({ length: max - min + 1 }, (_, index) => min + index);
    return shuffle(integers.filter((integer) => !excluded.includes(integer))).slice(0, count);
  }

  /** Draws one integer in [min, max] that is not in excluded. */
  const drawExcluding = (min, max, excluded) => drawDistinct(1, min, max, excluded)[0];

  return {
    drawBoolean,
    drawDistinct,
    drawExcluding,
    drawFloat,
    drawInteger,
    drawMember,
    drawSign,
    drawSigned,
    shuffle,
  };
}
