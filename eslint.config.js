import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const NON_PRODUCTION_CODE = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|bench)/',
  message: 'Production code imports nothing from dev/, test/ or bench/.',
};
const SERVER_CODE = {
  regex: 'functions/(src|index)',
  message: 'The app imports only functions/common/ from the server.',
};
const FIREBASE_SDK = {
  regex: '^@?firebase',
  message: 'Only api/ and services/ import the Firebase SDK.',
};
const API_LAYER = {
  regex: '^\\.{1,2}/(.*/)?(api|services)/',
  message: 'Screens reach the server through store/, and devices through useServices.',
};
const UPPER_LAYERS = {
  regex: '^\\.{1,2}/(.*/)?(components|navigation|hooks)/',
  message: 'Data flows one way: screen, store, api.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [NON_PRODUCTION_CODE, ...patterns] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'dev/.data/', 'screenshots/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{functions,dev,test,bench}/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  restrictImports(['functions/**'], []),
  restrictImports(['index.js', '{api,services}/**'], [SERVER_CODE, UPPER_LAYERS]),
  restrictImports(['{store,caching,utils}/**'], [SERVER_CODE, FIREBASE_SDK, UPPER_LAYERS]),
  restrictImports(
    ['App.jsx', '{components,hooks,navigation,theme}/**'],
    [SERVER_CODE, FIREBASE_SDK, API_LAYER],
  ),
]);
