import { randomUUID } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type Spool = Awaited<ReturnType<typeof openSpool>>;

/** Keeps on the disk what is too much for memory. Its file has no name, so not even a crash leaves it behind. */
export async function openSpool() {
  const path = join(tmpdir(), `pilotlight-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await rm(path);
  let size = 0;

  return {
    /** Gives the way to get the value back. */
    async keep<T>(value: T) {
      const text = JSON.stringify(value);
      const [start, length] = [size, Buffer.byteLength(text)];
      size += length;
      await file.appendFile(text);
      return async () => {
        const bytes = Buffer.alloc(length);
        await file.read(bytes, 0, length, start);
        return JSON.parse(bytes.toString()) as T;
      };
    },
    close: () => file.close(),
  };
}
