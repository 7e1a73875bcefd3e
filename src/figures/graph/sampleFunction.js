import { listIntegers } from '../shapes';

const SAMPLE_COUNT = 160;
const MAX_DEPTH = 48;
const MAX_RISE = 0.2;

// An irrational offset keeps the samples off holes, near which cancellation makes the values meaningless.
const SAMPLE_OFFSET = Math.SQRT1_2;

/**
 * Samples evaluate on [from, to] and returns its continuous branches, each a list of [input, output].
 * Bisection follows a branch to the edge of its domain, and separates a steep rise from a pole or a jump.
 * Outputs beyond [outputMin, outputMax] are not refined.
 */
export function sampleFunction(evaluate, [from, to], [outputMin, outputMax]) {
  const branches = [[]];
  const createSample = (input) => [input, evaluate(input)];
  const isDefined = ([, output]) => Number.isFinite(output);

  function isResolved(first, second) {
    if (!isDefined(first) || !isDefined(second)) {
      return !isDefined(first) && !isDefined(second);
    }
    const [low, high] = [Math.min(first[1], second[1]), Math.max(first[1], second[1])];
    return high - low <= MAX_RISE || low > outputMax || high < outputMin;
  }

  function appendSample(sample) {
    if (isDefined(sample)) {
      branches[branches.length - 1].push(sample);
    }
  }

  function appendSpan(first, second, depth) {
    if (isResolved(first, second)) {
      appendSample(second);
    } else if (depth === MAX_DEPTH) {
      branches.push([]);
      appendSample(second);
    } else {
      const middle = createSample((first[0] + second[0]) / 2);
      appendSpan(first, middle, depth + 1);
      appendSpan(middle, second, depth + 1);
    }
  }

  const innerInputs = listIntegers(0, SAMPLE_COUNT - 1).map(
    (index) => from + ((to - from) * (index + SAMPLE_OFFSET)) / SAMPLE_COUNT,
  );
  const samples = [from, ...innerInputs, to].map(createSample);
  appendSample(samples[0]);
  samples.slice(1).forEach((sample, index) => appendSpan(samples[index], sample, 0));
  return branches.filter((branch) => branch.length > 1);
}
