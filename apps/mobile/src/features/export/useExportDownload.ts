import { Linking } from 'react-native';
import { showErrorToast } from '../../ui';
import { useGetExportQuery } from './exportApi';

/** Returns a function that hands the ZIP to the browser, whose download goes on after the app is closed. */
export function useExportDownload(): () => Promise<void> {
  const { refetch } = useGetExportQuery();
  return async () => {
    try {
      // The URL on screen may have expired.
      const status = await refetch().unwrap();
      if (status.state === 'ready') {
        await Linking.openURL(status.url);
      }
    } catch (error) {
      showErrorToast(error);
    }
  };
}
