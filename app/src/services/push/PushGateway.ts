import type { AlertNotice } from '@pilotlight/domain';
import { createContext } from 'react';

/** Brings alerts to this device. Hand one to `<App pushGateway>`; without it they arrive by sync alone. */
export interface PushGateway {
  /** Asks for the alerts that the server sends to this token. */
  register(token: string): Promise<void>;
  /** Gives the function that stops listening. */
  onAlert(handler: (alert: AlertNotice) => void): () => void;
  unregister(): Promise<void>;
}

export const Push = createContext<PushGateway | undefined>(undefined);
