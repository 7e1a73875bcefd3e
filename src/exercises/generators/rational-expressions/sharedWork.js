import { findCandidates } from '../../steps/candidates';
import {
  createConclusionStep,
  createEquivalentStep,
  createPremiseStep,
  createPrompt,
  createRange,
  formatMath,
  formatSolutionSet,
  getLcm,
} from '../../toolkit';

const SITUATIONS = ['pumps', 'painters', 'printers', 'crews'];
const MAX_TIME = 36;

/** Every pair of whole times for which the second worker's time is also whole, different and at most MAX_TIME. */
const TIME_PAIRS = createRange(2, 12).flatMap((sharedTime) =>
  createRange(sharedTime + 1, MAX_TIME)
    .filter((aloneTime) => {
      const secondTime = (aloneTime * sharedTime) / (aloneTime - sharedTime);
      return Number.isInteger(secondTime) && secondTime !== aloneTime && secondTime <= MAX_TIME;
    })
    .map((aloneTime) => ({ aloneTime, sharedTime })),
);

/** Returns the steps that write the equation and clear its denominators, and the two polynomial sides. */
function buildEquation({ aloneTime, sharedTime }, situation, makesMistake) {
  const values = { aloneTime, sharedTime, context: situation };
  if (makesMistake('addTimes', values)) {
    const steps = [createPremiseStep('writeEquation', formatMath`x + ${sharedTime} = ${aloneTime}`, values)];
    return { steps, sides: [[1, sharedTime], [aloneTime]] };
  }
  const multiple = getLcm(aloneTime, sharedTime);
  const multiplier = formatMath`${multiple}x`;
  const sign = makesMistake('subtractRates', values) ? -1 : 1;
  const constant = makesMistake('eraseDenominator', { multiplier, multiple }) ? 1 : multiple;
  const [left, right] = [multiple / sharedTime, (sign * multiple) / aloneTime];
  const rates = sign > 0 ? formatMath`1/${aloneTime} + 1/x` : formatMath`1/x - 1/${aloneTime}`;
  const steps = [
    createPremiseStep('writeEquation', formatMath`1/${sharedTime} = ${rates}`, values),
    createEquivalentStep('clearDenominators', formatMath`${left}x = ${right}x + ${constant}`, { multiplier }),
  ];
  return {
    steps,
    sides: [
      [left, 0],
      [right, constant],
    ],
  };
}

/** Draws a problem about two workers, given the time of the first alone and the time of both together. */
export function drawSharedWork(random) {
  const times = random.drawMember(TIME_PAIRS);
  const situation = random.drawMember(SITUATIONS);

  function solve(makesMistake) {
    const { steps, sides } = buildEquation(times, situation, makesMistake);
    const solution = findCandidates(sides, makesMistake);
    if (!solution || solution.candidates[0].lte(0)) return null;
    const answer = formatSolutionSet(solution.candidates);
    const conclusion = createConclusionStep('stateTime', answer, { context: situation });
    return { steps: [steps, solution.steps, conclusion], answer };
  }
  return { prompt: createPrompt(situation, [], times), solve };
}
