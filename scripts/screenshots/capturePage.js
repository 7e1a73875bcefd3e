import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { openPage } from '../browser/openPage';

const OUTPUT_DIRECTORY = 'screenshots';
const LOAD_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 20_000;
const TRANSITION_MS = 600;

function createLaunchUrl(serverUrl, launchOptions) {
  const query = Object.entries(launchOptions)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);
  return `${serverUrl}/?${new URLSearchParams(query)}`;
}

/** Resolves when the page shows text. Rejects as soon as it throws, since it then stays blank. */
function waitForContent(page, problems) {
  return new Promise((resolve, reject) => {
    page.once('pageerror', () => reject(new Error('The page did not render.')));
    if (problems.length > 0) {
      reject(new Error('The page did not load.'));
    }
    page
      .locator('#root')
      .getByText(/\S/)
      .filter({ visible: true })
      .first()
      .waitFor({ timeout: LOAD_TIMEOUT_MS })
      .then(resolve, reject);
  });
}

/**
 * Opens the dev entry with launchOptions, runs prepare(page) and saves screenshots/<fileName>.png.
 * Prints the path and any problems, and sets a failing exit code for those.
 */
export async function capturePage({ browser, serverUrl, scale }, { fileName, launchOptions, viewport, prepare }) {
  const url = createLaunchUrl(serverUrl, launchOptions);
  const { page, problems } = await openPage(browser, url, { viewport, deviceScaleFactor: scale });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  try {
    await waitForContent(page, problems);
    await prepare(page);
  } catch (error) {
    problems.push(error.message);
  }
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(TRANSITION_MS);

  const filePath = path.join(OUTPUT_DIRECTORY, `${fileName}.png`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await page.screenshot({ path: filePath, timeout: LOAD_TIMEOUT_MS });
  await page.close();

  console.log(filePath);
  for (const problem of new Set(problems)) {
    console.error(`  ${problem.slice(0, 600)}`);
    process.exitCode = 1;
  }
}
