import {
  createEqualStep,
  createFactStep,
  createPrompt,
  distributeMonomial,
  formatMath,
  formatMonomial,
  formatMonomials,
  formatOperand,
  getGcd,
  isPerfectSquare,
  multiplyMonomials,
  negateMonomial,
} from '../../toolkit';
import {
  createBinomialStep,
  expandGroups,
  factorGroups,
  flipSecondSign,
  formatFactors,
  getSharedKey,
  isPrimitive,
  prefixFactor,
} from './factoringSteps';

const formatPair = (factor, term) => formatMath`(${formatMonomial(factor)})(${formatMonomial(term)})`;

/** Returns what a learner writes in front, where factor is the greatest common factor of terms. */
function chooseFactor(factor, terms, makesMistake) {
  const withExtraVariable = multiplyMonomials(factor, [1, 1]);
  if (!factor[1]) return makesMistake('takeUnsharedVariable', { constant: terms[1][0] }) ? withExtraVariable : factor;
  const values = { factor: formatMonomial(factor) };
  if (makesMistake('takeHighestPower', values)) return withExtraVariable;
  return makesMistake('loseVariables', values) ? [factor[0]] : factor;
}

/** Returns what a learner writes as each term divided by factor; rest holds the correct quotients. */
function divideTerms(factor, rest, makesMistake) {
  const terms = distributeMonomial(factor, rest);
  const describeTerm = (index) => ({ product: `${formatMonomial(terms[index])} = ${formatPair(factor, rest[index])}` });

  if (makesMistake('divideFirstOnly', describeTerm(1))) return [rest[0], ...terms.slice(1)];
  if (factor[0] < 0 && makesMistake('keepSigns', describeTerm(1)))
    return [rest[0], ...rest.slice(1).map(negateMonomial)];
  if (factor[1] && makesMistake('keepExponent', describeTerm(0))) {
    return [multiplyMonomials(rest[0], [1, factor[1]]), ...rest.slice(1)];
  }
  return rest;
}

