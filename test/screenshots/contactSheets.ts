import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SCREENSHOTS_PER_SHEET = 10;
const COLUMN_COUNT = 5;

/** Joins the screenshots of one group and variant (such as `en-dark`) into overviews under `sheets/`. */
export async function createContactSheets(
  outputDirectory: string,
  groupName: string,
  variant: string,
  width: number,
) {
  const fileNames = (await readdir(outputDirectory)).filter(
    (name) => name.startsWith(`${groupName}-`) && name.endsWith(`.${variant}.png`),
  );
  await mkdir(path.join(outputDirectory, 'sheets'), { recursive: true });
  for (let start = 0; start < fileNames.length; start += SCREENSHOTS_PER_SHEET) {
    const images = await Promise.all(
      fileNames
        .slice(start, start + SCREENSHOTS_PER_SHEET)
        .map((name) => sharp(path.join(outputDirectory, name)).resize({ width }).toBuffer()),
    );
    const sheet =
      images.length > 1
        ? sharp(images, { join: { across: COLUMN_COUNT, shim: 12, background: '#888' } })
        : sharp(images[0]);
    const sheetNumber = start / SCREENSHOTS_PER_SHEET + 1;
    await sheet.toFile(path.join(outputDirectory, 'sheets', `${groupName}-${sheetNumber}.${variant}.png`));
  }
}
