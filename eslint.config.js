const js = require('@eslint/js');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test{,.ios,.android}.js', '**/testing/**'];

const LAYER_ZONES = [
  {
    target: ['App', 'index.js'],
    from: ['dev', 'e2e', 'bench'],
    message: 'The release must build without this directory.',
  },
  { target: 'App/page', from: 'App', except: ['./page'], message: 'page/ imports nothing else from App/.' },
  {
    target: ['App/components', 'App/theme', 'App/network', 'App/apiClient'],
    from: 'App/features',
    message: 'Shared code imports no feature.',
  },
];

const TEST_SUPPORT_IMPORTS = { regex: '(^|/)testing/', message: 'Only tests import test support.' };
const ICON_BARREL_IMPORT = {
  name: 'lucide-react-native',
  message: 'Import lucide-react-native/icons/<name>. The barrel bundles every icon.',
};
const IMPURE_IMPORTS = {
  regex: '^(node:|[^.]*(react|redux|expo))',
  message: 'page/ holds pure functions: no React, React Native, Redux or I/O.',
};

const STAND_IN_MESSAGE = 'App/ is written for the phone. Hand a stand-in in from an entry point in dev/.';
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'location', '__DEV__'].map(
  (name) => ({
    name,
    message: STAND_IN_MESSAGE,
  }),
);

const WEB_BRANCH_SELECTORS = [
  "BinaryExpression:has(> MemberExpression[property.name=/^(EXPO_)?OS$/]) > Literal[value='web']",
  "SwitchStatement[discriminant.property.name='OS'] > SwitchCase > Literal[value='web']",
  "CallExpression[callee.object.name='Platform'] > ObjectExpression > Property[key.name='web']",
];

module.exports = defineConfig([
  globalIgnores([
    'android',
    'ios',
    'build',
    'coverage',
    'test-results',
    '.expo',
    'App/apiClient/schema.d.ts',
  ]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': 'error',
      // fast-check documents its default import, as in `fc.assert`.
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    name: 'code that ships',
    files: ['App/**/*.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-restricted-globals': ['error', { globals: BROWSER_GLOBALS, checkGlobalObject: true }],
      'no-restricted-imports': ['error', { paths: [ICON_BARREL_IMPORT], patterns: [TEST_SUPPORT_IMPORTS] }],
      'no-restricted-syntax': [
        'error',
        ...WEB_BRANCH_SELECTORS.map((selector) => ({ selector, message: STAND_IN_MESSAGE })),
      ],
    },
  },
  {
    name: 'web-only files',
    files: ['App/**/*.web.js'],
    rules: { 'no-restricted-syntax': ['error', { selector: 'Program', message: STAND_IN_MESSAGE }] },
  },
  {
    name: 'page model',
    files: ['App/page/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, 'fetch', 'WebSocket', 'XMLHttpRequest'],
      'no-restricted-imports': ['error', { patterns: [IMPURE_IMPORTS, TEST_SUPPORT_IMPORTS] }],
    },
  },
  {
    name: 'Jest tests',
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    name: 'Node tooling',
    files: ['*.config.js', '{bench,dev,e2e,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // A Playwright test starts a fixture by naming it in a destructured parameter, and `use` is not React's hook.
    name: 'Playwright tests',
    files: ['e2e/**'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-unused-vars': ['error', { args: 'none' }],
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
