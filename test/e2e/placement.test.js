import { openApp } from './support/openApp';
import { tapButton } from './support/tapButton';

test('first launch leads through placement to the recommended practice', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Take placement test' }).click();

  for (let itemNumber = 1; itemNumber <= 12; itemNumber += 1) {
    await page.getByRole('progressbar', { name: `Exercise ${itemNumber} of 12` }).waitFor();
    await tapButton(page, 'I don’t know');
  }
  await page.getByText('0 of 12 correct').waitFor();
  await tapButton(page, 'Show me on the map');
  await page.getByRole('button', { name: /Start here: Evaluating expressions$/ }).click();
  await page.getByRole('button', { name: 'Practice', exact: true }).click();

  await page.getByRole('progressbar', { name: 'Exercise 1 of 10' }).waitFor();
  expect(await page.getByText('Evaluating expressions').last().isVisible()).toBe(true);
});
