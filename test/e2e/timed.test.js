import { openApp } from './support/openApp';

test('a timed run ends after 90 seconds with a best that survives a restart', async () => {
  const page = await openApp();
  await page.clock.install();
  await page.getByRole('button', { name: 'Explore map' }).click();
  await page.getByRole('button', { name: 'Timed: Basic' }).click();
  await page.getByRole('radio', { name: 'Linear equations' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByRole('timer').waitFor();

  for (let answerCount = 0; answerCount < 3; answerCount += 1) {
    await page.clock.fastForward(2000);
    await page.getByRole('radio').first().click();
  }
  await page.clock.fastForward(90_000);
  await page.getByText(/^\d correct of 3 answered$/).waitFor();
  await page.reload();
  await page.getByRole('button', { name: 'Timed: Basic' }).click();

  const label = await page.getByRole('radio', { name: 'Linear equations' }).getAttribute('aria-label');
  expect(label).toMatch(/Best: \d of 3$/);
});
