import { getTopic } from '../../../src/content';
import { getGenerator } from '../../../src/exercises/generators';
import { LANGUAGES } from '../../../src/locales';
import { typesetMath, typesetSentence } from '../../../src/typesetting';
import { flattenEntries, getPlaceholders } from '../../support/localeEntries';
import { findSentenceFaults } from './findTextFaults';
import { getLocaleEntry } from './itemContent';

const DIFFICULTY_COUNT = 5;

/** Returns the least amount of content that subtopic must have. Intermediate subtopics are built in more depth. */
export function getContentMinimums(subtopic) {
  return getTopic(subtopic.topicId).level === 'intermediate'
    ? { mistakes: 4, statements: 8, concepts: 6, prompts: 400 }
    : { mistakes: 3, statements: 5, concepts: 5, prompts: 250 };
}

function* findGeneratorFaults(subtopic) {
  const { problems, statements, concepts } = getGenerator(subtopic);
  const minimums = getContentMinimums(subtopic);
  if (problems.length !== DIFFICULTY_COUNT) yield `there are ${problems.length} difficulties`;
  if (Object.keys(statements).length < minimums.statements)
    yield `there are fewer than ${minimums.statements} statements`;
  if (new Set(concepts).size < minimums.concepts) yield `there are fewer than ${minimums.concepts} concepts`;
}

function* findLocaleFaults(subtopic) {
  for (const language of LANGUAGES) {
    const { rule, formula } = getLocaleEntry(subtopic, language);
    yield* findSentenceFaults(rule);
    typesetSentence(rule, language);
    typesetMath(formula, { language });
  }
  const [english, spanish] = LANGUAGES.map((language) => flattenEntries(getLocaleEntry(subtopic, language)));
  for (const key of new Set([...Object.keys(english), ...Object.keys(spanish)])) {
    if (!(key in english && key in spanish)) yield `${key} is in one language only`;
    else if (getPlaceholders(english[key]).join() !== getPlaceholders(spanish[key]).join()) {
      yield `${key} has different placeholders in the two languages`;
    }
  }
}

/** Returns a description of each gap in subtopic's generator and locale entries. Generates no item. */
export function findContentFaults(subtopic) {
  return [...findGeneratorFaults(subtopic), ...findLocaleFaults(subtopic)];
}
