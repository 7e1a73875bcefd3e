import { readPrompt } from './readPrompt';

export default {
  'factor-monic-trinomials': readPrompt,
  'equations-by-factoring': readPrompt,
};
