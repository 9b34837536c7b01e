const preset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
// Tests run the React Compiler's output, as the bundled app does.
const caller = { ...babelOptions.caller, supportsReactCompiler: true };

module.exports = {
  transform: { [SOURCE_PATTERN]: [transformer, { ...babelOptions, caller }] },
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [...preset.setupFiles, '<rootDir>/test/mockNativeModules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testMatch: ['**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/dist/'],
  // The first render in a file loads React Native's lazily required modules.
  testTimeout: 120_000,
};
