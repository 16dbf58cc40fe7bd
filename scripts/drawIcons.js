// Redraws the launcher and launch screen icons from assets/icon.svg. Needs rsvg-convert (librsvg).
// Run it from the project's root: node scripts/drawIcons.js
import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Penlight/Images.xcassets';
const APP_STORE_PIXELS = 1024;
const LAUNCH_ICON_POINTS = 128;
const ANDROID_7_PIXELS = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};

function drawPng(svg, pixels, path) {
  execFileSync('rsvg-convert', [`--width=${pixels}`, `--height=${pixels}`, `--output=${path}`], {input: svg});
}

function clipToDisc(svg) {
  const disc = '<clipPath id="disc"><circle cx="54" cy="54" r="36"/></clipPath>';
  return svg.replace(/<rect.*<\/g>/s, (drawing) => `${disc}<g clip-path="url(#disc)">${drawing}</g>`);
}

/** The SVG is drawn on the adaptive icon's 108 dp grid and shows its middle 72, so its paths carry over unchanged. */
function toVectorDrawable(svg) {
  const [, degrees, pivotX, pivotY] = svg.match(/rotate\((\S+) (\S+) (\S+)\)/);
  const paths = [...svg.matchAll(/fill-opacity="(.+?)" d="(.+?)"/g)].map(
    ([, opacity, outline]) => `        <path
            android:fillAlpha="${opacity}"
            android:fillColor="#ffffff"
            android:pathData="${outline}" />`,
  );
  return `<!-- Written by scripts/drawIcons.js from assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="${pivotX}" android:pivotY="${pivotY}" android:rotation="${degrees}">
${paths.join('\n')}
    </group>
</vector>
`;
}

const square = readFileSync('assets/icon.svg', 'utf8');
const round = clipToDisc(square);

drawPng(square, APP_STORE_PIXELS, `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`);
for (const scale of [2, 3]) {
  drawPng(round, LAUNCH_ICON_POINTS * scale, `${IOS_IMAGES}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`);
}
for (const [density, pixels] of Object.entries(ANDROID_7_PIXELS)) {
  drawPng(round, pixels, `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`);
}
writeFileSync(`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`, toVectorDrawable(square));
