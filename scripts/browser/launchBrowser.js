import { chromium } from 'playwright-core';
import which from 'which';

/** Launches headless Chromium: the executable at CHROMIUM_PATH, or else chromium on PATH. */
export function launchBrowser() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}
