import { fireEvent, screen } from '@testing-library/react-native';

import * as itemGeneration from '../../../src/exercises/generateItem';
import { readStoredRecord } from '../../fakes';
import { typeOnKeypad } from '../../support/pressKeys';
import { renderApp, t, tapControl } from './renderApp';

export const FACTORING_ID = 'factor-monic-trinomials';
export const EQUATIONS_ID = 'two-step-equations';
export const OPTIONS_SETTINGS = { inputPreference: 'options' };

const MAX_SEED = 5000;

/** Records the items that the app generates. A test can also make it return a chosen item. */
export const generatorSpy = jest.spyOn(itemGeneration, 'generateNextItem');

beforeEach(() => {
  generatorSpy.mockClear();
});

export function getGeneratedItems() {
  return generatorSpy.mock.results.map(({ value }) => value);
}

export function getCurrentItem() {
  return getGeneratedItems().at(-1);
}

/** Returns the item of the lowest seed that satisfies isMatch. request is { subtopicId, mode, difficulty }. */
export function findItem(request, isMatch) {
  for (let seed = 0; seed < MAX_SEED; seed += 1) {
    const item = itemGeneration.generateItem({ ...request, seed });
    if (isMatch(item)) return item;
  }
  throw new Error(`No seed below ${MAX_SEED} matches for ${JSON.stringify(request)}.`);
}

/** Renders the app in a session of kind. The other options are those of renderApp. */
export function startSession({ kind = 'practice', subtopicId = FACTORING_ID, ...appOptions } = {}) {
  return renderApp({ routes: [{ name: 'Exercise', params: { kind, subtopicId } }], ...appOptions });
}

export function getStoredResults({ storage }, subtopicId = FACTORING_ID) {
  return (readStoredRecord(storage, 'attempts')?.[subtopicId] ?? []).map(({ result }) => result);
}

export const tapCheck = () => tapControl('Check');
export const tapNext = () => tapControl('Next');

/** Types mathString on the keypad and presses Check. */
export function submitTypedAnswer(mathString) {
  typeOnKeypad(mathString, getCurrentItem(), t);
  return tapCheck();
}

export function selectChoice(index) {
  fireEvent.press(screen.getAllByRole('radio')[index]);
}

/** Selects the right option or a wrong one, and presses Check. */
export function submitOption(isCorrect) {
  const { correctOptionIndex, options } = getCurrentItem();
  selectChoice(isCorrect ? correctOptionIndex : (correctOptionIndex + 1) % options.length);
  return tapCheck();
}

/** Answers one item by options for each character of pattern, "+" right and "-" wrong, with Next after each. */
export async function answerItems(pattern) {
  for (const mark of pattern) {
    await submitOption(mark === '+');
    await tapNext();
  }
}
