import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

import { deleteAllPhotoFiles } from '../fakes/server/photoFiles';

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

// The app runs on real timers, so sync, toasts and lists update between a test's steps. Testing Library
// still wraps each step in act(); this stops React from reporting the updates in between.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A logged error fails the test. A test that expects one replaces console.error with jest.spyOn.
const loggedErrors = [];
console.error = (...args) => loggedErrors.push(format(...args));
afterEach(() => {
  const messages = loggedErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n')}`);
});

afterAll(deleteAllPhotoFiles);
