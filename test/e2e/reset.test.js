import { createSampleProgress } from '../../dev/sampleProgress';
import { encodeRecords } from '../fakes/createFakeServices';
import { openApp } from './support/openApp';

test('Reset removes the stars, also after a restart, and keeps the settings', async () => {
  const page = await openApp();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('button', { name: 'Explorar el mapa' }).click();
  await page.evaluate(
    (entries) => Object.assign(localStorage, entries),
    encodeRecords(createSampleProgress(Date.now())),
  );
  await page.reload();
  await page.getByLabel('31 de 360 estrellas').waitFor();

  await page.getByRole('tab', { name: 'Perfil' }).click();
  await page.getByRole('button', { name: 'Borrar el progreso' }).click();
  await page.getByRole('button', { name: 'Borrar', exact: true }).click();
  await page.reload();

  await page.getByRole('heading', { name: 'Temas' }).waitFor();
  expect(await page.getByRole('button', { name: /, 0 de \d+ estrellas$/ }).count()).toBe(23);
});
