const { execFileSync } = require('node:child_process');
const path = require('node:path');

const OUTPUT = 'build/phone';

/** Returns what the program prints, or throws with its errors. */
const run = (program, args) => execFileSync(program, args, { encoding: 'utf8', stdio: 'pipe' });

function runReactNativeScript(script, args) {
  return run(process.execPath, [path.join('node_modules/react-native', script), ...args]);
}

module.exports = { OUTPUT, run, runReactNativeScript };
