import { openApp } from './support/openApp';

test('a language chosen in Profile applies at once and survives a restart', async () => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Explore map' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('heading', { name: 'Ajustes' }).waitFor();
  await page.reload();

  await page.getByRole('heading', { name: 'Temas' }).waitFor();
  expect(await page.getByRole('button', { name: /^Funciones, 0 de 24 estrellas/ }).count()).toBe(1);
});
