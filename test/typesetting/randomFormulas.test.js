import fc from 'fast-check';

import { createI18n } from '../../src/locales';
import { getMinimumWidthEm, speakMath, typesetMath } from '../../src/typesetting';

const UNARY_TEMPLATES = ['(#)', '(-#)', 'abs(#)', 'sqrt(#)', 'ln(#)', '(#)!', 'f(#)', 'a_(#)', '{#}'];
const BINARY_TEMPLATES = ['# + #', '# - #', '# * #', '# ÷ #', '(#)(#)', '(#)/(#)', '(#)^(#)', 'log_(#)(#)', '(#, #]'];

const fillTemplate = ([template, ...operands]) => template.replace(/#/g, () => operands.shift());

const { expression } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom('x', '12', '0.5', 'pi', '?'),
    fc.tuple(fc.constantFrom(...UNARY_TEMPLATES), tie('expression')).map(fillTemplate),
    fc.tuple(fc.constantFrom(...BINARY_TEMPLATES), tie('expression'), tie('expression')).map(fillTemplate),
  ),
}));

const RUN_OPTIONS = { seed: 7, numRuns: 150 };

test('any highlighted formula wraps to its minimum width', () => {
  const property = fc.property(expression, expression, (formula, previousMath) => {
    const options = { previousMath, language: 'es' };
    const { width } = typesetMath(formula, { ...options, maxWidthEm: 0 });
    expect(width).toBeLessThanOrEqual(getMinimumWidthEm(formula, options) + 0.001);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('any formula is spoken in words alone', () => {
  const { t } = createI18n('en');
  const property = fc.property(expression, (formula) => {
    expect(speakMath(formula, t)).toMatch(/^[a-z\d ,.]+$/);
  });
  fc.assert(property, RUN_OPTIONS);
});
