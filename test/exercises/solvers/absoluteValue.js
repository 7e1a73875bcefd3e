import { getCurveFunction } from '../../oracle';
import { readPrompt } from './readPrompt';

/** Returns the V through both zeros whose corner, by symmetry, is midway between them. */
function createCurveFromZeros({ first, second, k }) {
  const points = [
    [first, 0],
    [(first + second) / 2, k],
    [second, 0],
  ];
  return { shape: 'polyline', points, extendsLeft: true, extendsRight: true };
}

function readGraph({ figure, values }) {
  const curve = figure ? figure.curves[0] : createCurveFromZeros(values);
  const f = getCurveFunction(curve);
  const [h, k] = curve.points.find(([x]) => Math.abs(f(x - 1) - f(x + 1)) < 1e-9);
  return { answer: f, bindings: { f, h, k, a: f(h + 1) - k } };
}

export default {
  'absolute-value-equations': readPrompt,
  'absolute-value-both-sides': readPrompt,
  'absolute-value-less-than': readPrompt,
  'absolute-value-greater-than': readPrompt,
  'absolute-value-graphs': readGraph,
};
