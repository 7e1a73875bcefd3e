import systemsByElimination from './systemsByElimination';
import systemsByGraphing from './systemsByGraphing';
import systemsBySubstitution from './systemsBySubstitution';
import systemWordProblems from './systemWordProblems';
import twoVariableInequalities from './twoVariableInequalities';

export default {
  'systems-by-graphing': systemsByGraphing,
  'systems-by-substitution': systemsBySubstitution,
  'systems-by-elimination': systemsByElimination,
  'system-word-problems': systemWordProblems,
  'two-variable-inequalities': twoVariableInequalities,
};
