const esModulePackages = [
  '@?react-native',
  '@?expo',
  '@sentry',
  'standard-navigation',
  'lucide-react-native',
  'd3-',
  'internmap',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${esModulePackages.join('|')})`],
    moduleNameMapper: {
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.js'],
    clearMocks: true,
  };
}

module.exports = {
  // The first test of a worker also transforms every module on a cold cache.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map(createProject),
};
