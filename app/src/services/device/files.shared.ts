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

export class DownloadError extends Error {
  /** The HTTP status, if the server answered. */
  readonly status: number | undefined;

  constructor(status?: number) {
    super(
      status
        ? 'The server could not provide that file. Try again.'
        : 'The download did not finish. Check your connection and try again.',
    );
    this.status = status;
  }
}
