import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { palette } from '@pilotlight/domain';
import { create } from 'fontkit';

const { resolve } = createRequire(import.meta.url);

function loadFace(name: string) {
  const bytes = readFileSync(resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
  const font = create(bytes);
  return {
    name,
    bytes,
    codePoints: new Set('characterSet' in font ? font.characterSet : []),
  };
}

const regular = loadFace('DejaVuSans');
const heavy = loadFace('DejaVuSans-Bold');

/** Stands in for a character that the typeface lacks. */
export const missingMark = '\uFFFD';

export interface Run {
  text: string;
  size?: number;
  bold?: boolean;
  color?: string;
}

/** Runs of text, one under another. */
export interface Cell {
  x: number;
  width: number;
  align?: 'left' | 'right';
  runs: Run[];
}

const lineGap = 2.5;

/** PDFKit sets words from left to right, so a Hebrew or Arabic name has to count as one word. */
const spaceInRightToLeft =
  /(?<=[\p{scx=Hebrew}\p{scx=Arabic}]) (?=[\p{scx=Hebrew}\p{scx=Arabic}])/gu;

/** Wider than the page. The time that PDFKit takes to wrap a word grows as the square of its length. */
const endlessWord = /[^ \n]{100}(?=[^ \n\p{M}])/gu;

/** Measures and writes all of a PDF's text, so that none of it can vanish unnoticed. */
export class Pen {
  hasMissingCharacters = false;

  constructor(private readonly pdf: PDFKit.PDFDocument) {
    for (const { name, bytes } of [regular, heavy])
      pdf.registerFont(name, bytes);
  }

  heightOf(cells: Cell[]): number {
    const heights = cells.map(({ width, runs }) =>
      runs.reduce(
        (height, run) =>
          height +
          this.pdf.heightOfString(this.prepare(run), { width, lineGap }),
        0,
      ),
    );
    return Math.max(0, ...heights);
  }

  /** Writes cells side by side, and moves below the tallest. Only a lone cell may run over the page. */
  row(cells: Cell[], top = this.pdf.y) {
    const { pdf } = this;
    const bottoms = cells.map(({ x, width, align, runs }) => {
      pdf.y = top;
      for (const run of runs) {
        pdf
          .fillColor(run.color ?? palette.text)
          .text(this.prepare(run), x, pdf.y, { width, align, lineGap });
      }
      return pdf.y;
    });
    pdf.y = bottoms.length > 0 ? Math.max(...bottoms) : top;
  }

  private prepare({ text, size = 9.5, bold }: Run): string {
    const face = bold ? heavy : regular;
    this.pdf.font(face.name, size);
    return text
      .normalize()
      .replace(/[\r\p{Default_Ignorable_Code_Point}]/gu, '')
      .replace(/[^\S\n]/g, ' ')
      .replace(spaceInRightToLeft, '\u00A0')
      .replace(endlessWord, '$&\n')
      .replace(/[^\n -~]/gu, character => {
        if (face.codePoints.has(character.codePointAt(0) ?? 0))
          return character;
        this.hasMissingCharacters = true;
        return missingMark;
      });
  }
}
