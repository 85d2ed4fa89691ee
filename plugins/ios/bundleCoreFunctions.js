const esbuild = require('esbuild');

const ENTRY_PATH = './src/extensionEntry.js';

/**
 * Lets esbuild drop a module whose exports are unused even if its top level calls functions.
 * That is safe because ESLint keeps everything that the entry imports pure.
 */
const SIDE_EFFECT_FREE_PLUGIN = {
  name: 'side-effect-free',
  setup(build) {
    build.onResolve({ filter: /^\./ }, async ({ path, kind, resolveDir, pluginData }) => {
      if (pluginData?.isNestedCall) return undefined;
      const options = { kind, resolveDir, pluginData: { isNestedCall: true } };
      return { ...(await build.resolve(path, options)), sideEffects: false };
    });
  },
};

async function listExportNames(projectRoot) {
  const { metafile } = await esbuild.build({
    absWorkingDir: projectRoot,
    entryPoints: [ENTRY_PATH],
    format: 'esm',
    metafile: true,
    write: false,
  });
  return Object.values(metafile.outputs)[0].exports;
}

async function bundleExport(projectRoot, exportName) {
  const { outputFiles } = await esbuild.build({
    stdin: {
      contents: `import { ${exportName} } from '${ENTRY_PATH}';
        globalThis.handleRequest = ${exportName};`,
      resolveDir: projectRoot,
    },
    bundle: true,
    // Without exports this format gives a plain script. JavaScriptCore parses an IIFE twice.
    format: 'esm',
    banner: { js: '"use strict";' },
    target: 'ios17',
    minify: true,
    plugins: [SIDE_EFFECT_FREE_PLUGIN],
    write: false,
  });
  return outputFiles[0].text;
}

/**
 * Resolves to `{ name, script }` for each export of the entry; `script` defines it as the global
 * `handleRequest`. Every request evaluates its script anew, so each holds only the code it needs.
 */
async function bundleCoreFunctions(projectRoot) {
  const exportNames = await listExportNames(projectRoot);
  return Promise.all(
    exportNames.map(async (name) => ({ name, script: await bundleExport(projectRoot, name) })),
  );
}

module.exports = { bundleCoreFunctions };
