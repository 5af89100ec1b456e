import Papa from 'papaparse';
import { csvLines } from './csv';

const readBack = (cell: string) =>
  Papa.parse(csvLines([[cell, 'end']]), { delimiter: ',', newline: '\r\n' })
    .data[0][0];

test.each([
  '=1+1',
  '+1',
  '-1+1',
  '@SUM(A1)',
  ' =1',
  '\t1',
  '=A1\nmore',
  '-1\n+A1',
])('%j cannot run as a formula', cell =>
  expect(readBack(cell)).toBe(`'${cell}`),
);

test.each(['-54.00', 'Peña, "Mari"', 'two\nlines', 'a=b'])(
  '%j stays as it is',
  cell => expect(readBack(cell)).toBe(cell),
);
