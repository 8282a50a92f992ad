import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import labelsByFileName from './demoPictures/detections.json';

export type DemoPicture = {
  fileName: string;
  site: string;
  isNight: boolean;
  /** Boxes are `[x, y, w, h]` on a 0-1 scale. */
  detections: { species: string; box: number[] }[];
};

export const DEMO_PICTURES: DemoPicture[] = Object.entries(labelsByFileName).map(([fileName, labels]) => ({
  fileName,
  ...labels,
}));

export const demoFileNameSchema = z.enum(Object.keys(labelsByFileName));

export const DEMO_VIDEO_FILE_NAME = 'wild_boar-night.mp4';

export const DEMO_PICTURE_DIRECTORY = path.join(__dirname, 'demoPictures');

export function readDemoFile(fileName: string): Promise<Buffer> {
  return readFile(path.join(DEMO_PICTURE_DIRECTORY, fileName));
}
