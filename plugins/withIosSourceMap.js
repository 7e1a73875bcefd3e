const { appendFile, readFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_MAP_SETTING = 'export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"';

/** Makes an iOS release move Hermes debug tables out of the bytecode into a source map, as an Android release does. */
module.exports = function withIosSourceMap(config) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const environmentPath = path.join(modConfig.modRequest.platformProjectRoot, '.xcode.env');
      const environment = await readFile(environmentPath, 'utf8');
      if (!environment.includes(SOURCE_MAP_SETTING)) await appendFile(environmentPath, `\n${SOURCE_MAP_SETTING}\n`);
      return modConfig;
    },
  ]);
};
