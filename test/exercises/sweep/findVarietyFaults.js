import { getPromptSignature } from '../../../src/exercises/generateItem';
import { flattenEntries } from '../../support/localeEntries';
import { getContentMinimums } from './findContentFaults';
import { getLocaleEntry, getMessages, renderMessage } from './itemContent';

/** Variety is measured on 1,000 draws of each mode: this many seeds at each of the 5 difficulties. */
export const VARIETY_SEED_COUNT = 200;

const MIN_PROMPTS_PER_DIFFICULTY = 20;
const MAX_SAME_ERROR_INDEX_SHARE = 0.7;
const MAX_GIVEAWAY_SHARE = 0.6;

const countDistinct = (items, getKey) => new Set(items.map(getKey)).size;
const getShare = (items, predicate) => items.filter(predicate).length / items.length;

function* findPromptFaults(subtopic, items) {
  const minimums = getContentMinimums(subtopic);
  const promptCount = countDistinct(items, getPromptSignature);
  if (promptCount < minimums.prompts) yield `${promptCount} distinct prompts, expected ${minimums.prompts}`;
  for (const difficulty of new Set(items.map((item) => item.difficulty))) {
    const count = countDistinct(
      items.filter((item) => item.difficulty === difficulty),
      getPromptSignature,
    );
    if (count < MIN_PROMPTS_PER_DIFFICULTY) yield `${count} distinct prompts at difficulty ${difficulty}`;
  }
  const mistakeKeys = items.flatMap((item) => item.mistakes.map((mistake) => mistake.explanation.key));
  const mistakeCount = new Set(mistakeKeys.filter((key) => key !== 'mistakes:pair')).size;
  if (mistakeCount < minimums.mistakes) yield `${mistakeCount} common errors, expected ${minimums.mistakes}`;
}

/** A learner who always picks the longest option, or always the shortest, must not usually be right. */
function* findGiveaways(items, getText) {
  for (const [name, direction] of Object.entries({ longest: 1, shortest: -1 })) {
    const share = getShare(items, ({ options, correctOptionIndex }) => {
      const lengths = options.map((option) => direction * getText(option).length);
      return lengths.every((length, index) => index === correctOptionIndex || length < lengths[correctOptionIndex]);
    });
    if (share > MAX_GIVEAWAY_SHARE)
      yield `the correct ${items[0].mode} option is the ${name} in ${Math.round(share * 100)}% of items`;
  }
}

function* findErrorIndexFaults(items) {
  for (const index of new Set(items.map((item) => item.errorStepIndex))) {
    const share = getShare(items, (item) => item.errorStepIndex === index);
    if (share > MAX_SAME_ERROR_INDEX_SHARE) yield `the error is card ${index} in ${Math.round(share * 100)}% of items`;
  }
}

function* findUnusedEntries(subtopic, items) {
  const usedKeys = new Set(
    getMessages(items).flatMap((message) => renderMessage(message, 'en').entries.map(({ key }) => key)),
  );
  const { rule, formula, ...entries } = getLocaleEntry(subtopic, 'en');
  for (const key of Object.keys(flattenEntries(entries, `${subtopic.topicId}:${subtopic.id}.`))) {
    if (!usedKeys.has(key) && !key.endsWith('_one')) yield `${key} never appears in an item`;
  }
}

/** Returns a description of each way in which the items of subtopic, taken together, are too few or too alike. */
export function findVarietyFaults(subtopic, items) {
  const getItems = (mode) => items.filter((item) => item.mode === mode);
  return [
    ...findPromptFaults(subtopic, getItems('practice')),
    ...findGiveaways(getItems('practice'), (option) => option),
    ...findGiveaways(getItems('concept'), (option) => renderMessage(option, 'en').text),
    ...findErrorIndexFaults(getItems('error')),
    ...findUnusedEntries(subtopic, items),
  ];
}
