import inequalitiesFromGraphs from './inequalitiesFromGraphs';
import polynomialInequalities from './polynomialInequalities';
import quadraticInequalities from './quadraticInequalities';
import rationalInequalities from './rationalInequalities';

export default {
  'inequalities-from-graphs': inequalitiesFromGraphs,
  'quadratic-inequalities': quadraticInequalities,
  'polynomial-inequalities': polynomialInequalities,
  'rational-inequalities': rationalInequalities,
};
