import { readPrompt } from './readPrompt';

export default {
  'factor-monic-trinomials': readPrompt,
};
