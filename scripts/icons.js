/**
 * Draws assets/icon.json in every form that the two systems and the browser want.
 */

const fs = require('node:fs');
const { chromium } = require('@playwright/test');
const { size, background, shapes } = require('../assets/icon.json');
const { phoneInChromium } = require('../test/support/chromium');

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/LastPin/Images.xcassets';
const XMLNS = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const CORNER_RADIUS = 16;

const DENSITIES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const PICTURES = [
  // iOS rounds the corners itself, and refuses transparency.
  { path: `${IOS}/AppIcon.appiconset/AppIcon.png`, pixels: 1024, radius: 0 },
  { path: `${IOS}/LaunchIcon.imageset/LaunchIcon@2x.png`, pixels: 192 },
  { path: `${IOS}/LaunchIcon.imageset/LaunchIcon@3x.png`, pixels: 288 },
  ...Object.entries(DENSITIES).map(([density, pixels]) => ({
    path: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    pixels,
  })),
];

const svg = (radius) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
  <rect width="${size}" height="${size}" rx="${radius}" fill="${background}" />
${shapes.map(({ fill, path }) => `  <path fill="${fill}" d="${path}" />`).join('\n')}
</svg>
`;

const androidPath = ({ fill, path }) => `<path android:fillColor="${fill}" android:pathData="${path}" />`;

// A launcher shows the middle 72 of an adaptive layer's 108.
const FOREGROUND = `<vector ${XMLNS}
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        ${shapes.map(androidPath).join('\n        ')}
    </group>
</vector>
`;

const BACKGROUND = `<shape ${XMLNS}>
    <solid android:color="${background}" />
</shape>
`;

async function drawIcons() {
  fs.writeFileSync('dev/icon.svg', svg(CORNER_RADIUS));
  fs.writeFileSync(`${ANDROID}/drawable/ic_launcher_foreground.xml`, FOREGROUND);
  fs.writeFileSync(`${ANDROID}/drawable/ic_launcher_background.xml`, BACKGROUND);

  const browser = await chromium.launch(phoneInChromium.launchOptions);
  for (const { path, pixels, radius = CORNER_RADIUS } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.goto(`data:image/svg+xml,${encodeURIComponent(svg(radius))}`);
    await page.screenshot({ path, omitBackground: radius > 0 });
  }
  await browser.close();
}

drawIcons();
