import { createI18n } from '../../src/locales';
import { openApp } from './support/openApp';

test.each([
  ['es-MX', 'es'],
  ['fr-FR', 'en'],
])('a fresh install on a %s device opens in %s', async (locale, language) => {
  const page = await openApp({ locale });
  const placementButton = page.getByRole('button', { name: createI18n(language).t('home:takePlacement') });
  expect(await placementButton.isEnabled()).toBe(true);
});
