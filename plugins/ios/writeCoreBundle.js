const esbuild = require('esbuild');

const { writeWidgetFile } = require('./generatedFiles');

/** Returns a raw string literal whose delimiter is longer than any run of # in `text`. */
function formatSwiftRawString(text) {
  let delimiter = '#';
  while (text.includes(delimiter)) delimiter += '#';
  return `${delimiter}"""\n${text}\n"""${delimiter}`;
}

/** Bundles src/extensionEntry.js into the Swift constant that `CoreRuntime` evaluates. */
function writeCoreBundle(projectRoot) {
  const { outputFiles } = esbuild.buildSync({
    absWorkingDir: projectRoot,
    entryPoints: ['src/extensionEntry.js'],
    bundle: true,
    format: 'iife',
    globalName: 'DoorstepCore',
    target: 'ios17',
    // Every request parses the bundle again.
    minify: true,
    write: false,
  });
  writeWidgetFile(
    projectRoot,
    '_shared/CoreBundle.generated.swift',
    `let coreBundleSource = ${formatSwiftRawString(outputFiles[0].text)}\n`,
  );
}

if (require.main === module) writeCoreBundle(process.cwd());

module.exports = { writeCoreBundle };