/** The polynomial is factor, its greatest common factor, times rest. */
function createCommonFactorProblem(factor, rest) {
  if (!isPrimitive(rest)) return null;
  const terms = distributeMonomial(factor, rest);
  const divisor = Math.abs(factor[0]);
  const products = rest.map(
    ([coefficient]) => `${divisor * Math.abs(coefficient)} = ${divisor} * ${Math.abs(coefficient)}`,
  );
  const variablePart = formatMonomial([1, ...factor.slice(1)]);
  const positiveContext = factor[1] ? 'variable' : undefined;
  const leftoverTerm = rest.length > 2 ? rest[2] : null;

  function solve(makesMistake) {
    const quotients = divideTerms(factor, rest, makesMistake);
    const shownFactor = chooseFactor(factor, terms, makesMistake);
    const dropsOne = leftoverTerm && makesMistake('dropOne', { term: formatMonomial(terms[2]), one: leftoverTerm[0] });
    const product = `${formatMonomial(terms[1])} = ${formatPair(factor, rest[1])}`;
    const flipsSign = factor[0] > 0 && makesMistake('flipSign', { product });
    const copiedTerms = flipsSign ? [...flipSecondSign(quotients), ...quotients.slice(2)] : quotients;
    const answer = prefixFactor(shownFactor, formatMonomials(dropsOne ? copiedTerms.slice(0, -1) : copiedTerms));
    const steps = [
      createFactStep('findDivisor', [...new Set(products)].join(', '), { divisor }),
      createEqualStep('writeProducts', quotients.map((term) => formatPair(shownFactor, term)).join(' + '), {
        factor: formatMonomial(factor),
        variablePart,
        context: factor[0] < 0 ? 'negative' : positiveContext,
      }),
      createEqualStep('takeOut', answer, { factor: formatMonomial(factor) }),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt(getSharedKey('prompt'), formatMonomials(terms)), solve };
}

function createGroupingProblem(groups) {
  if (!isPrimitive(groups.binomial) || !isPrimitive(groups.multipliers)) return null;

  function solve(makesMistake) {
    const { steps, factors } = factorGroups(groups, makesMistake);
    const [binomial, cofactor] = factors;
    const values = { binomial: formatMonomials(groups.binomial), cofactor: formatMonomials(groups.multipliers) };
    let answer = formatFactors(factors);
    if (makesMistake('repeatBinomial', values)) answer = `${formatFactors([binomial])}^2${formatFactors([cofactor])}`;
    else if (makesMistake('multiplyCofactors', values)) {
      answer = prefixFactor(multiplyMonomials(...cofactor), formatMonomials(binomial));
    }
    return { steps: [steps, createBinomialStep(binomial, answer)], answer };
  }

  return { prompt: createPrompt(getSharedKey('prompt'), formatMonomials(expandGroups(groups))), solve };
}

const drawLinearBinomial = (random, maxLeading) => [[random.drawInteger(1, maxLeading), 1], [random.drawSigned(2, 9)]];

export default {
  variables: ['x', 'y'],

  problems: [
    (random) => createCommonFactorProblem([random.drawInteger(2, 9)], drawLinearBinomial(random, 7)),
    (random) => {
      const coefficient = random.drawInteger(2, 8) * (random.drawBoolean(0.4) ? -1 : 1);
      return createCommonFactorProblem([coefficient, random.drawInteger(1, 3)], drawLinearBinomial(random, 5));
    },
    (random) =>
      createCommonFactorProblem(
        [random.drawInteger(2, 7), random.drawInteger(1, 3), 1],
        [[random.drawInteger(2, 5), 1], [random.drawSigned(2, 7), 0, 1], [random.drawSign()]],
      ),
    (random) =>
      createGroupingProblem({
        binomial: drawLinearBinomial(random, 3),
        multipliers: [
          random.drawMember([
            [1, 2],
            [2, 2],
            [1, 0, 1],
          ]),
          [random.drawInteger(2, 7)],
        ],
      }),
    (random) => {
      const [leading, constant] = [random.drawInteger(1, 5), random.drawInteger(1, 7)];
      // A difference of squares would factor further, which is a later subtopic.
      if (isPerfectSquare(leading) && isPerfectSquare(constant)) return null;
      return createGroupingProblem({
        binomial: drawLinearBinomial(random, 2),
        multipliers: [[leading, 2], [-constant]],
      });
    },
  ],

  statements: {
    greatestFactor(random, isTrue) {
      const [smaller, multiple] = [random.drawInteger(2, 4), random.drawInteger(2, 3)];
      const greatest = smaller * multiple;
      const [first, second] = random.shuffle([2, 3, 5, 7]).map((prime) => prime * greatest);
      const candidate = isTrue ? greatest : smaller;
      return {
        values: { polynomial: `${first}x + ${second}`, candidate, greatest, first, second },
        claim: `${candidate} = ${getGcd(first, second)}`,
      };
    },
    leftoverOne(random, isTrue) {
      const [factor, coefficient] = random.drawDistinct(2, 2, 8);
      const terms = [[1, 2], [coefficient, 1], [1]];
      const result = prefixFactor([factor, 1], formatMonomials(isTrue ? terms : terms.slice(0, -1)));
      return { math: `${formatMonomials(distributeMonomial([factor, 1], terms))} = ${result}`, values: { factor } };
    },
    negativeFactor(random, isTrue) {
      const [factor, constant] = random.drawDistinct(2, 2, 9);
      return {
        math: formatMath`${-factor}x + ${factor * constant} = ${-factor}(x + ${isTrue ? -constant : constant})`,
        values: { product: `${-factor} * ${formatOperand(-constant)} = ${factor * constant}` },
      };
    },
    lowestPower(random, isTrue) {
      const [lower, higher] = [random.drawInteger(2, 4), random.drawInteger(5, 9)];
      const candidate = isTrue ? lower : higher;
      return {
        values: { lower, higher, candidate, product: formatMath`x^${lower} * x^${higher - lower}` },
        claim: ['x = 2', `x^${candidate} = ${getGcd(2 ** lower, 2 ** higher)}`],
      };
    },
    commonBinomial(random, isTrue) {
      const [constant, multiplier] = random.drawDistinct(2, 2, 9);
      const binomial = `(x + ${constant})`;
      const result = isTrue ? `${binomial}(x + ${multiplier})` : `${multiplier}x${binomial}`;
      return { math: `x${binomial} + ${multiplier}${binomial} = ${result}`, values: { constant, multiplier } };
    },
  },

  concepts: ['reverseOperation', 'termCount', 'groupingCondition', 'notGreatest', 'oppositeBinomials'],
};
