import { createFakeServices, FAKE_START_TIME } from '../test/fakes';
import { createCompleteProgress, createPlacedProgress, createSampleProgress } from './sampleProgress';

const CLOCK_STEP_MS = 100;

const ONBOARDED = { onboarded: true };

/** Each scenario returns the stored records at launch. */
const SCENARIOS = {
  fresh: () => ({ settings: { onboarded: false } }),
  empty: () => ({ settings: ONBOARDED }),
  placed: () => ({ settings: ONBOARDED, progress: createPlacedProgress(FAKE_START_TIME) }),
  sample: () => ({ settings: ONBOARDED, progress: createSampleProgress(FAKE_START_TIME) }),
  complete: () => ({ settings: ONBOARDED, progress: createCompleteProgress(FAKE_START_TIME) }),
};

/**
 * Returns in-memory services with the records of scenario and a seeded random source.
 * settings overrides fields of the settings, and progress replaces the scenario's progress.
 * The clock starts at a fixed date and follows real time. With isClockStopped, only clock.advanceTime moves it.
 */
export function createSampleServices({
  scenario = 'sample',
  language = 'en',
  seed = 1,
  settings,
  progress,
  isClockStopped = false,
} = {}) {
  if (!(scenario in SCENARIOS)) {
    throw new Error(`Unknown scenario "${scenario}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}.`);
  }
  const records = SCENARIOS[scenario]();
  const services = createFakeServices({
    progress: progress ?? records.progress,
    settings: { ...records.settings, ...settings },
    deviceLanguage: language,
    seed,
  });
  if (!isClockStopped) {
    setInterval(() => services.clock.advanceTime(CLOCK_STEP_MS), CLOCK_STEP_MS);
  }
  return services;
}
