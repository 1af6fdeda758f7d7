const { readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');

// Knip runs app.config.ts, which throws without these variables.
for (const name of Object.keys(parseEnv(readFileSync('.env.example', 'utf8')))) {
  process.env[name] ??= 'unused';
}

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
};
