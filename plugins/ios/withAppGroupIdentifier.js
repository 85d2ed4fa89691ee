const { withGeneratedFiles, writeWidgetFile } = require('./generatedFiles');

/** Gives Swift the app group of the entitlements, so that the two cannot differ. */
module.exports = function withAppGroupIdentifier(config) {
  const [identifier] = config.ios.entitlements['com.apple.security.application-groups'];
  return withGeneratedFiles(config, (projectRoot) =>
    writeWidgetFile(
      projectRoot,
      '_shared/AppGroupIdentifier.generated.swift',
      `let appGroupIdentifier = "${identifier}"\n`,
    ),
  );
};
