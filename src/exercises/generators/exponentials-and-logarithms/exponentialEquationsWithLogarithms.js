import { solveByFactoring } from '../../steps/quadratic';
import {
  createEquivalentStep,
  createFactStep,
  createFraction,
  createPremiseStep,
  createPrompt,
  expandRoots,
  formatAlternatives,
  formatMath,
  formatPolynomial,
  formatSolutionSet,
  getGcd,
  isInteger,
} from '../../toolkit';
import { describeConstant } from './describeConstant';
import statements from './exponentialEquationsWithLogarithmsStatements';
import { formatLog, formatPower } from './powers';

const BASES = [2, 3, 5, 6, 7, 11];

const formatLn = (argument) => formatLog('e', argument);
const formatLnValue = (value) => (Number(value) === 1 ? '0' : formatLn(value));
const createSolution = (steps, solutions) => ({ steps, answer: formatSolutionSet(solutions) });

/** Returns what a learner gets by dividing ln(value) by ln(base). */
function divideLogarithms(value, base, makesMistake) {
  const values = { base, value };
  if (makesMistake('logarithmOfRatio', values)) return formatLn(`${value}/${base}`);
  if (makesMistake('invertRatio', values)) return `ln(${base})/ln(${value})`;
  return `ln(${value})/ln(${base})`;
}

/** base^(x + constant) = value */
function createSingleProblem(base, constant, value) {
  if (getGcd(base, value) === base) return null;
  const exponent = formatMath`x + ${constant}`;
  const power = formatPower(base, exponent);

  function solve(makesMistake) {
    const omitsLogarithm = makesMistake('logarithmOnOneSide', { value });
    const rightSide = omitsLogarithm ? String(value) : formatLn(value);
    const ratio = omitsLogarithm ? `${value}/ln(${base})` : divideLogarithms(value, base, makesMistake);
    const keepsSign = constant !== 0 && makesMistake('keepConstantSign', { constant });
    const solution = formatMath`${ratio} + ${keepsSign ? constant : -constant}`;
    const steps = [
      createEquivalentStep('takeLogarithms', `${formatLn(power)} = ${rightSide}`),
      createEquivalentStep('powerRule', formatMath`${exponent} ${formatLn(base)} = ${rightSide}`),
      createEquivalentStep('divideByLogarithm', `${exponent} = ${ratio}`, { base }),
      createEquivalentStep('moveConstant', `x = ${solution}`, describeConstant(constant)),
    ];
    return createSolution(steps, [solution]);
  }

  return { prompt: createPrompt('solve', `${power} = ${value}`), solve };
}

/** Solves e^(rate x) = value after steps. */
function solveNaturalPower({ steps, rate, value }, makesMistake) {
  if (value <= 0 && !makesMistake('ignoreNegative', { value })) {
    return createSolution([steps, createEquivalentStep('noSolution', '{}', { value })], []);
  }
  const magnitude = Math.abs(value);
  if (magnitude <= 1) return null;
  const dropsBase = value > 0 && makesMistake('dropBase', { value });
  const dividesInside = !dropsBase && value > 0 && makesMistake('divideInsideLogarithm', { rate, value });
  const rightSide = dropsBase ? String(magnitude) : formatLn(magnitude);
  let solution = `${rightSide}/${rate}`;
  if (dropsBase) solution = createFraction(magnitude, rate);
  if (dividesInside) solution = formatLn(createFraction(magnitude, rate));
  const lastSteps = [
    createEquivalentStep('undoNaturalPower', `${rate}x = ${rightSide}`),
    createEquivalentStep('divideByRate', formatMath`x = ${solution}`, { rate }),
  ];
  return createSolution([steps, lastSteps], [solution]);
}

/** coefficient * e^(rate x) + constant = total, where the power equals value. A negative value has no solution. */
function createNaturalProblem({ coefficient, rate, constant, value }) {
  const total = coefficient * value + constant;
  const power = `e^(${rate}x)`;

  function solve(makesMistake) {
    const product = makesMistake('keepConstantSign', { constant }) ? total + constant : total - constant;
    const moveStep = createEquivalentStep(
      'moveConstant',
      `${coefficient}${power} = ${product}`,
      describeConstant(constant),
    );
    if (product > 0 && makesMistake('multiplyCoefficientAndBase', { coefficient })) {
      const solution = `ln(${product})/(${rate}ln(${coefficient}e))`;
      const steps = [
        moveStep,
        createEquivalentStep('undoNaturalPower', `${rate}x ln(${coefficient}e) = ln(${product})`),
        createEquivalentStep('divideByRate', `x = ${solution}`, { rate }),
      ];
      return createSolution(steps, [solution]);
    }
    const subtracts = makesMistake('subtractCoefficient', { coefficient });
    const quotient = createFraction(subtracts ? product - coefficient : product, subtracts ? 1 : coefficient);
    if (!isInteger(quotient)) return null;
    const divideStep = createEquivalentStep('isolatePower', formatMath`${power} = ${quotient}`, { coefficient });
    return solveNaturalPower({ steps: [moveStep, divideStep], rate, value: Number(quotient) }, makesMistake);
  }

  return { prompt: createPrompt('solve', formatMath`${coefficient}${power} + ${constant} = ${total}`), solve };
}

