const path = require('node:path');

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    globalSetup: '<rootDir>/../scripts/builds/server.ts',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/device.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...preset.transform['\\.[jt]sx?$'][1], configFile: path.join(__dirname, 'babel.config.js') },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(\\.pnpm|react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|country-to-currency))',
      'babel-preset',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // React Native's XMLHttpRequest is native code, so axios uses Node's HTTP here.
      '^axios$': require.resolve('axios'),
    },
  };
};

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
