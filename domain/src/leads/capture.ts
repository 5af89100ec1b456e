import { field, limits } from '../core';
import type { Lead } from './lead';

export type Need = Pick<Lead, 'problem' | 'address'>;

const anyOf = (words: string) => `(?:${words.split(' ').join('|')})\\b`;

/** After a number, these tell "2 year old direct drive washer" from "2 Old Mill Drive". */
const noStreetName = anyOf(
  'years? yrs? months? weeks? days? hours? hrs? minutes? mins? seconds? times? loads? degrees? inch(?:es)? burners? doors? beeps? series direct am pm is are was has and but or the my our it to of on in at with not',
);
const streetKind = anyOf(
  'st street ave avenue rd road dr drive ln lane ct court blvd boulevard pl place cir circle ter terrace trl trail pkwy parkway hwy highway way pike loop',
);
const houseNumber = '(?<![\\w-])\\d{1,6}(?:-\\d{1,4})?[a-z]?';
const nameWord = ` (?!${noStreetName})[\\p{L}\\d'’.-]{1,30}`;
const afterStreet = `(?: \\d{1,4}\\b)?(?:\\.? ${anyOf('[ns][ew]? [ew]')})?(?:\\.?,? (?:${anyOf('apt apartment unit ste suite lot')}\\.? ?#?|# ?)[\\w-]{1,6})?`;

const street = new RegExp(
  `${houseNumber}(?:${nameWord}){1,4} ${streetKind}(?! ${anyOf('belt motor shaft')})${afterStreet}`,
  'iu',
);
/** Enough once the address is the only thing asked for: "418 Broadway". */
const bareAddress = new RegExp(
  `(?<=^|\\b(?:at|is|it['’]?s|address):? )${houseNumber}${nameWord}`,
  'iu',
);

const townWithZip = /^\.?,? [\p{L} ,]{0,40}\b\d{5}(-\d{4})?\b/u;
const capitalizedTown =
  /^(\.?,| in)?( \p{Lu}\p{L}+,?){1,4}(?=$|[.;!\n]|(?<=,)| -)/u;
const leadIn =
  /\b((and |my |our |the )*address( is)?|((i['’]?m|i am|i live|we['’]?re|we are|we live|it['’]?s) )?at):? ?$/i;
const pleasantries = new RegExp(
  `\\b${anyOf('hi hello hey there yes ok okay sure thanks thank you please')}`,
  'gi',
);

const trimmed = (text: string) =>
  text.replace(/^[\s.,;:-]{1,9}|[\s,;:-]{1,9}$/g, '');
const wordsIn = (text: string) =>
  text.replace(pleasantries, '').match(/[\p{L}\d]+/gu)?.length ?? 0;

function split(
  text: string,
  isAddressAskedFor: boolean,
): { address: string; rest: string } {
  const found =
    street.exec(text) ?? (isAddressAskedFor ? bareAddress.exec(text) : null);
  if (!found) return { address: '', rest: text };

  const before = text.slice(0, found.index).replace(leadIn, '');
  const after = text.slice(found.index + found[0].length);
  if (isAddressAskedFor)
    return {
      address: found[0] + after,
      rest: wordsIn(before) > 2 ? before : '',
    };
  const town =
    (townWithZip.exec(after) ?? capitalizedTown.exec(after))?.[0] ??
    (wordsIn(after) === 1 ? after : '');
  return {
    address: found[0] + town,
    rest: `${trimmed(before)} ${trimmed(after.slice(town.length))}`,
  };
}

/** Adds what one text says to what is known. Words that are not plainly an address describe the problem. */
export function needAfter(known: Need, text: string): Need {
  const spaced = text.replace(/[^\S\n]+/g, ' ').trim();
  const { address, rest } = known.address
    ? { address: known.address, rest: spaced }
    : split(spaced, !!known.problem);
  const problem = [known.problem, wordsIn(rest) > 0 && trimmed(rest)]
    .filter(Boolean)
    .join('\n');
  return {
    problem: field.clipped(problem, limits.textLength) || null,
    address:
      field.clipped(
        trimmed(address).replace(/\.$/, '').replace(/,?\n+/g, ', '),
        limits.lineLength,
      ) || null,
  };
}
