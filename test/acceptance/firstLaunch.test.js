import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { createDeviceServices } from '../../src/services';
import { renderApp, tapControl } from './support/renderApp';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function launchFreshInstall(languageTag) {
  getLocales.mockReturnValue([{ languageTag, languageCode: new Intl.Locale(languageTag).language }]);
  return renderApp({ settings: null, deviceLanguage: createDeviceServices().deviceLanguage });
}

test('check 1: a Spanish device gets Spanish onboarding, then a map of 23 topics with 0 stars', async () => {
  await launchFreshInstall('es');
  expect(screen.getByText('Práctica de álgebra sin límites.')).toBeOnTheScreen();

  await tapControl('Explorar el mapa');

  expect(screen.getAllByRole('button', { name: /, 0 de \d+ estrellas$/ })).toHaveLength(23);
});

test.each([
  ['es-MX', 'Español'],
  ['fr', 'English'],
])('the device language %s preselects %s', async (languageTag, languageName) => {
  await launchFreshInstall(languageTag);

  expect(screen.getByRole('radio', { name: languageName })).toBeChecked();
});

test('choosing a language translates the first screen at once', async () => {
  await launchFreshInstall('en');

  await tapControl('Español', 'radio');

  expect(screen.getByRole('button', { name: 'Hacer la prueba de nivel' })).toBeOnTheScreen();
});

test('the second launch opens on the Map', async () => {
  const { storage } = await launchFreshInstall('en');
  await tapControl('Explore map');
  screen.unmount();

  await renderApp({ storage });

  expect(screen.getByRole('heading', { name: 'Topics' })).toBeOnTheScreen();
});
