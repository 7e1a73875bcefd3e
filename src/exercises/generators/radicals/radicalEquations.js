import { checkCandidates, findCandidates } from '../../steps/candidates';
import {
  addPolynomials,
  createEquivalentStep,
  createFactStep,
  createImpliedStep,
  createPrompt,
  evaluatePolynomial,
  formatMath,
  formatPolynomial,
  formatValue,
  multiplyPolynomials,
} from '../../toolkit';
import statements from './radicalEquationsStatements';

// An equation has its solutions and extraneous candidates, and formatCheck(x), which returns its two sides with
// the integer x substituted under the roots.

const formatEquation = (sides) => sides.map((side) => formatPolynomial(side)).join(' = ');

/** Returns the polynomial that a learner writes for the square of side. */
function squareSide(side, makesMistake) {
  const square = multiplyPolynomials(side, side);
  const values = { identity: `(${formatPolynomial(side)})^2 = ${formatPolynomial(square)}` };
  if (side.length === 2)
    return side[1] !== 0 && makesMistake('omitMiddleTerm', values) ? [square[0], 0, square[2]] : square;
  const [base] = side;
  if (makesMistake('squareOneSide', { base, square: square[0] })) return side;
  return makesMistake('doubleSide', { base, square: square[0] }) ? [2 * base] : square;
}

/** Completes steps, which end on the equation between the polynomials in sides, with its candidates and their checks. */
function solveSquared({ equation, steps, sides }, makesMistake) {
  const result = findCandidates(sides, makesMistake);
  if (!result) return null;
  const isExtraneous = (candidate) => equation.extraneous.some((value) => candidate.equals(value));
  const createCheckStep = (candidate) => {
    const [name, symbol] = isExtraneous(candidate) ? ['reject', '≠'] : ['accept', '='];
    const math = equation.formatCheck(candidate).join(` ${symbol} `);
    return createFactStep(name, math, { candidate }, { isAside: true });
  };
  const hasSolution = equation.solutions.length > 0;
  return checkCandidates(
    { steps: [steps, result.steps], candidates: result.candidates, isExtraneous, createCheckStep, hasSolution },
    makesMistake,
  );
}

const evaluateAt = (polynomial, x) => evaluatePolynomial(polynomial, Number(x));

/** The equation is sqrt(radicand) + constant = right, and squaring it gives the integers in candidates. */
function createProblem({ radicand, constant = 0, right, candidates }) {
  const radical = formatMath`sqrt(${formatPolynomial(radicand)})`;
  const isolatedRight = addPolynomials(right, [-constant]);
  const equation = {
    solutions: candidates.filter((x) => evaluateAt(isolatedRight, x) >= 0),
    extraneous: candidates.filter((x) => evaluateAt(isolatedRight, x) < 0),
    formatCheck: (x) => [formatMath`sqrt(${evaluateAt(radicand, x)}) + ${constant}`, formatValue(evaluateAt(right, x))],
  };
  const values = { constant: Math.abs(constant), context: constant > 0 ? 'subtract' : 'add' };

  function solve(makesMistake) {
    if (constant !== 0 && makesMistake('squareBeforeIsolating', { constant: values.constant })) {
      const sides = [addPolynomials(radicand, [constant ** 2]), multiplyPolynomials(right, right)];
      if (keepsSolutions(sides)) return null;
      return solveSquared(
        { equation, steps: [createImpliedStep('square', formatEquation(sides))], sides },
        makesMistake,
      );
    }
    const keepsSign = constant !== 0 && equation.solutions.length > 0 && makesMistake('keepSign', values);
    const side = keepsSign ? addPolynomials(right, [constant]) : isolatedRight;
    const sides = [radicand, squareSide(side, makesMistake)];
    const isSquaredWrongly = String(sides[1]) !== String(multiplyPolynomials(side, side));
    if (isSquaredWrongly && keepsSolutions(sides)) return null;
    const hasBinomial = side.length === 2 && side[1] !== 0;
    const steps = [
      createEquivalentStep('isolate', `${radical} = ${formatPolynomial(side)}`, values),
      hasBinomial && createImpliedStep('square', `${formatPolynomial(radicand)} = (${formatPolynomial(side)})^2`),
      hasBinomial
        ? createEquivalentStep('expand', formatEquation(sides))
        : createImpliedStep('square', formatEquation(sides)),
    ];
    return solveSquared({ equation, steps, sides }, makesMistake);
  }

  /** A wrongly squared equation that still has every solution cannot be shown to be wrong. */
  function keepsSolutions([first, second]) {
    return equation.solutions.every((x) => evaluateAt(first, x) === evaluateAt(second, x));
  }

  return { prompt: createPrompt('solve', formatMath`${radical} + ${constant} = ${formatPolynomial(right)}`), solve };
}

