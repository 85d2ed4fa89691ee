const fs = require('node:fs');
const path = require('node:path');

const { withGeneratedFiles, writeWidgetFile } = require('./generatedFiles');

const FONT_EXTENSIONS = ['.otf', '.ttf'];

function copyFonts(projectRoot) {
  const fontDirectory = path.join(projectRoot, 'src/assets/fonts');
  const fileNames = fs
    .readdirSync(fontDirectory)
    .filter((fileName) => FONT_EXTENSIONS.includes(path.extname(fileName)));
  for (const fileName of fileNames) {
    const contents = fs.readFileSync(path.join(fontDirectory, fileName));
    writeWidgetFile(projectRoot, `generated/${fileName}`, contents);
  }
}

/** An extension loads only the fonts in its own bundle that its Info.plist lists. */
module.exports = function withWidgetFonts(config) {
  return withGeneratedFiles(config, copyFonts);
};
