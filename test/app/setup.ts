import { cleanupAsync, configure } from '@testing-library/react-native/pure';

// Libraries whose native half does not exist under jest. The app's own modules are never mocked.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
jest.mock('expo-localization', () => jest.requireActual('./localizationMock'));
jest.mock('burnt', () => ({ toast: jest.fn(), alert: jest.fn() }));
jest.mock('expo-video', () => jest.requireActual('./expoVideoMock'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

configure({ asyncUtilTimeout: 10_000 });

// The library's own hook yields to the event loop before it unmounts, and a timer of the tab bar or a list
// would then update state outside `act`. The `pure` entry point registers no hook, so this one runs first.
afterEach(cleanupAsync);
afterEach(() => jest.clearAllMocks());

// RTK Query keeps a 60-second timer for each unused result, which would keep the jest worker alive.
const timers = [];
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (...parameters) => {
  const timer = startTimer(...parameters);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));
