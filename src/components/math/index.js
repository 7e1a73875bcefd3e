export { default as MathGlyphs } from './MathGlyphs';
