import { Refusal } from '@pilotlight/domain';

export type FileKind = 'csv' | 'xlsx';

export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  /** The bytes, which axios sends as they are. */
  read(): Promise<ArrayBuffer>;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  /** The file name to save under, with its extension. */
  name: string;
}

/** With a status this is a `Refusal`, so that a 401 renews the sign-in. */
export const downloadFailure = (status?: number) =>
  status
    ? new Refusal(status, 'failed', 'The server could not provide that file.')
    : new Error(
        'The download did not finish. Check your connection and try again.',
      );
