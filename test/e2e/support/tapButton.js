const DELIBERATE_TAP_DELAY_MS = 450;

/** Clicks a button later than the second tap of a double tap would. */
export async function tapButton(page, name) {
  await page.waitForTimeout(DELIBERATE_TAP_DELAY_MS);
  await page.getByRole('button', { name, exact: true }).click();
}
