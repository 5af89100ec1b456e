import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  formatName,
  readBackupFile,
  formatVersion,
  writeBackupFile,
} from './format';

const folder = mkdtempSync(join(tmpdir(), 'pilotlight-test-'));
const file = join(folder, 'backup');
afterAll(() => rmSync(folder, { recursive: true }));

const header = {
  format: formatName,
  version: formatVersion,
  createdAt: '2027-01-07T12:00:00Z',
  migrations: [],
};
const end = { kind: 'end' };
const notes = {
  kind: 'rows',
  table: 'notes',
  columns: ['text'],
  rows: [
    ['one\ntwo\r\u2028three'],
    [null],
    ['null'],
    ['Nguyễn 🔧'.repeat(20_000)],
  ],
};

async function* each(entries) {
  for (const entry of entries) {
    if (entry instanceof Error) throw entry;
    yield entry;
  }
}
const write = (...entries) => writeBackupFile(file, each(entries));
const read = () =>
  readBackupFile(file, async (first, rest) => {
    const all: unknown[] = [first];
    for await (const entry of rest) all.push(entry);
    return all;
  });

test('reads back what it wrote, from a file that only its owner can open', async () => {
  await write(header, notes, end);
  expect(await read()).toEqual([header, notes, end]);
  expect(statSync(file).mode.toString(8)).toMatch(/600$/);
});

test('a backup that fails leaves no file', async () => {
  rmSync(file, { force: true });
  await expect(
    write(header, notes, new Error('lost the database')),
  ).rejects.toThrow('lost the database');
  expect(readdirSync(folder)).toEqual([]);
  await expect(read()).rejects.toThrow('Cannot read');
});

test.each<[string, (bytes: Buffer) => Buffer]>([
  ['cut short', bytes => bytes.subarray(0, -4)],
  [
    'with a wrong checksum',
    bytes => bytes.fill(0, bytes.length - 8, bytes.length - 4),
  ],
  ['that is empty', () => Buffer.alloc(0)],
  ['of another kind', () => Buffer.from('name,phone\n')],
])('refuses a file %s', async (_, damage) => {
  await write(header, notes, end);
  writeFileSync(file, damage(readFileSync(file)));
  await expect(read()).rejects.toThrow('is damaged');
});

test('refuses a file with no end mark', async () => {
  await write(header, notes);
  await expect(read()).rejects.toThrow('is damaged');
});

test('refuses a later format', async () => {
  await write({ format: formatName, version: formatVersion + 1 });
  await expect(read()).rejects.toThrow('newer release');
});
