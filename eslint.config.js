const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const PURE_MODULES = ['algebra', 'content', 'editor', 'exercises', 'figures', 'progress', 'storage', 'typesetting'];
const INTERFACE_MODULES = ['components', 'context', 'hooks'];
const SCREEN_MODULES = ['navigation', 'screens'];

/** Returns a zone in which the src/ modules in importers may not import those in forbiddenModules. */
function createZone(importers, forbiddenModules) {
  const getPaths = (modules) => modules.map((name) => `./src/${name}`);
  return { target: getPaths(importers), from: getPaths(forbiddenModules) };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'coverage', 'ios', 'screenshots']),
  expoConfig,
  {
    rules: {
      // These rules parse every imported package, which is slow; the bundler and the tests catch the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-eval': 'error',
      'no-new-func': 'error',
      // The resolver does not read the exports field of package.json.
      'import/no-unresolved': ['error', { ignore: ['^@mathjax/', '^pure-rand/'] }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['./src', './App.js', './index.js'], from: ['./dev', './scripts', './test'] },
            createZone([...INTERFACE_MODULES, 'services'], SCREEN_MODULES),
            createZone(PURE_MODULES, [...SCREEN_MODULES, ...INTERFACE_MODULES, 'services']),
            createZone(
              ['algebra'],
              PURE_MODULES.filter((name) => name !== 'algebra'),
            ),
          ],
        },
      ],
    },
  },
  {
    files: PURE_MODULES.map((name) => `src/${name}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(@?react|@?expo|styled-components)', message: 'Pure modules do not import UI code.' }],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Pure modules receive randomness as an argument.' },
        { object: 'Date', property: 'now', message: 'Pure modules receive the time as an argument.' },
      ],
    },
  },
  { files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['scripts/benchmark/workloads/**'], languageOptions: { globals: { print: 'readonly' } } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
