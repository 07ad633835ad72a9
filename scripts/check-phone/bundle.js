const fs = require('node:fs');
const path = require('node:path');
const { OUTPUT, run, runReactNativeScript } = require('./run');

const MUST_NOT_SHIP = /^(dev|test|scripts)\/|node_modules\/(sql\.js|react-native-web|react-dom)\//;

const HERMESC = path.join('node_modules/hermes-compiler/hermesc', {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform]);

function checkBundle(platform) {
  const bundle = path.join(OUTPUT, `${platform}.bundle`);
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);

  const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8'));
  return sources
    .map((source) => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter((source) => MUST_NOT_SHIP.test(source))
    .map((source) => `holds ${source}`);
}

module.exports = { checkBundle };
