import { derivedId, type Row } from '@pilotlight/domain';
import { ping, tell, type Gateway, type SignedEndpoint } from './signedJson';

export type BookKind = 'invoice' | 'payment';

export interface AccountingGateway extends Gateway {
  /** Gives a record as it now stands. Of two with the same id, the higher version holds. */
  post(kind: BookKind, record: Row, version: number): Promise<void>;
}

export const accountingGateway = (
  endpoint: SignedEndpoint,
): AccountingGateway => ({
  test: () => ping(endpoint),
  post: (kind, record, version) =>
    tell(endpoint, {
      type: `accounting.${kind}`,
      id: derivedId(record.id, String(version)),
      version,
      record,
    }),
});
