function scrollToText(key) {
  return ({ page, t }) =>
    page
      .getByText(t(key), { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
}

async function openResetDialog({ page, t }) {
  await page.getByRole('button', { name: t('profile:reset.action') }).click();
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
  await page
    .getByRole('button', { name: t('home:practiceSubtopic', { name: '' }) })
    .first()
    .click();
}

export default [
  { name: 'first-launch', scenario: 'fresh' },
  { name: 'map' },
  { name: 'map-empty', scenario: 'empty' },
  {
    name: 'map-university',
    prepare: ({ page, t }) => page.getByRole('tab', { name: t('levels.university') }).click(),
  },
  {
    name: 'map-placement',
    scenario: 'placed',
    route: 'Map',
    params: { highlightedSubtopicId: 'exponential-functions' },
  },
  { name: 'map-complete', scenario: 'complete' },
  { name: 'topic', route: 'Topic', params: { topicId: 'complex-numbers' } },
  { name: 'topic-subtopic', route: 'Topic', params: { topicId: 'factoring', subtopicId: 'factor-monic-trinomials' } },
  { name: 'review', route: 'Review' },
  { name: 'review-empty', scenario: 'empty', route: 'Review' },
  { name: 'profile', route: 'Profile' },
  { name: 'profile-settings', route: 'Profile', prepare: scrollToText('profile:settings.title') },
  { name: 'profile-empty', scenario: 'empty', route: 'Profile' },
  { name: 'reset-dialog', route: 'Profile', prepare: openResetDialog },
  { name: 'save-failed', route: 'Profile', prepare: failNextSave },
  { name: 'error', prepare: throwInExercise },
  { name: 'credits', route: 'Credits' },
  { name: 'credits-licenses', route: 'Credits', prepare: scrollToText('profile:credits.software') },
];
