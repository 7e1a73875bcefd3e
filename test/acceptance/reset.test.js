import { screen } from '@testing-library/react-native';

import { createSampleProgress } from '../../dev/sampleProgress';
import { FAKE_START_TIME, readStoredRecord } from '../fakes';
import { renderApp, tapControl } from './support/renderApp';
import { tapTab } from './support/tapTab';

const progress = createSampleProgress(FAKE_START_TIME);

async function openResetDialog() {
  const services = await renderApp({ settings: { language: 'es' }, progress });
  await tapTab('Perfil');
  await tapControl('Borrar el progreso');
  return services;
}

test('check 11: confirming Reset clears the stars, empties Review and keeps the language', async () => {
  const { storage } = await openResetDialog();

  await tapControl('Borrar');

  await tapTab('Mapa');
  expect(screen.getAllByRole('button', { name: /, 0 de \d+ estrellas$/ })).toHaveLength(23);
  await tapTab('Repaso');
  expect(screen.getByText('Primero practica algunos subtemas.')).toBeOnTheScreen();
  expect(readStoredRecord(storage, 'settings').language).toBe('es');
});

test('cancelling Reset keeps the progress', async () => {
  const { storage } = await openResetDialog();

  await tapControl('Cancelar');

  expect(readStoredRecord(storage, 'subtopicProgress')).toEqual(progress.subtopicProgress);
});
