import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { cleanupAsync, configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';

import { installNetwork, resetNetwork } from './network';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup does not work with version 2.0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 60 }),
}));

// Listeners deliver real server events at any time, outside act(), as they do on a phone. The
// library's own cleanup would turn act() warnings on and unmount the app before its checks run.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;
beforeEach(cleanupAsync);
beforeEach(resetNetwork);

// An error boundary or a library can log a defect that no assertion of the test sees.
const consoleProblems = [];
for (const level of ['error', 'warn']) {
  const logValues = console[level];
  console[level] = (...values) => {
    consoleProblems.push(String(values[0]));
    logValues(...values);
  };
}
afterEach(() => expect(consoleProblems.splice(0)).toEqual([]));

// React's development build records a stack for each element; jest's limit of 100 frames is costly.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 30_000 });
// Firestore logs each failed connection, and tests cause them on purpose.
setLogLevel('silent');
installNetwork();
