import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { createDeviceServices } from '../../src/services';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'es-MX', languageCode: 'es' }] }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

const services = createDeviceServices();

it('reports the device language without its region', () => {
  expect(services.deviceLanguage).toBe('es');
});

it('stores and removes values by key', async () => {
  await services.storage.set('first', 'one');
  await services.storage.set('second', 'two');
  await services.storage.remove(['first']);
  expect([await services.storage.get('first'), await services.storage.get('second')]).toEqual([null, 'two']);
});

it('plays a result with the haptics function that needs no permission', () => {
  services.haptics.play('correct');
  expect({
    android: Haptics.performAndroidHapticsAsync.mock.calls.length > 0,
    ios: Haptics.notificationAsync.mock.calls.length > 0,
  }).toEqual({ android: false, ios: false, [Platform.OS]: true });
});

it('releases the keep-awake tag that it activated', async () => {
  const release = services.keepAwake.acquire();
  release();
  await activateKeepAwakeAsync.mock.results[0].value;
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

it('treats only the active app state as the foreground', () => {
  const listener = jest.fn();
  services.appState.subscribe(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach((state) => handleChange(state));
  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});
