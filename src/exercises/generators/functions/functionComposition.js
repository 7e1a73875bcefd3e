import {
  createDifferenceSolution,
  createEqualityStatement,
  createEvaluationSolution,
  evaluateRule,
  formatDefinition,
  formatRule,
} from '../../steps/substitution';
import {
  composePolynomials,
  createEqualStep,
  createPrompt,
  formatMath,
  formatPolynomial,
  makeNoMistake,
  multiplyPolynomials,
} from '../../toolkit';

const formatDefinitions = ({ f, g }) => [formatDefinition('f', f), formatDefinition('g', g)];
const formatNested = ([outer, inner], input = 'x') => `${outer}(${inner}(${input}))`;
const reverseNames = ([outer, inner]) => [inner, outer];
const drawNames = (random) => random.shuffle(['f', 'g']);
const drawLinear = (random) => [random.drawInteger(2, 5), random.drawSigned(1, 7)];

/** Assigns the outer and the inner rule to names. */
const createRules = ([outer, inner], outerRule, innerRule) => ({ [outer]: outerRule, [inner]: innerRule });

function multiplyRules(rules, input) {
  const factors = [rules.f, rules.g].map((rule) => composePolynomials(rule, input));
  const answer = formatPolynomial(multiplyPolynomials(...factors));
  const inputMath = formatRule(input);
  const lines = [
    `f(${inputMath}) * g(${inputMath})`,
    factors.map((factor) => `(${formatRule(factor)})`).join(''),
    answer,
  ];
  return { steps: lines.map((line) => createEqualStep('substitution:steps.multiply', line)), answer };
}

/** Asks for outer(inner(value)), where names is [outer, inner]. */
function createValueProblem(rules, names, value) {
  const expression = formatNested(names, value);

  function solve(makesMistake) {
    const values = { expression, outer: names[0], inner: names[1], value };
    if (makesMistake('multiplyFunctions', values)) return multiplyRules(rules, [value]);
    const [outer, inner] = makesMistake('reverseOrder', values) ? reverseNames(names) : names;
    const { lines, result } = evaluateRule(rules[inner], [value], makeNoMistake);
    const innerSteps = [
      createEqualStep('substituteInner', `${outer}(${lines.substitute})`, values),
      createEqualStep('evaluateInner', `${outer}(${lines.combine})`, values),
    ];
    const outputValues = { ...values, output: result[0] };
    if (makesMistake('stopAfterInner', outputValues)) {
      return { steps: [innerSteps, createEqualStep('evaluateInner', lines.combine, values)], answer: lines.combine };
    }
    const input = makesMistake('reuseInput', outputValues) ? [value] : result;
    const evaluation = evaluateRule(rules[outer], input, makeNoMistake);
    const { steps, answer } = createEvaluationSolution(evaluation, { name: outer, input });
    return { steps: [innerSteps, steps], answer };
  }

  return {
    prompt: createPrompt('findValue', formatDefinitions(rules), { expression }),
    answerPrefix: expression,
    solve,
  };
}

/** Asks for outer(inner(x)), written with the composition operator when usesOperator. */
function createFormulaProblem(rules, names, { usesOperator = false } = {}) {
  // With functions that commute, composing in the wrong order would be marked correct.
  if (formatRule(composePolynomials(rules.f, rules.g)) === formatRule(composePolynomials(rules.g, rules.f)))
    return null;
  const nested = formatNested(names);
  const expression = usesOperator ? `(${names[0]} ∘ ${names[1]})(x)` : nested;

  function solve(makesMistake) {
    const values = { expression, outer: names[0], inner: names[1] };
    if (makesMistake('multiplyFunctions', values)) return multiplyRules(rules, [1, 0]);
    const [outer, inner] = makesMistake('reverseOrder', values) ? reverseNames(names) : names;
    const input = rules[inner];
    const { steps, answer } = createEvaluationSolution(evaluateRule(rules[outer], input, makesMistake), {
      name: outer,
      input,
    });
    const openingSteps = [
      usesOperator && createEqualStep('readOperator', formatNested([outer, inner]), values),
      createEqualStep('replaceInner', `${outer}(${formatRule(input)})`, values),
    ];
    return { steps: [openingSteps, steps], answer };
  }

  return { prompt: createPrompt('findFormula', formatDefinitions(rules), { expression }), solve };
}

function createDifferenceProblem(rules) {
  const { f, g } = rules;

  function solve(makesMistake) {
    const evaluations = [evaluateRule(f, g, makesMistake), evaluateRule(g, f, makeNoMistake)];
    const { steps, answer } = createDifferenceSolution(...evaluations, makesMistake);
    return { steps: [createEqualStep('replaceBoth', `f(${formatRule(g)}) - g(${formatRule(f)})`), steps], answer };
  }

  return { prompt: createPrompt('findFormula', formatDefinitions(rules), { expression: 'f(g(x)) - g(f(x))' }), solve };
}

