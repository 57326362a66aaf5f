import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A layer may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'redux', 'services', 'utils'];

const layersAbove = (layer) =>
  LAYERS.slice(0, LAYERS.indexOf(layer)).map((above) => ({
    regex: `^(\\.\\./)+${above}/`,
    message: `Imports run one way: ${LAYERS.join(', ')}.`,
  }));

const frameworks = {
  regex: '^(react|@react-|@reduxjs/)',
  message: 'Only services/platform touches React Native; the rest also runs under plain Node.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default typescript.config(
  { ignores: ['dist', '.cache', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  ...LAYERS.slice(1, 4).map((layer) => restrictImports([`src/${layer}/**`], layersAbove(layer))),
  restrictImports(['src/services/**'], [...layersAbove('services'), frameworks]),
  restrictImports(['src/services/platform/**'], layersAbove('services')),
  restrictImports(['src/utils/**'], [...layersAbove('utils'), frameworks]),
  {
    files: ['**/*.{js,mjs,cjs,jsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
