export { areEquivalent } from './areEquivalent';
export { checkAnswer } from './checkAnswer';
export { createRealFunction } from './createRealFunction';
