import sharp, { type Sharp } from 'sharp';

const ICON_SIZE_PX = 1024;
const KIKO_PATH = 'assets/drawings/app/kiko.svg';
const BACKGROUND_PATH = 'assets/drawings/app/icon-background.svg';
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** Android masks an adaptive icon to a circle of 61% of its side. */
const ADAPTIVE_KIKO_SIZE_PX = 580;
/** Android 12 and later mask the splash icon to a circle too. */
const SPLASH_KIKO_SIZE_PX = 800;
const ICON_KIKO_SIZE_PX = 900;

function createTransparentCanvas(): Sharp {
  return sharp({
    create: { width: ICON_SIZE_PX, height: ICON_SIZE_PX, channels: 4, background: TRANSPARENT },
  });
}

async function drawKiko(canvas: Sharp, sizePx: number): Promise<Buffer> {
  const kiko = await sharp(KIKO_PATH).resize(sizePx, sizePx, { fit: 'inside' }).toBuffer();
  return canvas
    .composite([{ input: kiko }])
    .png()
    .toBuffer();
}

export async function writeAppIcons(): Promise<void> {
  const icon = await drawKiko(sharp(BACKGROUND_PATH).resize(ICON_SIZE_PX), ICON_KIKO_SIZE_PX);
  // The App Store rejects an icon that has an alpha channel.
  await sharp(icon).removeAlpha().toFile('assets/icon.png');

  const adaptiveIcon = await drawKiko(createTransparentCanvas(), ADAPTIVE_KIKO_SIZE_PX);
  await sharp(adaptiveIcon).toFile('assets/adaptive-icon.png');

  const splashIcon = await drawKiko(createTransparentCanvas(), SPLASH_KIKO_SIZE_PX);
  await sharp(splashIcon).toFile('assets/splash-icon.png');
}
