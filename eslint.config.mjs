import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}'];

/** Forbids relative imports of `directories`. Importing only their types is allowed on request. */
function forbidDirectories(directories, { allowTypeImports = false } = {}) {
  return {
    regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})/`,
    allowTypeImports,
    message: 'Imports point one way: screens, components and hooks, services, utils.',
  };
}

const devAndTestCode = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Production code must not import from dev/ or test/.',
};
const packageRoots = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale|@expo-google-fonts/inter)$',
  allowTypeImports: true,
  message: 'Import a subpath: the package root adds the whole package to the bundle.',
};
const frameworks = {
  regex: '^(react|expo|firebase|@react-|@expo|@firebase|@tanstack|zustand|node:)',
  message: 'src/utils is pure TypeScript, shared by the app and the server.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [devAndTestCode, packageRoots, ...patterns] },
      ],
    },
  };
}

const viewDirectories = ['screens', 'navigation', 'components'];

export default defineConfig(
  globalIgnores([
    '**/{lib,dist,.expo,.dev}/',
    '{ios,android,screenshots,test-results}/',
    'dev/phone/{ios,android}/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // French text has no-break spaces.
      'no-irregular-whitespace': ['error', { skipTemplates: true, skipRegExps: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.tsx', '{src,dev}/**/use*.ts'],
    ignores: testFiles,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.js', 'test/app/**', ...testFiles],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage', 'window'].map((name) => ({
          name,
          message: 'The app runs on Hermes, without Node or DOM globals.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes does not implement it.' },
      ],
    },
  },
  restrictImports(['index.ts', 'src/**']),
  restrictImports(['src/screens/**'], forbidDirectories(['services'], { allowTypeImports: true })),
  restrictImports(
    ['src/components/**'],
    forbidDirectories(['screens', 'navigation']),
    forbidDirectories(['services'], { allowTypeImports: true }),
  ),
  restrictImports(['src/hooks/**'], forbidDirectories(['screens'])),
  restrictImports(['src/services/**'], forbidDirectories([...viewDirectories, 'hooks'])),
  restrictImports(
    ['src/utils/**'],
    forbidDirectories([...viewDirectories, 'hooks', 'services', 'theme']),
    frameworks,
  ),
  restrictImports(['functions/src/**'], {
    regex: '^(\\.\\./)+src/(?!(utils|data|locales)/)',
    message: 'The server shares only src/utils, src/data and src/locales with the app.',
  }),
);
