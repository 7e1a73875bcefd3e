import {
  createConclusionStep,
  createEqualStep,
  createFactStep,
  createFraction,
  createPrompt,
  createRange,
  formatMath,
  formatOperand,
  formatValue,
  getFactorial,
} from '../../toolkit';
import statements from './sequenceTermsStatements';

function createProblem(index, definitions, solve) {
  const term = `a_${index}`;
  return { prompt: createPrompt('findTerm', definitions, { term }), answerPrefix: term, solve };
}

/** evaluate(n, makesMistake) returns the substituted formula, the steps before the last one, and the value. */
function createExplicitProblem(index, formula, evaluate) {
  return createProblem(index, `a_n = ${formula}`, (makesMistake) => {
    const n = makesMistake('startAtZero', { index }) ? index - 1 : index;
    const { substitution, steps, value } = evaluate(n, makesMistake);
    const answer = formatValue(value);
    return {
      steps: [createEqualStep('substitute', substitution, { index }), steps, createEqualStep('finish', answer)],
      answer,
    };
  });
}

function drawLinearProblem(random) {
  const [slope, constant] = [random.drawInteger(2, 9), random.drawSigned(1, 12)];
  return createExplicitProblem(random.drawInteger(4, 12), formatMath`${slope}n + ${constant}`, (n, makesMistake) => {
    const product = makesMistake('addIndex', { slope }) ? slope + n : slope * n;
    const addend = makesMistake('scaleConstant', { slope }) ? slope * constant : constant;
    const flipsSign = makesMistake('flipConstantSign', { constant });
    return {
      substitution: formatMath`${slope}(${n}) + ${constant}`,
      steps: createEqualStep('multiply', formatMath`${product} + ${addend}`),
      value: flipsSign ? product - addend : product + addend,
    };
  });
}

function drawQuadraticProblem(random) {
  const [a, b] = [random.drawInteger(2, 4), random.drawSigned(2, 9)];
  return createExplicitProblem(random.drawInteger(4, 8), formatMath`${a}n^2 + ${b}n`, (n, makesMistake) => {
    const square = makesMistake('doubleIndex', { n, square: n * n }) ? 2 * n : n * n;
    const coefficient = makesMistake('squareCoefficient', { a }) ? a * a : a;
    const linearTerm = makesMistake('addIndex', { slope: Math.abs(b) }) ? b + Math.sign(b) * n : b * n;
    return {
      substitution: formatMath`${a}(${n})^2 + ${b}(${n})`,
      steps: [
        createEqualStep('evaluateSquare', formatMath`${coefficient}(${square}) + ${b}(${n})`),
        createEqualStep('multiply', formatMath`${coefficient * square} + ${linearTerm}`),
      ],
      value: coefficient * square + linearTerm,
    };
  });
}

function drawAlternatingProblem(random) {
  const [shift, slope, constant] = [random.drawInteger(0, 1), random.drawInteger(1, 3), random.drawInteger(1, 7)];
  const index = random.drawInteger(4, 6);
  const formatFormula = (n, product) => `((-1)^${shift ? `(${n} + 1)` : n} * ${n}!)/(${product} + ${constant})`;

  return createExplicitProblem(index, formatFormula('n', formatMath`${slope}n`), (n, makesMistake) => {
    const exponent = n + shift;
    const trueSign = (-1) ** exponent;
    const sign = makesMistake('flipAlternatingSign', { exponent, sign: trueSign }) ? -trueSign : trueSign;
    const values = { n, product: createRange(1, n).reverse().join(' * '), factorial: getFactorial(n) };
    const factorial = makesMistake('addFactors', values) ? (n * (n + 1)) / 2 : values.factorial;
    const denominator = slope * n + constant;
    return {
      substitution: formatFormula(n, slope === 1 ? n : `${slope}(${n})`),
      steps: [
        createEqualStep('evaluateSign', `(${sign} * ${n}!)/${denominator}`, {
          exponent,
          context: exponent % 2 === 0 ? 'even' : 'odd',
        }),
        createEqualStep('evaluateFactorial', `(${sign} * ${factorial})/${denominator}`, values),
      ],
      value: createFraction(sign * factorial, denominator),
    };
  });
}

