const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|test)/',
  message: 'Production code cannot import dev/ or test/.',
};
const DATE_FNS_INDEX = {
  regex: '^date-fns$',
  message: 'Import by subpath to keep the bundle small.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, DATE_FNS_INDEX, ...patterns] }],
    },
  };
}

module.exports = defineConfig(
  { ignores: ['server/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // The compiler checks imports, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
  restrictImports(['src/**', 'App.tsx', 'index.ts']),
  restrictImports(['src/domain/**'], {
    regex:
      '^(react|expo|@expo|@react|@reduxjs|axios)|/(api|components|hooks|services|storage|store|theme|views)/',
    message: 'The domain layer is pure: pass time, ids and data as parameters.',
  }),
  restrictImports(['src/views/**', 'src/components/**'], {
    regex: '^(axios|expo-sqlite)$|Repository$',
    message: 'Screens reach the network and the database through thunks.',
  }),
);
