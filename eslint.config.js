const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Imports run down this list and never up it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'theme',
  'types',
];

const BARRELS = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/lexend',
  '@expo-google-fonts/andika',
  '@expo-google-fonts/atkinson-hyperlegible',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Metro ships all of a barrel. Import the one file you need.',
}));

const ALERT = { name: 'react-native', importNames: ['Alert'], message: 'Use the themed dialog.' };

const TOOLING = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|scripts)(/|$)',
  message: 'Release code knows nothing of dev/, test/ or scripts/.',
};

const ENTRY = { regex: '^(\\.\\./)+(App|index)$', message: 'Nothing in src/ imports the entry.' };

const DEVICE_MODULES = {
  regex:
    '^(expo$|expo-(?!image$|status-bar$)|@react-native-(async-storage|community)/)|/device/phone(/|$)',
  message: 'Only services/device/phone calls the phone. Go through the Device.',
};

const above = (layer) => ({
  regex: `^(@/|(\\.\\./)+)(${LAYERS.slice(0, LAYERS.indexOf(layer)).join('|')})(/|$)`,
  message: `Imports go one way: ${LAYERS.join(' > ')}.`,
});

const forbid = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { paths: [...BARRELS, ALERT], patterns }] },
});

module.exports = defineConfig([
  { ignores: ['dist', 'assets/generated', 'ios', 'android', '.expo', 'test-results'] },
  expo,
  {
    // The type check finds these faults, and in a fraction of the time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js', 'plugins/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['*.tsx', '{src,dev,modules,scripts}/**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  forbid(['App.tsx', 'index.tsx'], [TOOLING]),
  ...LAYERS.map((layer, index) =>
    forbid([`src/${layer}/**`], [TOOLING, ENTRY, DEVICE_MODULES, ...(index ? [above(layer)] : [])]),
  ),
  forbid(['src/services/device/phone/**'], [TOOLING, ENTRY, above('services')]),
  {
    // React Navigation loads a screen on demand through require().
    files: ['src/navigation/**', 'src/__tests__/**', 'test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
