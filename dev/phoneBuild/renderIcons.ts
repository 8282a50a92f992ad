// Renders the app's icons from assets/icons/mark.svg. Run `npx tsx dev/phoneBuild/renderIcons.ts` after editing it.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DARK_COLORS, LIGHT_COLORS } from '@trail-camera/server/pages/brand';
import sharp from 'sharp';
import { MOBILE_DIRECTORY } from '../expo';

type IconOptions = { fileName: string; size: number; markRatio: number; color: string; background?: string };

const ICON_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets/icons');
const ICON_BACKGROUND = '#1B3822';

const ICONS: IconOptions[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    markRatio: 0.76,
    color: DARK_COLORS.accent,
    background: ICON_BACKGROUND,
  },
  // Android may mask everything outside a circle of 66/108 of the size.
  { fileName: 'adaptiveIcon.png', size: 1024, markRatio: 0.44, color: DARK_COLORS.accent },
  // Android masks a splash image to a circle too.
  { fileName: 'splashLight.png', size: 1024, markRatio: 0.68, color: LIGHT_COLORS.accent },
  { fileName: 'splashDark.png', size: 1024, markRatio: 0.68, color: DARK_COLORS.accent },
  // Android uses only the alpha channel.
  { fileName: 'notificationIcon.png', size: 96, markRatio: 1, color: '#FFFFFF' },
];

async function renderIcon({ fileName, size, markRatio, color, background }: IconOptions): Promise<void> {
  const svg = await readFile(path.join(ICON_DIRECTORY, 'mark.svg'), 'utf8');
  const mark = await sharp(Buffer.from(svg.replaceAll('currentColor', color)))
    .resize(Math.round(size * markRatio))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background: background ?? '#00000000' } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(path.join(ICON_DIRECTORY, fileName));
}

void Promise.all(ICONS.map(renderIcon));
