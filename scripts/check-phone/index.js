/**
 * Checks as much of the phone builds as can be checked without compiling native code.
 */

const fs = require('node:fs');
const { checkBundle } = require('./bundle');
const { checkAutolinking, checkCodegen, readLinkedLibraries } = require('./linking');
const { checkPermissions } = require('./permissions');
const { OUTPUT } = require('./run');

fs.rmSync(OUTPUT, { recursive: true, force: true });
fs.mkdirSync(OUTPUT, { recursive: true });
const linked = readLinkedLibraries();

// Each check returns a list of faults.
const CHECKS = {
  'every native library is linked on both systems': () => checkAutolinking(linked),
  "codegen accepts every library's spec": () => checkCodegen(linked),
  'a release declares no Android permission': () => checkPermissions(linked),
  'the Android bundle holds only the app, and compiles': () => checkBundle('android'),
  'the iOS bundle holds only the app, and compiles': () => checkBundle('ios'),
};

function faultsOf(check) {
  try {
    return check();
  } catch (error) {
    return [error.message];
  }
}

for (const [claim, check] of Object.entries(CHECKS)) {
  const faults = faultsOf(check);
  const lines = [`${faults.length === 0 ? '✓' : '✗'} ${claim}`, ...faults];
  process.stdout.write(`${lines.join('\n    ')}\n`);
  if (faults.length > 0) process.exitCode = 1;
}
