import { buildMathTree } from '../../src/typesetting/formula/buildMathTree';

const TEMPLATES = {
  mfrac: ([numerator, denominator]) => `frac{${numerator}}{${denominator}}`,
  msup: ([base, superscript]) => `${base}^{${superscript}}`,
  msub: ([base, subscript]) => `${base}_{${subscript}}`,
  msqrt: ([radicand]) => `sqrt{${radicand}}`,
  menclose: ([body]) => `box{${body}}`,
  mspace: () => ' ',
};

const ROLE_MARKS = { highlight: ['«', '»'], base: ['»', '«'] };

/** Returns a math tree as TeX-like text, with its highlighted parts between « and ». */
export function describeTree(node) {
  const parts = (node.children ?? []).map(describeTree);
  const description = node.text ?? TEMPLATES[node.kind]?.(parts) ?? parts.join('');
  const [open, close] = ROLE_MARKS[node.role] ?? ['', ''];
  return (open + description + close).replace(/»«/g, '');
}

export function describeFormula(formula, language = 'en') {
  return describeTree(buildMathTree(formula, { language, isDisplay: true }));
}
