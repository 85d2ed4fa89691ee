const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const PURE_DIRECTORIES = ['core', 'locales', 'theme', 'utils'];

// These pass in Jest and in the browser, and crash on a phone.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const REGEX_V_FLAG = { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE };

const PURITY_MESSAGE = 'Pure code takes the time, ids and I/O results as parameters.';

module.exports = defineConfig([
  globalIgnores(['android/', 'ios/', 'build/', 'dev/dist/', '**/.expo/', '**/.build/']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: PURE_DIRECTORIES.map((directory) => `src/${directory}`),
              from: 'src',
              except: PURE_DIRECTORIES.map((directory) => `./${directory}`),
            },
            {
              target: ['dev/**', 'src/*.js', 'src/!(platform|androidWidgets)/**'],
              from: ['src/platform', 'src/androidWidgets'],
            },
            { target: ['src', 'index.js'], from: ['dev', 'test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', REGEX_V_FLAG],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'window',
        'document',
        'localStorage',
      ],
    },
  },
  {
    files: [`src/{${PURE_DIRECTORIES.join(',')}}/**/*.js`, 'src/extensionEntry.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|date-fns/|yup$|unicode-segmenter/)', message: PURITY_MESSAGE },
          ],
        },
      ],
      'no-restricted-globals': ['error', ...Object.keys(globals.browser), 'process'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'Date', property: 'now', message: PURITY_MESSAGE },
        { object: 'Math', property: 'random', message: PURITY_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        REGEX_V_FLAG,
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: PURITY_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{bench,config,plugins,scripts,test}/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**/*.js'],
    ignores: ['test/e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);
