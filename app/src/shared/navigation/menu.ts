import { createContext } from 'react';
import type { MenuEntry } from './feature';

export interface MenuItem extends MenuEntry {
  screen: string;
}

/** What the signed-in person may open, beyond their tabs. */
export const Menu = createContext<readonly MenuItem[]>([]);
