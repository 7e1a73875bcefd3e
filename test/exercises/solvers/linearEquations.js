import { readPrompt } from './readPrompt';

export default {
  'two-step-equations': readPrompt,
};
