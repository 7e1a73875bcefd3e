import { createInstance } from 'i18next';

import en from './en';
import es from './es';

export const LANGUAGES = ['en', 'es'];

/** Returns an initialised i18next instance for language. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    supportedLngs: LANGUAGES,
    fallbackLng: 'en',
    resources: { en, es },
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Translates a message ({ key, values }) with t. A value that is a message is translated too. */
export function translateMessage(t, { key, values = {} }) {
  const translatedValues = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'object' ? translateMessage(t, value) : value,
  ]);
  return t(key, { replace: Object.fromEntries(translatedValues), count: values.count, context: values.context });
}

/** Splits translated text into prose and the MathStrings that it holds between backticks. */
export function splitMathSegments(text) {
  return text
    .split('`')
    .map((content, index) => ({ isMath: index % 2 === 1, content }))
    .filter((segment) => segment.content !== '');
}
