import { distinct, field, limits } from '../../core';
import { dialableNumber } from '../../phones';
import { quoted, restoredDigits, saysNothing } from '../cells';

/** What a row holds that has no field of its own, and what its owner should be told. */
export class Leftovers {
  readonly notes: string[] = [];
  readonly remarks: string[] = [];

  /** Keeps a text that is too long to be what its column says, and tells whether it was. */
  keepIfLonger(length: number, label: string, text: string): boolean {
    if (text.length > length)
      this.keep(label, text, `is too long for “${label}”`);
    return text.length > length;
  }

  keep(label: string, text: string, fault?: string) {
    this.notes.push(`${label}: ${text}`);
    if (fault)
      this.remarks.push(`${quoted(text)} ${fault}. It is kept in the notes.`);
  }
}

const abroad = String.raw`\+[2-9](?:[ ().-]{0,2}\d){7,14}`;
const national = String.raw`(?:\+?1[ .-]?)?\(?[2-9]\d\d\)?[ ./-]{0,3}\d{3}[ ./-]{0,3}\d{4}`;
const extension = String.raw` ?(?:x|ext\.?|extension):? ?\d{1,6}`;
const wholeNumber = new RegExp(
  String.raw`(?<![\d+])(?:${abroad}|${national})(?:${extension})?(?!\d)`,
  'gi',
);
/** Only where there is no other digit, which could be part of a mistyped area code. */
const localNumber = /^\D*([2-9]\d\d[ .-]?\d{4})\D*$/;
const phoneLabels =
  /\b(phone|tel|mobile|cell|home|work|office|main|other|alt|or|and|[chmw])\b/gi;
/** Such as 000-000-0000. */
const filler = /^\W*(\d)(\W*\1)*\W*$/;
const anyNumber = String.raw`(?:${abroad}|${national}|\d{3}[ .-]?\d{4})`;
/** `Fax: 555-0100` or `555-0100 (fax)`, but not `Phone/Fax 555-0100`. */
const faxNumber = new RegExp(
  String.raw`(?<![a-z]/)\bfax[:.# -]*${anyNumber}(?!\d)|(?<![\d+])${anyNumber}[ (-]*fax\b(?![:.# -]*[\d(+])\)?`,
  'gi',
);

function phonesInPiece(piece: string, leftovers: Leftovers): string[] {
  const voice = piece.replace(faxNumber, ' ');
  const numbers =
    voice.match(wholeNumber) ?? localNumber.exec(voice)?.slice(1) ?? [];
  const rest = numbers
    .reduce((text, number) => text.replace(number, ' '), voice)
    .replace(phoneLabels, '');
  const isFaulty =
    numbers.length === 0 ? /[\p{L}\d]/u.test(rest) : /\d{3}/.test(rest);
  if (isFaulty) leftovers.keep('Phone', piece, 'is not a whole phone number');
  // Words such as “wife” or “after 5” are worth having.
  else if (/[\p{L}\d]/u.test(rest)) leftovers.keep('Phone', piece);
  // Without its leading 1, a number takes the quick way.
  return numbers.map(
    number => dialableNumber(number.replace(/^\+?1[ .-]?/, '')) ?? number,
  );
}

export function phonesIn(cell: string, leftovers: Leftovers): string[] {
  if (leftovers.keepIfLonger(limits.lineLength, 'Phone', cell)) return [];
  const text = restoredDigits(cell);
  if (text === null) {
    leftovers.keep(
      'Phone',
      cell,
      'lost its last digits in a spreadsheet, where that column needs the format Text',
    );
    return [];
  }
  return text
    .split(/[;|\n]|,(?! ?e?x)|:::| (?=(?:phone|mobile|cell|home|work|fax):)/i)
    .map(piece => piece.trim())
    .filter(piece => !saysNothing(piece) && !filler.test(piece))
    .flatMap(piece => phonesInPiece(piece, leftovers));
}

/** What people type where their old software demanded an email. */
const standInEmail = /^(no|none|na|no-?e?mail|unknown)@/i;

export function emailsIn(cell: string, leftovers: Leftovers): string[] {
  if (
    saysNothing(cell) ||
    leftovers.keepIfLonger(limits.lineLength, 'Email', cell)
  )
    return [];
  const emails = cell
    .split(/[\s,;:|/<>()"]+/)
    .filter(word => word.includes('@'))
    .map(word => field.email.safeParse(word.replace(/\.$/, '')).data ?? '');
  // In `pat smith@example.com` the part that looks right is someone else's address.
  const isBroken = /^[\w.]+[ ,][\w.]+@/.test(cell);
  const valid = isBroken ? [] : emails.filter(email => /@.+\./.test(email));
  if (valid.length === 0 || valid.length < emails.length)
    leftovers.keep('Email', cell, 'is not an email address');
  return distinct(valid).filter(email => !standInEmail.test(email));
}
