const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  roots: ['<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsole.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/test/support/nativeMocks.ts'],
    testMatch: ['**/*.test.tsx'],
  };
}

// *.test.ts files run once in Node; *.test.tsx files run under both platform presets.
module.exports = {
  projects: [
    { ...sharedConfig, displayName: 'unit', testMatch: ['**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
  // The first test of a file also pays for transforming the app's modules.
  testTimeout: 120_000,
  // Each screen test file loads React Native anew, so a worker's heap would grow past 2 GB.
  workerIdleMemoryLimit: '600MB',
};
