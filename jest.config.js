const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};

const modulePathIgnorePatterns = ['<rootDir>/.cache', '<rootDir>/(dev/)?functions/lib'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    moduleNameMapper,
    modulePathIgnorePatterns,
    testEnvironment: 'node',
    transform: { '\\.tsx?$': '@swc/jest' },
    setupFiles: ['<rootDir>/tests/support/seedPropertyTests.ts'],
  };
}

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@?expo',
  '@gorhom',
  '@?firebase',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,tests/acceptance,tests/faults}/**/*.test.tsx'],
    moduleNameMapper,
    modulePathIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPhoneTests.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{domain,src,functions/src,plugins,dev,evaluation,tests/faults}/**/*.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('emulator', ['<rootDir>/tests/emulator/**/*.test.ts']),
    createNodeProject('e2e', ['<rootDir>/tests/e2e/**/*.test.ts']),
  ],
};
