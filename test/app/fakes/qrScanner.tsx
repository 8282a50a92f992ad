import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

export function createFakeQrScanner() {
  const scanner = {
    isPermissionGranted: true,
    hasPermission: async () => scanner.isPermissionGranted,
    requestPermission: async () => scanner.isPermissionGranted,
    Viewfinder: (props) => <View testID="viewfinder" {...props} />,
    /** Waits for the viewfinder, then holds a code with `text` in front of it. */
    async scanCode(text: string) {
      const viewfinder = await screen.findByTestId('viewfinder');
      await act(async () => viewfinder.props.onScan(text));
    },
  };
  return scanner;
}
