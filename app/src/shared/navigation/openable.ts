import { createContext, use } from 'react';

export const Openable = createContext<(screen: string) => boolean>(() => false);

/** Tells whether this person may open a screen, so that no link ends in a refusal. */
export const useCanOpen = () => use(Openable);
