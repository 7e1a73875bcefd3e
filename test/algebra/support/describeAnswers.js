import { checkAnswer } from '../../../src/algebra';
import { parseMath } from '../../../src/algebra/notation';
import { createI18n, LANGUAGES, splitMathSegments } from '../../../src/locales';

const translators = LANGUAGES.map((language) => createI18n(language).t);

/** Fails unless hint has a title and a detail in every language, with all values filled in and well-formed math. */
export function expectReadableHint({ code, values }) {
  for (const t of translators) {
    const texts = ['title', 'detail'].map((field) => t(`hints:${code}.${field}`, values));
    expect(texts.join(' ')).not.toMatch(/\{\{|\.title|\.detail/);
    splitMathSegments(texts[1])
      .filter((segment) => segment.isMath)
      .forEach((segment) => expect(parseMath(segment.content)).toHaveProperty('type'));
  }
}

/**
 * Declares one test for each input in table, which is { expected answer: { input: verdict } }. A verdict is a result,
 * optionally followed by the hint's code and then its values, as in 'wrongForm commonFactor 2x + 4'.
 */
export function describeAnswers(title, { language = 'en', ...itemFields }, table) {
  const rows = Object.entries(table).flatMap(([expected, verdicts]) =>
    Object.entries(verdicts).map(([input, verdict]) => [input, expected, verdict]),
  );
  describe(title, () => {
    test.each(rows)('%s for %s is %s', (input, expected, verdict) => {
      const item = { answerKind: 'expression', requiredForm: 'any', variables: ['x', 'y'], ...itemFields, expected };
      const { result, hint } = checkAnswer(input, item, { language });

      const fields = [result, hint?.code, Object.values(hint?.values ?? {}).join(' and ')];
      expect(fields.slice(0, verdict.split(' ').length).join(' ')).toBe(verdict);
      if (hint) expectReadableHint(hint);
    });
  });
}
