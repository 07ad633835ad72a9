const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../../package.json');
const { OUTPUT, runReactNativeScript } = require('./run');

/** What Gradle and CocoaPods will be told to link, by package name. */
function readLinkedLibraries() {
  return JSON.parse(runReactNativeScript('cli.js', ['config'])).dependencies;
}

function isNativeLibrary(name) {
  if (name === 'react-native') return false;
  return fs.readdirSync(path.join('node_modules', name)).some((file) => file.endsWith('.podspec'));
}

function checkAutolinking(linked) {
  return Object.keys(dependencies).filter(isNativeLibrary).flatMap((name) => ['android', 'ios']
    .filter((platform) => !linked[name]?.platforms[platform])
    .map((platform) => `${name} is not linked on ${platform}`));
}

function specNameOf({ root }) {
  return JSON.parse(fs.readFileSync(path.join(root, 'package.json'), 'utf8')).codegenConfig?.name;
}

function checkCodegen(linked) {
  const specNames = Object.values(linked).map(specNameOf).filter(Boolean);

  return ['android', 'ios'].flatMap((platform) => {
    const folder = path.join(OUTPUT, `codegen-${platform}`);
    const args = ['--path', '.', '--targetPlatform', platform, '--outputPath', folder];
    runReactNativeScript('scripts/generate-codegen-artifacts.js', args);
    const generated = fs.readdirSync(folder, { recursive: true });
    return specNames
      .filter((name) => !generated.some((file) => file.includes(name)))
      .map((name) => `nothing was generated for ${name} on ${platform}`);
  });
}

module.exports = { checkAutolinking, checkCodegen, readLinkedLibraries };
