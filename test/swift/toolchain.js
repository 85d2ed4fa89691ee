const { spawnSync } = require('node:child_process');
const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const MISSING_TOOLCHAIN_MESSAGE =
  'no Swift toolchain. Put swift on PATH, or set SWIFT_CHROOT to a chroot directory that has it.';

// iOS allows no JIT outside web views. The zone is that of the Jest tests.
const SWIFT_ENVIRONMENT = { JSC_useJIT: 'false', TZ: 'America/New_York' };

/** Runs `swift` in the project root and returns the result of `spawnSync`. */
function runSwift(swiftArguments, stdio = 'inherit') {
  const chrootDirectory = process.env.SWIFT_CHROOT;
  const [command, ...commandArguments] = chrootDirectory
    ? [path.join(__dirname, 'run-in-chroot'), chrootDirectory, 'swift']
    : ['swift'];
  return spawnSync(command, [...commandArguments, ...swiftArguments], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...SWIFT_ENVIRONMENT },
    encoding: 'utf8',
    stdio,
  });
}

function hasSwiftToolchain() {
  return runSwift(['--version'], 'ignore').status === 0;
}

module.exports = {
  hasSwiftToolchain,
  MISSING_TOOLCHAIN_MESSAGE,
  PROJECT_ROOT,
  runSwift,
  SWIFT_ENVIRONMENT,
};
