import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A local image, and the name of the JPEG file that leaves the app. */
export type ExportedImage = { uri: string; fileName: string };

const JPEG_QUALITY = 0.95;

/** Re-encodes the pixels, which drops EXIF with its GPS position. Each call deletes the previous copy. */
export async function createPlainCopy({ uri, fileName }: ExportedImage): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();

  const directory = new Directory(Paths.cache, 'outgoing');
  directory.create({ idempotent: true });
  directory.list().forEach((entry) => entry.delete());
  const copy = new File(directory, fileName);
  await new File(result.uri).move(copy);
  return copy;
}
