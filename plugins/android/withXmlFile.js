const { withDangerousMod, XML } = require('expo/config-plugins');
const path = require('node:path');

/** Writes `xml`, an xml2js object, to `relativePath` under android/app/src. */
module.exports = function withXmlFile(config, relativePath, xml) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      await XML.writeXMLAsync({ path: filePath, xml });
      return modConfig;
    },
  ]);
};
