import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createSampleProgress } from '../../../dev/sampleProgress';
import { flushAnimations, renderApp, tapControl } from '../../acceptance/support/renderApp';
import { FAKE_START_TIME, readStoredRecord } from '../../fakes';

async function openProfile(progress) {
  const services = await renderApp({ progress });
  await tapControl('Profile');
  return services;
}

test.each(['31 of 360 stars', '4 Streak · best 6', '11 Timed best', '8/12 Placement'])(
  'the statistics show "%s"',
  async (label) => {
    await openProfile(createSampleProgress(FAKE_START_TIME));

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('the chart describes the count of each day, ending today', async () => {
  await openProfile(createSampleProgress(FAKE_START_TIME));

  fireEvent(screen.getByLabelText(/^Tuesday/), 'layout', { nativeEvent: { layout: { width: 300 } } });

  expect(screen.getByRole('img', { name: /Sunday: 30 exercises, Monday: 20 exercises$/ })).toBeOnTheScreen();
});

test('a language change applies at once to a screen that is already mounted', async () => {
  await openProfile();

  await tapControl('Español', 'radio');
  await tapControl('Mapa');

  expect(screen.getByRole('button', { name: 'Funciones, 0 de 24 estrellas' })).toBeOnTheScreen();
});

test('the input preference is saved', async () => {
  const { storage } = await openProfile();

  await tapControl('Options', 'radio');

  expect(readStoredRecord(storage, 'settings').inputPreference).toBe('options');
});

test('the haptics switch is saved', async () => {
  const { storage } = await openProfile();

  fireEvent(screen.getByRole('switch', { name: 'Haptics' }), 'valueChange', false);
  await flushAnimations();

  expect(readStoredRecord(storage, 'settings').haptics).toBe(false);
});

test('a failed save shows a notice', async () => {
  const { storage } = await openProfile();
  storage.failOperation('set');

  await tapControl('Options', 'radio');

  expect(screen.getByRole('alert')).toHaveTextContent('Your progress isn’t saved yet.');
});

test('Credits links the licensed revision of a book', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openProfile();
  await tapControl('Credits');

  await tapControl('Revision used: 4922e46, Mar 16, 2026 · CC BY 4.0', 'link');

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/college-algebra-bundle\/tree\/4922e46/));
});
