const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const { readdirSync } = require('node:fs');

const testFiles = ['tests/**', '**/*.test.{ts,tsx}'];

const screenZones = readdirSync(`${__dirname}/src/screens`).map((screenName) => ({
  target: `./src/screens/${screenName}`,
  from: './src/screens',
  except: [`./${screenName}`],
  message: 'A screen must not import another screen. Move shared code to src/components.',
}));

const layerZones = [
  { target: './domain', from: ['./src', './functions', './dev', './evaluation', './tests'] },
  { target: ['./src', './index.ts'], from: ['./functions', './dev', './evaluation', './tests'] },
  { target: './functions', from: ['./src', './dev', './evaluation', './tests'] },
];

module.exports = defineConfig([
  { ignores: ['**/lib', '**/dist', 'dev/dist-*', '**/.expo', '.cache', 'ios', 'android'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    // These rules parse every imported package, and tsc reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: testFiles, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...screenZones] }],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', 'expo*', 'firebase*', 'node:*', '@tanstack/*', 'zustand*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'domain/ must not read the system clock. Take the time as a parameter.',
        },
      ],
    },
  },
]);
