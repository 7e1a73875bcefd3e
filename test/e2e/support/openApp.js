import { launchBrowser } from '../../../scripts/browser/launchBrowser';
import { openPage } from '../../../scripts/browser/openPage';

let browser;
const openedPages = [];

beforeAll(async () => {
  browser = await launchBrowser();
});

afterEach(async () => {
  const pages = openedPages.splice(0);
  await Promise.all(pages.map(({ page }) => page.close()));
  expect(pages.flatMap(({ problems }) => problems)).toEqual([]);
});

afterAll(() => browser.close());

/**
 * Opens a fresh install of the production build and returns its Playwright page. contextOptions are Playwright's,
 * such as locale or viewport. The calling test fails on a console error or a request to another server.
 */
export async function openApp(contextOptions) {
  const openedPage = await openPage(browser, process.env.E2E_URL, { locale: 'en-US', ...contextOptions });
  openedPages.push(openedPage);
  return openedPage.page;
}
