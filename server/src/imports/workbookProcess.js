// Reads a workbook from standard input, and writes a line of JSON for each filled row.
// Parsing cannot be paused, and one stray cell far from the rest can take all the memory there is,
// so it has a process of its own. Node starts this file directly: it is type-checked JavaScript.
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
// This edition unpacks with fflate too, and so never past the sizes that are checked here.
import readWorkbook from 'read-excel-file/universal';

/** @type {{unpackedBytes: number, rowLength: number}} */
const limits = JSON.parse(process.argv[2] ?? '');

/** @param {import('./workbook').Message} message */
async function say(message) {
  if (!process.stdout.write(`${JSON.stringify(message)}\n`))
    await once(process.stdout, 'drain');
}

/** @param {unknown} value */
function textOf(value) {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  if (typeof value !== 'number') return String(value ?? '');
  // Excel shows fifteen digits. The added zero tells 1.234 from a thousand and more.
  return String(Number(value.toPrecision(15))).replace(/\.\d{3}$/, '$&0');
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

  // A text is stored once however many cells repeat it, so it is counted again here.
  let written = 0;
  for (const { sheet, data } of await readWorkbook(
    new Uint8Array(bytes).buffer,
  )) {
    await say({ sheet: sheet.slice(0, 200) });
    for (const [index, values] of data.entries()) {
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
