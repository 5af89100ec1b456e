import { failed, type Denied, type Failed } from './outcomes';

export type PhotoOutcome =
  /** JPEG bytes, except that a PNG from a phone's library stays a PNG. */
  | { status: 'chosen'; photos: ArrayBuffer[] }
  | { status: 'canceled' }
  | Denied
  | Failed;

/** In pixels: enough to read a serial plate, and quick on a weak signal. */
export const longestSide = 1600;
export const jpegQuality = 0.8;

export const unreadable = failed(
  'That photo could not be read. Choose a JPEG or PNG picture.',
);