export default {
  variables: ['x'],

  problems: [
    (random) => {
      const names = drawNames(random);
      const [outerRule, innerRule] = random.shuffle([
        [1, random.drawSigned(2, 9)],
        [random.drawInteger(2, 6), 0],
      ]);
      const value = random.drawExcluding(2, 9, [-innerRule[1]]);
      return createValueProblem(createRules(names, outerRule, innerRule), names, value);
    },
    (random) => {
      const names = drawNames(random);
      return createFormulaProblem(createRules(names, drawLinear(random), drawLinear(random)), names);
    },
    (random) => {
      const names = drawNames(random);
      const innerRule = [random.drawInteger(2, 4), random.drawSigned(1, 5)];
      return createFormulaProblem(createRules(names, [1, 0, random.drawSigned(1, 9)], innerRule), names);
    },
    (random) => {
      const names = drawNames(random);
      const trinomial = [random.drawMember([-2, -1, 2, 3]), random.drawSigned(2, 5), random.drawSigned(1, 7)];
      const rules = createRules(names, trinomial, [1, random.drawSigned(1, 4)]);
      return createFormulaProblem(rules, names, { usesOperator: true });
    },
    (random) =>
      createDifferenceProblem({
        f: [1, random.drawSigned(2, 5), 0],
        g: [random.drawMember([-2, -1, 2]), random.drawInteger(1, 6)],
      }),
  ],

  statements: {
    innerFirst(random, isTrue) {
      const [shift, slope, value] = random.drawDistinct(3, 2, 7);
      const results = [slope * value + shift, slope * (value + shift)];
      return createEqualityStatement({ f: [1, shift], g: [slope, 0] }, `f(g(${value}))`, results, isTrue);
    },
    notProduct(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9);
      const results = [formatMath`${first * second}x`, formatMath`${first * second}x^2`];
      return createEqualityStatement({ f: [first, 0], g: [second, 0] }, '(f ∘ g)(x)', results, isTrue);
    },
    squareWholeInput(random, isTrue) {
      const shift = random.drawSigned(2, 9);
      const results = [formatPolynomial([1, 2 * shift, shift ** 2]), formatPolynomial([1, 0, shift ** 2])];
      return createEqualityStatement({ f: [1, 0, 0], g: [1, shift] }, 'f(g(x))', results, isTrue);
    },
    operatorOrder(random, isTrue) {
      const shift = random.drawSigned(2, 9);
      const [outer, inner] = drawNames(random);
      const results = [formatMath`x^2 + ${shift}`, formatMath`(x + ${shift})^2`];
      const rules = createRules([outer, inner], [1, shift], [1, 0, 0]);
      return createEqualityStatement(rules, `(${outer} ∘ ${inner})(x)`, results, isTrue);
    },
    selfComposition(random, isTrue) {
      const shift = random.drawSigned(2, 9);
      const results = [formatMath`x + ${2 * shift}`, formatMath`2x + ${2 * shift}`];
      return createEqualityStatement({ f: [1, shift] }, 'f(f(x))', results, isTrue);
    },
    subtractWholeInput(random, isTrue) {
      const [total, shift] = [random.drawInteger(6, 12), random.drawInteger(1, 5)];
      const results = [formatRule([-1, total - shift]), formatRule([-1, total + shift])];
      return createEqualityStatement({ f: [-1, total], g: [1, shift] }, 'f(g(x))', results, isTrue);
    },
    commutativity(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 7);
      const rules = { f: [first, 0], g: isTrue ? [second, 0] : [1, second] };
      const [forward, backward] = [composePolynomials(rules.f, rules.g), composePolynomials(rules.g, rules.f)].map(
        formatRule,
      );
      const math = formatDefinitions(rules);
      return { math, values: { forward, backward }, claim: [...math, 'f(g(x)) = g(f(x))'] };
    },
    chainValues(random, isTrue) {
      const [input, middle, output, other] = random.drawDistinct(4, 1, 9);
      const math = [`g(${input}) = ${middle}`, `f(${input}) = ${other}`, `f(${middle}) = ${output}`];
      return { math, values: { input, middle, output, claimed: isTrue ? output : other }, claim: [] };
    },
    negativeInnerValue(random, isTrue) {
      const [value, shift] = [random.drawInteger(1, 3), random.drawInteger(6, 10)];
      const square = (value - shift) ** 2;
      const results = [square, value ** 2 - shift];
      return createEqualityStatement({ f: [1, 0, 0], g: [1, -shift] }, `f(g(${value}))`, results, isTrue);
    },
  },

  concepts: ['meaning', 'firstApplied', 'discountThenTax', 'decomposition', 'requiredDomain', 'degree'],
};
