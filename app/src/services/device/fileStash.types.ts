/** Keeps files on the device across restarts. An id must be a valid file name. */
export interface FileStash {
  /** Resolves once the bytes are stored, and rejects if they could not be. */
  put(id: string, bytes: ArrayBuffer): Promise<void>;
  /** The bytes, which axios sends as they are. */
  read(id: string): Promise<ArrayBuffer | null>;
  /** An address for `Image`, good until the app closes. */
  uri(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
}
