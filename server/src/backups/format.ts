import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline as chain } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod';
import { flush } from '../db/embedded/folder';
import { codeOf, messageOf, OperatorError } from '../operatorError';

/*
 * A backup is gzipped JSON, one entry a line: a header, the entries below, and an end mark.
 * Values are PostgreSQL's own text for them, which every version reads back exactly.
 * Each later release must go on reading this version.
 */
export const formatName = 'pilotlight-backup';
export const formatVersion = 1;
export const partialSuffix = '.partial';

const Signature = z.object({ format: z.literal(formatName), version: z.int() });
const Header = Signature.extend({
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()),
});
export type Header = z.infer<typeof Header>;

const Entry = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('rows'),
    table: z.string(),
    columns: z.array(z.string()),
    rows: z.array(z.array(z.string().nullable())),
  }),
  z.object({
    kind: z.literal('sequence'),
    name: z.string(),
    value: z.string(),
  }),
  z.object({
    kind: z.literal('task'),
    name: z.string(),
    data: z.record(z.string(), z.unknown()),
    options: z.object({
      startAfter: z.iso.datetime(),
      singletonKey: z.string(),
      retryLimit: z.int(),
      retryDelay: z.int(),
      retryBackoff: z.boolean(),
      expireInSeconds: z.int(),
    }),
  }),
  z.object({ kind: z.literal('end') }),
]);
export type Entry<Kind = string> = Extract<
  z.infer<typeof Entry>,
  { kind: Kind }
>;

/** The file gets its name only once all of it is on the disk. */
export async function writeBackupFile(
  file: string,
  contents: AsyncIterable<Header | Entry>,
  signal?: AbortSignal,
) {
  async function* lines() {
    for await (const entry of contents) yield `${JSON.stringify(entry)}\n`;
  }
  const partial = file + partialSuffix;
  try {
    await pipeline(
      lines,
      createGzip({ level: 3, chunkSize: 256 * 1024 }),
      createWriteStream(partial, { mode: 0o600, flush: true }),
      { signal },
    );
    await rename(partial, file);
    await flush(dirname(file));
  } finally {
    await rm(partial, { force: true });
  }
}

/** `entries` fails, at the latest when it would have ended, unless the file is whole. */
export async function readBackupFile<T>(
  file: string,
  read: (header: Header, entries: AsyncIterable<Entry>) => Promise<T>,
) {
  const damaged = new OperatorError(
    `${file} is damaged, or is not a Pilotlight backup. Nothing was changed.`,
  );

  async function* parsedLines() {
    try {
      for await (const line of linesOf(file)) yield JSON.parse(line);
    } catch (error) {
      const fromSystem = /^E[A-Z]+$/.test(codeOf(error) ?? '');
      throw fromSystem
        ? new OperatorError(`Cannot read ${file} (${messageOf(error)}).`)
        : damaged;
    }
  }
  const lines: AsyncGenerator<unknown> = parsedLines();

  async function* entries() {
    let last: Entry | undefined;
    for await (const line of lines) {
      last = Entry.safeParse(line).data;
      if (!last) throw damaged;
      yield last;
    }
    if (last?.kind !== 'end') throw damaged;
  }

  try {
    const { value: first } = await lines.next();
    if ((Signature.safeParse(first).data?.version ?? 0) > formatVersion) {
      throw new OperatorError(
        `${file} is from a newer release of Pilotlight. Nothing was changed.`,
      );
    }
    const header = Header.safeParse(first).data;
    if (!header) throw damaged;
    return await read(header, entries());
  } finally {
    await lines.return(null);
  }
}

/** Not `readline`, which also ends a line at U+2028, a character that people paste into notes. */
async function* linesOf(file: string) {
  // A failure of either stream reaches the loop below.
  const text = chain(
    createReadStream(file),
    createGunzip(),
    () => {},
  ).setEncoding('utf8');
  let line = '';
  for await (const chunk of text) {
    const [rest, ...starts] = String(chunk).split('\n');
    line += rest;
    for (const start of starts) {
      yield line;
      line = start;
    }
  }
}
