import compoundInequalities from './compoundInequalities';
import intervalNotation from './intervalNotation';
import linearInequalities from './linearInequalities';

export default {
  'interval-notation': intervalNotation,
  'linear-inequalities': linearInequalities,
  'compound-inequalities': compoundInequalities,
};
