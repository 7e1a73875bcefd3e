import { evaluateMath } from '../../oracle';

const MAX_TERM_COUNT = 400;
const TOLERANCE = 1e-9;

const createIndices = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

// getTerm advances a term by stepCount positions; getStep returns the difference or ratio between two given terms.
const ARITHMETIC = {
  stepName: 'd',
  getTerm: (term, step, stepCount) => term + step * stepCount,
  getStep: (term, laterTerm, gap) => (laterTerm - term) / gap,
};
const GEOMETRIC = {
  stepName: 'r',
  getTerm: (term, step, stepCount) => term * step ** stepCount,
  getStep(term, laterTerm, gap) {
    if (gap % 2 === 0) throw new Error(`Terms with the even index gap ${gap} do not determine the sign of the ratio`);
    return Math.sign(laterTerm / term) * Math.abs(laterTerm / term) ** (1 / gap);
  },
};

/** Returns the signed terms before and after the ellipsis of a list or a series. */
function readListedTerms(line) {
  const [start, end] = line.replace(/([+-]) /g, '$1').split('...');
  const readTerms = (text) => (text.match(/-?\d+(\/\d+)?/g) ?? []).map((term) => evaluateMath(term));
  return { terms: readTerms(start), last: readTerms(end)[0] };
}

/** Returns the terms that the prompt's lines give, each as [index, value]. */
function readKnownTerms(math) {
  if (math[0].includes('...')) return readListedTerms(math[0]).terms.map((term, index) => [index + 1, term]);
  if (math.some((line) => line.startsWith('a_n')))
    return [1, 2, 3].map((index) => [index, evaluateMath(`a_${index}`, math)]);
  return math
    .map((line) => /^a_(\d+) = (.+)$/.exec(line))
    .filter(Boolean)
    .map(([, index, value]) => [Number(index), evaluateMath(value)]);
}

/** Returns the bindings of the progression through knownTerms. Throws if one of them is not on it. */
function fitProgression({ stepName, getTerm, getStep }, knownTerms, math = []) {
  const [[index, term], [laterIndex, laterTerm] = []] = knownTerms;
  const step = laterIndex ? getStep(term, laterTerm, laterIndex - index) : evaluateMath(stepName, math);
  const getTermAt = (n) => getTerm(term, step, n - index);
  if (knownTerms.some(([n, value]) => Math.abs(getTermAt(n) - value) > TOLERANCE)) {
    throw new Error(`The terms ${JSON.stringify(knownTerms)} have no common ${stepName}`);
  }
  return { a_n: getTermAt, [stepName]: step };
}

function readSigma(progression, line) {
  const [, lower, upper, summand] = /^sum\(k, (\d+), (\w+), (.+)\)$/.exec(line);
  const knownTerms = [1, 2, 3].map((index) => [index, evaluateMath(summand, { k: Number(lower) + index - 1 })]);
  const termCount = upper === 'inf' ? MAX_TERM_COUNT : createIndices(Number(lower), Number(upper)).length;
  return { bindings: fitProgression(progression, knownTerms), termCount };
}

/** Finds the number of terms by searching for the last one. An infinite series is cut at MAX_TERM_COUNT. */
function readSeries(progression, { math, values }) {
  if (math[0].startsWith('sum')) return readSigma(progression, math[0]);
  const bindings = fitProgression(progression, readKnownTerms(math), math);
  const last = math[0].includes('...') ? readListedTerms(math[0]).last : undefined;
  if (last === undefined) return { bindings, termCount: values.termCount ?? MAX_TERM_COUNT };
  const termCount = createIndices(1, MAX_TERM_COUNT).find((n) => Math.abs(bindings.a_n(n) - last) < TOLERANCE);
  return { bindings, termCount };
}

/** Adds the terms one by one, without a sum formula. */
function addTerms(progression, prompt) {
  const { bindings, termCount } = readSeries(progression, prompt);
  const total = createIndices(1, termCount).reduce((sum, n) => sum + bindings.a_n(n), 0);
  return { answer: total, bindings: { ...bindings, n: termCount, S: total } };
}

/** The series of a repeating decimal starts after its one leading digit. */
function readDecimal(decimal) {
  const [, block] = /^0\.\d(\d+?)\1+\.\.\.$/.exec(decimal);
  const ratio = `1/10^${block.length}`;
  return { answer: decimal, bindings: { S: decimal, a_1: `(${block}/10)(${ratio})`, r: ratio } };
}

const solveSequence = (progression, { math }) => ({
  answer: 'a_n',
  bindings: fitProgression(progression, readKnownTerms(math), math),
});

export default {
  'sequence-terms': ({ math, values }) => ({ answer: values.term, definitions: math }),
  'arithmetic-sequences': (prompt) => solveSequence(ARITHMETIC, prompt),
  'geometric-sequences': (prompt) => solveSequence(GEOMETRIC, prompt),
  'arithmetic-series': (prompt) => addTerms(ARITHMETIC, prompt),
  'finite-geometric-series': (prompt) => addTerms(GEOMETRIC, prompt),
  'infinite-geometric-series': (prompt) =>
    prompt.promptName === 'writeFraction' ? readDecimal(prompt.math[0]) : addTerms(GEOMETRIC, prompt),
};
