const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

// Jest runs CommonJS, so it must compile the packages that ship only ES modules.
const esmOnlyPackages = [
  '@notifee',
  '@formatjs',
  'copy-anything',
  'is-network-error',
  'is-port-reachable',
  'p-map',
  'p-retry',
  'p-timeout',
  'p-wait-for',
  'superjson',
  // execa and its dependencies
  'execa',
  'get-stream',
  'human-signals',
  'is-stream',
  'mimic-fn',
  'npm-run-path',
  'onetime',
  'path-key',
  'strip-final-newline',
].join('|');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['<rootDir>/tests/support/setEmulatorEnvironment.ts'],
};

const nodeOptions = {
  ...sharedOptions,
  // Jest does not apply moduleNameMapper to a global setup file, so the compiler maps `@/` too.
  transform: {
    '\\.[jt]sx?$': [
      '@swc/jest',
      { jsc: { target: 'es2022', baseUrl: __dirname, paths: { '@/*': ['./*'] } } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${esmOnlyPackages})/)`],
};

function matchTestsIn(directories) {
  return directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`);
}

/** @type {import('jest').Config} */
module.exports = {
  // A function's first call starts its process, and a lock conflict in the emulator lasts seconds.
  testTimeout: 90_000,
  // Tests often wait for the emulators, so workers outnumber cores.
  maxWorkers: Math.min(availableParallelism() + 1, 4),
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: matchTestsIn([
        'cli',
        'constants',
        'dev',
        'domain',
        'functions',
        'locales',
        'scripts',
        'benchmarks',
        'tests/cli',
        'tests/rules',
        'tests/server',
      ]),
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: matchTestsIn([
        'components',
        'hooks',
        'providers',
        'services',
        'stores',
        'tests/acceptance',
        'tests/app',
      ]),
      moduleNameMapper: {
        ...sharedOptions.moduleNameMapper,
        // Metro compiles this package's source too, which is what turns its handlers into worklets.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      testEnvironment: '<rootDir>/tests/support/appEnvironment.js',
      resolver: '<rootDir>/tests/support/appResolver.js',
      setupFilesAfterEnv: [
        '<rootDir>/tests/support/restoreNodeGlobals.ts',
        '<rootDir>/tests/support/mockNativeModules.ts',
        '<rootDir>/tests/support/configureTestingLibrary.ts',
      ],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${esmOnlyPackages}|@gorhom/bottom-sheet|`),
      ),
    },
    {
      ...nodeOptions,
      displayName: 'browser',
      testMatch: matchTestsIn(['tests/browser']),
      globalSetup: '<rootDir>/tests/browser/support/globalSetup.ts',
      globalTeardown: '<rootDir>/tests/browser/support/globalTeardown.ts',
    },
  ],
};
