const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const FIREBASE_IMPORTS = {
  group: ['firebase/*'],
  message: 'Only src/api/ and src/firebase.js import the Firebase SDK.',
};
const HEAVY_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'date-fns/locale', message: 'Import date-fns/locale/<code>.' },
  { name: 'zod', message: 'zod is for the server only.' },
];

function createZone(target, from) {
  return { target, from };
}

// Imports go one way: screens → components → hooks → stores → api → domain in the app, and
// feature → payments → ledger on the server. Production code never imports dev/.
const IMPORT_ZONES = [
  createZone(['./src', './functions', './index.js'], ['./dev', './tests']),
  { target: './src', from: './functions/src', except: ['./domain'] },
  createZone('./functions', './src'),
  createZone('./src/api', ['./src/stores', './src/hooks', './src/components', './src/screens']),
  createZone('./src/stores', ['./src/hooks', './src/components', './src/screens']),
  createZone(['./src/hooks', './src/utils'], ['./src/components', './src/screens']),
  createZone('./src/components', './src/screens'),
  createZone(['./src/screens', './src/components', './src/hooks'], './src/device'),
  { target: './functions/src/domain', from: './functions/src', except: ['./domain'] },
  {
    target: './functions/src/ledger',
    from: './functions/src',
    except: ['./ledger', './domain', './runtime'],
  },
  {
    target: './functions/src/payments',
    from: './functions/src',
    except: [
      './payments',
      './auth',
      './ledger',
      './notifications',
      './gateways',
      './domain',
      './runtime',
    ],
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'screenshots/', 'src/locales/compiled/'] },
  expoConfig,
  {
    files: ['**/*.{js,mjs}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-unused-vars': ['error', { args: 'none', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**', 'functions/src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: HEAVY_IMPORTS, patterns: [FIREBASE_IMPORTS] }],
    },
  },
  {
    files: ['src/api/**', 'src/firebase.js'],
    rules: { 'no-restricted-imports': ['error', { paths: HEAVY_IMPORTS }] },
  },
  {
    files: ['functions/**', 'dev/functions/**', 'tests/**', '**/*.mjs', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**/*.js', 'dev/bench/**/*.js'], languageOptions: { globals: globals.jest } },
]);
