// Renders assets/icon/punnet.svg as the app icons, the logos of the launch screen and widget, and Android's notification icon.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const CANVAS_SIZE = 108;
const SQUARE = '<rect width="108" height="108" fill="#1F6B45"/>';
const CIRCLE = '<circle cx="54" cy="54" r="40" fill="#1F6B45"/>';
const ANDROID_DIRECTORY = 'android/app/src/main/res/drawable-xxxhdpi';

/** `viewSize` is the width, in canvas units, of the centred square that the image shows. */
const IMAGES = [
  {
    path: 'ios/Punnet/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    pixelSize: 1024,
    viewSize: 72,
    background: SQUARE,
  },
  { path: 'assets/icon/logo.png', pixelSize: 80, viewSize: 80, background: CIRCLE },
  { path: 'ios/Shared/Theme.xcassets/Logo.imageset/Logo.png', pixelSize: 360, viewSize: 80, background: CIRCLE },
  { path: `${ANDROID_DIRECTORY}/ic_launcher_foreground.png`, pixelSize: 432, viewSize: 108 },
  { path: `${ANDROID_DIRECTORY}/ic_notification.png`, pixelSize: 96, viewSize: 56 },
  { path: `${ANDROID_DIRECTORY}/launch_logo.png`, pixelSize: 1152, viewSize: 192, background: CIRCLE },
];

const artwork = readFileSync('assets/icon/punnet.svg', 'utf8');

for (const { path, pixelSize, viewSize, background = '' } of IMAGES) {
  const origin = (CANVAS_SIZE - viewSize) / 2;
  const attributes = `width="${pixelSize}" height="${pixelSize}" viewBox="${origin} ${origin} ${viewSize} ${viewSize}"`;
  const image = sharp(Buffer.from(artwork.replace(/viewBox="[^"]*">/, `${attributes}>${background}`)));
  // App Store Connect refuses an icon with an alpha channel.
  await (background === SQUARE ? image.removeAlpha() : image).toFile(path);
}
