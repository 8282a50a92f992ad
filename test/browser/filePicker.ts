import { readDemoFile } from '@trail-camera/dev/demoPictures';
import type { Page } from 'playwright-core';

/** Presses a button that opens the file picker, and picks demo files by name. */
export async function pickDemoFiles(page: Page, buttonName: string, fileNames: string[]) {
  const files = await Promise.all(
    fileNames.map(async (name) => ({ name, mimeType: 'image/jpeg', buffer: await readDemoFile(name) })),
  );
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await chooser.setFiles(files);
}
