const fs = require('node:fs');
const path = require('node:path');

const RELEASE_MANIFEST = /^(main|release)\b.*AndroidManifest\w*\.xml$/;

function permissionsIn(moduleFolder) {
  const sources = path.join(moduleFolder, 'src');
  return fs.readdirSync(sources, { recursive: true })
    .filter((file) => RELEASE_MANIFEST.test(file))
    .map((file) => path.relative('.', path.join(sources, file)))
    .flatMap((manifest) => {
      const xml = fs.readFileSync(manifest, 'utf8').replace(/<!--.*?-->/gs, '');
      return (xml.match(/<uses-permission[^>]*>/g) ?? []).map((tag) => ({
        manifest,
        name: tag.match(/android:name=["'](.*?)["']/)[1],
        isRemoval: tag.includes('tools:node="remove"'),
      }));
    });
}

function checkPermissions(linked) {
  const ours = permissionsIn('android/app');
  const removed = ours.filter((permission) => permission.isRemoval).map(({ name }) => name);
  const libraryFolders = [
    'node_modules/react-native/ReactAndroid',
    ...Object.values(linked).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];

  return [...ours, ...libraryFolders.flatMap(permissionsIn)]
    .filter(({ name }) => !removed.includes(name))
    .map(({ name, manifest }) => `${manifest} declares ${name}`);
}

module.exports = { checkPermissions };
