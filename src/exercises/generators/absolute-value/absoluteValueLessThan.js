import { createEquivalenceStatement, createIntervalStatement, formatMath } from '../../toolkit';
import { createInequalityProblems } from './inequalityProblem';

export default {
  variables: ['x'],

  problems: createInequalityProblems(['<', '<='], (random) => [-random.drawInteger(2, 4), random.drawInteger(1, 9)]),

  statements: {
    lowerBound(random, isTrue) {
      const bound = random.drawInteger(2, 20);
      const set = `(${isTrue ? -bound : '-inf'}, ${bound})`;
      return createIntervalStatement(`|x| < ${bound}`, set, { bound, counterexample: -bound - 1 });
    },
    threeParts(random, isTrue) {
      const [constant, bound] = random.drawDistinct(2, 2, 12);
      const inner = `x + ${constant}`;
      const rewritten = `${isTrue ? -bound : 0} <= ${inner} <= ${bound}`;
      return createEquivalenceStatement(`|${inner}| <= ${bound}`, rewritten, { inner, bound });
    },
    negativeBound(random, isTrue) {
      const [root, magnitude] = random.drawDistinct(2, 2, 12);
      const bound = isTrue ? -magnitude : magnitude;
      return createIntervalStatement(`|x - ${root}| < ${bound}`, '{}', { bound, root });
    },
    zeroBound(random, isTrue) {
      const root = random.drawSigned(2, 12);
      return createIntervalStatement(formatMath`|x - ${root}| ${isTrue ? '<=' : '<'} 0`, `{${root}}`, { root });
    },
    endpoint(random, isTrue) {
      const [center, bound] = random.drawDistinct(2, 2, 9);
      const inequality = `|x - ${center}| ${isTrue ? '<=' : '<'} ${bound}`;
      const candidate = center - bound;
      return { values: { inequality, candidate, bound }, claim: [`x = ${candidate}`, inequality] };
    },
    center(random, isTrue) {
      const center = random.drawSigned(2, 9);
      const bound = random.drawInteger(1, 6);
      const claimedCenter = isTrue ? center : -center;
      const set = `(${claimedCenter - bound}, ${claimedCenter + bound})`;
      return createIntervalStatement(formatMath`|x - ${center}| < ${bound}`, set, { center, bound });
    },
    negativeMultiplier(random, isTrue) {
      const [multiplier, bound] = random.drawDistinct(2, 2, 9);
      const inequality = `-${multiplier}|x| > ${-multiplier * bound}`;
      return createEquivalenceStatement(inequality, `|x| ${isTrue ? '<' : '>'} ${bound}`, {
        divisor: -multiplier,
        bound,
      });
    },
    tolerance(random, isTrue) {
      const center = 10 * random.drawInteger(2, 9);
      const radius = random.drawInteger(2, 6);
      const [lower, upper] = [center - radius, center + radius];
      const inequality = `|x - ${center}| <= ${isTrue ? radius : 2 * radius}`;
      return createEquivalenceStatement(inequality, `${lower} <= x <= ${upper}`, { center, radius });
    },
  },

  concepts: ['meaning', 'shape', 'connective', 'negativeBound', 'largerBound', 'tolerance'],
};
