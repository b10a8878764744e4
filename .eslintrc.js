const DEV_IMPORTS = {
  group: ['**/dev/**', '**/e2e/**', '**/__tests__/**', 'node:*'],
  message: 'Shipped code must not import development code or Node modules.',
};

const UI_IMPORTS = {
  group: ['**/app/**', 'react', 'react-*', '@react-*', '@*/*react-native*'],
  message: 'src/ is plain TypeScript and must not import the UI layer.',
};

const ENTRY_IMPORTS = {
  group: ['**/App'],
  caseSensitive: true,
  message: 'Imports run one way: entry point -> app/ -> src/.',
};

const PHONE_ONLY_IMPORTS = {
  group: [
    '**/services/*',
    '@dr.pogodin/react-native-fs',
    '@maplibre/maplibre-react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'onnxruntime-react-native',
    'react-native-blob-util',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera*',
  ],
  message: 'Only app/services/ imports phone-only code. Call useServices().',
};

// index.js polyfills crypto.getRandomValues and Intl.PluralRules.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_GLOBALS = [
  'Buffer',
  'TextDecoder',
  'WebAssembly',
  'document',
  'localStorage',
  'structuredClone',
];
const HERMES_MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'crypto', property: 'randomUUID'},
  {object: 'crypto', property: 'subtle'},
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'AbortSignal', property: 'any'},
  {object: 'AbortSignal', property: 'timeout'},
  {property: 'throwIfAborted'},
];

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'test-results/', 'vendor/'],
  parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        'no-unused-vars': 'off',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['App.tsx', '{app,src,dev}/**/*.{ts,mts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
      },
    },
    {
      files: ['index.js', 'App.tsx', 'app/**', 'src/**'],
      rules: {
        ...restrictImports(DEV_IMPORTS),
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...HERMES_MISSING_GLOBALS.map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...HERMES_MISSING_PROPERTIES.map(api => ({
            ...api,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['App.tsx', 'app/**'],
      excludedFiles: ['app/services/**'],
      rules: {
        ...restrictImports(DEV_IMPORTS, ENTRY_IMPORTS, PHONE_ONLY_IMPORTS),
        'react-native/no-color-literals': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: restrictImports(DEV_IMPORTS, ENTRY_IMPORTS, UI_IMPORTS),
    },
    {
      files: ['*.config.js', 'dev/**', 'e2e/**', '__tests__/**'],
      env: {node: true, es2022: true},
    },
    {files: ['__tests__/**'], env: {jest: true}},
  ],
};
