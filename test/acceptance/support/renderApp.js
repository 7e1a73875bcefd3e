import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../../App';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/hooks/useDoubleTapGuard';
import { createI18n } from '../../../src/locales';
import { createFakeServices } from '../../fakes';

const ANIMATION_TIMEOUT_MS = 400;

export const { t } = createI18n('en');

let services;

beforeEach(() => {
  jest.useFakeTimers();
});

/** Runs pending storage writes, screen transitions and modal animations to their end. */
export async function flushAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

/**
 * Renders the whole app on fake services and returns them. routes ({ name, params }) are opened on top of the
 * tabs. The other options are those of createFakeServices; pass settings: null for a fresh install.
 */
export async function renderApp({ routes, settings = {}, ...serviceOptions } = {}) {
  services = createFakeServices({ ...serviceOptions, settings: settings && { onboarded: true, ...settings } });
  render(<App services={services} initialState={routes && { routes: [{ name: 'Tabs' }, ...routes] }} />);
  await flushAnimations();
  return services;
}

/** Presses the control with role and accessible name at once, as the second tap of a double tap does. */
export function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

/** Presses a control as a deliberate tap, later than a double tap would be, and waits for the result. */
export async function tapControl(name, role) {
  act(() => services.clock.advanceTime(DOUBLE_TAP_INTERVAL_MS));
  pressControl(name, role);
  await flushAnimations();
}
