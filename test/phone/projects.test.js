/**
 * The native projects repeat a few facts that JavaScript also holds. These keep them in step.
 */

import fs from 'node:fs';
import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { themes } from '../../src/design-system/themes';
import { typography } from '../../src/design-system/typography';

const read = (file) => fs.readFileSync(file, 'utf8');

const ANDROID = 'android/app/src/main';
const XCODE_PROJECT = read('ios/LastPin.xcodeproj/project.pbxproj');
const INFO_PLIST = read('ios/LastPin/Info.plist');

test('both systems have the same name, id and version', () => {
  expect(read(`${ANDROID}/res/values/strings.xml`)).toContain(`>${displayName}<`);
  expect(INFO_PLIST).toContain(`>${displayName}<`);
  expect(read(`${ANDROID}/java/app/lastpin/MainActivity.kt`)).toContain(`"${name}"`);
  expect(read('ios/LastPin/SceneDelegate.swift')).toContain(`"${name}"`);

  const id = read('android/app/build.gradle').match(/applicationId "(.*)"/)[1];
  expect(XCODE_PROJECT.match(/(?<=PRODUCT_BUNDLE_IDENTIFIER = ).*(?=;)/g)).toEqual([id, id]);
  expect(XCODE_PROJECT.match(/(?<=MARKETING_VERSION = ).*(?=;)/g)).toEqual([version, version]);
});

test('every font is bundled and registered', () => {
  Object.values(typography).forEach(({ fontFamily }) => {
    expect(fs.readdirSync('assets/fonts')).toContain(`${fontFamily}.ttf`);
    expect(INFO_PLIST).toContain(`>${fontFamily}.ttf<`);
    expect(XCODE_PROJECT).toContain(`/* ${fontFamily}.ttf in Resources */,`);
  });
  expect(INFO_PLIST).toContain('>Ionicons.ttf<');
});

test("the launch screens have the themes' backgrounds", () => {
  const { colors } = JSON.parse(
    read('ios/LastPin/Images.xcassets/Background.colorset/Contents.json'),
  );
  const toHex = ({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', '');
  const { light, dark } = themes;

  expect(colors.map(({ color }) => toHex(color.components))).toEqual([
    light.background,
    dark.background,
  ]);
  expect(read(`${ANDROID}/res/values/palette.xml`)).toContain(light.background);
  expect(read(`${ANDROID}/res/values-night/palette.xml`)).toContain(dark.background);
});
