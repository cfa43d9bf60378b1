import { readFirebaseConfig } from './firebaseConfig';

const VALID_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'basin-test',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:1234:web:abc123',
};

afterEach(() => jest.restoreAllMocks());

test('reads the configuration from the environment', () => {
  jest.replaceProperty(process, 'env', VALID_ENVIRONMENT);
  expect(readFirebaseConfig()).toEqual({
    apiKey: 'key',
    projectId: 'basin-test',
    appId: '1:1234:web:abc123',
  });
});

test('names every missing variable', () => {
  jest.replaceProperty(process, 'env', {});
  expect(readFirebaseConfig).toThrow(Object.keys(VALID_ENVIRONMENT).join(', '));
});

test.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', '  '],
  ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'Basin Test'],
  ['EXPO_PUBLIC_FIREBASE_APP_ID', 'com.example.basin'],
])('names only %s when its value is %j', (variableName, value) => {
  jest.replaceProperty(process, 'env', { ...VALID_ENVIRONMENT, [variableName]: value });
  expect(readFirebaseConfig).toThrow(`configuration: ${variableName}.`);
});
