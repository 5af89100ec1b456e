const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const throughIndexOnly = (root, plumbing = []) =>
  forbid(
    'features-meet-through-their-index',
    { path: `^${root}/([^/]+)/` },
    {
      path: `^${root}/[^/]+/`,
      pathNot: [
        `^${root}/$1/`,
        `^${root}/[^/]+/index\\.ts$`,
        ...plumbing.map(folder => `^${root}/${folder}/`),
      ],
    },
  );

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid('app-never-imports-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-never-imports-app', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'nothing-shipped-imports-tooling',
      {},
      { path: '^(dev|test|bench|scripts)/' },
    ),
    forbid(
      'domain-has-no-io',
      { path: '^domain/' },
      {
        pathNot: [
          '^domain/',
          'node_modules/(zod|moment|moment-timezone|uuid|libphonenumber-js|fast-deep-equal)/',
        ],
      },
    ),
    forbid(
      'shared-code-knows-no-feature',
      { path: '^app/src/(shared|services|theme|config)/' },
      { path: '^app/src/features/' },
    ),
    throughIndexOnly('app/src/features'),
    throughIndexOnly('domain/src'),
    throughIndexOnly('server/src', ['db', 'http', 'gateways']),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
