import { generateNextItem } from '../../../src/exercises';
import { createRandom } from '../../../src/exercises/random';
import { findDisplayedItem } from '../../../test/e2e/support/findDisplayedItem';
import { pressKeys, typeOnKeypad } from '../../../test/e2e/support/pressKeys';

const FACTORING_ID = 'factor-monic-trinomials';
const EQUATIONS_ID = 'two-step-equations';
const SEED = 3;
const DRAW_COUNT = 300;
const OPTIONS = { settings: { inputPreference: 'options' } };

/** Returns the actions of a learner in a session of kind. */
function createLearner({ page, t }, kind, subtopicId) {
  const request = { subtopicId, mode: kind };
  const draws = Array.from({ length: DRAW_COUNT }, createRandom(SEED).drawFloat);

  // Advancing the clock keeps the tap from counting as the second of a double tap.
  async function tap(key) {
    await page.evaluate(() => globalThis.sampleServices.clock.advanceTime(1000));
    await page
      .getByRole('button', { name: t(`exercise:${key}`), exact: true })
      .last()
      .click();
  }

  const getItem = () => findDisplayedItem(page, request, draws, t);
  const getFirstItem = () => generateNextItem({ ...request, difficulty: 1, previousItems: [], random: () => draws[0] });
  const select = (index) => page.getByRole('radio').nth(index).click();

  async function submitChoice(index) {
    await select(index);
    await tap('actions.check');
  }

  async function type(getAnswer) {
    const item = await getItem();
    await typeOnKeypad(page, getAnswer(item), item, t);
  }

  async function submitTyped(getAnswer) {
    await type(getAnswer);
    await tap('actions.check');
  }

  /** Answers one item by options for each character of pattern, "+" right and "-" wrong, up to the last feedback. */
  async function answerItems(pattern) {
    for (const [index, mark] of [...pattern].entries()) {
      if (index > 0) await tap('actions.next');
      await submitChoice(((await getItem()).correctOptionIndex + (mark === '+' ? 0 : 1)) % 4);
    }
  }

  async function completeSession(pattern) {
    await answerItems(pattern);
    await tap('actions.next');
  }

  return { page, t, tap, getFirstItem, select, submitChoice, type, submitTyped, answerItems, completeSession };
}

function createState(name, { kind = 'practice', subtopicId = FACTORING_ID, ...launchOptions }, play) {
  return {
    name,
    scenario: 'empty',
    seed: SEED,
    route: 'Exercise',
    params: { kind, subtopicId },
    ...launchOptions,
    prepare: (context) => play?.(createLearner(context, kind, subtopicId)),
  };
}

async function submitWrongForm({ submitTyped }) {
  await submitTyped((item) => item.prompt.math[0]);
}

async function guessEveryItem({ submitChoice, tap }) {
  for (let itemIndex = 0; itemIndex < 5; itemIndex += 1) {
    await submitChoice(0);
    await tap('actions.next');
  }
}

export default [
  createState('typing', {}, ({ type }) => type((item) => item.expected)),
  createState('parse-error', {}, async ({ page, t, tap }) => {
    await pressKeys(page, ['leftParenthesis', 'x', 'plus', '2'], t);
    await tap('actions.check');
  }),
  createState('correct', {}, ({ submitTyped }) => submitTyped((item) => item.expected)),
  createState('wrong-form', {}, submitWrongForm),
  createState('wrong', {}, ({ submitTyped }) => submitTyped((item) => item.mistakes[0].answer)),
  createState('revealed', {}, async (learner) => {
    await submitWrongForm(learner);
    await learner.tap('actions.showSteps');
    await learner.page.getByRole('button', { name: learner.t('close'), exact: true }).click();
  }),
  createState('steps', {}, ({ tap }) => tap('actions.giveUp')),
  createState('rule', {}, ({ tap }) => tap('header.rule')),
  createState('leave', {}, ({ tap }) => tap('header.close')),
  createState('options', OPTIONS, ({ select }) => select(1)),
  createState('options-harder-next', { ...OPTIONS, subtopicId: EQUATIONS_ID }, ({ answerItems }) => answerItems('++')),
  createState('options-stuck', OPTIONS, ({ answerItems }) => answerItems('+---')),
  createState('order', { kind: 'order' }),
  createState('order-wrong', { kind: 'order' }, ({ tap }) => tap('actions.check')),
  createState('error', { kind: 'error', subtopicId: EQUATIONS_ID }, ({ select }) => select(1)),
  createState('error-wrong', { kind: 'error', subtopicId: EQUATIONS_ID }, ({ getFirstItem, submitChoice }) =>
    submitChoice(getFirstItem().errorStepIndex === 0 ? 1 : 0),
  ),
  createState('true-false', { kind: 'truefalse' }),
  createState('true-false-correct', { kind: 'truefalse' }, ({ getFirstItem, submitChoice }) =>
    submitChoice(getFirstItem().expected ? 0 : 1),
  ),
  createState('concept', { kind: 'concept' }, ({ select }) => select(2)),
  createState('concept-wrong', { kind: 'concept' }, ({ getFirstItem, submitChoice }) =>
    submitChoice((getFirstItem().correctOptionIndex + 1) % 4),
  ),
  createState('summary', OPTIONS, ({ completeSession }) => completeSession('++-++++-++')),
  createState('summary-prerequisite', OPTIONS, ({ completeSession }) => completeSession('+--+--+--+')),
  createState('summary-rule', { ...OPTIONS, scenario: 'complete' }, ({ completeSession }) =>
    completeSession('+--+--+--+'),
  ),
  createState('summary-concept', { kind: 'concept' }, guessEveryItem),
];
