import { generateNextItem } from '../../../src/exercises';
import { createRandom } from '../../../src/exercises/random';
import { createSubtopicProgress } from '../../../test/fakes';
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

function createState(name, { kind = 'practice', subtopicId = FACTORING_ID, difficulty, ...launchOptions }, play) {
  return {
    name,
    scenario: 'empty',
    seed: SEED,
    route: 'Exercise',
    params: { kind, subtopicId },
    progress: difficulty && {
      subtopicProgress: createSubtopicProgress({ [subtopicId]: { currentDifficulty: difficulty } }),
    },
    ...launchOptions,
    prepare: (context) => play?.(createLearner(context, kind, subtopicId)),
  };
}

async function submitWrongForm({ submitTyped }) {
  await submitTyped((item) => item.prompt.math[0]);
}

function guessItems(itemCount) {
  return async ({ submitChoice, tap }) => {
    for (let itemIndex = 0; itemIndex < itemCount; itemIndex += 1) {
      await submitChoice(0);
      await tap('actions.next');
    }
  };
}

async function showMissedItems(learner) {
  await guessItems(10)(learner);
  const heading = learner.page.getByRole('heading', { name: learner.t('exercise:summary.missed') });
  await heading.evaluate((element) => element.scrollIntoView());
}

/** Opens the steps and scrolls to the first figure after the problem. */
async function showStepFigure({ page, tap }) {
  await tap('actions.giveUp');
  const figure = page.locator('[aria-modal] [role=img]').first();
  await figure.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

const GRAPH = { subtopicId: 'quadratic-vertex-form', difficulty: 3 };
const WORD_PROBLEM = { subtopicId: 'mixture-problems', difficulty: 4 };
const SYSTEM = { subtopicId: 'three-variable-systems', difficulty: 4 };
const MATRIX = { subtopicId: 'matrix-operations', difficulty: 3 };
const guessFirstOption = ({ submitChoice }) => submitChoice(0);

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
  createState('summary-concept', { kind: 'concept' }, guessItems(5)),
  createState('summary-graphs', { ...GRAPH, ...OPTIONS }, showMissedItems),
  createState('summary-word-problems', { ...WORD_PROBLEM, ...OPTIONS }, showMissedItems),
  createState('graph', GRAPH),
  createState('graph-expanded', GRAPH, async ({ page, t }) => {
    // A tall screen shows the whole graph and has no such button.
    if (page.viewportSize().height < 700) await page.getByRole('button', { name: t('exercise:prompt.expand') }).click();
  }),
  createState('graph-options', { ...GRAPH, ...OPTIONS }, guessFirstOption),
  createState('word-problem', WORD_PROBLEM),
  createState('system', SYSTEM),
  createState('system-options', { ...SYSTEM, ...OPTIONS }),
  createState('matrix', MATRIX),
  createState('matrix-three-rows', { subtopicId: 'inverse-matrices', difficulty: 5 }),
  createState('matrix-augmented', { subtopicId: 'row-reduction', difficulty: 5 }),
  createState('matrix-wrong', MATRIX, async ({ page, t, tap }) => {
    await pressKeys(page, ['1', 'right', '2', 'right', '3', 'right', '4'], t);
    await tap('actions.check');
  }),
  createState('matrix-options', { subtopicId: 'row-reduction', difficulty: 5, ...OPTIONS }, guessFirstOption),
  createState('steps-number-line', { subtopicId: 'compound-inequalities', difficulty: 3 }, showStepFigure),
  createState('steps-sign-chart', { subtopicId: 'rational-inequalities', difficulty: 4 }, showStepFigure),
  createState('steps-long-division', { subtopicId: 'divide-polynomials', difficulty: 4 }, showStepFigure),
  createState('order-sentences', { ...WORD_PROBLEM, kind: 'order' }),
  createState('order-graph', { ...GRAPH, kind: 'order' }),
  createState('error-sentences', { ...WORD_PROBLEM, kind: 'error' }, guessFirstOption),
  createState('error-graph', { ...GRAPH, kind: 'error' }),
  createState('true-false-graph', { kind: 'truefalse', subtopicId: 'domain-range-from-graphs', difficulty: 3 }),
  createState('topic-review', { params: { kind: 'topicReview', topicId: 'conic-sections' } }),
  createState('mixed-review', { scenario: 'sample', params: { kind: 'mixedReview' } }),
];
