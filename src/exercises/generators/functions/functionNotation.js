import {
  createDifferenceSolution,
  createEqualityStatement,
  createEvaluationSolution,
  evaluateRule,
  formatDefinition,
  formatRule,
  simplifyTerms,
} from '../../steps/substitution';
import {
  createPrompt,
  evaluatePolynomial,
  formatMath,
  formatPolynomial,
  makeNoMistake,
  scalePolynomial,
} from '../../toolkit';

/** Returns the evaluation that results from applying the input's number to f(x), or null without that mistake. */
function misreadNotation(rule, input, makesMistake) {
  const [coefficient, shift] = input;
  const values = { input: formatRule(input) };
  if (shift) {
    if (!makesMistake('shiftOutput', values)) return null;
    const terms = [
      { coefficient: 1, base: rule, degree: 1 },
      { coefficient: shift, base: [1], degree: 0 },
    ];
    return simplifyTerms(terms, makeNoMistake);
  }
  if (!makesMistake(input.length === 1 ? 'readAsProduct' : 'scaleOutput', values)) return null;
  return simplifyTerms([{ coefficient, base: rule, degree: 1 }], makeNoMistake);
}

/** Asks for f(input), where input is a polynomial: a number, a multiple of x or a shift of x. */
function createEvaluationProblem(rule, input) {
  const expression = `f(${formatRule(input)})`;
  const promptName = input.length === 1 ? 'findValue' : 'findFormula';

  function solve(makesMistake) {
    const evaluation = misreadNotation(rule, input, makesMistake) ?? evaluateRule(rule, input, makesMistake);
    return createEvaluationSolution(evaluation, { name: 'f', input });
  }

  return {
    prompt: createPrompt(promptName, formatDefinition('f', rule), { expression }),
    answerPrefix: expression,
    solve,
  };
}

/** Asks for f(firstInput) - g(secondInput). */
function createDifferenceProblem({ f, g, firstInput, secondInput }) {
  if (evaluatePolynomial(g, secondInput) === 0) return null;
  const expression = `f(${firstInput}) - g(${secondInput})`;

  function solve(makesMistake) {
    const inputs = [firstInput, secondInput];
    const [first, second] = makesMistake('swapInputs', { firstInput, secondInput }) ? inputs.reverse() : inputs;
    return createDifferenceSolution(
      evaluateRule(f, [first], makesMistake),
      evaluateRule(g, [second], makeNoMistake),
      makesMistake,
    );
  }

  return {
    prompt: createPrompt('findValue', [formatDefinition('f', f), formatDefinition('g', g)], { expression }),
    solve,
  };
}

export default {
  variables: ['x'],

  problems: [
    (random) =>
      createEvaluationProblem([random.drawInteger(2, 9), random.drawSigned(1, 12)], [random.drawInteger(2, 9)]),
    (random) =>
      createEvaluationProblem([random.drawInteger(1, 3), 0, random.drawSigned(1, 12)], [-random.drawInteger(2, 6)]),
    (random) =>
      createDifferenceProblem({
        f: [1, random.drawSigned(2, 6), 0],
        g: [-random.drawInteger(1, 3), random.drawInteger(2, 9)],
        firstInput: -random.drawInteger(2, 5),
        secondInput: random.drawInteger(2, 7),
      }),
    (random) =>
      createEvaluationProblem(
        [random.drawInteger(1, 3), random.drawSigned(2, 6), random.drawSigned(1, 9)],
        [random.drawMember([-3, -2, -1, 2, 3]), 0],
      ),
    (random) =>
      createEvaluationProblem(
        [random.drawMember([-2, 2, 3]), random.drawSigned(1, 5), 0],
        [1, random.drawSigned(1, 4)],
      ),
  ],

  statements: {
    notProduct(random, isTrue) {
      const [constant, input] = random.drawDistinct(2, 3, 9);
      const results = [input + constant, input * constant];
      return createEqualityStatement({ f: [1, constant] }, `f(${input})`, results, isTrue);
    },
    negativeInput(random, isTrue) {
      const [constant, input] = random.drawDistinct(2, 2, 8);
      const results = [constant + input ** 2, constant - input ** 2];
      return createEqualityStatement({ f: [1, 0, constant] }, `f(${-input})`, results, isTrue);
    },
    zeroInput(random, isTrue) {
      const rule = [random.drawInteger(2, 9), random.drawSigned(2, 9)];
      const results = [rule[1], rule[0] + rule[1]];
      return createEqualityStatement({ f: rule }, 'f(0)', results, isTrue);
    },
    shiftedInput(random, isTrue) {
      const [slope, shift] = random.drawDistinct(2, 2, 7);
      const results = [formatRule([slope, slope * shift]), formatRule([slope, shift])];
      return createEqualityStatement({ f: [slope, 0] }, `f(x + ${shift})`, results, isTrue);
    },
    scaledInput(random, isTrue) {
      const factor = random.drawInteger(2, 7);
      const results = [formatMath`${factor ** 2}x^2`, formatMath`${factor}x^2`];
      return createEqualityStatement({ f: [1, 0, 0] }, `f(${factor}x)`, results, isTrue);
    },
    oppositeInput(random, isTrue) {
      const rule = [1, random.drawInteger(2, 9), 0];
      const results = [formatPolynomial([1, -rule[1], 0]), formatPolynomial(scalePolynomial(rule, -1))];
      return createEqualityStatement({ f: rule }, 'f(-x)', results, isTrue);
    },
    sumOfInputs(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 6);
      const rule = isTrue ? [random.drawInteger(2, 5), 0] : [1, 0, 0];
      const [whole, ...outputs] = [first + second, first, second].map((input) => evaluatePolynomial(rule, input));
      const equality = `f(${first} + ${second}) = f(${first}) + f(${second})`;
      const math = formatDefinition('f', rule);
      return {
        math,
        values: { equality, whole, parts: `${outputs.join(' + ')} = ${outputs[0] + outputs[1]}` },
        claim: [math, equality],
      };
    },
    inputAndOutput(random, isTrue) {
      const [input, output] = random.drawDistinct(2, 2, 12);
      const [claimedInput, claimedOutput] = isTrue ? [input, output] : [output, input];
      return { math: `f(${input}) = ${output}`, values: { input, output, claimedInput, claimedOutput }, claim: [] };
    },
  },

  concepts: ['meaning', 'definition', 'context', 'solveOrEvaluate', 'variableName', 'sharedOutput'],
};