/** computeTerm(terms, makesMistake) returns the work and the value of the term that follows terms. */
function createRecursiveProblem({ initialTerms, rule, index, computeTerm }) {
  const definitions = [...initialTerms.map((term, termIndex) => `a_${termIndex + 1} = ${term}`), `a_n = ${rule}`];

  return createProblem(index, definitions, (makesMistake) => {
    const lastIndex = makesMistake('stopEarly', { index, previousIndex: index - 1 }) ? index - 1 : index;
    const terms = [...initialTerms];
    const steps = createRange(terms.length + 1, lastIndex).map((n) => {
      const { work, value } = computeTerm(terms, makesMistake);
      terms.push(value);
      const createStep = n === lastIndex ? createConclusionStep : createFactStep;
      return createStep('applyRule', `a_${n} = ${work} = ${formatValue(value)}`, {
        n,
        previousIndex: n - 1,
        ...(initialTerms.length === 2 && { context: 'two', earlierIndex: n - 2 }),
      });
    });
    const hasRepeatedTerm = new Set(terms).size < terms.length;
    return hasRepeatedTerm ? null : { steps, answer: formatValue(terms[lastIndex - 1]) };
  });
}

function drawFirstOrderProblem(random) {
  const [factor, constant] = [random.drawMember([2, 3, -2]), random.drawSigned(1, 7)];
  const index = random.drawInteger(4, 5);

  function computeTerm(terms, makesMistake) {
    const n = terms.length + 1;
    const term = terms[n - 2];
    const usesIndex = n > 2 && makesMistake('useIndexAsTerm');
    const previous = usesIndex ? n - 1 : term;
    if (makesMistake('addBeforeMultiplying', { factor })) {
      return {
        work: formatMath`${factor}(${formatValue(previous)} + ${constant})`,
        value: factor * (previous + constant),
      };
    }
    const values = { product: formatMath`${factor}(${previous}) = ${factor * previous}` };
    const flipsSign = n === index && previous < 0 && makesMistake('flipProductSign', values);
    return {
      work: formatMath`${factor}(${previous}) + ${constant}`,
      value: (flipsSign ? -factor : factor) * previous + constant,
    };
  }

  const rule = formatMath`${factor}a_(n - 1) + ${constant}`;
  return createRecursiveProblem({ initialTerms: [random.drawSigned(2, 6)], rule, index, computeTerm });
}

/** In the rule, lag 1 is a_(n - 1) and lag 2 is a_(n - 2). */
function drawSecondOrderProblem(random) {
  const [lag1Coefficient, lag2Coefficient] = [random.drawInteger(2, 3), random.drawMember([-4, -3, -2, -1, 1, 2])];
  const index = 5;

  function computeTerm(terms, makesMistake) {
    const n = terms.length + 1;
    const previousTerms = terms.slice(-2);
    const [lag2Term, lag1Term] = makesMistake('swapPreviousTerms') ? previousTerms.reverse() : previousTerms;
    const lag1Value = n === index && makesMistake('useIndexAsTerm') ? n - 1 : lag1Term;
    const lag2Value = n > 3 && makesMistake('reuseFirstTerm', { n, earlierIndex: n - 2 }) ? terms[0] : lag2Term;
    const lag2Product =
      Math.abs(lag2Coefficient) === 1
        ? formatOperand(lag2Value)
        : formatMath`${Math.abs(lag2Coefficient)}(${lag2Value})`;
    return {
      work: `${formatMath`${lag1Coefficient}(${lag1Value})`} ${lag2Coefficient < 0 ? '-' : '+'} ${lag2Product}`,
      value: lag1Coefficient * lag1Value + lag2Coefficient * lag2Value,
    };
  }

  const rule = formatMath`${lag1Coefficient}a_(n - 1) + ${lag2Coefficient}a_(n - 2)`;
  return createRecursiveProblem({ initialTerms: random.drawDistinct(2, -3, 5, [0]), rule, index, computeTerm });
}

export default {
  variables: [],

  problems: [
    drawLinearProblem,
    drawQuadraticProblem,
    drawAlternatingProblem,
    drawFirstOrderProblem,
    drawSecondOrderProblem,
  ],

  statements,

  concepts: ['subscript', 'previousTerm', 'initialTerm', 'alternatingFactor', 'explicitAdvantage', 'graph'],
};
