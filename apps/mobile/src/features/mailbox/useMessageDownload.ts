import type { MessageLogEntry } from '@trail-camera/contract/messageLog';
import { Linking } from 'react-native';
import { showErrorToast } from '../../ui';
import { useGetMessageLogQuery } from './mailboxApi';

type UrlSelector = (entry: MessageLogEntry) => string | null | undefined;

/** Returns a function that hands one of a message's files to the browser, which saves it. */
export function useMessageDownload(
  cameraId: string,
  messageId: string,
): (selectUrl: UrlSelector) => Promise<void> {
  const { refetch } = useGetMessageLogQuery(cameraId);
  return async (selectUrl) => {
    try {
      // The URLs on screen may have expired.
      const entry = (await refetch().unwrap()).find(({ id }) => id === messageId);
      const url = entry && selectUrl(entry);
      if (url) {
        await Linking.openURL(url);
      }
    } catch (error) {
      showErrorToast(error);
    }
  };
}
