import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The default of 1 s is too short for the first render of a screen on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

// react-native-drawer-layout triggers this warning on import, in every test file that renders the app.
const logWarning = console.warn;
console.warn = (message, ...args) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) logWarning(message, ...args);
};
