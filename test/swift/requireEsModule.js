const esbuild = require('esbuild');
const path = require('node:path');

const { PROJECT_ROOT } = require('./toolchain');

/** Loads the module at `relativePath`, whose imports Node cannot resolve without a bundler. */
function requireEsModule(relativePath) {
  const outfile = path.join(PROJECT_ROOT, '.build/modules', relativePath);
  const entryPoints = [path.join(PROJECT_ROOT, relativePath)];
  esbuild.buildSync({ entryPoints, outfile, bundle: true, platform: 'node' });
  return require(outfile);
}

module.exports = { requireEsModule };
