const { readdirSync } = require('node:fs');

const features = readdirSync(`${__dirname}/src/features`);

// A layer may import the layers after it, never those before it.
const LAYERS = ['screens', 'components', 'hooks', 'application', 'domain'];

const zones = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './bench'] },
  { target: './src/shared', from: ['./src/features', './src/app'] },
  { target: './src/features', from: './src/app' },
  { target: './src/shared/domain', from: './src/shared', except: ['./domain'] },
  { target: './src/shared/application', from: './src/shared/ui' },
  {
    target: [
      './src/app',
      './src/features',
      './src/shared/application',
      './src/shared/ui',
    ],
    from: './src/shared/infrastructure',
    message: 'Adapters are handed in by an entry point.',
  },
  ...features.flatMap(name => [
    {
      target: [
        './src/app',
        ...features
          .filter(other => other !== name)
          .map(other => `./src/features/${other}`),
      ],
      from: `./src/features/${name}`,
      except: ['./index.ts'],
      message: 'Reach a feature through its index.ts.',
    },
    ...LAYERS.slice(1).map((layer, index) => ({
      target: `./src/features/${name}/${layer}`,
      from: LAYERS.slice(0, index + 1).map(
        above => `./src/features/${name}/${above}`,
      ),
    })),
  ]),
];

const heavyRoots = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  message: 'Import the one module: the package root bloats the bundle.',
  allowTypeImports: true,
}));

module.exports = {
  root: true,
  ignorePatterns: ['dist', 'build', 'coverage', 'test-results'],
  extends: [
    '@react-native',
    'plugin:@typescript-eslint/recommended',
    'plugin:import/typescript',
    'prettier',
  ],
  plugins: ['import'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'react-native/no-raw-text': 'error',
    'react-native/no-inline-styles': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    {
      files: ['dev/main.tsx'],
      rules: { 'react-native/no-raw-text': ['error', { skip: ['p'] }] },
    },
    {
      files: ['*.js', 'test/**', '**/tests/**'],
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['**/tests/**'],
      rules: {
        'import/no-restricted-paths': ['error', { zones }],
        'import/no-cycle': ['error', { ignoreExternal: true }],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: heavyRoots },
        ],
        // Chromium and Node have these; Hermes does not.
        'no-restricted-globals': [
          'error',
          'Buffer',
          'crypto',
          'document',
          'structuredClone',
          'TextDecoder',
          'window',
        ],
        'no-restricted-properties': [
          'error',
          ...['formatToParts', 'toReversed', 'toSorted', 'toSpliced'].map(
            property => ({ property }),
          ),
          ...['Object', 'Map'].map(object => ({ object, property: 'groupBy' })),
          ...[
            'ListFormat',
            'Locale',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
          ].map(property => ({ object: 'Intl', property })),
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['**/tests/**'],
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
      rules: {
        '@typescript-eslint/no-floating-promises': 'error',
        '@typescript-eslint/no-unsafe-assignment': 'error',
        '@typescript-eslint/naming-convention': [
          'error',
          { selector: 'typeLike', format: ['PascalCase'] },
          {
            selector: 'variable',
            types: ['boolean'],
            format: ['PascalCase'],
            prefix: ['is', 'has', 'should'],
          },
        ],
      },
    },
    {
      files: ['src/**/domain/**', 'src/**/application/**'],
      excludedFiles: ['**/tests/**'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: heavyRoots,
            patterns: ['react', 'react-*', '@react-*', '**/ui/*'],
          },
        ],
      },
    },
  ],
};
