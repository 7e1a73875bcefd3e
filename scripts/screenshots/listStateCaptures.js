import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createI18n } from '../../src/locales';
import { VIEWPORTS } from '../browser/openPage';

const STATES_DIRECTORY = path.join(__dirname, 'states');

/**
 * Each file in states/ default-exports a list of { name, prepare, ...launchOptions }.
 * launchOptions (scenario, seed, route, params and so on) go to the dev entry.
 * prepare({ page, t, language }) is optional, and drives the Playwright page into the state.
 */
function loadStates() {
  return readdirSync(STATES_DIRECTORY).flatMap((fileName) =>
    require(path.join(STATES_DIRECTORY, fileName)).default.map((state) => ({
      ...state,
      name: `${path.basename(fileName, '.js')}-${state.name}`,
    })),
  );
}

/** Returns one capture per language, size and state whose "<area>-<name>" matches the regular expression namePattern. */
export function listStateCaptures({ namePattern, languages, sizes }) {
  const states = loadStates().filter(({ name }) => new RegExp(namePattern).test(name));
  return states.flatMap(({ name, prepare, ...launchOptions }) =>
    languages.flatMap((language) =>
      sizes.map((size) => ({
        fileName: `${name}.${language}.${size}`,
        launchOptions: { language, ...launchOptions },
        viewport: VIEWPORTS[size],
        prepare: (page) => prepare?.({ page, t: createI18n(language).t, language }),
      })),
    ),
  );
}
