import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { createPlainCopy, type ExportedImage } from './createPlainCopy';

export type SystemShare = {
  shareText(message: string): Promise<void>;
  /** Shares a copy without metadata. */
  shareImage(image: ExportedImage): Promise<void>;
};

export const nativeSystemShare: SystemShare = {
  async shareText(message) {
    await Share.share({ message });
  },

  async shareImage(image) {
    // The copy outlives this call, because the receiving app may read it later.
    const copy = await createPlainCopy(image);
    await shareAsync(copy.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
};
