import { plainWords } from '@pilotlight/domain';

/** Whether the text has every word that was typed. */
export function mentions(text: string, typed: string): boolean {
  const plain = plainWords(text).join(' ');
  return plainWords(typed).every(word => plain.includes(word));
}
