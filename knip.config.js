process.loadEnvFile('dev/placeholder.env');

module.exports = {
  // These files are loaded by path or by directory listing, not by an import.
  entry: [
    'app/**/*.{ts,tsx}',
    'benchmarks/suites/*.ts',
    'dev/{index.ts,app.config.ts,metro.config.js}',
    'dev/functions/index.ts',
    'dev/screenshots/scenes/*.ts',
    'functions/src/index.ts',
    'scripts/createFirstOperator.ts',
  ],
  // Bugsnag requires these native modules, so their versions must match the Expo SDK.
  ignoreDependencies: ['expo-application', 'expo-device'],
};
