export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

/**
 * Opens url in a new browser context, with empty storage, and returns { page, problems }.
 * problems collects console errors, uncaught exceptions and requests to other origins, which are blocked.
 */
export async function openPage(browser, url, contextOptions) {
  const page = await browser.newPage({ viewport: VIEWPORTS.phone, reducedMotion: 'reduce', ...contextOptions });
  const { origin } = new URL(url);
  const problems = [];

  page.on('pageerror', (error) => problems.push(`Uncaught exception: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  await page.route(
    (requestUrl) => requestUrl.origin !== origin,
    (route) => {
      problems.push(`External request: ${route.request().url()}`);
      return route.abort();
    },
  );
  // No WebSocket reaches its server, so a dev server cannot reload the page when a file changes.
  await page.routeWebSocket(/./, (socket) => {
    if (new URL(socket.url()).host !== new URL(url).host) {
      problems.push(`External request: ${socket.url()}`);
    }
  });

  await page.goto(url, { timeout: 300_000 });
  return { page, problems };
}
