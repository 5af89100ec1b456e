// Reads a workbook from standard input, and writes a line of JSON for each filled row.
// Parsing cannot be paused, and a large workbook can take all the memory there is,
// so it has a process of its own. Node starts this file directly: it is type-checked JavaScript.
import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
// This edition unpacks with fflate too, and so never past the sizes that are checked here.
import readWorkbook from 'read-excel-file/universal';

/** @type {{unpackedBytes: number, rowLength: number, cells: number}} */
const limits = JSON.parse(process.argv[2] ?? '');

/** @param {import('./workbook').Message} message */
async function say(message) {
  // The reader ends a line at these two as well, which people paste into notes.
  const line = JSON.stringify(message).replace(/[\u2028\u2029]/g, '\\n');
  if (!process.stdout.write(`${line}\n`)) await once(process.stdout, 'drain');
}

/** @param {unknown} value */
function textOf(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value !== 'number') return String(value ?? '');
  // Excel shows fifteen digits. The added zero tells 1.234 from a thousand and more.
  return String(Number(value.toPrecision(15))).replace(/\.\d{3}$/, '$&0');
}

/** The place in the tag of a cell that is not empty. */
const filledCell =
  /<(?:\w{1,20}:)?c\s(?:[^<>]{0,200}\s)?r=["']([A-Z]{1,3})(\d{1,9})["'][^<>/]{0,200}>(?!<\/)/g;

/**
 * The library fills in every cell up to the furthest, so one stray value can make millions.
 * @param {Uint8Array} bytes
 * @returns {string | undefined} The cell that takes the workbook past its limit, such as `XFD900000`
 */
function distantCell(bytes) {
  const parts = unzipSync(bytes, {
    filter: ({ name }) => name.endsWith('.xml'),
  });
  let room = limits.cells;
  for (const part of Object.values(parts)) {
    let [width, height] = [0, 0];
    const xml = Buffer.from(part).toString('latin1');
    for (const [, letters = '', row] of xml.matchAll(filledCell)) {
      let column = 0;
      for (const letter of letters)
        column = 26 * column + letter.charCodeAt(0) - 64;
      width = Math.max(width, column);
      height = Math.max(height, Number(row));
      if (width * height > room) return letters + row;
    }
    room -= width * height;
  }
  return undefined;
}

/** @param {Uint8Array} bytes */
async function tell(bytes) {
  let unpacked = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      unpacked += Math.max(size, originalSize);
      return false;
    },
  });
  if (unpacked > limits.unpackedBytes) return say({ fault: 'unpackedSize' });
  const place = distantCell(bytes);
  if (place) return say({ fault: 'distantCell', place });

  // A text is stored once however many cells repeat it, so it is counted again here.
  let written = 0;
  for (const { sheet, data } of await readWorkbook(
    new Uint8Array(bytes).buffer,
  )) {
    await say({ sheet: sheet.slice(0, 200) });
    for (const [index, values] of data.entries()) {
      if (values.every(value => value === null)) continue;
      const cells = values.map(textOf);
      const length = cells.reduce((sum, cell) => sum + cell.length, 0);
      written += length;
      if (length > limits.rowLength)
        return say({ fault: 'rowLength', number: index + 1 });
      if (written > limits.unpackedBytes) return say({ fault: 'unpackedSize' });
      if (length > 0) await say({ number: index + 1, cells });
    }
  }
}

await tell(await buffer(process.stdin)).catch(() => say({ fault: 'damaged' }));
