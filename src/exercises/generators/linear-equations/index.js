import twoStepEquations from './twoStepEquations';

export default {
  'two-step-equations': twoStepEquations,
};
