const esbuild = require('esbuild');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '..');

/**
 * Loads a project module whose imports and JSX Node cannot handle. The Android widget library
 * imports react-native, which Node cannot load either; building a widget tree calls none of it.
 */
function requireEsModule(relativePath) {
  const outfile = path.join(PROJECT_ROOT, '.build/modules', relativePath);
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

module.exports = { requireEsModule };
