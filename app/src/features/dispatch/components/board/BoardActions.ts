import type { Lane } from '@pilotlight/domain';
import { createContext, use } from 'react';

export interface BoardActions {
  /** False gives a board that can only be read. */
  canDispatch: boolean;
  openJob(jobId: string): void;
  showJobPanel(jobId: string): void;
  showPersonPanel(userId: string): void;
  bookInto(lane: Lane): void;
}

export const BoardActions = createContext<BoardActions | null>(null);

export function useBoardActions(): BoardActions {
  const actions = use(BoardActions);
  if (!actions) throw new Error('This part belongs on the dispatch board.');
  return actions;
}
