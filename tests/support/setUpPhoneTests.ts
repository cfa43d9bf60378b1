import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

import './seedPropertyTests';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The real sheet opens and closes on native layout events, which Jest does not produce. The
// mock keeps the portal, so a sheet's content renders outside its screen as it does on a phone.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = jest.requireActual('@gorhom/portal');
  const { createElement } = jest.requireActual('react');
  return {
    ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    BottomSheetModalProvider: PortalProvider,
    BottomSheetModal: ({ children }) => createElement(Portal, null, children),
  };
});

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
