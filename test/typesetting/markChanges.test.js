import { markChanges } from '../../src/typesetting/formula/markChanges';
import { parseFormula } from '../../src/typesetting/formula/parseFormula';
import { describeFormula } from './describeTree';

test.each([
  ['a changed term with its sign', '11 - 12i + 2i', '11 - 10i', '11«−10i»'],
  ['a term whose sign changed', '3 + 2i - 8i^2', '3 + 2i + 8', '3+2i«+8»'],
  ['terms added to both sides', '2x + 3 = 7', '2x + 3 - 3 = 7 - 3', '2x+3«−3»=7«−3»'],
  ['an operation applied to both sides', '2x = 8', '2x/2 = 8/2', '«frac{»2x«}{2}»=«frac{»8«}{2}»'],
  ['a reversed inequality sign when both sides changed', '-x < 4', 'x > -4', 'x«>»−4'],
  ['a changed relation sign', 'x < 4', 'x > -4', 'x«>−4»'],
  ['a substituted factor', '4x + 7', '4(3) + 7', '4«(3)»+7'],
  ['the inside of a radical', '1 + sqrt(9 + 8)', '1 + sqrt(17)', '1+sqrt{«17»}'],
  ['only an exponent', 'x^(2 + 3)', 'x^5', 'x^{«5»}'],
  ['a change from the last side of an equation', 'f(3) = 2(3) + 1', '6 + 1', '«6»+1'],
  ['nothing for reordered terms', '5 + x', 'x + 5', 'x+5'],
  ['nothing when everything changed', '(3 + 2i)(1 - 4i)', '3 - 10i - 8i^2', '3−10i−8i^{2}'],
])('highlights %s', (_, previous, current, expected) => {
  expect(describeFormula(markChanges(parseFormula(current), parseFormula(previous)))).toBe(expected);
});
