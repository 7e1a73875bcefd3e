import { readPrompt } from './readPrompt';

export default {
  'imaginary-unit': readPrompt,
  'add-subtract-complex-numbers': readPrompt,
  'multiply-complex-numbers': readPrompt,
  'divide-complex-numbers': readPrompt,
  'complex-quadratic-solutions': (prompt) => ({ ...readPrompt(prompt), isComplex: true }),
};
