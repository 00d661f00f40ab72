const { withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

/**
 * Writes a file, named from android/app/src, for which Expo has no mod.
 * @type {import('expo/config-plugins').ConfigPlugin<{ file: string, content: string }>}
 */
module.exports = (config, { file, content }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const target = path.join(mod.modRequest.platformProjectRoot, 'app/src', file);
      await fs.mkdir(path.dirname(target), { recursive: true });
      await fs.writeFile(target, content);
      return mod;
    },
  ]);
