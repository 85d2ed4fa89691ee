const { withGeneratedFiles } = require('./generatedFiles');
const { writeCoreBundle } = require('./writeCoreBundle');

module.exports = function withCoreBundle(config) {
  return withGeneratedFiles(config, writeCoreBundle);
};
