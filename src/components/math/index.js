export { default as InlineMath } from './InlineMath';
export { default as MathGlyphs } from './MathGlyphs';
export { default as MathText } from './MathText';
export { default as MathView } from './MathView';
