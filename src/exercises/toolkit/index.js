export * from './formatMath';
export * from './formatters';
export * from './gridCurves';
export * from './intervals';
export * from './messages';
export * from './numbers';
export * from './polynomials';
export * from './steps';
