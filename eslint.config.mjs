import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { existsSync, readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/*spec.ts', '**/test/**'];
const screens = new URL('mobile/src/screens', import.meta.url);
const areas = existsSync(screens) ? readdirSync(screens) : [];

const deviceLibraries = {
  regex:
    '^(expo(-(?!image$|linear-gradient$|status-bar$|font$).*)?|@react-native-async-storage/.*|@react-native-documents/.*|@react-native-community/datetimepicker|react-native-(android-widget|pdf|blob-util)|@bacons/.*|axios)$',
  message: 'Reach the device through a port in services/ports.',
};
const entryPointParts = {
  regex: '^((\\.\\./)+|@twofold/)(adapters|dev|test)(/|$)',
  message: 'Adapters and stand-ins are handed in by an entry point.',
};
const userInterface = {
  regex: '^(react|react-native|(\\.\\./)+(screens|components|context|hooks|navigation))(/|$)',
  allowTypeImports: true,
  message: 'Services know nothing of React or of screens.',
};
const areaInternals = (names) => ({
  regex: `^(\\.\\./|\\./)+(screens/)?(${names.join('|')})/(?!exports$)`,
  message: "Use another area only through its 'exports' file.",
});

const forbid = (files, ...patterns) => ({
  files: [files],
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [deviceLibraries, entryPointParts, ...patterns] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'dev/public/', 'mobile/ios/', 'mobile/android/', '**/test-results/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: ['error', 'smart'] } },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  // Playwright reads what a fixture needs from its first parameter's pattern, even an empty one.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  forbid('mobile/src/**'),
  forbid('mobile/src/services/**', userInterface),
  areas.map((area) => forbid(`mobile/src/screens/${area}/**`, areaInternals(areas.filter((other) => other !== area)))),
  prettier,
);
