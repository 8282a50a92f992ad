import NetInfo from '@react-native-community/netinfo';
import { nativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the system state %s as %s', (isConnected, expectedState) => {
  const listener = jest.fn();
  nativeConnectivity.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(expectedState);
});
