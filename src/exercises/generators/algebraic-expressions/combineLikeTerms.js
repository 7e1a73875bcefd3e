import {
  createTerm,
  formatSummand,
  formatTerms,
  groupLikeTerms,
  readCoefficients,
  scaleSummand,
  sumLikeTerms,
} from '../../steps/terms';
import { createEqualStep, createPrompt, formatMath, formatSum } from '../../toolkit';

const SQUARED_LITERALS = { x: 'x^2', y: 'y^2', 'x^2': 'x^4' };

function reorderTerms(terms, makesMistake) {
  const orderedTerms = groupLikeTerms(terms).flat();
  const movedTerm = orderedTerms.find((term, index) => term.coefficient < 0 && term !== terms[index]);
  if (!movedTerm || !makesMistake('leaveSignBehind', { term: formatSummand(movedTerm) })) return orderedTerms;
  return orderedTerms.map((term) => (term === movedTerm ? scaleSummand(term, -1) : term));
}

/** Formats like terms as one term whose coefficient is an unevaluated sum. */
function formatCoefficientSum(likeTerms) {
  if (likeTerms.length === 1) return formatTerms(likeTerms);
  const sum = formatSum(likeTerms.map(({ coefficient }) => coefficient));
  const [{ literal }] = likeTerms;
  return literal === '' ? formatMath`(${sum})` : formatMath`(${sum})${literal}`;
}

function addCoefficients(terms, makesMistake) {
  const sums = sumLikeTerms(terms);
  if (sums.length === 0) return sums;
  const [first, second, ...rest] = sums;
  const { coefficient, literal } = first;
  const values = { literal, term: formatSummand(first) };
  if (literal in SQUARED_LITERALS && makesMistake('changeExponent', values)) {
    return [createTerm(coefficient, SQUARED_LITERALS[literal]), ...sums.slice(1)];
  }
  if (!second) return makesMistake('dropVariable', values) ? [createTerm(coefficient)] : sums;
  if (makesMistake('mergeUnlikeTerms', { first: values.term, second: formatSummand(second) })) {
    return [createTerm(coefficient.add(second.coefficient), literal), ...rest];
  }
  return sums;
}

function createProblem(terms) {
  const likeTermSets = groupLikeTerms(terms);
  if (sumLikeTerms(terms).length < likeTermSets.length) return null;

  function solve(makesMistake) {
    const orderedTerms = reorderTerms(terms, makesMistake);
    const readTerms = readCoefficients(orderedTerms, groupLikeTerms(orderedTerms), makesMistake);
    const answer = formatTerms(addCoefficients(readTerms, makesMistake));
    const hasUnitCoefficient = likeTermSets.some(
      (likeTerms) =>
        likeTerms.length > 1 && likeTerms.some(({ coefficient, literal }) => literal && Math.abs(coefficient) === 1),
    );
    return {
      steps: [
        createEqualStep('reorder', formatTerms(orderedTerms)),
        createEqualStep(
          hasUnitCoefficient ? 'collectWithUnit' : 'collect',
          formatSum(groupLikeTerms(readTerms).map(formatCoefficientSum)),
        ),
        createEqualStep(likeTermSets.length === 1 ? 'addOneKind' : 'addEachKind', answer),
      ],
      answer,
    };
  }

  return { prompt: createPrompt('simplify', formatTerms(terms)), solve };
}

/** Returns the problem that has one term per member of literals: the first positive, at least one other negative. */
function drawTerms(random, literals) {
  const terms = literals.map((literal, index) =>
    createTerm(index === 0 ? random.drawInteger(2, 9) : random.drawSigned(1, 9), literal),
  );
  return terms.some(({ coefficient }) => coefficient < 0) ? createProblem(terms) : null;
}

function drawOneKind(random) {
  const coefficients = [random.drawInteger(2, 9), random.drawInteger(2, 9), -random.drawInteger(1, 3)];
  return createProblem(coefficients.map((coefficient) => createTerm(coefficient, 'x')));
}

export default {
  variables: ['x', 'y'],

  problems: [
    drawOneKind,
    (random) => drawTerms(random, ['x', random.drawMember(['', 'y']), 'x']),
    (random) => drawTerms(random, ['x', '', 'x', '']),
    (random) => drawTerms(random, random.drawBoolean() ? ['x^2', 'x', 'x^2', 'x'] : ['x', 'y', '', 'x', 'y']),
    (random) => drawTerms(random, ['x^2', 'xy', random.drawMember(['x', 'y']), 'x^2', 'xy']),
  ],

  statements: {
    exponentStays(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      const sum = first + second;
      return { math: `${first}x + ${second}x = ${sum}${isTrue ? 'x' : 'x^2'}`, values: { sum } };
    },
    unitCoefficient(random, isTrue) {
      const coefficient = random.drawInteger(3, 12);
      const difference = coefficient - 1;
      const math = `${coefficient}x - x = ${isTrue ? `${difference}x` : coefficient}`;
      return { math, values: { coefficient, difference } };
    },
    constantTerm(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      return { math: `${first}x + ${second}${isTrue ? 'x' : ''} = ${first + second}x`, values: { first, second } };
    },
    signMovesWithTerm(random, isTrue) {
      const [first, constant, second] = random.drawDistinct(3, 2, 9);
      const reordered = isTrue ? `${first}x + ${second}x - ${constant}` : `${first}x - ${second}x + ${constant}`;
      return { math: `${first}x - ${constant} + ${second}x = ${reordered}`, values: { constant, second } };
    },
    likeTerms(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      const literalPairs = isTrue ? ['xy yx', 'x^2 x^2', 'xy^2 y^2x'] : ['x x^2', 'xy x', 'xy^2 x^2y'];
      const [firstLiteral, secondLiteral] = random.drawMember(literalPairs).split(' ');
      return {
        values: { first: `${first}${firstLiteral}`, second: `-${second}${secondLiteral}` },
        claim: `${firstLiteral} = ${secondLiteral}`,
      };
    },
  },

  concepts: ['meaningOfLikeTerms', 'hiddenCoefficient', 'justification', 'valueIsKept', 'alreadySimplified'],
};
