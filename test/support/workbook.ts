import { strToU8, zipSync } from 'fflate';

type Value = string | number | boolean | null;

const relationships =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(value: Value, place: string) {
  if (value === null) return '';
  if (typeof value === 'string')
    return `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
  return `<c r="${place}" t="${typeof value === 'boolean' ? 'b' : 'n'}"><v>${Number(value)}</v></c>`;
}

const rowXml = (values: Value[], index: number) =>
  `<row r="${index + 1}">${values.map((value, column) => cellXml(value, String.fromCharCode(65 + column) + (index + 1))).join('')}</row>`;

/** An .xlsx file. Each sheet is given as rows of up to 26 values, or as the XML of its rows. */
export function workbook(
  sheets: Record<string, Value[][] | string>,
): Uint8Array {
  const each = (write: (name: string, index: number) => string) =>
    Object.keys(sheets).map(write).join('');
  const files = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relationships}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="rId${n}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((_, n) => `<Relationship Id="rId${n}" Type="${relationships}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    ],
    ...Object.values(sheets).map((rows, n) => [
      `xl/worksheets/sheet${n}.xml`,
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(rowXml).join('')}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(
    Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml)])),
  );
}
