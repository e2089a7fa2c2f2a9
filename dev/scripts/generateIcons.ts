import { palettes } from '@rackmates/mobile/src/theme/palettes';
import sharp from 'sharp';

const ASSET_DIRECTORY = 'mobile/assets';

interface IconSpecification {
  fileName: string;
  size: number;
  /** The logo's share of the width. Android crops an adaptive icon to a circle of 61%. */
  logoScale: number;
  isOpaque?: boolean;
  isWhite?: boolean;
}

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.72, isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.54 },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, logoScale: 0.54, isWhite: true },
  { fileName: 'splash-icon.png', size: 1024, logoScale: 0.9 },
  { fileName: 'notification-icon.png', size: 96, logoScale: 0.92, isWhite: true },
];

for (const { fileName, size, logoScale, isOpaque, isWhite } of ICONS) {
  const logo = sharp(`${ASSET_DIRECTORY}/logo.svg`).resize(Math.round(size * logoScale));
  const input = await (isWhite ? logo.linear(0, 255) : logo).png().toBuffer();
  const background = isOpaque ? palettes.dark.screen : 'transparent';
  const icon = sharp({ create: { width: size, height: size, channels: 4, background } }).composite([
    { input },
  ]);
  await (isOpaque ? icon.removeAlpha() : icon).toFile(`${ASSET_DIRECTORY}/${fileName}`);
}
