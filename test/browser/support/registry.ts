import { fileURLToPath } from 'node:url';
import { runInThisContext } from 'node:vm';
import { build, type Plugin } from 'esbuild';

type Registry = typeof import('../../../app/src/app/navigation/screens');

const entry = new URL(
  '../../../app/src/app/navigation/screens.ts',
  import.meta.url,
);

/** The screens' own code and the device's services need React Native, and the list needs neither. */
const leaveOutTheApp: Plugin = {
  name: 'leave-out-the-app',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /./ }, ({ kind, path }) =>
      kind === 'dynamic-import' ||
      /\/services\/|\/shared\/components/.test(path)
        ? { path, namespace: 'empty' }
        : undefined,
    );
    onLoad({ filter: /./, namespace: 'empty' }, () => ({
      contents: 'module.exports = {}',
    }));
  },
};

/** The app's own list of screens, and its rule of who may open each. */
export async function loadRegistry(): Promise<Registry> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(entry)],
    bundle: true,
    write: false,
    globalName: 'registry',
    plugins: [leaveOutTheApp],
  });
  return runInThisContext(
    `(() => { ${outputFiles[0].text}; return registry; })()`,
  );
}
