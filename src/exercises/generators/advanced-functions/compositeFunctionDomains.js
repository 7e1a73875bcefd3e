import { formatLinear, solveLinear } from '../../steps/linear';
import { createIntervalConclusion } from '../../steps/signChart';
import {
  ALL_REALS,
  createEquivalentStep,
  createInterval,
  createMessage,
  createPrompt,
  createRay,
  excludeValues,
  formatIntervals,
  formatMath,
  formatPolynomial,
} from '../../toolkit';

const MAX_PLAUSIBLE_ENDPOINT = 40;

const formatDefinitions = (outer, inner) => [`f(x) = ${outer}`, `g(x) = ${inner}`];
const createDomainPrompt = (outer, inner) => createPrompt('findDomain', formatDefinitions(outer, inner));

function createConditionStep(name, conditions, values) {
  return createEquivalentStep(name, conditions.filter(Boolean).join(' and '), values);
}

function concludeDomain(steps, intervals) {
  const conclusion = { ...createIntervalConclusion(intervals), text: createMessage('steps.writeDomain') };
  return { steps: [steps, conclusion], answer: formatIntervals(intervals) };
}

/** f is sqrt(x - start), and g the linear polynomial inner. */
function createLinearProblem(start, inner) {
  const innerFormula = formatPolynomial(inner);
  if (inner[1] === 0) return null;

  function solve(makesMistake) {
    if (makesMistake('ignoreOuter')) return concludeDomain([], [ALL_REALS]);
    if (makesMistake('intersectDomains')) return concludeDomain([], [createRay('>=', start)]);
    const symbol = makesMistake('excludeEndpoint') ? '>' : '>=';
    const condition = { left: inner, right: [0, start], symbol };
    const solution = solveLinear(condition, makesMistake);
    if (solution.value.abs().gt(MAX_PLAUSIBLE_ENDPOINT)) return null;
    const steps = [
      createEquivalentStep('restrictOutput', `g(x) ${symbol} ${start}`, { start }),
      createEquivalentStep('substituteInner', formatLinear(condition)),
      solution.steps,
    ];
    return concludeDomain(steps, [createRay(solution.symbol, solution.value)]);
  }

  return { prompt: createDomainPrompt(formatMath`sqrt(x - ${start})`, innerFormula), solve };
}

/** f is 1/(x - outerPole), and g is a constant over x - innerPole that equals outerPole at innerPole + offset. */
function createRationalProblem({ outerPole, innerPole, offset }) {
  const [numerator, denominator] = [outerPole * offset, formatMath`x - ${innerPole}`];
  const innerFormula = formatMath`${numerator}/${denominator}`;
  const innerCondition = `x ≠ ${innerPole}`;
  const concludeExclusions = (steps, values) => concludeDomain(steps, excludeValues([ALL_REALS], values));

  function solve(makesMistake) {
    if (makesMistake('intersectDomains')) return concludeExclusions([], [innerPole, outerPole]);
    const pole = makesMistake('flipPoleSign', { pole: outerPole }) ? -outerPole : outerPole;
    const keptCondition = !makesMistake('ignoreInner', { condition: innerCondition }) && innerCondition;
    const quotient = makesMistake('multiplyByPole', { pole }) ? numerator * pole : numerator / pole;
    const excluded = innerPole + quotient;
    if (Math.abs(excluded) > MAX_PLAUSIBLE_ENDPOINT) return null;
    const steps = [
      createConditionStep('restrictDenominators', [innerCondition, `g(x) ≠ ${pole}`], { innerPole, outerPole }),
      createConditionStep('substituteInner', [innerCondition, `${innerFormula} ≠ ${pole}`]),
      createConditionStep('clearDenominator', [keptCondition, formatMath`${numerator} ≠ ${pole}${denominator}`], {
        denominator,
      }),
      createConditionStep('divideByPole', [keptCondition, `${denominator} ≠ ${quotient}`], { pole }),
      createConditionStep('isolateInput', [keptCondition, `x ≠ ${excluded}`]),
    ];
    if (makesMistake('ignoreOuter')) return concludeExclusions(steps, [innerPole]);
    return concludeExclusions(steps, keptCondition ? [innerPole, excluded] : [excluded]);
  }

  return { prompt: createDomainPrompt(formatMath`1/(x - ${outerPole})`, innerFormula), solve };
}

