const onNode = {
  testEnvironment: 'node',
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
};

// Server tests run on either database, but for the few that are named after one.
const otherDatabase = process.env.TEST_DATABASE_URL ? 'embedded' : 'postgres';

export default {
  testTimeout: 300_000,
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{app,domain}/src/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      setupFiles: ['<rootDir>/server/src/tuning.ts'],
      testMatch: ['<rootDir>/{server/src,test/system}/**/*.test.ts'],
      testPathIgnorePatterns: [`\\.${otherDatabase}\\.test\\.ts$`],
    },
  ],
};
