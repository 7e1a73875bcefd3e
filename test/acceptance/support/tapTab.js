import { Platform } from 'react-native';

import { tapControl } from './renderApp';

/** React Navigation gives a bottom tab the button role on iOS and the tab role on Android. */
export function tapTab(name) {
  return tapControl(name, Platform.OS === 'ios' ? 'button' : 'tab');
}
