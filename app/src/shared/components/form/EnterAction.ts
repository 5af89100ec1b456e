import { createContext } from 'react';
import type { Action } from '../../hooks/useAction';

/** What Enter does in a one-line field that has no action of its own. */
export const EnterAction = createContext<Action | undefined>(undefined);
