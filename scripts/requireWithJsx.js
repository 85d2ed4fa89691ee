const esbuild = require('esbuild');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');

/**
 * Loads a module that imports the Android widget views into Node. The widget library imports
 * react-native, which Node cannot load; building a widget tree calls none of it.
 */
function requireWithJsx(relativePath) {
  const outfile = path.join(PROJECT_ROOT, '.build/jsxModules', relativePath);
  esbuild.buildSync({
    absWorkingDir: PROJECT_ROOT,
    entryPoints: [relativePath],
    outfile,
    bundle: true,
    platform: 'node',
    loader: { '.js': 'jsx' },
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    external: ['./NativeAndroidWidget'],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return require(outfile);
}

module.exports = { requireWithJsx };
