import type { SystemShare } from '@trail-camera/mobile/src/platform/systemShare';
import { copyText } from '@trail-camera/mobile/src/ui';
import { downloadImage } from './photoLibrary';

/** A desktop browser has no share sheet, so text goes to the clipboard and an image to the downloads. */
export const previewSystemShare: SystemShare = { shareText: copyText, shareImage: downloadImage };
