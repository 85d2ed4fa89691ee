const { withDangerousMod, withPlugins } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const withXmlFile = require('./withXmlFile');
const WIDGET_PROVIDERS = require('../../src/androidWidgets/widgetProviders.json');
const GALLERY_MESSAGES = require('../../src/locales/widgetGalleryMessages.json');

// Each redraw sets the next alarm. This update restarts that chain if the system dropped an alarm.
const UPDATE_PERIOD_MS = 6 * 60 * 60 * 1000;

/** Before Android 12, a launcher derives the cell count from a length by this formula. */
function formatCellLength(cellCount) {
  return `${70 * cellCount - 30}dp`;
}

function getPreviewPath(kind, language) {
  return `./src/assets/widgetPreviews/${language}/${kind}.png`;
}

function buildWidgetOptions([name, { kind, cells, minCells, hasChooser }]) {
  const [columnCount, rowCount] = cells;
  const [minResizeWidth, minResizeHeight] = minCells.map(formatCellLength);
  return {
    name,
    label: `@string/picker_${kind}_name`,
    description: `@string/picker_${kind}_description`,
    previewImage: getPreviewPath(kind, 'en'),
    targetCellWidth: columnCount,
    targetCellHeight: rowCount,
    minWidth: formatCellLength(columnCount),
    minHeight: formatCellLength(rowCount),
    resizeMode: 'horizontal|vertical',
    widgetFeatures: hasChooser ? 'reconfigurable' : undefined,
    updatePeriodMillis: UPDATE_PERIOD_MS,
    // These three options come from the library's patch in patches/.
    minResizeWidth,
    minResizeHeight,
    widgetCategory: 'home_screen|keyguard',
  };
}

function buildPickerStringsXml(language) {
  const strings = Object.entries(GALLERY_MESSAGES[language]).flatMap(([kind, messages]) =>
    Object.entries(messages).map(([fieldName, text]) => ({
      $: { name: `picker_${kind}_${fieldName}` },
      _: text,
    })),
  );
  return { resources: { string: strings } };
}

function withKoreanPreviews(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-b+ko');
      for (const [name, { kind }] of Object.entries(WIDGET_PROVIDERS)) {
        fs.cpSync(
          path.join(projectRoot, getPreviewPath(kind, 'ko')),
          path.join(outputDirectory, `${name.toLowerCase()}_preview.png`),
        );
      }
      return modConfig;
    },
  ]);
}

/** Declares the six widgets, with their picker names, descriptions and previews. */
module.exports = function withWidgets(config) {
  const widgets = Object.entries(WIDGET_PROVIDERS).map(buildWidgetOptions);
  config = withXmlFile(config, 'main/res/values/picker.xml', buildPickerStringsXml('en'));
  config = withXmlFile(config, 'main/res/values-b+ko/picker.xml', buildPickerStringsXml('ko'));
  config = withKoreanPreviews(config);
  return withPlugins(config, [['react-native-android-widget', { widgets }]]);
};
