import { buffer } from 'node:stream/consumers';
import { setImmediate as breathe } from 'node:timers/promises';
import {
  contentColumns,
  palette,
  productName,
  type ContentLine,
  type DocumentContent,
  type Sum,
} from '@pilotlight/domain';
import PDFDocument from 'pdfkit';
import { missingMark, Pen, type Cell, type Run } from './pen';

// In points, on US Letter.
const pageWidth = 612;
const left = 48;
const width = pageWidth - 2 * left;
const right = left + width;
const bottom = 728;
const sumsLeft = right - 280;

const muted = (text: string): Run => ({
  text,
  size: 8.5,
  color: palette.textMuted,
});
const caption = (text: string): Run => ({
  ...muted(text.toUpperCase()),
  size: 7,
  bold: true,
});
const across = (...runs: Run[]): Cell[] => [{ x: left, width, runs }];
const endingAt = (edge: number, cellWidth: number, ...runs: Run[]): Cell => ({
  x: edge - cellWidth,
  width: cellWidth,
  align: 'right',
  runs,
});

const lineCells = (
  { name, detail, qty, price, amount }: ContentLine,
  run = (text: string): Run => ({ text }),
): Cell[] => [
  {
    x: left,
    width: width - 244,
    runs: detail ? [run(name), muted(detail)] : [run(name)],
  },
  endingAt(right - 176, 64, run(qty)),
  endingAt(right - 88, 86, run(price)),
  endingAt(right, 86, run(amount)),
];

function sumCells({ label, amount, isTotal }: Sum): Cell[] {
  const look = isTotal ? { bold: true, size: 11 } : {};
  return [
    { x: sumsLeft, width: 172, runs: [{ text: label, ...look }] },
    endingAt(right, 106, { text: amount, ...look }),
  ];
}

class Layout {
  private readonly pen: Pen;

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly content: DocumentContent,
  ) {
    this.pen = new Pen(pdf);
  }

  async draw() {
    this.letterhead();
    this.headline();
    this.particulars();
    await this.lines();
    this.sums();
    this.remarks();
    this.pageNumbers();
  }

  private letterhead() {
    const { shopName, shopContacts, title, dates } = this.content;
    this.pdf.rect(0, 0, pageWidth, 10).fill(palette.brand.solid);
    this.pen.row([
      {
        x: left,
        width: width - 200,
        runs: [
          { text: shopName, size: 17, bold: true, color: palette.brand.dark },
          ...shopContacts.map(muted),
        ],
      },
      endingAt(right, 190, { text: title, size: 17 }, ...dates.map(muted)),
    ]);
  }

  private headline() {
    const { pdf, pen } = this;
    const { headline, stamp } = this.content;
    const { tint, dark } = palette[stamp?.tone ?? 'brand'];
    const top = pdf.y + 16;
    pdf.roundedRect(left, top, width, 60, 8).fill(tint);
    const runs = [
      { ...caption(headline.label), color: dark },
      { text: headline.amount, size: 20, bold: true, color: dark },
    ];
    pen.row([{ x: left + 16, width: 280, runs }], top + 13);
    if (stamp)
      pen.row(
        [
          endingAt(right - 16, 180, {
            text: stamp.label.toUpperCase(),
            size: 15,
            bold: true,
            color: dark,
          }),
        ],
        top + 21,
      );
    pdf.y = top + 80;
  }

  private particulars() {
    const { pdf, pen } = this;
    const { particulars, work } = this.content;
    const column = width / 3;
    pen.row(
      particulars.map(({ heading, lines }, index) => ({
        x: left + index * column,
        width: column - 14,
        runs: [caption(heading), ...lines.map(text => ({ text }))],
      })),
    );
    if (work)
      pen.row(across(caption(work.heading), { text: work.text }), pdf.y + 14);
    pdf.y += 20;
  }

  /** Hundreds of lines take seconds, so other requests get a turn after each. */
  private async lines() {
    const { pdf, pen } = this;
    for (const [index, line] of this.content.lines.entries()) {
      const cells = lineCells(line);
      const isNewPage = this.makeRoom(
        pen.heightOf(cells) + (index === 0 ? 30 : 10),
      );
      if (isNewPage || index === 0) {
        pen.row(lineCells({ ...contentColumns, detail: '' }, caption));
        this.rule(left, palette.outline);
      }
      pen.row(cells, pdf.y + 6);
      this.rule(left, palette.line);
      await breathe();
    }
  }

  private sums() {
    const { pdf, pen } = this;
    const { sums } = this.content;
    pdf.y += 6;
    // They stay together on one page, unless there are too many payments for that.
    this.makeRoom(Math.min(sums.length * 22, 300));
    for (const sum of sums) {
      const cells = sumCells(sum);
      this.makeRoom(pen.heightOf(cells) + 10);
      if (sum.isTotal) this.rule(sumsLeft, palette.outline);
      pen.row(cells, pdf.y + 5);
    }
  }

  private remarks() {
    const write = (remark: string) => {
      this.makeRoom(36);
      this.pen.row(across(muted(remark)), this.pdf.y + 8);
    };
    this.pdf.y += 16;
    this.content.remarks.forEach(write);
    if (this.pen.hasMissingCharacters)
      write(
        `${missingMark} marks a character that this PDF cannot show. The online copy has it.`,
      );
  }

  private pageNumbers() {
    const { pdf, pen } = this;
    const { count } = pdf.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      pdf.switchToPage(page);
      // Text in the margin would start a new page.
      pdf.page.margins.bottom = 0;
      pen.row(
        [
          ...across(muted(this.content.title)),
          endingAt(right, 120, muted(`Page ${page + 1} of ${count}`)),
        ],
        bottom + 20,
      );
    }
  }

  private rule(from: number, color: string) {
    const { pdf } = this;
    pdf.y += 3;
    pdf.moveTo(from, pdf.y).lineTo(right, pdf.y).lineWidth(0.6).stroke(color);
  }

  /** Gives whether that took a new page. */
  private makeRoom(height: number): boolean {
    const isFull = this.pdf.y + height > bottom;
    if (isFull) this.pdf.addPage();
    return isFull;
  }
}

export async function drawPdf(content: DocumentContent): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'LETTER',
    margins: { top: left, left, right: left, bottom: 792 - bottom },
    bufferPages: true,
    lang: 'en-US',
    info: {
      Title: content.title,
      Author: content.shopName,
      Creator: productName,
    },
  });
  await new Layout(pdf, content).draw();
  pdf.end();
  return buffer(pdf);
}
