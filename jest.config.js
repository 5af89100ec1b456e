const onNode = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

export default {
  testTimeout: 120_000,
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{app,domain}/src/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/{server/src,test/system}/**/*.test.ts'],
    },
  ],
};
