// Usage: node scripts/bundle-server.mjs [folder two levels below the root]
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root } from './lib/system.mjs';

const { dependencies } = JSON.parse(
  readFileSync(join(root, 'package.json'), 'utf8'),
);

await build({
  absWorkingDir: root,
  entryPoints: {
    cli: 'server/src/cli.ts',
    thread: 'server/src/db/embedded/thread.js',
    workbookProcess: 'server/src/imports/workbookProcess.js',
  },
  outdir: process.argv[2] ?? 'dist/server',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The root package's own dependencies are those that read files beside their code.
  external: Object.keys(dependencies),
  // The CommonJS packages in the bundle still call require() for Node's modules.
  banner: {
    js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
  },
  logLevel: 'warning',
});