/** leftBase^x = rightBase^(x + constant) */
function createTwoBasesProblem(leftBase, rightBase, constant) {
  const [leftLog, rightLog] = [leftBase, rightBase].map(formatLn);
  const exponent = formatMath`x + ${constant}`;
  const [leftPower, rightPower] = [`${leftBase}^x`, formatPower(rightBase, exponent)];

  function solve(makesMistake) {
    const distributesPartially = makesMistake('distributePartially', { exponent, logarithm: rightLog });
    const term = distributesPartially ? String(constant) : formatMath`${constant}${rightLog}`;
    const operator = makesMistake('keepTermSign', { logarithm: rightLog }) ? '+' : '-';
    const factor = `${leftLog} ${operator} ${rightLog}`;
    const subtractsArguments = operator === '-' && makesMistake('subtractArguments', { factor, leftBase, rightBase });
    const divisor = subtractsArguments ? formatLn(leftBase - rightBase) : `(${factor})`;
    if (subtractsArguments && leftBase - rightBase < 2) return null;
    const inverts = makesMistake('invertDivision', { factor });
    const solution = inverts ? `${divisor}/(${term})` : `${term}/${divisor}`;
    const steps = [
      createEquivalentStep('takeLogarithms', `${formatLn(leftPower)} = ${formatLn(rightPower)}`),
      createEquivalentStep('powerRule', `x ${leftLog} = (${exponent})${rightLog}`, { context: 'both' }),
      createEquivalentStep('distribute', formatMath`x ${leftLog} = x ${rightLog} + ${term}`, { logarithm: rightLog }),
      createEquivalentStep('collectTerms', `x ${leftLog} ${operator} x ${rightLog} = ${term}`, { logarithm: rightLog }),
      createEquivalentStep('factorVariable', `x ${divisor} = ${term}`),
      createEquivalentStep('divideByFactor', `x = ${solution}`),
    ];
    return createSolution(steps, [solution]);
  }

  return { prompt: createPrompt('solve', `${leftPower} = ${rightPower}`), solve };
}

/** Returns the values of x that a learner finds from e^x = root for each of roots. */
function undoPowers(roots, makesMistake) {
  const negativeRoot = roots.find((root) => root.lt(0));
  const positiveRoots = roots.filter((root) => root.gt(0));
  if (makesMistake('stopAtSubstitution')) return positiveRoots;
  if (negativeRoot && makesMistake('ignoreNegative', { value: negativeRoot }))
    return roots.map((root) => formatLnValue(root.abs()));
  if (!negativeRoot && makesMistake('dropSecondRoot', { value: roots[0] })) return [formatLnValue(roots[1])];
  return positiveRoots.map(formatLnValue);
}

/** The quadratic equation in e^x that has the given integer roots. */
function createQuadraticProblem(trueRoots) {
  const quadratic = expandRoots(trueRoots);
  if (quadratic[1] === 0) return null;

  function solve(makesMistake) {
    const { steps: factoringSteps, roots } = solveByFactoring(quadratic, makesMistake, { variable: 'u' });
    const solutions = undoPowers(roots, makesMistake);
    if (solutions.length === 0) return null;
    const steps = [
      createPremiseStep('substitute', `${formatPolynomial(quadratic, 'u')} = 0`),
      factoringSteps,
      createEquivalentStep('substituteBack', formatAlternatives(roots, 'e^x')),
      roots[0].lt(0) && createFactStep('rejectNegativeRoot', 'e^x > 0', { value: roots[0] }, { isAside: true }),
      createEquivalentStep('undoPowers', formatAlternatives(solutions)),
    ];
    return createSolution(steps, solutions);
  }

  return { prompt: createPrompt('solve', formatMath`e^(2x) + ${quadratic[1]}e^x + ${quadratic[2]} = 0`), solve };
}

export default {
  variables: ['x'],
  keys: ['ln', 'log', 'logBase', 'e', 'emptySet'],

  problems: [
    (random) => createSingleProblem(random.drawMember(BASES), 0, random.drawInteger(4, 60)),
    (random) => createSingleProblem(random.drawMember(BASES), random.drawSigned(1, 7), random.drawInteger(4, 40)),
    (random) => {
      const [coefficient, rate] = random.drawDistinct(2, 2, 6);
      const value = (random.drawBoolean(0.15) ? -1 : 1) * random.drawMember([2, 3, 5, 6, 7, 10, 11, 13]);
      return createNaturalProblem({ coefficient, rate, constant: random.drawSigned(1, 12), value });
    },
    (random) => {
      const [first, second] = random.shuffle(BASES);
      return createTwoBasesProblem(Math.max(first, second), Math.min(first, second), random.drawSigned(1, 5));
    },
    (random) => {
      const [first, second] = random.drawDistinct(2, 2, 9);
      return createQuadraticProblem([first, random.drawBoolean(0.7) ? -second : second]);
    },
  ],

  statements,

  concepts: ['purposeOfLogarithm', 'choiceOfBase', 'isolateFirst', 'rejectedRoot', 'exactAnswer', 'sizeOfSolution'],
};
