const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@noble',
  'gifted-charts-core',
  'standard-navigation',
];

const project = (displayName, platform, testMatch) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  testMatch,
  roots: ['<rootDir>/src'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
});

const onPhone = (platform) => ({
  ...project(platform, platform, ['**/__tests__/**/*.test.tsx']),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
});

// A .tsx test runs once for each system. A .ts test covers rules that no system changes.
module.exports = {
  // With a cold cache, a file's first test also compiles the screens that it opens.
  testTimeout: 300_000,
  // A worker holds on to every app that it has launched, and would run out of heap.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    onPhone('ios'),
    onPhone('android'),
    project('rules', 'ios', ['**/__tests__/**/*.test.ts']),
  ],
};
