import { parseArgs } from 'node:util';

import { LANGUAGES } from '../../src/locales';
import { launchBrowser } from '../browser/launchBrowser';
import { VIEWPORTS } from '../browser/openPage';
import { serveWebBuild } from '../browser/serveWebBuild';
import { capturePage } from './capturePage';
import { listFigureCaptures, listItemCaptures } from './listGalleryCaptures';
import { listStateCaptures } from './listStateCaptures';

const USAGE = `Usage: npm run screenshots -- [options]
  --name <regex>      only the states whose <area>-<name> matches
  --language <list>   en, es (default: both for states, en for galleries)
  --size <list>       phone, small, tablet (default: phone,small)
  --scale <number>    device pixel ratio (default: 1)
  --url <url>         a running "npm run dev:sample" server (default: build and serve the dev entry)
  --figures           the gallery of sample figures
  --items <list>      the gallery of generated items, for topic or subtopic ids;
                      takes --difficulty <1-5>, --mode <mode> and --seed <number>`;

const OPTIONS = {
  help: { type: 'boolean' },
  name: { type: 'string', default: '' },
  language: { type: 'string' },
  size: { type: 'string', default: 'phone,small' },
  scale: { type: 'string', default: '1' },
  url: { type: 'string' },
  figures: { type: 'boolean' },
  items: { type: 'string' },
  difficulty: { type: 'string' },
  mode: { type: 'string', default: 'practice' },
  seed: { type: 'string', default: '1' },
};

function parseList(text, allowedValues) {
  const values = text.split(',');
  if (!values.every((value) => allowedValues.includes(value))) {
    throw new Error(`Expected values from ${allowedValues.join(', ')}, received "${text}".`);
  }
  return values;
}

function listCaptures({ name, language, size, figures, items, difficulty, mode, seed }) {
  const defaultLanguages = items || figures ? ['en'] : LANGUAGES;
  const languages = language ? parseList(language, LANGUAGES) : defaultLanguages;
  if (items) {
    const ids = items.split(',');
    return listItemCaptures({ ids, languages, mode, seed: Number(seed), difficulty: difficulty && Number(difficulty) });
  }
  if (figures) {
    return listFigureCaptures({ languages });
  }
  return listStateCaptures({ namePattern: name, languages, sizes: parseList(size, Object.keys(VIEWPORTS)) });
}

async function captureScreenshots() {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const captures = listCaptures(values);
  if (captures.length === 0) {
    throw new Error(`No state matches --name "${values.name}".`);
  }

  const browser = await launchBrowser();
  let server;
  try {
    server = values.url ? undefined : await serveWebBuild('dev');
    const session = { browser, serverUrl: values.url ?? server.url, scale: Number(values.scale) };
    for (const capture of captures) {
      await capturePage(session, capture);
    }
  } finally {
    await browser.close();
    server?.close();
  }
}

captureScreenshots().catch((error) => {
  console.error(`${error.message}\nFor the options, run: npm run screenshots -- --help`);
  process.exitCode = 1;
});
