import { TextDecoder } from 'node:util';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Where Node's Buffer exists, @exodus/bytes takes the global TextDecoder for Node's, but jest-expo
// installs Expo's, which lacks UTF-16. On a phone the library uses its own decoder.
Object.assign(globalThis, { TextDecoder });

// Under the worklets mock, gesture-handler logs this for the library's own swipeable row.
const WORKLET_MOCK_MESSAGE = 'Some of the callbacks in the gesture are worklets';
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes(WORKLET_MOCK_MESSAGE)) logError(message, ...details);
};
