import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

import './seedPropertyTests';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The real sheet opens and closes on native layout events, which Jest does not produce.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

configure({ asyncUtilTimeout: 5000 });

let consoleErrors: string[] = [];

beforeEach(() => {
  // Animations and timeouts run on fake time, which the waitFor and findBy queries advance.
  jest.useFakeTimers();
  consoleErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => void consoleErrors.push(format(...parts)));
});

afterEach(() => {
  expect(consoleErrors).toEqual([]);
});
