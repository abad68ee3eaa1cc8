// Lint rules for all code, including the direction of imports between packages.
import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const TEXT_NODE_SELECTORS = [
  'JSXText[value=/\\S/]',
  'JSXExpressionContainer > :matches(Literal, TemplateLiteral)',
];

const ALLOWED_IMPORTS = {
  mobile: ['guidance', 'shared'],
  guidance: ['shared'],
  map: ['shared'],
  server: ['shared'],
  shared: [],
};

function restrictImports([packageName, allowedPackages]) {
  const forbiddenPackages = Object.keys(ALLOWED_IMPORTS).filter(
    name => name !== packageName && !allowedPackages.includes(name)
  );
  const patterns = [
    {
      group: forbiddenPackages.map(name => `@throughline/${name}`),
      message: `${packageName} may import only: ${allowedPackages.join(', ') || 'no other workspace'}.`,
    },
    {
      regex: `^(\\.\\./)+(dev|test|bench|(${Object.keys(ALLOWED_IMPORTS).join('|')})/src)/`,
      message: 'A relative import must stay inside its package.',
    },
  ];
  return {
    files: [`packages/${packageName}/**/*.{js,ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', '**/.cache/', 'data/', 'screenshots/'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{packages,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['{packages/mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}'],
    rules: {
      // The map page does all networking.
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
      ],
      // A browser draws such a string, so the preview hides the error.
      'no-restricted-syntax': [
        'error',
        ...TEXT_NODE_SELECTORS.map(selector => ({
          selector: `JSXElement:not([openingElement.name.name=/Text$/]) > ${selector}`,
          message:
            'React Native accepts a string only inside a Text component.',
        })),
      ],
    },
  },
  {
    files: ['packages/mobile/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  Object.entries(ALLOWED_IMPORTS).map(restrictImports)
);
