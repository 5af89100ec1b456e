import type { SecureStore } from '../device/secureStore.types';
import type { OpenTabChannel } from '../device/tabs.types';
import type { KeyValue } from '../storage/keyValue';

/** What a session needs of the phone or browser that it runs on. */
export interface Device {
  storage: KeyValue;
  secureStore: SecureStore;
  /** A browser belongs to the server that it was loaded from. A phone has to be told. */
  serverUrl: string | null;
  name(): string;
  clock(): number;
  newId(): string;
  openTabChannel: OpenTabChannel;
  watchConnection(
    serverUrl: string,
    onChange: (reachable: boolean) => void,
  ): () => void;
  /** Wipes whatever else a person has left behind, such as drafts and downloads. */
  forgetPerson(): Promise<unknown>;
}
