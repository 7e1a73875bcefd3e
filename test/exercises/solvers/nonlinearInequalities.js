import { readPrompt } from './readPrompt';

function readGraph({ math, figure }) {
  const labelledCurves = figure.curves.filter((curve) => curve.label);
  return { answer: math[0], definitions: labelledCurves.map(({ label, expression }) => `${label}(x) = ${expression}`) };
}

export default {
  'inequalities-from-graphs': readGraph,
  'quadratic-inequalities': readPrompt,
  'polynomial-inequalities': readPrompt,
  'rational-inequalities': readPrompt,
};
