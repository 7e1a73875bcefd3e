import commonFactorAndGrouping from './commonFactorAndGrouping';
import equationsByFactoring from './equationsByFactoring';
import factorCompletely from './factorCompletely';
import factorGeneralTrinomials from './factorGeneralTrinomials';
import factorMonicTrinomials from './factorMonicTrinomials';
import factorSpecialForms from './factorSpecialForms';

export default {
  'common-factor-and-grouping': commonFactorAndGrouping,
  'factor-monic-trinomials': factorMonicTrinomials,
  'factor-general-trinomials': factorGeneralTrinomials,
  'factor-special-forms': factorSpecialForms,
  'factor-completely': factorCompletely,
  'equations-by-factoring': equationsByFactoring,
};
