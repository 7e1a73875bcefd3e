import { createEquivalenceStatement, createIntervalStatement, createFraction, formatMath } from '../../toolkit';
import { createInequalityProblems } from './inequalityProblem';

export default {
  variables: ['x'],

  problems: createInequalityProblems(['>', '>='], (random) => [
    createFraction(-1, random.drawInteger(2, 4)),
    random.drawInteger(1, 6),
  ]),

  statements: {
    twoRays(random, isTrue) {
      const bound = random.drawInteger(2, 20);
      const rightRay = `(${bound}, inf)`;
      const set = isTrue ? `(-inf, ${-bound}) U ${rightRay}` : rightRay;
      return createIntervalStatement(`|x| > ${bound}`, set, { bound, example: -bound - 1 });
    },
    negativeCase(random, isTrue) {
      const [constant, bound] = random.drawDistinct(2, 2, 12);
      const inner = `x - ${constant}`;
      const rewritten = `${inner} ${isTrue ? '<' : '>'} ${-bound} or ${inner} > ${bound}`;
      return createEquivalenceStatement(`|${inner}| > ${bound}`, rewritten, { inner, bound });
    },
    connective(random, isTrue) {
      const bound = random.drawInteger(2, 20);
      const rewritten = `x <= ${-bound} ${isTrue ? 'or' : 'and'} x >= ${bound}`;
      return createEquivalenceStatement(`|x| >= ${bound}`, rewritten);
    },
    negativeBound(random, isTrue) {
      const [constant, magnitude] = random.drawDistinct(2, 2, 12);
      const set = isTrue ? '(-inf, inf)' : '{}';
      return createIntervalStatement(`|x + ${constant}| > ${-magnitude}`, set, { bound: -magnitude });
    },
    zeroBound(random, isTrue) {
      const root = random.drawSigned(2, 12);
      return createIntervalStatement(formatMath`|x - ${root}| ${isTrue ? '>=' : '>'} 0`, '(-inf, inf)', { root });
    },
    testValue(random, isTrue) {
      const [center, bound] = random.drawDistinct(2, 3, 9);
      const distance = isTrue ? bound + 2 : bound - 2;
      const candidate = center - distance;
      const inequality = `|x - ${center}| > ${bound}`;
      const substitution = `|${candidate} - ${center}| = ${distance}`;
      return { values: { inequality, candidate, substitution, bound }, claim: [`x = ${candidate}`, inequality] };
    },
    isolateFirst(random, isTrue) {
      const [offset, bound] = random.drawDistinct(2, 2, 9);
      const total = offset + bound;
      const rewritten = `x < ${isTrue ? -bound : -total - offset} or x > ${bound}`;
      return createEquivalenceStatement(`|x| + ${offset} > ${total}`, rewritten, { offset, bound });
    },
    complement(random, isTrue) {
      const [center, bound] = random.drawDistinct(2, 2, 9);
      const first = `|x - ${center}| < ${bound}`;
      const second = `|x - ${center}| ${isTrue ? '>=' : '>'} ${bound}`;
      return { values: { first, second, bound, endpoint: center + bound }, claim: `${first} or ${second}` };
    },
  },

  concepts: ['meaning', 'shape', 'noThreeParts', 'negativeBound', 'zeroBound', 'graphMeaning'],
};
