import Fraction from 'fraction.js';

import { createFunction, evaluateMath, getReducedMatrix } from '../../oracle';

const NEAR_DISTANCE = 1e-6;
const FAR_INPUT = 1e5;
const POLE_THRESHOLD = 1e3;
const ROUNDING_TOLERANCE = 1e-4;

/** The multiples of 1/6 in [-10, 10], which include every half and third. */
const CANDIDATE_INPUTS = Array.from({ length: 121 }, (_, index) => (index - 60) / 6);

/** Inputs at which no denominator is 0. */
const SAMPLE_INPUTS = [0.5, 1.5, -2.5];

/** What each prompt's sentence says the output is proportional to. */
const VARIATION_TERMS = {
  direct: 'x',
  inverse: '1/x',
  directSquare: 'x^2',
  inverseSquare: '1/x^2',
  joint: 'x * y^2',
  combined: 'x/sqrt(y)',
};

const getFormula = (definition) => definition.split(' = ')[1];

/** Returns the MathString of the simple fraction that a numeric limit approximates. */
const roundToFraction = (value) => new Fraction(value).simplify(ROUNDING_TOLERANCE).toFraction();

const isPole = (f, x) => Math.abs(f(x + NEAR_DISTANCE)) > POLE_THRESHOLD;
const findPoles = (f) => CANDIDATE_INPUTS.filter((x) => isPole(f, x));

function solveDiscontinuities({ promptName, math }) {
  const f = createFunction(getFormula(math[0]));
  if (promptName === 'findAsymptotes') {
    return {
      answer: findPoles(f)
        .map((x) => `x = ${roundToFraction(x)}`)
        .join(' or '),
      definitions: math,
    };
  }
  const holes = CANDIDATE_INPUTS.filter((x) => Number.isNaN(f(x)) && !isPole(f, x));
  return { solutions: holes.map((x) => ({ x, y: roundToFraction(f(x + NEAR_DISTANCE)) })), definitions: math };
}

/** Measures the degree of a polynomial by its growth. */
function measureDegree(polynomial) {
  const evaluate = createFunction(polynomial);
  return Math.round(Math.log2(evaluate(2 * FAR_INPUT) / evaluate(FAR_INPUT)));
}

function solveEndBehavior({ math, figure }) {
  const formula = figure ? figure.curves.find(({ expression }) => expression).expression : getFormula(math[0]);
  const f = createFunction(formula);
  const slope = roundToFraction((f(FAR_INPUT) - f(-FAR_INPUT)) / (2 * FAR_INPUT));
  const intercept = roundToFraction((f(FAR_INPUT) + f(-FAR_INPUT)) / 2);
  const answer = `y = (${slope})x + (${intercept})`;
  if (figure) return { answer, bindings: { h: findPoles(f)[0], k: intercept } };
  const [n, m] = formula.split('/').map(measureDegree);
  return { answer, definitions: math, bindings: { n, m } };
}

function solveVariation({ promptName, values }) {
  const [known, target] = [values.known, values.target].map((assignments) => assignments.split(', '));
  const k = values.output / evaluateMath(VARIATION_TERMS[promptName], known);
  const output = k * evaluateMath(VARIATION_TERMS[promptName], target);
  const inputs = Object.fromEntries(target.map((assignment) => assignment.split(' = ')));
  return { solutions: [{ [target.length === 1 ? 'y' : 'z']: output, ...inputs, k }] };
}

/** The right side is linear in the constants, so its values at a few inputs determine them. */
function solveDecomposition({ math, values }) {
  const [fraction, decomposition] = math[0].split(' = ');
  const names = values.names.match(/[A-C]/g);
  const rows = SAMPLE_INPUTS.slice(0, names.length).map((x) => {
    const getWeight = (name) =>
      evaluateMath(decomposition, { x, ...Object.fromEntries(names.map((other) => [other, Number(other === name)])) });
    return [...names.map(getWeight), evaluateMath(fraction, { x })];
  });
  const constants = getReducedMatrix(rows).map((row, index) => [names[index], roundToFraction(row[names.length])]);
  return { solutions: [Object.fromEntries(constants)] };
}

export default {
  'vertical-asymptotes-and-holes': solveDiscontinuities,
  'horizontal-slant-asymptotes': solveEndBehavior,
  variation: solveVariation,
  'partial-fractions': solveDecomposition,
};
