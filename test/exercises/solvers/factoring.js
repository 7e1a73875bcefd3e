import { readPrompt } from './readPrompt';

export default {
  'common-factor-and-grouping': readPrompt,
  'factor-monic-trinomials': readPrompt,
  'factor-general-trinomials': readPrompt,
  'factor-special-forms': readPrompt,
  'factor-completely': readPrompt,
  'equations-by-factoring': readPrompt,
};
