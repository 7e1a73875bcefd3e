import { subtopics, topics } from '../../src/content';
import { createI18n } from '../../src/locales';
import en from '../../src/locales/en';
import es from '../../src/locales/es';
import { flattenEntries, getPlaceholders } from '../support/localeEntries';

function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    Object.entries(flattenEntries(resource)).map(([key, text]) => [key, getPlaceholders(text)]),
  );
}

test('both languages have the same namespaces', () => {
  expect(Object.keys(es)).toEqual(Object.keys(en));
});

test.each(Object.keys(en))('%s has the same keys and placeholders in both languages', (namespace) => {
  expect(getPlaceholdersByKey(es[namespace])).toEqual(getPlaceholdersByKey(en[namespace]));
});

test('every name, rule and formula of the curriculum has a text', () => {
  const i18n = createI18n('en');
  const keys = [
    ...topics.map((topic) => topic.nameKey),
    ...subtopics.flatMap(({ nameKey, ruleKey, formulaKey }) => [nameKey, ruleKey, formulaKey]),
  ];
  expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});

test('no two subtopics share a Concept question', () => {
  const questions = subtopics.flatMap(({ topicId, id }) =>
    Object.values(en[topicId][id].concepts).map(({ question }) => question),
  );
  expect(questions.filter((question, index) => questions.indexOf(question) !== index)).toEqual([]);
});
