import { setStringAsync } from 'expo-clipboard';

/** Tells whether the text was copied. */
export const copyText = (text: string): Promise<boolean> =>
  setStringAsync(text);
