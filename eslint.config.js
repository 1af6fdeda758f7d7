const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.test.*', 'benchmarks/suites/**', 'dev/screenshots/scenes/**'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'tests', 'benchmarks', 'scripts'];
const APP_DIRECTORIES = [
  'app',
  'providers',
  'components',
  'hooks',
  'services',
  'stores',
  'constants',
  'locales',
];
const ALL_DIRECTORIES = [
  ...APP_DIRECTORIES,
  ...DEVELOPMENT_DIRECTORIES,
  'domain',
  'functions',
  'cli',
];
const BUNDLED_FILES = ['index.ts', ...[...APP_DIRECTORIES, 'domain'].map((name) => `${name}/**`)];

/** For each production directory, the other directories that it may import. */
const IMPORT_DIRECTIONS = {
  app: ['providers', 'components', 'hooks', 'stores', 'constants', 'locales', 'domain'],
  providers: ['components', 'hooks', 'services', 'stores', 'constants', 'locales', 'domain'],
  components: ['hooks', 'services', 'stores', 'constants', 'locales', 'domain'],
  hooks: ['services', 'stores', 'constants', 'locales', 'domain'],
  services: ['stores', 'constants', 'locales', 'domain'],
  stores: ['constants', 'domain'],
  constants: ['domain'],
  locales: ['domain'],
  domain: [],
  functions: ['domain'],
  cli: ['domain'],
};

const importZones = [
  ...Object.entries(IMPORT_DIRECTIONS).map(([target, allowed]) => ({
    target,
    from: ALL_DIRECTORIES.filter((name) => name !== target && !allowed.includes(name)),
    message: `${target}/ may import only: ${[target, ...allowed].join(', ')}.`,
  })),
  { target: 'components', from: 'services/firebase', message: 'Reach the server through a hook.' },
  { target: 'index.ts', from: DEVELOPMENT_DIRECTORIES },
];

const zodImport = { name: 'zod', message: 'Import zod/v3, which is 0.6 MB smaller.' };
const largeImports = [
  zodImport,
  {
    name: '@hookform/resolvers/zod',
    message: 'It bundles zod 4. Import @hookform/resolvers/standard-schema.',
  },
  { name: 'date-fns', message: 'Import one function, such as date-fns/addDays.' },
  { name: 'date-fns/locale', message: 'Import one locale, such as date-fns/locale/fr-CA.' },
  { name: '@expo-google-fonts/sora', message: 'Import one weight, such as sora/400Regular.' },
  {
    name: 'lucide-react-native',
    message: 'Import one icon, such as lucide-react-native/icons/check.',
    allowTypeImports: true,
  },
];
const clientSdkImports = {
  regex: '^@?firebase(/|$)',
  message: 'Only services/firebase/, cli/ and entry points use the Firebase client SDK.',
};
const serverImports = {
  regex: '^(firebase-admin|firebase-functions|node:)',
  message: 'This module does not run on a phone.',
};
const frameworkImports = { regex: '^@?(react|expo)', message: 'domain/ also runs on the server.' };

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: largeImports, patterns }] };
}

const missingHermesSyntax = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes does not have toSorted. Sort a copy.',
  },
  {
    selector:
      'MemberExpression[object.name=/^(Array|Error|Map|Object|Promise|RegExp)$/][property.name=/^(escape|fromAsync|groupBy|isError|try)$/]',
    message: 'Hermes does not have this static method.',
  },
  {
    selector:
      'MemberExpression[object.name="Iterator"], MemberExpression[object.callee.property.name="matchAll"], MemberExpression[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0][property.name!="next"]',
    message: 'Hermes does not have iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'Literal[regex.flags=/v/]',
    message: 'Hermes does not have the v flag. Use the u flag.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|DurationFormat|ListFormat|Locale|RelativeTimeFormat|Segmenter|supportedValuesOf)$/]',
    message: 'Hermes does not have this Intl API.',
  },
  {
    selector: 'MemberExpression[property.name=/^(formatToParts|formatRange|formatRangeToParts)$/]',
    message: 'Hermes on iOS does not have this Intl method.',
  },
  {
    selector: 'Property[key.name=/^(signDisplay|notation|compactDisplay)$/]',
    message: 'Hermes on iOS does not have this Intl.NumberFormat option.',
  },
];
const impureSyntax = [
  {
    selector:
      'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
    message: 'domain/ has no clock: take the time as a parameter.',
  },
  {
    selector: 'MemberExpression[object.name="Math"][property.name="random"]',
    message: 'domain/ is deterministic: take the value as a parameter.',
  },
];

module.exports = defineConfig(
  globalIgnores(['**/.expo', '**/dist', '**/lib', 'android', 'ios']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // The compiler checks these, and each rule parses every imported package again.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': ['error', zodImport],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  // Metro inlines environment variables only in the files that it bundles.
  {
    ignores: BUNDLED_FILES,
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: BUNDLED_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(clientSdkImports, serverImports),
      'no-restricted-globals': [
        'error',
        '__DEV__',
        { name: 'crypto', message: 'Hermes does not have Web Crypto. Use expo-crypto.' },
      ],
      'no-restricted-syntax': ['error', ...missingHermesSyntax],
    },
  },
  {
    files: ['index.ts', 'services/firebase/**'],
    ignores: TEST_FILES,
    rules: restrictImports(serverImports),
  },
  { files: ['functions/**'], ignores: TEST_FILES, rules: restrictImports(clientSdkImports) },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(clientSdkImports, serverImports, frameworkImports),
      'no-restricted-globals': ['error', 'console', 'crypto', 'fetch', 'process', 'setTimeout'],
      'no-restricted-syntax': ['error', ...missingHermesSyntax, ...impureSyntax],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
);
