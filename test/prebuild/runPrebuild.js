import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const CHECKOUT_DIRECTORY = path.resolve(__dirname, '../..');

/** Ignored files are left out, so that the output of an earlier prebuild cannot pass a test. */
function listSourceFiles() {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
  return execFileSync('git', gitArguments, { cwd: CHECKOUT_DIRECTORY, encoding: 'utf8' })
    .split('\0')
    .filter((filePath) => filePath && fs.existsSync(path.join(CHECKOUT_DIRECTORY, filePath)));
}

function copyProject(projectDirectory) {
  for (const filePath of listSourceFiles()) {
    fs.cpSync(path.join(CHECKOUT_DIRECTORY, filePath), path.join(projectDirectory, filePath));
  }
  fs.symlinkSync(
    path.join(CHECKOUT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
}

/** Runs `binaryName` from node_modules/.bin in `projectDirectory` and returns its stdout. */
export function runProjectBinary(projectDirectory, binaryName, binaryArguments, environment = {}) {
  const binaryPath = path.join(projectDirectory, 'node_modules/.bin', binaryName);
  return execFileSync(binaryPath, binaryArguments, {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function removeProject(projectDirectory) {
  fs.rmSync(projectDirectory, { recursive: true, force: true });
}

/**
 * Runs `expo prebuild` for `platformName` ('ios' or 'android') in a temporary copy of the project,
 * with the extra variables in `environment`. Returns the copy's directory, for `removeProject`.
 */
export function runPrebuild(platformName, environment = {}) {
  const projectDirectory = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'doorstep-')));
  try {
    copyProject(projectDirectory);
    const prebuildArguments = ['prebuild', '--no-install', '--platform', platformName];
    runProjectBinary(projectDirectory, 'expo', prebuildArguments, environment);
    return projectDirectory;
  } catch (error) {
    removeProject(projectDirectory);
    throw error;
  }
}
