import { LANGUAGES, splitMathSegments } from '../../../src/locales';
import { parseFormula } from '../../../src/typesetting/formula/parseFormula';
import { memoize } from '../../../src/typesetting/memoize';
import { getDisplayedMath, getMessages, renderMessage } from './itemContent';

const CACHE_SIZE = 20_000;
const MATH_WORD_PATTERN = /nthRoot|sqrt|cbrt|abs|log|ln|inf|and|sum|binom|system|piecewise|det|augmented|overline/g;

const MATH_RULES = [
  [/[-+] ?[-+]/, 'has two signs in a row'],
  [/NaN|\d{16}/, 'has a number that was not computed exactly'],
];
const TIDINESS_RULES = [
  [/(^|[^\d.^_/])1[a-z](?![a-z])/, 'has a coefficient of 1'],
  [/[a-z)]\^1(?![\d.])/, 'has an exponent of 1'],
];
const PROSE_RULES = [
  [/{{|}}|\[object|NaN/, 'has an unfilled placeholder'],
  [/[\^=<>*_]|sqrt|\d\.\d|(^|\s)-\d|\d\/\d/, 'has math outside backticks'],
];

function* findFormulaFaults(math, rules) {
  try {
    parseFormula(math);
  } catch (error) {
    yield error.message;
    return;
  }
  if (/[a-z]{5}/.test(math.replace(MATH_WORD_PATTERN, ' '))) yield `has a word inside math: ${math}`;
  for (const [pattern, description] of rules) {
    if (pattern.test(math)) yield `${description}: ${math}`;
  }
}

/** Yields the faults of one translated text. */
export function* findSentenceFaults(text) {
  if (text.split('`').length % 2 === 0) yield `has an unpaired backtick: ${text}`;
  for (const { isMath, content } of splitMathSegments(text)) {
    if (isMath) yield* findFormulaFaults(content, MATH_RULES);
    else
      yield* PROSE_RULES.filter(([pattern]) => pattern.test(content)).map(
        ([, description]) => `${description}: ${text}`,
      );
  }
}

function* findMessageFaults(message, language) {
  const { text, entries } = renderMessage(message, language);
  const missingEntry = entries.find((entry) => typeof entry.template !== 'string');
  if (missingEntry) yield `${missingEntry.key} is missing in ${language}`;
  else for (const fault of findSentenceFaults(text)) yield `${message.key} (${language}) ${fault}`;
}

// Most messages and many lines recur from seed to seed.
const getMessageFaults = memoize(
  (message) => LANGUAGES.flatMap((language) => [...findMessageFaults(message, language)]),
  CACHE_SIZE,
);
const getLineFaults = memoize(
  (math, isStatement) => [...findFormulaFaults(math, isStatement ? MATH_RULES : [...MATH_RULES, ...TIDINESS_RULES])],
  CACHE_SIZE,
);

/** A solver may use a prompt's values only because the learner sees every one of them. */
function* findHiddenValues({ text }) {
  const templates = renderMessage(text, 'en')
    .entries.map((entry) => entry.template)
    .join();
  for (const name of Object.keys(text.values)) {
    const isSelector = name === 'context' || name === 'count';
    if (!isSelector && !templates.includes(`{{${name}}}`))
      yield `the prompt ${text.key} does not show its value ${name}`;
  }
}

/** Returns a description of each fault in item's sentences and in the notation of its formulas. */
export function findTextFaults(item) {
  const { promptLines, answers, stepLines } = getDisplayedMath(item);
  const isStatement = item.mode === 'truefalse';
  return [
    ...[...promptLines, ...answers, ...stepLines].flatMap((math) => getLineFaults(math, isStatement)),
    ...getMessages(item).flatMap((message) => getMessageFaults(message)),
    ...(isStatement ? [] : findHiddenValues(item.prompt)),
  ];
}
