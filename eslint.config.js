const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const SHARED_LAYERS = ['services', 'utils', 'domain'];
const UI_LAYERS = ['components', 'hooks', 'theme', 'store', ...SHARED_LAYERS];

/** The directories of src/ that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  navigation: ['features', 'sync', ...UI_LAYERS],
  features: ['navigation', 'sync', ...UI_LAYERS],
  components: UI_LAYERS,
  'components/ui': ['components', 'theme', ...SHARED_LAYERS],
  hooks: ['theme', 'store', ...SHARED_LAYERS],
  theme: [],
  sync: ['api', 'store', ...SHARED_LAYERS],
  store: SHARED_LAYERS,
  api: SHARED_LAYERS,
  native: ['api', 'components', 'theme', ...SHARED_LAYERS],
  services: SHARED_LAYERS,
  utils: SHARED_LAYERS,
  domain: [],
};

const FEATURES = ['auth', 'jobs', 'round', 'payments', 'messages', 'calendar', 'settings', 'undo'];

/** Metro does not remove unused exports, so each of these adds hundreds of KB of bytecode. */
const OVERSIZED_IMPORTS = [
  { name: 'zod', message: 'Import zod/v3: the root bundles every locale.' },
  { name: 'date-fns', message: 'Import each function from its own module.' },
  {
    name: 'lucide-react-native',
    allowImportNames: ['LucideIcon'],
    message: 'Import each icon from its own module.',
  },
];

const EXTRA_PATTERNS = {
  features: [
    {
      regex: `^(\\.\\./)+(${FEATURES.join('|')})/`,
      message: 'Import another feature through its index.ts.',
    },
    {
      regex: '^(\\.\\./)+navigation/(?!routes$)',
      message: 'A feature may import only the route types of navigation.',
    },
  ],
  domain: [{ regex: '^(react|firebase)', message: 'domain imports neither React nor Firebase.' }],
};

function buildLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = [...Object.keys(ALLOWED_IMPORTS), 'dev'].filter(
    other => other !== layer && other !== 'components/ui' && !allowedLayers.includes(other),
  );
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    message: `${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
  };
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/__tests__/**', '**/*.stories.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: OVERSIZED_IMPORTS, patterns: [layerPattern, ...(EXTRA_PATTERNS[layer] ?? [])] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'build', 'functions/lib', 'coverage', 'test-results'] },
  ...reactNativeConfig,
  { rules: { 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { typescript: typescriptEslint.plugin },
    rules: {
      'typescript/no-explicit-any': 'error',
      'typescript/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['{src,functions,dev,bench}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      'typescript/explicit-function-return-type': ['error', { allowExpressions: true }],
      'typescript/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['tests/**/*.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(buildLayerConfig),
];
