import { generateNextItem } from '../../../src/exercises';
import { createRandom } from '../../../src/exercises/random';
import { PLACEMENT_REQUESTS } from '../../../src/progress';

const SEED = 1;

/**
 * Answers one item for each character of pattern, "+" correct and "-" for "I don't know".
 * The same seed reproduces the app's items, which gives the correct options.
 */
async function answerItems({ page, t }, pattern) {
  const random = createRandom(SEED).drawFloat;
  const previousItems = [];
  for (const [index, mark] of [...pattern].entries()) {
    const item = generateNextItem({ ...PLACEMENT_REQUESTS[index], previousItems, random });
    previousItems.push(item);
    // Advancing the clock keeps the tap from counting as the second of a double tap.
    await page.evaluate(() => globalThis.sampleServices.clock.advanceTime(1000));
    if (mark === '+') {
      const submitKey = index === PLACEMENT_REQUESTS.length - 1 ? 'placement:finish' : 'exercise:actions.next';
      await page.getByRole('radio').nth(item.correctOptionIndex).click();
      await page.getByRole('button', { name: t(submitKey) }).click();
    } else {
      await page.getByRole('button', { name: t('exercise:actions.giveUp') }).click();
    }
  }
}

function createState(name, prepare) {
  return { name, scenario: 'empty', route: 'Placement', seed: SEED, prepare };
}

export default [
  createState('first-question'),
  createState('question-selected', async (context) => {
    await answerItems(context, '++++++');
    await context.page.getByRole('radio').first().click();
  }),
  createState('skip', ({ page, t }) => page.getByRole('button', { name: t('placement:skip.action') }).click()),
  createState('result', (context) => answerItems(context, '++++++++-+--')),
  createState('recommendation-on-map', async (context) => {
    await answerItems(context, '++++++++-+--');
    await context.page.evaluate(() => globalThis.sampleServices.clock.advanceTime(1000));
    await context.page.getByRole('button', { name: context.t('placement:result.openMap') }).click();
  }),
  createState('result-perfect', (context) => answerItems(context, '++++++++++++')),
];
