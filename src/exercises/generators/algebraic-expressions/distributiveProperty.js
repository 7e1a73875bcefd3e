import {
  combineLikeTerms,
  createGroup,
  createLinearTerms,
  createTerm,
  distributeFactors,
  formatTerms,
  scaleSummand,
  sumLikeTerms,
} from '../../steps/terms';
import { createEqualStep, createFraction, createPrompt } from '../../toolkit';

/** Formats summands with the factor of each group written before each of its terms. */
function formatProducts(summands) {
  return formatTerms(
    summands.flatMap((summand) => summand.terms?.map((term) => createGroup(summand.coefficient, [term])) ?? summand),
  );
}

/** Returns the terms of a mistaken expansion of one group, or null if no such mistake is made. */
function expandWithMistake({ coefficient: factor, terms }, makesMistake) {
  const [variableTerm, constantTerm] = terms;
  const [variableProduct, constantProduct] = terms.map((term) => scaleSummand(term, factor));
  const values = { factor, constant: constantTerm.coefficient, product: constantProduct.coefficient };
  if (makesMistake('multiplyLastTermOnly', { factor, term: formatTerms([variableTerm]) })) {
    return [variableTerm, constantProduct];
  }
  if (factor > 0 && values.constant > 0 && makesMistake('addFactor', values)) {
    return [variableProduct, createTerm(factor + values.constant)];
  }
  if (factor > 0 && values.constant < 0 && makesMistake('dropInnerSign', values)) {
    return [variableProduct, scaleSummand(constantProduct, -1)];
  }
  return null;
}

/** Returns the steps that multiply out summands, none of which holds a nested group, and the answer. */
function expandSummands(summands, makesMistake) {
  const distribution = distributeFactors([summands], makesMistake);
  const products =
    (summands.length === 1 && expandWithMistake(summands[0], makesMistake)) || distribution.expressions[0];
  const combination = combineLikeTerms([products], makesMistake);
  const answer = formatTerms(combination?.expressions[0] ?? products);
  return {
    steps: [
      createEqualStep(distribution.name, formatProducts(summands), distribution.values),
      createEqualStep('multiply', formatTerms(products)),
      combination && createEqualStep(combination.name, answer, combination.values),
    ],
    answer,
  };
}

const createExpansionProblem = (summands, solve) => ({
  prompt: createPrompt('expand', formatTerms(summands)),
  solve,
});

function createFlatProblem(summands) {
  return createExpansionProblem(summands, (makesMistake) => expandSummands(summands, makesMistake));
}

/** constant - factor(ax + b) */
function drawSubtractedGroup(random) {
  const factor = random.drawInteger(2, 6);
  const constant = factor + random.drawInteger(2, 9);
  const terms = createLinearTerms(random.drawInteger(1, 5), random.drawSigned(1, 7));
  const summands = [createTerm(constant), createGroup(-factor, terms)];
  return createExpansionProblem(summands, (makesMistake) => {
    if (!makesMistake('subtractFirst', { constant, factor })) return expandSummands(summands, makesMistake);
    const flawedSummands = [createGroup(constant - factor, terms)];
    const { steps, answer } = expandSummands(flawedSummands, makesMistake);
    return { steps: [createEqualStep('multiply', formatTerms(flawedSummands)), steps], answer };
  });
}

function drawTwoGroups(random) {
  const drawTerms = () => createLinearTerms(random.drawInteger(1, 4), random.drawSigned(1, 6));
  const groups = [
    createGroup(random.drawInteger(2, 6), drawTerms()),
    createGroup(-random.drawInteger(2, 5), drawTerms()),
  ];
  return createFlatProblem(groups);
}

/** factor(ax - (b - x)) - (1/denominator)(cx + d) */
function drawNestedGroups(random) {
  const [factor, denominator] = [random.drawInteger(2, 5), random.drawInteger(2, 4)];
  const [a, b] = [random.drawInteger(2, 4), random.drawInteger(2, 7)];
  const innerSummands = [createTerm(a, 'x'), createGroup(-1, [createTerm(b), createTerm(-1, 'x')])];
  const fractionGroup = createGroup(
    createFraction(-1, denominator),
    createLinearTerms(denominator * random.drawInteger(1, 4), denominator * random.drawSigned(1, 4)),
  );
  const createSummands = (inner) => [createGroup(factor, inner), fractionGroup];

  return createExpansionProblem(createSummands(innerSummands), (makesMistake) => {
    const innerSign = makesMistake('keepInnerSign', { constant: b }) ? -1 : 1;
    const innerTerms = [createTerm(a, 'x'), createTerm(-b), createTerm(innerSign, 'x')];
    const summands = createSummands(sumLikeTerms(innerTerms));
    const { steps, answer } = expandSummands(summands, makesMistake);
    return {
      steps: [
        createEqualStep('removeInnerParentheses', formatTerms(createSummands(innerTerms))),
        createEqualStep('combineInside', formatTerms(summands)),
        steps,
      ],
      answer,
    };
  });
}

export default {
  variables: ['x'],

  problems: [
    (random) =>
      createFlatProblem([createGroup(random.drawInteger(2, 9), createLinearTerms(1, random.drawSigned(2, 12)))]),
    (random) =>
      createFlatProblem([
        createGroup(-random.drawInteger(2, 7), createLinearTerms(random.drawInteger(2, 6), random.drawSigned(2, 9))),
      ]),
    drawSubtractedGroup,
    drawTwoGroups,
    drawNestedGroups,
  ],

  statements: {
    everyTerm(random, isTrue) {
      const [factor, constant] = random.drawDistinct(2, 2, 9);
      const product = factor * constant;
      const math = `${factor}(x + ${constant}) = ${factor}x + ${isTrue ? product : constant}`;
      return { math, values: { factor, constant, product } };
    },
    leadingMinus(random, isTrue) {
      const [coefficient, constant] = random.drawDistinct(2, 2, 9);
      const math = `-(${coefficient}x - ${constant}) = -${coefficient}x ${isTrue ? '+' : '-'} ${constant}`;
      return { math, values: { constant } };
    },
    multiplyFirst(random, isTrue) {
      const [factor, difference, shift] = random.drawDistinct(3, 2, 6);
      const constant = factor + difference;
      const expansion = `${constant} - ${factor}x - ${factor * shift}`;
      const result = formatTerms(
        isTrue
          ? createLinearTerms(-factor, constant - factor * shift)
          : createLinearTerms(difference, difference * shift),
      );
      const math = `${constant} - ${factor}(x + ${shift}) = ${result}`;
      return { math, values: { factor, expansion } };
    },
    productInside(random, isTrue) {
      const [factor, coefficient] = random.drawDistinct(2, 2, 6);
      const product = factor * coefficient;
      const math = `${factor}(${coefficient} * x) = ${isTrue ? product : factor * product}x`;
      return { math, values: { factor, product } };
    },
    factorOnRight(random, isTrue) {
      const [factor, constant] = random.drawDistinct(2, 2, 9);
      const math = `(x - ${constant}) * ${factor} = ${isTrue ? factor : ''}x - ${factor * constant}`;
      return { math, values: { factor } };
    },
  },

  concepts: ['meaningOfProperty', 'areaModel', 'minusAsFactor', 'mentalArithmetic', 'whenToDistribute'],
};
