/** Letters that Unicode does not take apart into a plain letter and an accent. */
const plainLetters: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

const isAscii = /^[ -~]*$/;

/** The words of a text without case, accents or punctuation: `O’Peña-Ruiz` gives `opena` and `ruiz`. */
export function plainWords(text: string): string[] {
  const lower = text.toLowerCase().replace(/['’]/g, '');
  // Nearly all text takes this way, which is several times quicker.
  if (isAscii.test(lower)) return lower.match(/[a-z0-9]+/g) ?? [];
  return (
    lower
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .replace(/[łøđðıßæœþ]/g, letter => plainLetters[letter] ?? letter)
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** A serial, model or brand however it was spaced or punctuated. */
export const plainCode = (text: string | null) =>
  plainWords(text ?? '').join('');

/** Whether the text has every word that was typed. */
export function mentions(text: string, typed: string): boolean {
  const plain = plainWords(text).join(' ');
  return plainWords(typed).every(word => plain.includes(word));
}
