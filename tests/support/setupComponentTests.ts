import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// The default of one second would make a result depend on the load of the machine.
configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The tests use real SQLite and real timers, so queries and animations end between steps, where no `act` can wrap them.
// Tests wait for their results with `findBy` and `waitFor`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// @react-navigation/stack reads React Native's deprecated InteractionManager when it is imported.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) warn(message, ...details);
};
