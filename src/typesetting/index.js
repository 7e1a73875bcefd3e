export { UNITS_PER_EM } from './layout/flattenSvg';
export { layoutMathTree } from './layout/layoutMathTree';
export * from './mathTree';
