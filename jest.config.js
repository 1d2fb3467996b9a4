/** Packages that ship only ES modules or untranspiled source. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
  'bcbp',
  '@protontech/jsmimeparser',
];

const commonOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist'],
};

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', '<rootDir>/src/**/*.device.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '\\.css$': '<rootDir>/test/setup/emptyModule.js' },
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/nativeModules.ts',
      '<rootDir>/test/setup/propertyTests.ts',
    ],
  };
}

module.exports = {
  // With an empty cache, a file's first test also pays for transforming lazily loaded modules.
  testTimeout: 180_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.device\\.test\\.ts$'],
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      setupFilesAfterEnv: ['<rootDir>/test/setup/propertyTests.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
