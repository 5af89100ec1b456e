import { limits } from '../core';

/** `1250.00`, for fields and spreadsheets. */
export function plainAmount(cents: number): string {
  const digits = BigInt(Math.abs(cents)).toString().padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `$1,250.00` */
export function formatMoney(cents: number): string {
  return `${cents < 0 ? '-' : ''}$${plainAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

export type ParsedAmount = { cents: number } | { problem: string };

const longestAmount = 24;

/** Reads an amount as people type it. One that could mean two things is questioned. */
export function parseAmount(typed: string): ParsedAmount {
  const trimmed = typed.trim();
  if (!trimmed) return { problem: 'Enter an amount.' };
  if (trimmed.length > longestAmount)
    return { problem: 'That amount is too long.' };

  const bare = trimmed.replace(/^([-−]?)\s*\$\s*|\s*(\$|usd)$/gi, '$1');
  const number = bare.replace(/^[-−]/, '');
  if (/^\d+,\d{1,2}$/.test(number)) {
    return {
      problem: `Did you mean ${number.replace(',', '.')}? Put a point before the cents.`,
    };
  }
  const [, dollars = '', decimals = ''] =
    /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/.exec(number) ?? [];
  if (!dollars && !decimals) return { problem: 'Enter an amount like 89.50.' };
  if (decimals.length > 2) {
    return {
      problem: `“${number}” is unclear. Use two digits for cents and a comma for thousands.`,
    };
  }

  const cents = Number(dollars.replace(/,/g, '') + decimals.padEnd(2, '0'));
  if (cents > limits.cents) return { problem: 'That amount is too large.' };
  return { cents: number === bare ? cents : 0 - cents };
}
