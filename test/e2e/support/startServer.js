import { serveWebBuild } from '../../../scripts/browser/serveWebBuild';

/** Exports and serves the production web build once for all test files, unless E2E_URL names a running server. */
export default async function startServer() {
  if (!process.env.E2E_URL) {
    globalThis.webServer = await serveWebBuild('.');
    process.env.E2E_URL = globalThis.webServer.url;
  }
}
