// The prebuilt bundle loads about four times as fast on Hermes as the package's main entry.
import math from 'mathjs/lib/browser/math.js';

/** Returns the complex number re + im * i, with the methods add, sub, mul, div, pow, log and abs. */
export const createComplex = (re, im = 0) => new math.Complex(re, im);

/** Returns compile(source), a mathjs expression compiler whose operators and functions are replaced by functions. */
export function createCompiler(functions) {
  math.import(functions, { override: true });
  return (source) => math.parse(source).compile();
}
