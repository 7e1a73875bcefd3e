import { getLocales } from 'expo-localization';

import { appState } from './appState';
import { clock } from './clock';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { storage } from './storage';

/** Returns everything that App needs from the device. */
export function createDeviceServices() {
  const deviceLanguage = getLocales()[0].languageCode;
  return { storage, clock, random: Math.random, haptics, keepAwake, appState, deviceLanguage };
}
