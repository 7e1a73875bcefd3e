import { formatRootFactor } from '../../steps/quadratic';
import {
  createConclusionStep,
  createEquivalentStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  evaluatePolynomial,
  formatMath,
  formatOperand,
  formatPoint,
  formatPolynomial,
  formatValue,
  getDenominator,
} from '../../toolkit';
import { formatExpanded, formatFactored } from './rootPolynomials';

const MAX_PLAUSIBLE_CONSTANT = 60;
const MAX_PLAUSIBLE_DENOMINATOR = 8;

const isPlausible = (constant) =>
  Math.abs(constant) <= MAX_PLAUSIBLE_CONSTANT && getDenominator(createFraction(constant)) <= MAX_PLAUSIBLE_DENOMINATOR;

const formatEquations = (equations) => `system(${equations.join(', ')})`;
const formatNames = (count) => (count === 2 ? '(A, B)' : '(A, B, C)');

function createDecompositionPrompt(numerator, denominator, decomposition, count = 2) {
  const identity = `(${formatPolynomial(numerator)})/${denominator} = ${decomposition}`;
  return createPrompt('findConstants', identity, { names: formatNames(count) });
}

function concludeConstants(steps, name, constants) {
  if (!constants.every(isPlausible)) return null;
  const tuple = formatPoint(...constants);
  return {
    steps: [steps, createConclusionStep(name, `${formatNames(constants.length)} = ${tuple}`)],
    answer: `{${tuple}}`,
  };
}

/** The decomposition is A/(x - roots[0]) + B/(x - roots[1]). isExpanded multiplies out the original denominator. */
function createDistinctProblem([A, B], roots, isExpanded) {
  const numerator = [A + B, -A * roots[1] - B * roots[0]];
  if (numerator.includes(0) || A === B) return null;
  const factors = roots.map((root) => formatRootFactor(root));
  const formatNumeratorAt = (x) => formatMath`${numerator[0]}(${x}) + ${numerator[1]}`;

  function solve(makesMistake) {
    // Each constant is multiplied by the factor of its entry in partners, and is found at the other root.
    const partners = makesMistake('useOwnDenominator') ? roots : [...roots].reverse();
    const flipsSigns = makesMistake('flipRootSign', { factor: factors[0], root: roots[0] });
    const cases = ['A', 'B'].map((name, index) => {
      const x = flipsSigns ? -partners[1 - index] : partners[1 - index];
      return {
        name,
        x,
        partner: partners[index],
        value: evaluatePolynomial(numerator, x),
        coefficient: x - partners[index],
      };
    });
    if (cases.some(({ coefficient }) => coefficient === 0)) return null;
    const negativeCase = cases.find(({ coefficient }) => coefficient < 0);
    const losesSign =
      negativeCase &&
      makesMistake('loseCoefficientSign', { name: negativeCase.name, coefficient: negativeCase.coefficient });
    const coefficients = cases.map(({ coefficient }) => (losesSign ? Math.abs(coefficient) : coefficient));
    const skipsDivision = makesMistake('skipDivision');

    const substitutions = cases.map(
      ({ name, x, partner }) => `${formatNumeratorAt(x)} = ${name}(${formatMath`${formatValue(x)} - ${partner}`})`,
    );
    const equations = cases.map(({ name, value }, index) => formatMath`${value} = ${coefficients[index]}${name}`);
    const [firstPartner, secondPartner] = partners.map((root) => formatRootFactor(root));
    const steps = [
      createPremiseStep(
        'clearDenominators',
        `${formatPolynomial(numerator)} = A(${firstPartner}) + B(${secondPartner})`,
        {
          denominator: formatFactored(roots),
        },
      ),
      createPremiseStep('substituteRoots', formatEquations(substitutions), { first: cases[0].x, second: cases[1].x }),
      createEquivalentStep('simplifyEquations', formatEquations(equations)),
    ];
    const constants = cases.map(({ value }, index) => createFraction(value, skipsDivision ? 1 : coefficients[index]));
    return concludeConstants(steps, 'divideEach', constants);
  }

  const denominator = `(${isExpanded ? formatExpanded(roots) : formatFactored(roots)})`;
  return { prompt: createDecompositionPrompt(numerator, denominator, `A/(${factors[0]}) + B/(${factors[1]})`), solve };
}

/** The decomposition is A/(x - root) + B/(x - root)^2. */
function createRepeatedProblem([A, B], root, isExpanded) {
  const numerator = [A, B - A * root];
  if (numerator[1] === 0 || A === B) return null;
  const [left, factor] = [formatPolynomial(numerator), formatRootFactor(root)];

  function solve(makesMistake) {
    const swapsConstants = makesMistake('misplaceFactor', { factor });
    const [slopeName, otherName] = swapsConstants ? ['B', 'A'] : ['A', 'B'];
    const distributesPartly = makesMistake('distributePartly', { factor });
    const [slope, constant] = makesMistake('equateUnlikePowers') ? [...numerator].reverse() : numerator;
    const formatConstantTerm = (slopeMath) =>
      distributesPartly ? formatMath`${-root} + ${otherName}` : formatMath`${-root}${slopeMath} + ${otherName}`;
    const product = distributesPartly ? -root : -root * slope;
    const other = makesMistake('keepSign', { term: product }) ? constant + product : constant - product;
    const steps = [
      createPremiseStep('clearDenominators', `${left} = ${slopeName}(${factor}) + ${otherName}`, {
        denominator: `(${factor})^2`,
      }),
      createEquivalentStep('expand', formatMath`${left} = ${slopeName}x + ${formatConstantTerm(slopeName)}`),
      createPremiseStep(
        'equateCoefficients',
        formatEquations([`${slopeName} = ${slope}`, `${formatConstantTerm(slopeName)} = ${constant}`]),
      ),
      createPremiseStep('substituteFirst', `${formatConstantTerm(`(${slope})`)} = ${constant}`),
    ];
    return concludeConstants(steps, 'solveSecond', swapsConstants ? [other, slope] : [slope, other]);
  }

  const denominator = isExpanded ? `(${formatExpanded([root, root])})` : `(${factor})^2`;
  return { prompt: createDecompositionPrompt(numerator, denominator, `A/(${factor}) + B/(${factor})^2`), solve };
}

