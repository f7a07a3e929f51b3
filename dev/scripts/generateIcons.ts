import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

// Renders the app icons and splash logos of both native projects from the logo.

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_ICON_DP = 48;
const ANDROID_ADAPTIVE_ICON_DP = 108;

const IOS_ASSETS = 'ios/Dayround/Images.xcassets';
const IOS_SCALES = [1, 2, 3];
const IOS_ICON_SIZES_PX = [40, 58, 60, 80, 87, 120, 180, 1024];

const SPLASH_LOGO_POINTS = 96;

const LOGO = readFileSync('src/assets/logo.svg', 'utf8');
const SQUARE_LOGO = LOGO.replace(/rx="\d+"/, 'rx="0"');
const ROUND_LOGO = LOGO.replace(/rx="\d+"/, 'rx="50%"');
// A launcher shows the middle two thirds of an adaptive icon, over its own background layer.
const ADAPTIVE_FOREGROUND = LOGO.replace(/<rect[^>]*>/, '').replace('0 0 64 64', '-16 -16 96 96');

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx);
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const iconSizePx = ANDROID_ICON_DP * scale;
    await writePng(`${mipmap}/ic_launcher.png`, renderSvg(LOGO, iconSizePx));
    await writePng(`${mipmap}/ic_launcher_round.png`, renderSvg(ROUND_LOGO, iconSizePx));
    await writePng(
      `${mipmap}/ic_launcher_foreground.png`,
      renderSvg(ADAPTIVE_FOREGROUND, ANDROID_ADAPTIVE_ICON_DP * scale),
    );
    await writePng(
      `${ANDROID_RESOURCES}/drawable-${density}/splash_logo.png`,
      renderSvg(LOGO, SPLASH_LOGO_POINTS * scale),
    );
  }
}

async function writeIosImages(): Promise<void> {
  for (const sizePx of IOS_ICON_SIZES_PX) {
    // iOS rounds the corners itself, and the App Store rejects an icon with an alpha channel.
    await writePng(
      `${IOS_ASSETS}/AppIcon.appiconset/icon-${sizePx}.png`,
      renderSvg(SQUARE_LOGO, sizePx).removeAlpha(),
    );
  }
  for (const scale of IOS_SCALES) {
    await writePng(
      `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`,
      renderSvg(LOGO, SPLASH_LOGO_POINTS * scale),
    );
  }
}

writeAndroidImages();
writeIosImages();
