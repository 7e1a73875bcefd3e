import equationsBothSides from './equationsBothSides';
import equationsWithFractions from './equationsWithFractions';
import rearrangeFormulas from './rearrangeFormulas';
import twoStepEquations from './twoStepEquations';

export default {
  'two-step-equations': twoStepEquations,
  'equations-both-sides': equationsBothSides,
  'equations-with-fractions': equationsWithFractions,
  'rearrange-formulas': rearrangeFormulas,
};
