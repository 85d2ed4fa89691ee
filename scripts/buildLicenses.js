// Writes src/assets/licenses.json from the fonts and the packages in the phone bundles' source maps.
const fs = require('node:fs');
const path = require('node:path');

const BUNDLE_DIRECTORY = 'build/phone/_expo/static/js';
const OUTPUT_PATH = 'src/assets/licenses.json';
const COPYRIGHT_LINE = /^\s*(?:Copyright|©) .*$/m;

const FONTS = [
  { name: 'Pretendard', licenseId: 'OFL-1.1', fileName: 'Pretendard-LICENSE.txt' },
  {
    name: 'Material Design Icons',
    licenseId: 'Apache-2.0',
    fileName: 'MaterialDesignIcons-LICENSE.txt',
  },
];

function listBundledPackageDirectories() {
  const sourcePaths = fs
    .readdirSync(BUNDLE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(fs.readFileSync(path.join(BUNDLE_DIRECTORY, fileName))).sources,
    );
  const directories = sourcePaths.map(
    (sourcePath) => sourcePath.match(/^\/(.*node_modules\/(@[^/]+\/)?[^/]+)/)?.[1],
  );
  return [...new Set(directories)].filter(Boolean).sort();
}

function readPackage(directory) {
  const { name, license } = JSON.parse(fs.readFileSync(path.join(directory, 'package.json')));
  const licenseFileName = fs
    .readdirSync(directory)
    .find((fileName) => /^licen[cs]e/i.test(fileName));
  const text = licenseFileName
    ? fs.readFileSync(path.join(directory, licenseFileName), 'utf8')
    : '';
  return { name, licenseId: license, text };
}

function readFont({ fileName, ...font }) {
  return { ...font, text: fs.readFileSync(`src/assets/fonts/${fileName}`, 'utf8') };
}

/** Returns `[key, dependencies]` for each distinct result of `getKey`. */
function groupDependencies(dependencies, getKey) {
  return [...new Set(dependencies.map(getKey))].map((key) => [
    key,
    dependencies.filter((dependency) => getKey(dependency) === key),
  ]);
}

function getCopyright({ text }) {
  return text.match(COPYRIGHT_LINE)?.[0].trim() ?? 'Copyright its authors';
}

/** Removes the copyright paragraph and the hard line breaks, so that the text wraps on a phone. */
function extractTerms(text) {
  return text
    .split(/\n\s*\n/)
    .filter((paragraph) => !/^\s*Copyright /.test(paragraph))
    .map((paragraph) => paragraph.replace(/-{4,}/g, '').replace(/\s+/g, ' ').trim())
    .join('\n\n')
    .trim();
}

const allDependencies = [
  ...listBundledPackageDirectories().map(readPackage),
  ...FONTS.map(readFont),
];
const licenses = groupDependencies(allDependencies, (dependency) => dependency.licenseId).map(
  ([licenseId, dependencies]) => ({
    licenseId,
    notices: groupDependencies(dependencies, getCopyright).map(([copyright, group]) => ({
      packageNames: [...new Set(group.map((dependency) => dependency.name))],
      copyright,
    })),
    text: extractTerms(dependencies.find((dependency) => dependency.text).text),
  }),
);
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
