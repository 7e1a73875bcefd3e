import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';

import {
  ProgressProvider,
  ServicesProvider,
  SettingsProvider,
  useProgress,
  useSettings,
  useStorageStatus,
} from '../../src/context';
import useHaptics from '../../src/hooks/useHaptics';
import { createFakeServices, readStoredRecord } from '../fakes';

const HOUR_MS = 3_600_000;

async function renderProviders(services) {
  const useAllHooks = () => ({
    ...useProgress(),
    ...useSettings(),
    ...useStorageStatus(),
    playHaptic: useHaptics(),
    t: useTranslation().t,
  });
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <SettingsProvider>
        <ProgressProvider>{children}</ProgressProvider>
      </SettingsProvider>
    </ServicesProvider>
  );
  const { result } = renderHook(useAllHooks, { wrapper });
  await waitFor(() => expect(result.current).toBeTruthy());
  return result;
}

it('translates into a new language at once', async () => {
  const hooks = await renderProviders(createFakeServices());
  await act(async () => hooks.current.updateSettings({ language: 'es' }));
  expect(hooks.current.t('curriculum:topics.functions')).toBe('Funciones');
});

it.each([
  [true, ['key']],
  [false, []],
])('with the haptics setting %s plays %j', async (haptics, expectedEffects) => {
  const services = createFakeServices({ settings: { haptics } });
  (await renderProviders(services)).current.playHaptic('key');
  expect(services.haptics.playedEffects).toEqual(expectedEffects);
});

it('advances today at midnight', async () => {
  const services = createFakeServices();
  const hooks = await renderProviders(services);
  act(() => services.clock.advanceTime(14 * HOUR_MS));
  expect(hooks.current.today).toBe('2026-03-17');
});

it('advances today on a return from the background', async () => {
  const services = createFakeServices();
  const hooks = await renderProviders(services);
  services.clock.setTime(services.clock.now() + 48 * HOUR_MS);
  await act(async () => services.appState.setActive(true));
  expect(hooks.current.today).toBe('2026-03-18');
});

describe('after a failed save', () => {
  let services;
  let hooks;

  beforeEach(async () => {
    services = createFakeServices();
    hooks = await renderProviders(services);
    services.storage.failOperation('set');
    await act(async () => hooks.current.updateSettings({ onboarded: true }));
  });

  it('exposes the failure', () => {
    expect(hooks.current.failure).toBe('save');
  });

  it('retries when the app leaves the foreground', async () => {
    services.storage.clearFailures();
    await act(async () => services.appState.setActive(false));
    expect(readStoredRecord(services.storage, 'settings').onboarded).toBe(true);
  });
});
