import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import {
  formatCount,
  importLimits,
  inMegabytes,
  type SheetRow,
} from '@pilotlight/domain';
import pLimit from 'p-limit';
import { rowTooLong, Sheet, tooLarge, unreadable } from './sheet';

type Fault =
  | { fault: 'unpackedSize' | 'damaged' }
  | { fault: 'rowLength'; number: number }
  | { fault: 'distantCell'; place: string };
export type Message = { sheet: string } | SheetRow | Fault;

const program = fileURLToPath(new URL('./workbookProcess.js', import.meta.url));
const heapMegabytes = 512;
const timeoutMs = 60_000;
const saveAsCsv =
  'Open it in your spreadsheet, and save the list as “CSV UTF-8”.';

/** A workbook is a zip file. */
export const isWorkbook = (bytes: Buffer) =>
  bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

function refusalFor(message: Fault) {
  if (message.fault === 'rowLength') return rowTooLong(message.number);
  if (message.fault === 'distantCell') {
    return tooLarge(
      `This workbook spans more than ${formatCount(importLimits.cells)} cells, counting up to ${message.place}. Delete the rows and columns that you do not need.`,
    );
  }
  return message.fault === 'damaged'
    ? unreadable(
        `This file is damaged, or is not an .xlsx workbook. ${saveAsCsv}`,
      )
    : tooLarge(
        `This workbook unpacks to more than ${inMegabytes(importLimits.unpackedBytes)}. ${saveAsCsv}`,
      );
}

async function sheetsFrom(input: Readable): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  for await (const line of createInterface({ input })) {
    const message: Message = JSON.parse(line);
    if ('fault' in message) throw refusalFor(message);
    if ('sheet' in message) sheets.push(new Sheet(message.sheet));
    else sheets.at(-1)?.add(message.number, message.cells);
  }
  return sheets.filter(sheet => sheet.rows.length > 0);
}

async function readInProcess(bytes: Buffer): Promise<Sheet[]> {
  const child = spawn(
    process.execPath,
    [
      `--max-old-space-size=${heapMegabytes}`,
      program,
      JSON.stringify(importLimits),
    ],
    {
      stdio: ['pipe', 'pipe', 'ignore'],
      timeout: timeoutMs,
    },
  );
  // If it ends early, its exit code says so.
  child.stdin.on('error', () => {}).end(bytes);
  try {
    const [sheets, [exitCode]] = await Promise.all([
      sheetsFrom(child.stdout),
      once(child, 'exit'),
    ]);
    if (exitCode !== 0)
      throw tooLarge(`This workbook has too many cells to read. ${saveAsCsv}`);
    return sheets;
  } finally {
    child.kill();
  }
}

const inTurn = pLimit(1);

/** Gives the sheets that have anything in them. Workbooks take turns, which bounds their memory. */
export const readWorkbook = (bytes: Buffer) => inTurn(readInProcess, bytes);
