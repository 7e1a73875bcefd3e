import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../../scripts/runExpo';
import { LANGUAGES } from '../../src/locales';

let projectDirectory;

const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

/** Returns the permissions in an AndroidManifest.xml as { name, isRemoved }. */
function listPermissions(manifest) {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)].map(([element, name]) => ({
    name,
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

/** Returns the main manifest of every package that npm installs for production. */
function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .filter((packagePath) => !packages[packagePath].dev)
    .flatMap((packagePath) =>
      ['android', 'ReactAndroid'].map((name) => path.join(packagePath, name, 'src/main/AndroidManifest.xml')),
    )
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'equis-prebuild-'));
  for (const entry of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runExpo(['prebuild', projectDirectory, '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  const readManifest = (sourceSet) => readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);

  test('removes from a release every permission that the app or a library requests', () => {
    const permissions = [readManifest('main'), readManifest('release'), ...readLibraryManifests()].flatMap(
      listPermissions,
    );
    const getNames = (isRemoved) =>
      new Set(permissions.filter((entry) => entry.isRemoved === isRemoved).map(({ name }) => name));
    expect(getNames(false)).toContain('android.permission.VIBRATE');
    expect([...getNames(false)].filter((name) => !getNames(true).has(name))).toEqual([]);
  });

  test('keeps INTERNET in a debug build, which loads from Metro', () => {
    expect(listPermissions(readManifest('main'))).toContainEqual({
      name: 'android.permission.INTERNET',
      isRemoved: false,
    });
  });

  test('opts out of cloud backup', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  test.each(LANGUAGES)('declares the language %s', (language) => {
    expect(readProjectFile('android/app/src/main/res/xml/locales_config.xml')).toContain(`android:name="${language}"`);
  });
});

describe('the iOS project', () => {
  test('asks for no permission', () => {
    expect(readProjectFile('ios/Equis/Info.plist')).not.toContain('UsageDescription');
  });

  test('writes a source map, which keeps debug tables out of the bytecode', () => {
    expect(readProjectFile('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=/m);
  });

  test('declares no tracking', () => {
    expect(readProjectFile('ios/Equis/PrivacyInfo.xcprivacy')).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  test('declares no collected data', () => {
    expect(readProjectFile('ios/Equis/PrivacyInfo.xcprivacy')).toMatch(
      /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
    );
  });

  test.each(LANGUAGES)('declares the language %s', (language) => {
    const [localizations] = readProjectFile('ios/Equis/Info.plist').match(/CFBundleLocalizations.*?<\/array>/s);
    expect(localizations).toContain(`<string>${language}</string>`);
  });
});
