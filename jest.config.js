const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios', isServer: true } }],
  },
};

function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupComponentTests.ts'],
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    // These run in plain Node: under jest-expo, axios uses a mocked fetch that resolves every request.
    { ...nodeProject, displayName: 'unit', roots: ['<rootDir>/src', '<rootDir>/dev'], testMatch: ['**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'integration',
      roots: ['<rootDir>/tests/integration'],
      testMatch: ['**/*.test.ts'],
      globalSetup: '<rootDir>/tests/support/server/startTestServer.ts',
      globalTeardown: '<rootDir>/tests/support/server/stopTestServer.ts',
    },
    { ...nodeProject, displayName: 'release', roots: ['<rootDir>/tests/release'], testMatch: ['**/*.test.ts'] },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
