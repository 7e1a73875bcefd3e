import { readPrompt } from './readPrompt';

export default {
  'simplify-radicals': readPrompt,
  'radical-operations': readPrompt,
  'rationalize-denominators': readPrompt,
  'rational-exponents': readPrompt,
  'radical-equations': readPrompt,
};
