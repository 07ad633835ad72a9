// Top to bottom: a folder of src/ imports only from the ones after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'design-system',
  'services',
  'repository',
  'rules',
  'utils',
].map((folder) => `./src/${folder}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  {
    target: ['./App.js', ...LAYERS.filter((layer) => layer !== './src/services')],
    from: './src/services',
    message: 'Entry points hand services in.',
  },
  {
    target: ['./src', './App.js', './index.js'],
    from: ['./dev', './test', './scripts'],
    message: 'Nothing that ships may depend on development code.',
  },
];

const OFFLINE = 'Last Pin makes no network calls and opens no links.';
const NOT_IN_HERMES = 'Hermes, the engine on phones, does not have it.';

module.exports = {
  root: true,
  extends: ['@react-native', 'airbnb'],
  parser: '@babel/eslint-parser',
  env: { es2022: true },
  ignorePatterns: ['build/', 'coverage/', 'vendor/', 'ios/Pods/', '!.eslintrc.js'],
  settings: {
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    // The resolver predates package "exports", which is all that these offer.
    'import/no-unresolved': ['error', { ignore: ['ionicons/static$', '^vite$', '\\?url$'] }],
    'import/prefer-default-export': 'off',
    'react/jsx-filename-extension': ['error', { extensions: ['.js'] }],
    'react/jsx-uses-react': 'off',
    'react/react-in-jsx-scope': 'off',
    // React 19 ignores defaultProps; optional props use default arguments.
    'react/require-default-props': 'off',
    'react-hooks/exhaustive-deps': ['error', { additionalHooks: '^useQuery$' }],
  },
  overrides: [
    {
      files: ['src/**', 'App.js', 'index.js'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({ name, message: OFFLINE })),
          ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator'].map((name) => ({
            name,
            message: NOT_IN_HERMES,
          })),
        ],
        'no-restricted-imports': [
          'error',
          { name: 'react-native', importNames: ['Linking'], message: OFFLINE },
          { name: 'date-fns', message: 'Import date-fns/<function>: Metro keeps unused exports.' },
        ],
        'no-restricted-properties': [
          'error',
          ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((property) => ({
            property,
            message: OFFLINE,
          })),
          ...['toSorted', 'groupBy'].map((property) => ({ property, message: NOT_IN_HERMES })),
        ],
        'no-restricted-syntax': [
          'error',
          'ForInStatement',
          {
            selector:
              'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
            message: `Iterator helper: ${NOT_IN_HERMES}`,
          },
        ],
      },
    },
    {
      // These wrap one component and pass its props through.
      files: [
        'src/design-system/components/**',
        'src/components/**/{FormField,DraftField,EmptyScreen}.js',
      ],
      rules: { 'react/jsx-props-no-spreading': 'off' },
    },
    {
      files: ['dev/**', 'test/**', 'scripts/**', '*.config.js'],
      env: { browser: true, node: true },
      rules: {
        'import/no-extraneous-dependencies': ['error', { devDependencies: true }],
        // A user's steps happen one after another.
        'no-await-in-loop': 'off',
        'no-restricted-syntax': ['error', 'ForInStatement'],
      },
    },
    {
      files: ['test/**'],
      excludedFiles: ['test/browser/**'],
      env: { jest: true },
    },
  ],
};
