export { fitMath, MIN_MATH_SCALE } from './fitMath';
export { UNITS_PER_EM } from './layout/flattenSvg';
export { layoutMathTree } from './layout/layoutMathTree';
export * from './mathTree';
export { speakMath, speakText } from './speech';
export { getMinimumWidthEm, typesetMath } from './typesetMath';
export { typesetSentence } from './typesetSentence';
