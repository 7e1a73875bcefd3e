import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { fonts } from '../src/styles/typography';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 10_000_000;
const EXPECTED_FONTS = [...Object.values(fonts), 'Ionicons'].sort();

const readOutputJson = (fileName) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));

runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  // Release builds write a source map, which takes the debug tables out of the bytecode.
  '--source-maps',
  '--dump-assetmap',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle } = fileMetadata[platform];
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert.equal(path.extname(bundle), '.hbc', `The ${platform} bundle ${bundle} is not Hermes bytecode.`);
  assert.ok(size < MAX_BYTECODE_BYTES, `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
}

const fontNames = Object.values(readOutputJson('assetmap.json'))
  .filter(({ type }) => ['ttf', 'otf'].includes(type))
  .map(({ name }) => name);
console.log(`fonts: ${fontNames.join(', ')}`);
assert.deepEqual(fontNames.sort(), EXPECTED_FONTS, 'The bundled fonts differ from the fonts in use.');
