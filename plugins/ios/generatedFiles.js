const { withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

/** Writes `contents` to `relativePath` in the widget target. targets/.gitignore must cover it. */
function writeWidgetFile(projectRoot, relativePath, contents) {
  const filePath = path.join(projectRoot, 'targets/widget', relativePath);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, contents);
}

/**
 * Calls `writeFiles(projectRoot)` during prebuild. Dangerous mods run before all others, so the
 * files exist by the time that @bacons/apple-targets lists the `_shared` directory.
 */
function withGeneratedFiles(config, writeFiles) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      await writeFiles(modConfig.modRequest.projectRoot);
      return modConfig;
    },
  ]);
}

module.exports = { withGeneratedFiles, writeWidgetFile };
