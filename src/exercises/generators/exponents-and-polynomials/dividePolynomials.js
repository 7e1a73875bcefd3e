import { dividePolynomials } from '../../steps/division';
import {
  addPolynomials,
  createConclusionStep,
  createEqualStep,
  createFactStep,
  createPrompt,
  distributeMonomial,
  formatMath,
  formatMonomial,
  formatMonomials,
  formatPolynomial,
  formatProduct,
  formatSum,
  getGcd,
  multiplyPolynomials,
  negateMonomial,
} from '../../toolkit';

const MAX_COEFFICIENT = 150;

/** The dividend is divisor times the terms of quotient, all monomials in x. */
function createMonomialProblem(quotient, divisor) {
  const dividend = distributeMonomial(divisor, quotient);
  const divisorMath = formatMonomial(divisor);
  const formatFraction = (numerator) => formatMath`${numerator}/${divisorMath}`;
  const describeQuotient = (index) => ({
    quotient: `${formatFraction(formatMonomial(dividend[index]))} = ${formatMonomial(quotient[index])}`,
  });

  function solve(makesMistake) {
    const dividedCount = makesMistake('divideFirstOnly', { divisor: divisorMath }) ? 1 : dividend.length;
    const formatLine = (parts) => formatSum([...parts, ...dividend.slice(dividedCount).map(formatMonomial)]);
    const fractions = dividend.slice(0, dividedCount).map((term) => formatFraction(formatMonomial(term)));

    const keepsSigns = divisor[0] < 0 && makesMistake('keepSigns', describeQuotient(1));
    const signedTerms = quotient
      .slice(0, dividedCount)
      .map((term, index) => (keepsSigns && index > 0 ? negateMonomial(term) : term));
    const keepsExponents = makesMistake('keepExponents', describeQuotient(0));
    const addsExponents = makesMistake('addExponents', describeQuotient(0));
    const operator = addsExponents ? '+' : '-';
    const divisorDegree = divisor[1];
    const excessDegree = addsExponents ? 2 * divisorDegree : 0;
    const terms = distributeMonomial([1, keepsExponents ? divisorDegree : excessDegree], signedTerms);
    const formatWork = ([coefficient], index) =>
      formatProduct([coefficient, `x^(${dividend[index][1]} ${operator} ${divisorDegree})`]);
    const workedTerms = terms.map(keepsExponents ? formatMonomial : formatWork);

    const lastIndex = quotient.length - 1;
    const cancelsLastPower = dividedCount > 1 && !keepsExponents && !addsExponents;
    const dropsTerm = cancelsLastPower && makesMistake('dropCancelledTerm', describeQuotient(lastIndex));
    const answer = formatLine((dropsTerm ? terms.slice(0, -1) : terms).map(formatMonomial));
    const steps = [
      createEqualStep('splitFraction', formatLine(fractions), { divisor: divisorMath }),
      createEqualStep('divideTerms', formatLine(workedTerms)),
      createEqualStep('simplifyPowers', answer),
    ];
    return { steps, answer };
  }

  return { prompt: createPrompt('divide', formatFraction(formatMonomials(dividend))), solve };
}

function createLongDivisionProblem({ quotient, divisor, remainder }) {
  const dividend = addPolynomials(multiplyPolynomials(quotient, divisor), [remainder]);
  if (getGcd(...divisor) > 1 || dividend[dividend.length - 1] === 0) return null;
  const [dividendMath, divisorMath] = [formatPolynomial(dividend), formatPolynomial(divisor)];
  const check = formatMath`(${divisorMath})(${formatPolynomial(quotient)}) + ${remainder} = ${dividendMath}`;

  function solve(makesMistake) {
    const division = dividePolynomials(dividend, divisor, makesMistake);
    if (!division || division.quotient.some((coefficient) => Math.abs(coefficient) > MAX_COEFFICIENT)) return null;
    const answer = formatPolynomial(division.quotient);
    const steps = [
      division.steps,
      createConclusionStep('readQuotient', answer, {}, { figure: division.figure }),
      createFactStep('check', check, {}, { isAside: true }),
    ];
    return { steps, answer };
  }

  const promptName = remainder === 0 ? 'divideExactly' : 'findQuotient';
  return { prompt: createPrompt(promptName, `(${dividendMath})/(${divisorMath})`), solve };
}

