import { fileURLToPath } from 'node:url';

/** This file and the bundle (dist/server) both sit two folders below the package's root. */
export const packagePath = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));
