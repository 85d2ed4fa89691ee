const fs = require('node:fs');
const path = require('node:path');

const {
  hasSwiftToolchain,
  MISSING_TOOLCHAIN_MESSAGE,
  PROJECT_ROOT,
  runSwift,
  SWIFT_ENVIRONMENT,
} = require('./toolchain');
const { writeCoreBundle } = require('../../plugins/ios/writeCoreBundle');
const { requireEsModule } = require('../../scripts/requireEsModule');

function writeFixtures() {
  process.env.TZ = SWIFT_ENVIRONMENT.TZ;
  const { FIXTURES } = requireEsModule('test/swift/fixtures.js');
  fs.writeFileSync(path.join(PROJECT_ROOT, '.build/fixtures.json'), JSON.stringify(FIXTURES));
}

async function runTests() {
  await writeCoreBundle(PROJECT_ROOT);
  writeFixtures();
  process.exitCode =
    runSwift(['test', '--disable-swift-testing', ...process.argv.slice(2)]).status ?? 1;
}

if (hasSwiftToolchain()) {
  runTests();
} else {
  console.error(`Cannot run the Swift tests: ${MISSING_TOOLCHAIN_MESSAGE}`);
  process.exitCode = 1;
}
