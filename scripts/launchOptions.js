const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromiumOnPath() {
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
}

/** Returns the Playwright launch options for the installed Chromium. */
function getLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  // Phones draw text without hinting.
  return { executablePath, args: ['--font-render-hinting=none'] };
}

module.exports = { getLaunchOptions };