/** The decomposition is A/x + (Bx + C)/(x^2 + shift). */
function createQuadraticProblem([A, B, C], shift) {
  const numerator = [A + B, C, A * shift];
  if (numerator[0] === 0) return null;
  const [left, factor] = [formatPolynomial(numerator), `x^2 + ${shift}`];

  function solve(makesMistake) {
    const multiplier = makesMistake('distributePartly', { factor }) ? 1 : shift;
    const [sum, linear] = makesMistake('equateUnlikePowers') ? [C, A + B] : [A + B, C];
    const first = numerator[2] / multiplier;
    const second = makesMistake('keepSign', { term: first }) ? sum + first : sum - first;
    const steps = [
      createPremiseStep('clearDenominators', `${left} = A(${factor}) + (Bx + C)x`, { denominator: `x(${factor})` }),
      createEquivalentStep('groupPowers', `${left} = (A + B)x^2 + Cx + ${formatMath`${multiplier}A`}`),
      createPremiseStep(
        'equateCoefficients',
        formatEquations([`A + B = ${sum}`, `C = ${linear}`, formatMath`${multiplier}A = ${numerator[2]}`]),
      ),
      createPremiseStep('findFirst', formatEquations([`A = ${first}`, `${first} + B = ${sum}`])),
    ];
    return concludeConstants(steps, 'solveSecond', [first, makesMistake('omitFirstConstant') ? sum : second, linear]);
  }

  const decomposition = `A/x + (Bx + C)/(${factor})`;
  return { prompt: createDecompositionPrompt(numerator, `(x^3 + ${shift}x)`, decomposition, 3), solve };
}

/** Claims that fraction equals form, with the letters of form replaced by the correct decomposition's constants. */
function createFormClaim(fraction, form, constants) {
  return `${fraction} = ${form.replace(/[ABC]/g, (name) => `(${formatValue(constants[name])})`)}`;
}

const drawConstants = (random, count) => random.drawDistinct(count, -5, 6, [0]);
const drawRoots = (random) => random.drawDistinct(2, -4, 4, [0]);

export default {
  variables: ['A', 'B', 'C'],

  problems: [
    (random) => createDistinctProblem(random.drawDistinct(2, 1, 6), drawRoots(random), false),
    (random) => createDistinctProblem(drawConstants(random, 2), drawRoots(random), true),
    (random) => createRepeatedProblem(random.drawDistinct(2, 2, 7), random.drawSigned(2, 5), false),
    (random) =>
      createRepeatedProblem([random.drawSigned(2, 5), -random.drawInteger(1, 9)], random.drawSigned(2, 6), true),
    (random) => createQuadraticProblem(drawConstants(random, 3), random.drawInteger(2, 5)),
  ],

  statements: {
    splitDenominator(random, isTrue) {
      const shift = random.drawInteger(2, 9);
      const result = `1/x - 1/(x + ${shift})`;
      return {
        math: `${shift}/(x(x + ${shift})) = ${isTrue ? result : `${shift}/x + ${shift}/(x + ${shift})`}`,
        values: { result },
      };
    },
    repeatedFactor(random, isTrue) {
      const root = random.drawSigned(1, 9);
      const factor = formatRootFactor(root);
      const math = `x/(${factor})^2`;
      const form = `A/(${factor}) + B/(${factor})${isTrue ? '^2' : ''}`;
      return { math, values: { form, factor }, claim: createFormClaim(math, form, { A: 1, B: root }) };
    },
    quadraticFactor(random, isTrue) {
      const [shift, constant] = [random.drawInteger(1, 9), random.drawInteger(1, 9)];
      const factor = `x^2 + ${shift}`;
      const math = `(x + ${constant})/(x(${factor}))`;
      const form = `A/x + ${isTrue ? '(Bx + C)' : 'B'}/(${factor})`;
      const A = createFraction(constant, shift);
      return { math, values: { form, factor }, claim: createFormClaim(math, form, { A, B: A.neg(), C: 1 }) };
    },
    eliminatingInput(random, isTrue) {
      const [first, root] = random.drawDistinct(2, 1, 9);
      const input = isTrue ? root : -root;
      return {
        math: `A(x - ${first}) + B(x - ${root})`,
        values: { input, root },
        claim: `${formatOperand(input)} - ${root} = 0`,
      };
    },
    likePowers(random, isTrue) {
      const [slope, constant] = random.drawDistinct(2, 2, 9);
      const values = { claimed: isTrue ? slope : constant, slope };
      return {
        math: `${constant} + ${slope}x = Ax + B`,
        values,
        claim: `${constant} + ${slope}x = ${values.claimed}x + ${constant}`,
      };
    },
  },

  concepts: ['meaning', 'improper', 'whyRoots', 'constantCount', 'verification'],
};
