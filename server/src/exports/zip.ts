import { Readable, type Writable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import yazl from 'yazl';

export interface ZippedFile {
  path: string;
  content: Iterable<string | Buffer> | AsyncIterable<string>;
  /** Not compressed, which would gain nothing on a picture and hold back a trickle. */
  asItIs?: boolean;
}

/** Takes each file only as fast as the destination takes the zip, and stops if that goes away. */
export async function writeZip(
  files: AsyncIterable<ZippedFile>,
  destination: Writable,
) {
  const zip = new yazl.ZipFile();
  const gone = new AbortController();
  const sending = pipeline(zip.outputStream, destination).catch(() =>
    gone.abort(),
  );
  try {
    for await (const { path, content, asItIs } of files) {
      const stream = Readable.from(content, {
        objectMode: false,
        signal: gone.signal,
      });
      zip.addReadStream(stream, path, { compress: !asItIs });
      await finished(stream);
    }
    zip.end();
    await sending;
  } catch (error) {
    if (!gone.signal.aborted) throw error;
  }
}
