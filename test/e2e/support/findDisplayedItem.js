import { generateNextItem } from '../../../src/exercises';
import { speakMath } from '../../../src/typesetting';

/**
 * Returns the item that page shows, by generating one from each of draws until the prompt's math matches.
 * draws are values that the app's random source returned; request is { subtopicId, mode }.
 */
export async function findDisplayedItem(page, request, draws, t) {
  const difficultyName = t('exercise:header.difficulty', { difficulty: '\\d', maxDifficulty: 5 });
  const difficultyLabel = await page.getByRole('img', { name: new RegExp(difficultyName) }).getAttribute('aria-label');
  const difficulty = Number(difficultyLabel.match(/\d/)[0]);
  const promptLabel = await page.getByRole('math').first().getAttribute('aria-label');

  for (const draw of draws) {
    const item = generateNextItem({ ...request, difficulty, previousItems: [], random: () => draw });
    if (speakMath(item.prompt.math[0], t) === promptLabel) return item;
  }
  throw new Error(`None of ${draws.length} draws generates the prompt "${promptLabel}".`);
}