/** The equation is sqrt(x + outer) - sqrt(x + inner) = difference, and its second root has the value root. */
function createTwoRadicalProblem({ inner, root, difference }) {
  const outer = inner + 2 * root * difference + difference ** 2;
  const [first, second] = [outer, inner].map((constant) => formatMath`sqrt(x + ${constant})`);
  const equation = {
    solutions: [root ** 2 - inner],
    extraneous: [],
    formatCheck: (x) => [`sqrt(${Number(x) + outer}) - sqrt(${Number(x) + inner})`, difference],
  };

  function solve(makesMistake) {
    const coefficient = makesMistake('halveMiddleTerm', { middleTerm: formatMath`${2 * difference}${second}` })
      ? difference
      : 2 * difference;
    const moved = inner + difference ** 2;
    const keepsSign = moved !== 0 && makesMistake('keepSignOfConstants', { outer, moved, result: outer - moved });
    const remainder = keepsSign ? outer + moved : outer - moved;
    const value = remainder / coefficient;
    if (!Number.isInteger(value) || value <= 0) return null;
    const sides = [[1, inner], squareSide([value], makesMistake)];
    const steps = [
      createEquivalentStep('isolateOne', `${first} = ${difference} + ${second}`, { radical: second }),
      createImpliedStep(
        'squareSum',
        formatMath`x + ${outer} = ${difference ** 2} + ${coefficient}${second} + x + ${inner}`,
      ),
      createEquivalentStep('isolateRemaining', formatMath`${coefficient}${second} = ${remainder}`),
      createEquivalentStep('divide', `${second} = ${value}`, { coefficient }),
      createImpliedStep('squareAgain', formatEquation(sides)),
    ];
    return solveSquared({ equation, steps, sides }, makesMistake);
  }
  return { prompt: createPrompt('solve', `${first} - ${second} = ${difference}`), solve };
}

function drawIsolatedRadical(random) {
  const [root, b] = [random.drawInteger(3, 9), random.drawSigned(1, 12)];
  return createProblem({ radicand: [1, b], right: [root], candidates: [root ** 2 - b] });
}

/** One draw in five sets the radical equal to a negative number, which leaves no solution. */
function drawShiftedRadical(random) {
  const root = random.drawInteger(2, 6) * (random.drawBoolean(0.2) ? -1 : 1);
  const [a, constant] = [random.drawInteger(2, 5), random.drawSigned(1, 7)];
  const x = Math.round(root ** 2 / a) + random.drawSigned(1, 3);
  return createProblem({ radicand: [a, root ** 2 - a * x], constant, right: [root + constant], candidates: [x] });
}

/** Returns the radicand for which sqrt(radicand) = x + shift has candidates, or null if it is unsuitable. */
function findRadicand(candidates, shift) {
  const [first, second] = candidates;
  const radicand = [first + second + 2 * shift, shift ** 2 - first * second];
  return radicand[0] > 0 && !candidates.includes(-shift) ? radicand : null;
}

function drawExtraneousCandidate(random) {
  const shift = random.drawSigned(1, 5);
  const [root, negativeRoot] = [random.drawInteger(3, 7), random.drawInteger(-4, -1)];
  const candidates = [root - shift, negativeRoot - shift];
  const radicand = findRadicand(candidates, shift);
  return radicand && createProblem({ radicand, constant: -shift, right: [1, 0], candidates });
}

function drawLinearSide(random) {
  const shift = random.drawSigned(1, 6);
  const candidates = random.drawDistinct(2, -3, 6).map((root) => root - shift);
  const radicand = findRadicand(candidates, shift);
  return radicand && createProblem({ radicand, right: [1, shift], candidates });
}

function drawTwoRadicals(random) {
  const inner = random.drawBoolean(0.4) ? 0 : random.drawSigned(1, 6);
  return createTwoRadicalProblem({ inner, root: random.drawInteger(3, 7), difference: random.drawInteger(1, 3) });
}

export default {
  variables: ['x'],

  problems: [drawIsolatedRadical, drawShiftedRadical, drawExtraneousCandidate, drawLinearSide, drawTwoRadicals],

  statements,

  concepts: ['whyCheck', 'whyIsolate', 'whereToCheck', 'negativeSide', 'twoRadicals'],
};
