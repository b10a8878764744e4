/** Packages that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@mapbox',
  '@noble',
  '@rapideditor',
  'image-dimensions',
  'immer',
  'p-limit',
  'p-timeout',
  'react-redux',
  'robust-predicates',
  'splaytree',
  'uuid',
  'yocto-queue',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
];

/** Adds .mjs and .mts, which Jest's default pattern and the preset's omit. */
const transform = {
  '\\.(m?js|tsx?)$': 'babel-jest',
  '\\.mts$': [
    'babel-jest',
    {
      configFile: false,
      presets: ['@babel/preset-typescript'],
      plugins: ['@babel/plugin-transform-modules-commonjs'],
    },
  ],
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/phone/'],
      transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/__tests__/phone/setup.js',
      ],
      testMatch: ['<rootDir>/__tests__/phone/**/*.test.{ts,tsx}'],
      transform,
      transformIgnorePatterns,
    },
  ],
};
