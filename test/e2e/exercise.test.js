import { createI18n } from '../../src/locales';
import { speakMath } from '../../src/typesetting';
import { findDisplayedItem } from './support/findDisplayedItem';
import { openApp } from './support/openApp';
import { typeOnKeypad } from './support/pressKeys';
import { tapButton } from './support/tapButton';

const { t } = createI18n('en');
const SUBTOPIC_ID = 'two-step-equations';
const LIFT_DELAY_MS = 300;

/** Runs in the page before the app: logs the values of Math.random, latest first. */
function logRandomDraws() {
  const drawRandom = Math.random;
  globalThis.randomDraws = [];
  Math.random = () => {
    globalThis.randomDraws.unshift(drawRandom());
    return globalThis.randomDraws[0];
  };
}

async function startSession(modeName) {
  const page = await openApp();
  await page.addInitScript(logRandomDraws);
  await page.reload();
  await tapButton(page, 'Explore map');
  await tapButton(page, /^Linear equations,/);
  await tapButton(page, modeName);
  return page;
}

async function getCurrentItem(page, mode) {
  await page.getByRole('progressbar').waitFor();
  const draws = await page.evaluate(() => globalThis.randomDraws);
  return findDisplayedItem(page, { subtopicId: SUBTOPIC_ID, mode }, draws, t);
}

test('the stars of a session typed on the keypad are there after a reload', async () => {
  const page = await startSession('Practice');
  for (let number = 1; number <= 10; number += 1) {
    await page.getByRole('progressbar', { name: `Exercise ${number} of 10` }).waitFor();
    const item = await getCurrentItem(page, 'practice');
    await typeOnKeypad(page, item.expected, item, t);
    await tapButton(page, 'Check');
    await tapButton(page, 'Next');
  }
  await page.getByRole('heading', { name: '10 out of 10' }).waitFor();

  await page.reload();

  const topicLabel = await page.getByRole('button', { name: /^Linear equations,/ }).getAttribute('aria-label');
  expect(topicLabel).toMatch(/, 3 of \d+ stars/);
});

test('dragging the first card by its handle past the second swaps them', async () => {
  const page = await startSession('Order steps');
  const { cards } = await getCurrentItem(page, 'order');
  const locateCard = (number) => page.getByRole('button', { name: new RegExp(`^Step ${number}:`) });
  await locateCard(1).hover();
  const [source, target] = await Promise.all([locateCard(1).boundingBox(), locateCard(2).boundingBox()]);
  const handleX = source.x + source.width - 24;

  await page.mouse.move(handleX, source.y + source.height / 2);
  await page.mouse.down();
  await page.waitForTimeout(LIFT_DELAY_MS);
  await page.mouse.move(handleX, target.y + target.height * 0.8, { steps: 20 });
  await page.mouse.up();

  await page.getByRole('button', { name: `Step 2: ${speakMath(cards[0].math, t)}`, exact: true }).waitFor();
  expect(await locateCard(1).getAttribute('aria-label')).toBe(`Step 1: ${speakMath(cards[1].math, t)}`);
});
