import { parse, v5 } from 'uuid';

const namespace = parse('6f1f6a52-3c0e-4b6b-9d0a-7c1b5e2d8a44');

/** The same parts give the same id on every device and on the server. */
export const derivedId = (...parts: string[]): string =>
  v5(parts.join('/'), namespace);
