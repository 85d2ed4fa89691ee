const { withXcodeProject } = require('expo/config-plugins');

const { withGeneratedFiles, writeWidgetFile } = require('./generatedFiles');
const GALLERY_MESSAGES = require('../../src/locales/widgetGalleryMessages.json');

const LANGUAGES = Object.keys(GALLERY_MESSAGES);

function buildCatalogEntry(widgetKind, fieldName) {
  const localizations = LANGUAGES.map((language) => {
    const value = GALLERY_MESSAGES[language][widgetKind][fieldName];
    return [language, { stringUnit: { state: 'translated', value } }];
  });
  return { extractionState: 'manual', localizations: Object.fromEntries(localizations) };
}

/** Writes a string catalog with the keys "<kind>.name" and "<kind>.description". */
function writeGalleryCatalog(projectRoot) {
  const strings = {};
  for (const [widgetKind, messages] of Object.entries(GALLERY_MESSAGES.en)) {
    for (const fieldName of Object.keys(messages)) {
      strings[`${widgetKind}.${fieldName}`] = buildCatalogEntry(widgetKind, fieldName);
    }
  }
  const catalogText = JSON.stringify({ sourceLanguage: 'en', strings, version: '1.0' }, null, 2);
  writeWidgetFile(projectRoot, 'generated/WidgetGallery.xcstrings', catalogText);
}

function withKnownRegions(config) {
  return withXcodeProject(config, (modConfig) => {
    LANGUAGES.forEach((language) => modConfig.modResults.addKnownRegion(language));
    return modConfig;
  });
}

module.exports = function withLocalization(config) {
  return withKnownRegions(withGeneratedFiles(config, writeGalleryCatalog));
};
