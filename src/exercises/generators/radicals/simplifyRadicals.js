import {
  createEqualStep,
  createPrompt,
  formatMath,
  formatMonomial,
  multiplyMonomials,
  splitRadicand,
} from '../../toolkit';

const SQUARE_FREE_NUMBERS = [2, 3, 5, 6, 7, 10, 11, 13];

const formatRoot = (radicand, index) => (index === 2 ? `sqrt(${radicand})` : `cbrt(${radicand})`);

/** Splits the monomial radicand as root^index * rest. A negative radicand has an odd index and a negative root. */
function splitMonomial([coefficient, ...exponents], index) {
  const { outside, inside } = splitRadicand(Math.abs(coefficient), index);
  const root = [Math.sign(coefficient) * outside, ...exponents.map((exponent) => Math.floor(exponent / index))];
  const rest = [inside, ...exponents.map((exponent) => exponent % index)];
  return { root, rest, power: multiplyMonomials(...Array(index).fill(root)) };
}

/** Returns the factor that a learner leaves beside the perfect power. */
function chooseRest({ root, rest, power }, radicand, makesMistake) {
  const values = { radicand: formatMonomial(radicand), power: formatMonomial(power), rest: formatMonomial(rest) };
  if (rest[1] > 0 && makesMistake('dropLeftover', values)) return [rest[0], 0, rest[2]];
  const isSmallSquare = power[0] === root[0] ** 2 && root[0] <= 5;
  // With rest equal to root, the mistake would leave a perfect square under the radical.
  const dividesByRoot = isSmallSquare && rest[0] !== root[0] && makesMistake('divideByRoot', values);
  return dividesByRoot ? [rest[0] * root[0], ...rest.slice(1)] : rest;
}

/** Returns what a learner writes as the root of the perfect power. */
function chooseRoot({ root, power }, index, makesMistake) {
  const values = { radical: formatRoot(formatMonomial(power), index), root: formatMonomial(root) };
  const [coefficient, xExponent, yExponent] = root;
  if (makesMistake('extractPower', values)) return [power[0], xExponent, yExponent];
  if (coefficient < 0 && makesMistake('dropMinus', values)) return [-coefficient, xExponent, yExponent];
  if (index === 2 && coefficient % 2 === 0 && coefficient > 2 && makesMistake('halveNumber', values)) {
    return [power[0] / 2, xExponent, yExponent];
  }
  if (!xExponent) return root;
  if (makesMistake('keepExponent', values)) return [coefficient, power[1], power[2]];
  if (index === 2 && power[1] === 16 && makesMistake('takeRootOfExponent', values)) return [coefficient, 4, yExponent];
  const extractsPairs = index === 3 && power[1] % 2 === 0 && makesMistake('extractPairs', values);
  return extractsPairs ? [coefficient, power[1] / 2, yExponent] : root;
}

