import equationsByFactoring from './equationsByFactoring';
import factorMonicTrinomials from './factorMonicTrinomials';

export default {
  'factor-monic-trinomials': factorMonicTrinomials,
  'equations-by-factoring': equationsByFactoring,
};
