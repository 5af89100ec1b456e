import { Document } from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { sendingApi } from '../../../services/api/sending.api';
import {
  flushOutbox,
  useOnline,
  useRow,
  useRowSync,
} from '../../../services/sync';

/** Asked for ahead of any tap, because a browser copies text or opens a tab only straight after one. */
export function useLink({
  id,
  estimateId,
  paymentLinkUrl,
  paidCents,
}: Document) {
  // An estimate's link leads on to its invoice.
  const estimate = useRow(Document, estimateId);
  const online = useOnline();
  const isUnsent = useRowSync(Document, id) === 'pending';
  const { data, error, refetch } = useQuery({
    queryKey: ['documentLink', id],
    queryFn: () => flushOutbox().then(() => sendingApi.link(id)),
    enabled: online,
  });
  return {
    url: data
      ? data.paymentLinkUrl
      : (paymentLinkUrl ?? estimate?.paymentLinkUrl ?? null),
    staffUrl: data?.staffUrl,
    /** The page may still ask for money that this device has already taken. */
    mayAskTwice: !online && isUnsent && paidCents > 0,
    lacksPublicUrl: data?.paymentLinkUrl === null,
    error,
    retry: () => refetch(),
  };
}

export type Link = ReturnType<typeof useLink>;