/** The problem is multiplier times the root of the monomial radicand. */
function createProblem(radicand, { index = 2, multiplier = 1 } = {}) {
  const parts = splitMonomial(radicand, index);
  const power = formatMonomial(parts.power);
  const hasVariables = radicand.length > 1;
  const context = index === 2 ? 'square' : 'cube';

  function solve(makesMistake) {
    const rest = formatMonomial(chooseRest(parts, radicand, makesMistake));
    const [powerRadical, restRadical] = [power, rest].map((factor) => formatRoot(factor, index));
    const addsRoots = !hasVariables && multiplier === 1 && makesMistake('splitAsSum', { power, rest });
    const root = chooseRoot(parts, index, makesMistake);
    const rootMath = formatMonomial(root);
    const addsMultiplier = multiplier !== 1 && makesMistake('addMultiplier', { multiplier, root: rootMath });
    const coefficient = addsMultiplier ? root[0] + multiplier : root[0] * multiplier;
    if (coefficient === 0) return null;
    const outside = formatMonomial([coefficient, ...root.slice(1)]);
    const answer = addsRoots
      ? formatMath`${outside} + ${restRadical}`
      : formatMath`${coefficient}x^${root[1] ?? 0}y^${root[2] ?? 0}${restRadical}`;
    const steps = [
      createEqualStep('splitRadicand', formatMath`${multiplier}${formatRoot(`${power} * ${rest}`, index)}`, {
        power,
        context: hasVariables ? `${context}WithVariables` : context,
      }),
      createEqualStep('splitRoot', formatMath`${multiplier}${powerRadical} ${addsRoots ? '+' : '*'} ${restRadical}`),
      createEqualStep(
        'takeRoot',
        multiplier === 1 ? answer : formatMath`${String(multiplier)} * ${rootMath}${restRadical}`,
        {
          radical: powerRadical,
          root: rootMath,
          power,
          raisedRoot: formatMath`${rootMath}^${index}`,
        },
      ),
      createEqualStep('multiply', answer),
    ];
    return { steps, answer };
  }

  const math = formatMath`${multiplier}${formatRoot(formatMonomial(radicand), index)}`;
  const assumesPositive = hasVariables && index === 2;
  return {
    prompt: createPrompt(`radicals:shared.prompts.${assumesPositive ? 'simplifyPositive' : 'simplify'}`, math),
    solve,
  };
}

function drawSquareMultiple(random, maxRoot, maxRadicand) {
  const square = random.drawInteger(2, maxRoot) ** 2;
  return square * random.drawMember(SQUARE_FREE_NUMBERS.filter((number) => number * square <= maxRadicand));
}

function drawCubeRoot(random) {
  const coefficient = random.drawSigned(2, 3) ** 3 * random.drawMember([2, 3, 5, 7]);
  return createProblem([coefficient, random.drawMember([4, 5, 7, 8]), random.drawMember([3, 6, 9])], { index: 3 });
}

export default {
  variables: ['x', 'y'],
  keys: ['cbrt'],
  domainHints: 'positive',

  problems: [
    (random) => createProblem([drawSquareMultiple(random, 10, 300)]),
    (random) => createProblem([drawSquareMultiple(random, 6, 150)], { multiplier: random.drawSigned(2, 5) }),
    (random) => createProblem([drawSquareMultiple(random, 6, 150), random.drawMember([3, 5, 7, 9, 11, 17])]),
    (random) =>
      createProblem([drawSquareMultiple(random, 7, 200), random.drawMember([3, 5, 7, 16]), random.drawInteger(2, 7)]),
    drawCubeRoot,
  ],

  statements: {
    extractRoot(random, isTrue) {
      const [root, rest] = [random.drawInteger(2, 6), random.drawMember([2, 3, 5, 7])];
      const square = root ** 2;
      return {
        math: formatMath`sqrt(${square * rest}) = ${isTrue ? root : square}sqrt(${rest})`,
        values: { root, square },
      };
    },
    rootOfSum(random, isTrue) {
      const [first, second] = random.drawDistinct(2, 2, 9).map((root) => root ** 2);
      const operator = isTrue ? '*' : '+';
      return { math: `sqrt(${first} ${operator} ${second}) = sqrt(${first}) ${operator} sqrt(${second})` };
    },
    halveExponent(random, isTrue) {
      const root = random.drawMember([4, 6, 8, 10]);
      const [exponent, half] = [root ** 2, root ** 2 / 2];
      return { math: formatMath`sqrt(x^${exponent}) = x^${isTrue ? half : root}`, values: { exponent, half } };
    },
    negativeCube(random, isTrue) {
      const root = random.drawInteger(2, 6);
      const cube = -(root ** 3);
      return { math: formatMath`cbrt(${cube}) = ${isTrue ? -root : root}`, values: { cube, root: -root } };
    },
    principalRoot(random, isTrue) {
      const root = random.drawInteger(2, 12);
      return { math: `sqrt((-${root})^2) = ${isTrue ? root : -root}`, values: { root, square: root ** 2 } };
    },
  },

  concepts: ['simplestForm', 'meaningOfIndex', 'smallerSquare', 'notReal', 'whyPositive'],
};
