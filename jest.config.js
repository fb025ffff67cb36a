module.exports = {
  // The first render of a suite transforms every module, which exceeds the default of 5 s.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/app'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/app/support/setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setupAfterEnv.ts'],
    // The preset does not transform `.mjs`, so tests load the CommonJS build of the same icons.
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  })),
};
