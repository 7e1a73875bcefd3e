import { createFakeServices, FAKE_START_TIME } from '../test/fakes';
import { createCompleteProgress, createPlacedProgress, createSampleProgress } from './sampleProgress';

const CLOCK_STEP_MS = 100;

const settings = { onboarded: true };

/** Each scenario returns the stored records at launch. */
const SCENARIOS = {
  fresh: () => ({}),
  empty: () => ({ settings }),
  placed: () => ({ settings, progress: createPlacedProgress(FAKE_START_TIME) }),
  sample: () => ({ settings, progress: createSampleProgress(FAKE_START_TIME) }),
  complete: () => ({ settings, progress: createCompleteProgress(FAKE_START_TIME) }),
};

/**
 * Returns in-memory services with the records of scenario and a seeded random source.
 * The clock starts at a fixed date and follows real time. With isClockStopped, only clock.advanceTime moves it.
 */
export function createSampleServices({ scenario = 'sample', language = 'en', seed = 1, isClockStopped = false } = {}) {
  if (!(scenario in SCENARIOS)) {
    throw new Error(`Unknown scenario "${scenario}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}.`);
  }
  const services = createFakeServices({ ...SCENARIOS[scenario](), deviceLanguage: language, seed });
  if (!isClockStopped) {
    setInterval(() => services.clock.advanceTime(CLOCK_STEP_MS), CLOCK_STEP_MS);
  }
  return services;
}
