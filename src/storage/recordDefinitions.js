import * as v from 'valibot';

import { LEVELS, subtopics, topics } from '../content';
import { LANGUAGES } from '../locales';
import {
  INITIAL_PROGRESS,
  LONG_SESSION_LENGTH,
  MAX_DIFFICULTY,
  MAX_STARS,
  MIN_DIFFICULTY,
  PLACEMENT_REQUESTS,
} from '../progress';

const createIntegerSchema = (min, max) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const difficultySchema = createIntegerSchema(MIN_DIFFICULTY, MAX_DIFFICULTY);
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const localDateSchema = v.pipe(v.string(), v.isoDate());
const subtopicIdSchema = v.picklist(subtopics.map(({ id }) => id));
const scopeIdSchema = v.picklist([...LEVELS, ...topics.map(({ id }) => id)]);

const settingsFields = {
  language: v.picklist(LANGUAGES),
  inputPreference: v.picklist(['keyboard', 'options']),
  haptics: v.boolean(),
  onboarded: v.boolean(),
};

const streakFields = { current: countSchema, best: countSchema, lastActiveDate: v.nullable(localDateSchema) };

const attemptSchema = v.object({
  id: v.string(),
  itemSeed: v.number(),
  subtopicId: v.string(),
  mode: v.picklist(['practice', 'order', 'error', 'truefalse', 'concept', 'timed']),
  difficulty: difficultySchema,
  answer: v.string(),
  result: v.picklist(['correct', 'wrong', 'wrongForm']),
  durationMs: countSchema,
  createdAt: timestampSchema,
});

const subtopicProgressSchema = v.object({
  subtopicId: subtopicIdSchema,
  attempts: countSchema,
  correct: countSchema,
  currentDifficulty: difficultySchema,
  bestPracticeScore: createIntegerSchema(0, LONG_SESSION_LENGTH),
  stars: createIntegerSchema(0, MAX_STARS),
  lastPracticedAt: v.nullable(timestampSchema),
});

const placementResultSchema = v.object({
  takenAt: timestampSchema,
  recommendedSubtopicId: subtopicIdSchema,
  score: createIntegerSchema(0, PLACEMENT_REQUESTS.length),
});

const timedBestSchema = v.object({
  scopeId: scopeIdSchema,
  correct: countSchema,
  answered: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
  achievedAt: timestampSchema,
});

function filterEntries(data, keySchema, valueSchema) {
  const entries = Object.entries(data ?? {});
  return Object.fromEntries(entries.filter(([key, value]) => v.is(keySchema, key) && v.is(valueSchema, value)));
}

function replaceInvalidFields(data, fieldSchemas, defaultValue) {
  return Object.fromEntries(
    Object.entries(fieldSchemas).map(([name, schema]) => [
      name,
      v.is(schema, data?.[name]) ? data[name] : defaultValue[name],
    ]),
  );
}

function filterAttempts(data) {
  const histories = Object.entries(filterEntries(data, subtopicIdSchema, v.array(v.unknown())));
  return Object.fromEntries(
    histories.map(([subtopicId, history]) => [subtopicId, history.filter((entry) => v.is(attemptSchema, entry))]),
  );
}

/** Each sanitizer accepts any JSON value and returns its valid part. */
const SANITIZERS = {
  settings: (data, defaultValue) => replaceInvalidFields(data, settingsFields, defaultValue),
  subtopicProgress: (data) => filterEntries(data, subtopicIdSchema, subtopicProgressSchema),
  attempts: filterAttempts,
  streak: (data, defaultValue) => replaceInvalidFields(data, streakFields, defaultValue),
  dailyActivity: (data) => filterEntries(data, localDateSchema, countSchema),
  placementResult: (data) => (v.is(placementResultSchema, data) ? data : null),
  timedBests: (data) => filterEntries(data, scopeIdSchema, timedBestSchema),
};

export function createDefaultSettings(deviceLanguage) {
  const language = LANGUAGES.includes(deviceLanguage) ? deviceLanguage : 'en';
  return { language, inputPreference: 'keyboard', haptics: true, onboarded: false };
}

/** Returns { name, defaultValue, sanitize } for each record type. */
export function createRecordDefinitions(deviceLanguage) {
  const defaultValues = { settings: createDefaultSettings(deviceLanguage), ...INITIAL_PROGRESS };
  return Object.entries(SANITIZERS).map(([name, sanitize]) => ({ name, defaultValue: defaultValues[name], sanitize }));
}
