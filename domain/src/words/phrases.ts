/** `1,200` */
export const formatCount = (count: number) => count.toLocaleString('en-US');

export const nounFor = (count: number, noun: string, plural = `${noun}s`) =>
  count === 1 ? noun : plural;

/** `1 job`, `3 jobs` */
export const countOf = (count: number, noun: string, plural?: string) =>
  `${count} ${nounFor(count, noun, plural)}`;

/** `Washer · Will not drain`, from those of the facts that are known. */
export const factLine = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

export const firstName = (name: string) => name.split(/\s/)[0] ?? name;

export const capitalized = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

export const oneLine = (text = '') => text.replace(/\s+/g, ' ');
