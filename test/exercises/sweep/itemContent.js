import { createI18n, LANGUAGES, translateMessage } from '../../../src/locales';

const i18nByLanguage = Object.fromEntries(LANGUAGES.map((language) => [language, createI18n(language)]));

const isMessage = (value) => typeof value?.key === 'string';

/** Returns every message in data, apart from those that are values of another message. */
export function getMessages(data) {
  if (data === null || typeof data !== 'object') return [];
  return isMessage(data) ? [data] : Object.values(data).flatMap(getMessages);
}

/** Returns the text of message, and the locale entries ({ key, template }) that it used. A missing one has no template. */
export function renderMessage(message, language) {
  const i18n = i18nByLanguage[language];
  const entries = [];
  const translate = (key, options) => {
    const { res, usedNS, exactUsedKey } = i18n.t(key, { ...options, fallbackLng: false, returnDetails: true });
    entries.push({ key: `${usedNS}:${exactUsedKey}`, template: i18n.getResource(language, usedNS, exactUsedKey) });
    return res;
  };
  return { text: translateMessage(translate, message), entries };
}

/** Returns the locale entry of subtopic in language. */
export function getLocaleEntry(subtopic, language) {
  return i18nByLanguage[language].getResource(language, subtopic.topicId, subtopic.id);
}

/** Returns the MathStrings that item displays on lines of their own, by where they appear. */
export function getDisplayedMath(item) {
  const answers = [...(item.options ?? []), item.answerPrefix].filter((option) => typeof option === 'string');
  const steps = [...item.steps, ...(item.cards ?? []), item.correction].filter(Boolean);
  return { promptLines: item.prompt.math, answers, stepLines: steps.map((step) => step.math) };
}

export function getFigures(item) {
  return [item.figure, ...item.steps.map((step) => step.figure)].filter(Boolean);
}
