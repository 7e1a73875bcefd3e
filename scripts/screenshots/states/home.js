import { FAKE_START_TIME } from '../../../test/fakes';

const PLACEMENT_DATE = new Date(FAKE_START_TIME).toISOString();

function clickButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

/** The topic glyphs draw after the Map's first frame. */
function waitForGlyphs({ page }) {
  return page.locator('[role=math] svg').first().waitFor();
}

function openCredits({ page, t }) {
  return clickButton(page, t('profile:credits.title'));
}

async function openLicenses({ page, t }) {
  await openCredits({ page, t });
  await scrollToHeading(page, t('profile:credits.software'));
}

async function failNextSave({ page, t }) {
  await page.evaluate(() => globalThis.sampleServices.storage.failOperation('set'));
  await page.getByRole('switch', { name: t('profile:settings.haptics') }).click();
}

async function throwInExercise({ page, t }) {
  await page.evaluate(() => {
    // React reports a caught error to the console, which would fail the capture.
    console.error = () => {};
    globalThis.sampleServices.random = null;
  });
  await clickButton(page, t('home:practiceSubtopic', { name: '' }));
}

export default [
  { name: 'first-launch', scenario: 'fresh' },
  { name: 'map', prepare: waitForGlyphs },
  { name: 'map-empty', scenario: 'empty', prepare: waitForGlyphs },
  {
    name: 'map-university',
    prepare: ({ page, t }) => page.getByRole('tab', { name: t('levels.university') }).click(),
  },
  {
    name: 'map-placement',
    scenario: 'placed',
    route: 'Map',
    params: { highlightedSubtopicId: 'exponential-functions' },
    prepare: waitForGlyphs,
  },
  ...['distance-and-midpoint', 'piecewise-functions'].map((subtopicId) => ({
    name: `map-suggestion-${subtopicId}`,
    progress: { placementResult: { score: 8, recommendedSubtopicId: subtopicId, takenAt: PLACEMENT_DATE } },
    prepare: waitForGlyphs,
  })),
  { name: 'map-complete', scenario: 'complete', prepare: waitForGlyphs },
  { name: 'topic', prepare: ({ page, t }) => clickButton(page, t('curriculum:topics.linear-equations')) },
  {
    name: 'topic-subtopic',
    route: 'Review',
    prepare: ({ page, t }) => clickButton(page, t('curriculum:subtopics.equations-by-factoring')),
  },
  { name: 'topic-long-rules', route: 'Topic', params: { topicId: 'conic-sections', subtopicId: 'hyperbolas' } },
  { name: 'review', route: 'Review', prepare: waitForGlyphs },
  { name: 'review-empty', scenario: 'empty', route: 'Review' },
  { name: 'profile', route: 'Profile' },
  {
    name: 'profile-settings',
    route: 'Profile',
    prepare: ({ page, t }) => scrollToHeading(page, t('profile:settings.title')),
  },
  { name: 'profile-empty', scenario: 'empty', route: 'Profile' },
  { name: 'reset-dialog', route: 'Profile', prepare: ({ page, t }) => clickButton(page, t('profile:reset.action')) },
  { name: 'save-failed', route: 'Profile', prepare: failNextSave },
  { name: 'error', prepare: throwInExercise },
  { name: 'credits', route: 'Profile', prepare: openCredits },
  { name: 'credits-licenses', route: 'Profile', prepare: openLicenses },
];
