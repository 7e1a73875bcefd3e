import { parseFormula } from '../../src/typesetting/formula/parseFormula';
import { describeFormula } from './describeTree';

function testConvention(name, cases, language) {
  test.each(cases)(`${name}: %s`, (mathString, expected) => {
    expect(describeFormula(parseFormula(mathString), language)).toBe(expected);
  });
}

testConvention('drops brackets that only serve linear text', [
  ['(x + 1)/(x - 2)', 'frac{x+1}{x−2}'],
  ['2^(n - 1)', '2^{n−1}'],
  ['a_(n - 1)', 'a_{n−1}'],
  ['(1/2)x', 'frac{1}{2}x'],
  ['-(3/4)i', '−frac{3}{4}i'],
  ['(-3/4)x + 2', '−frac{3}{4}x+2'],
  ['(1/2)(8x - 6)', 'frac{1}{2}(8x−6)'],
  ['(1/2) * (3/4)', 'frac{1}{2}⋅frac{3}{4}'],
  ['(1/2) ÷ (3/4)', 'frac{1}{2}÷frac{3}{4}'],
]);

testConvention('keeps brackets that carry meaning', [
  ['(4x/9)(15/x^3)', '(frac{4x}{9})(frac{15}{x^{3}})'],
  ['(1/2)^n', '(frac{1}{2})^{n}'],
  ['5 - (-3)', '5−(−3)'],
  ['2(3)', '2(3)'],
  ['1 + (-3/4)x', '1+(−frac{3}{4})x'],
  ['2 * (-3/4)', '2⋅(−frac{3}{4})'],
  ['6 ÷ (2x)', '6÷(2x)'],
  ['6 ÷ ((1/2)x)', '6÷(frac{1}{2}x)'],
]);

testConvention('never sets a number directly beside a fraction or another number', [
  ['3(1/2)', '3(frac{1}{2})'],
  ['(1/2)3^x', '(frac{1}{2})3^{x}'],
  ['2^x 3^y', '2^{x}⋅3^{y}'],
  ['1/x 2', 'frac{1}{x}⋅2'],
]);

testConvention('encloses a sign that follows an operator', [
  ['5 - -3', '5−(−3)'],
  ['2 * -3', '2⋅(−3)'],
]);

testConvention('slashes a fraction in a script', [
  ['8^(-2/3)', '8^{−2/3}'],
  ['2^((x + 1)/3)', '2^{(x+1)/3}'],
  ['2^(1/2x)', '2^{(1/2)x}'],
  ['2^((1/2)x)', '2^{(1/2)x}'],
  ['log_(1/2)(x)', 'log_{1/2}x'],
]);

testConvention('leaves the argument of a logarithm bare only where its end is clear', [
  ['2ln(x) - ln(y)', '2lnx−lny'],
  ['3log_2(x) + 1', '3log_{2}(x)+1'],
  ['log(x + 1)', 'log(x+1)'],
  ['log(x^2)', 'log(x^{2})'],
  ['ln(2)x', 'ln(2)x'],
  ['ln(2) * 3', 'ln(2)⋅3'],
  ['ln(6) ÷ 3', 'ln(6)÷3'],
  ['log(x)^2', '(logx)^{2}'],
]);

testConvention('shows where a radical ends', [
  ['sqrt(2)i', 'sqrt{2} i'],
  ['sqrt(x)^2', '(sqrt{x})^{2}'],
]);

testConvention('uses the symbol', [
  ['{}', '∅'],
  ['R', 'ℝ'],
  ['(-inf, pi] U {4}', '(−∞, π]∪{4}'],
  ['1 + ... + 4', '1+⋯+4'],
  ['?', ' box{?} '],
  ['<=', '≤'],
]);

testConvention(
  'follows Spanish usage',
  [
    ['2.5', '2,5'],
    ['{2, 3}', '{2, 3}'],
    ['{0.5, 3}', '{0,5; 3}'],
    ['x = 1 or x = 2', 'x=1 o x=2'],
    ['x > 1 and x < 2', 'x>1 y x<2'],
    ['piecewise(x, x < 2)', '{xsi x<2'],
  ],
  'es',
);
