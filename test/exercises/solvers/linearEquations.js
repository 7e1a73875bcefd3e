import { readPrompt } from './readPrompt';

export default {
  'two-step-equations': readPrompt,
  'equations-both-sides': readPrompt,
  'equations-with-fractions': readPrompt,
  'rearrange-formulas': ({ math, values }) => ({ answer: math[0], unknowns: [values.variable] }),
};
