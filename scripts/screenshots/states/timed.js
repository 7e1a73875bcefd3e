import { generateNextItem } from '../../../src/exercises';
import { createRandom } from '../../../src/exercises/random';
import { drawTimedItemRequest, TIMED_DURATION_MS } from '../../../src/progress';

const SEED = 1;
const SCOPE_ID = 'linear-equations';
const STEP_MS = 2000;

const advanceClock = (page, durationMs) =>
  page.evaluate((duration) => globalThis.sampleServices.clock.advanceTime(duration), durationMs);

/**
 * Answers one item for each character of pattern, "+" correct and "-" wrong, and stops on the last one's result.
 * The same seed reproduces the app's items, which gives the correct options.
 */
async function answerItems(page, pattern) {
  const random = createRandom(SEED).drawFloat;
  const previousItems = [];
  for (const mark of pattern) {
    const request = drawTimedItemRequest(SCOPE_ID, previousItems.at(-1)?.subtopicId, random);
    const item = generateNextItem({ ...request, previousItems, random });
    previousItems.push(item);
    await advanceClock(page, STEP_MS);
    await page
      .getByRole('radio')
      .nth((item.correctOptionIndex + (mark === '+' ? 0 : 1)) % item.options.length)
      .click();
  }
}

function createRunState(name, prepare, launchOptions) {
  return {
    name,
    route: 'Timed',
    params: { scopeId: SCOPE_ID },
    seed: SEED,
    isClockStopped: true,
    prepare,
    ...launchOptions,
  };
}

function answerThenWait(pattern, durationMs) {
  return async ({ page }) => {
    await answerItems(page, pattern);
    await advanceClock(page, durationMs);
  };
}

const pressButton =
  (key) =>
  ({ page, t }) =>
    page.getByRole('button', { name: t(key) }).click();

export default [
  { name: 'setup', route: 'TimedSetup' },
  { name: 'setup-topic', route: 'TimedSetup', params: { scopeId: 'sequences-and-series' } },
  createRunState('run', answerThenWait('+++-+++', 24_000)),
  createRunState('run-wrong', answerThenWait('+-', 0)),
  createRunState('run-ending', answerThenWait('', 83_000), { scenario: 'empty' }),
  createRunState('run-graph', undefined, { params: { scopeId: 'functions' }, seed: 8 }),
  createRunState('run-word-problem', undefined, { params: { scopeId: 'word-problems' } }),
  createRunState('run-matrices', undefined, { params: { scopeId: 'systems-and-matrices' } }),
  createRunState('paused', pressButton('timed:run.pause')),
  createRunState('leave', pressButton('timed:run.close')),
  createRunState('result', answerThenWait('++-++-+', TIMED_DURATION_MS)),
  createRunState('result-new-best', answerThenWait('++++++', TIMED_DURATION_MS), { scenario: 'empty' }),
  createRunState('result-no-answers', answerThenWait('', TIMED_DURATION_MS), { scenario: 'empty' }),
];