/** f is sqrt(limit - x), and g is sqrt(x - start). */
function createRadicalProblem(limit, start) {
  const radicand = formatMath`x - ${start}`;
  const innerCondition = `x >= ${start}`;

  function solve(makesMistake) {
    if (start < limit && makesMistake('intersectDomains'))
      return concludeDomain([], [createInterval(start, limit, true, true)]);
    const keptCondition = !makesMistake('ignoreInner', { condition: innerCondition }) && innerCondition;
    const square = makesMistake('squareOneSide', { limit, square: limit ** 2 }) ? limit : limit ** 2;
    const end = start + square;
    const steps = [
      createConditionStep('restrictRadicands', [innerCondition, `g(x) <= ${limit}`], { start, limit }),
      createConditionStep('substituteInner', [innerCondition, `sqrt(${radicand}) <= ${limit}`]),
      createConditionStep('squareSides', [keptCondition, `${radicand} <= ${square}`]),
      createConditionStep('isolateInput', [keptCondition, `x <= ${end}`]),
    ];
    if (makesMistake('ignoreOuter')) return concludeDomain(steps, [createRay('>=', start)]);
    const isEndClosed = !makesMistake('excludeEndpoint');
    return concludeDomain(steps, [createInterval(keptCondition ? start : -Infinity, end, true, isEndClosed)]);
  }

  return { prompt: createDomainPrompt(`sqrt(${limit} - x)`, `sqrt(${radicand})`), solve };
}

/** Claims that the domain of f(g(x)) is the first of domains, or the second in the false version. */
function createDomainStatement([outer, inner], domains, isTrue) {
  const math = formatDefinitions(outer, inner);
  const [domain, falseDomain] = domains.map(formatIntervals);
  const claimed = isTrue ? domain : falseDomain;
  return { math, values: { claimed, domain }, claim: [...math, `0 * f(g(x)) = 0 <=> x ∈ ${claimed}`] };
}

export default {
  variables: ['x'],

  problems: [
    (random) => createLinearProblem(0, [random.drawBoolean(0.7) ? 1 : 2, random.drawSigned(1, 18)]),
    (random) => {
      const [start, slope] = [random.drawSigned(1, 6), random.drawMember([-4, -3, -2, 2, 3])];
      return createLinearProblem(start, [slope, start - slope * random.drawSigned(1, 5)]);
    },
    (random) => {
      const [outerPole, offset] = random.drawDistinct(2, 2, 7);
      return createRationalProblem({ outerPole, innerPole: 0, offset });
    },
    (random) => {
      const outerPole = random.drawSigned(2, 4);
      const offset = Math.sign(outerPole) * random.drawInteger(1, 4);
      return createRationalProblem({ outerPole, innerPole: random.drawExcluding(-6, 6, [0, outerPole]), offset });
    },
    (random) => createRadicalProblem(random.drawInteger(2, 5), random.drawExcluding(-15, 4, [0])),
  ],

  statements: {
    hiddenRestriction(random, isTrue) {
      const start = random.drawSigned(1, 9);
      return createDomainStatement(
        ['x^2', formatMath`sqrt(x - ${start})`],
        [[createRay('>=', start)], [ALL_REALS]],
        isTrue,
      );
    },
    notIntersection(random, isTrue) {
      const start = random.drawSigned(1, 9);
      const domains = [start, 0].map((value) => [createRay('>=', value)]);
      return createDomainStatement(['sqrt(x)', formatMath`x - ${start}`], domains, isTrue);
    },
    orderMatters(random, isTrue) {
      const shift = random.drawInteger(1, 9);
      const domains = [0, shift].map((value) => [createRay('>=', value)]);
      return createDomainStatement([`x - ${shift}`, 'sqrt(x)'], domains, isTrue);
    },
    unreachedPole(random, isTrue) {
      const shift = random.drawInteger(1, 9);
      return createDomainStatement(
        [`1/(x + ${shift})`, 'x^2'],
        [[ALL_REALS], excludeValues([ALL_REALS], [-shift])],
        isTrue,
      );
    },
    zeroOutput(random, isTrue) {
      const start = random.drawSigned(1, 9);
      const domains = ['>', '>='].map((symbol) => [createRay(symbol, start)]);
      return createDomainStatement(['1/x', formatMath`sqrt(x - ${start})`], domains, isTrue);
    },
  },

  concepts: ['twoConditions', 'simplifying', 'subset', 'polynomialOuter', 'forbiddenOutput'],
};
