const { bundleCoreFunctions } = require('./bundleCoreFunctions');
const { writeWidgetFile } = require('./generatedFiles');

/** Returns a raw string literal whose delimiter is longer than any run of # in `text`. */
function formatSwiftRawString(text) {
  let delimiter = '#';
  while (text.includes(delimiter)) delimiter += '#';
  return `${delimiter}"""\n${text}\n"""${delimiter}`;
}

/** Writes one Swift `CoreFunction` constant for each export of src/extensionEntry.js. */
async function writeCoreBundle(projectRoot) {
  const declarations = (await bundleCoreFunctions(projectRoot)).map(
    ({ name, script }) =>
      `  static let ${name} = CoreFunction(script: ${formatSwiftRawString(script)})\n`,
  );
  const swiftSource = `extension CoreFunction {\n${declarations.join('')}}\n`;
  writeWidgetFile(projectRoot, '_shared/CoreBundle.generated.swift', swiftSource);
}

if (require.main === module) writeCoreBundle(process.cwd());

module.exports = { writeCoreBundle };