export default {
  variables: ['x'],

  problems: [
    (random) =>
      createMonomialProblem(
        [[random.drawInteger(2, 6), 2], [random.drawSigned(2, 7), 1], [random.drawMember([1, -1, 1, -1, 2, -3])]],
        [random.drawInteger(2, 9), 1],
      ),
    (random) =>
      createMonomialProblem(
        [[random.drawSigned(2, 6), 2], [random.drawSigned(2, 7), 1], [random.drawSigned(1, 3)]],
        [-random.drawInteger(2, 7), random.drawInteger(2, 3)],
      ),
    (random) =>
      createLongDivisionProblem({
        quotient: [random.drawInteger(2, 5), random.drawSigned(1, 7)],
        divisor: [1, random.drawSigned(2, 6)],
        remainder: 0,
      }),
    (random) =>
      createLongDivisionProblem({
        quotient: [random.drawInteger(1, 3), random.drawSigned(1, 5), random.drawSigned(1, 6)],
        divisor: [1, random.drawSigned(2, 4)],
        remainder: random.drawSigned(1, 9),
      }),
    (random) => {
      const [scale, constant] = [random.drawInteger(1, 3), random.drawMember([-3, -1, 1, 3])];
      // This middle coefficient makes the x^2 term of the dividend vanish.
      const quotient = [2 * scale, -constant * scale, random.drawSigned(1, 6)];
      return createLongDivisionProblem({ quotient, divisor: [2, constant], remainder: random.drawSigned(1, 9) });
    },
  ],

  statements: {
    everyTerm(random, isTrue) {
      const [divisor, first, second] = random.drawDistinct(3, 2, 7);
      const result = `${first}x + ${isTrue ? second : divisor * second}`;
      return {
        math: `(${divisor * first}x + ${divisor * second})/${divisor} = ${result}`,
        values: { divisor, constant: divisor * second, second },
      };
    },
    leftoverOne(random, isTrue) {
      const [divisor, coefficient] = random.drawDistinct(2, 2, 8);
      const result = formatPolynomial([coefficient, isTrue ? 1 : 0]);
      return { math: `(${divisor * coefficient}x^2 + ${divisor}x)/(${divisor}x) = ${result}`, values: { divisor } };
    },
    subtractRow(random, isTrue) {
      const [upper, lower] = random.drawDistinct(2, 2, 9);
      return {
        math: formatMath`(x^2 + ${upper}x) - (x^2 - ${lower}x) = ${isTrue ? upper + lower : upper - lower}x`,
        values: { upper, lower, sum: upper + lower },
      };
    },
    zeroRemainder(random, isTrue) {
      const constant = random.drawInteger(2, 9);
      const [divisor, remainder] = [`x + ${constant}`, isTrue ? 0 : 2 * constant ** 2];
      const dividend = formatPolynomial([1, 0, remainder - constant ** 2]);
      const identity = formatMath`${dividend} = (${divisor})(x - ${constant}) + ${remainder}`;
      return { values: { dividend, divisor, identity, remainder }, claim: [`x = ${-constant}`, `${dividend} = 0`] };
    },
    degreeOfQuotient(random, isTrue) {
      const [lower, ratio] = [random.drawInteger(2, 3), random.drawInteger(3, 5)];
      const upper = lower * ratio;
      const degree = isTrue ? upper - lower : ratio;
      return {
        values: { upper, lower, degree, difference: upper - lower },
        claim: `x^${upper}/x^${lower} = x^${degree}`,
      };
    },
  },

  concepts: ['whenToStop', 'verification', 'placeholder', 'meaningOfZeroRemainder', 'whyLeadingTerms'],
};
