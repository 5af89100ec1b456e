import {
  amountAskedFor,
  formatMoney,
  Review,
  reviewReasonLabels,
  type Document,
} from '@pilotlight/domain';
import { useRows } from '../../../../services/sync';
import { Notice } from '../../../../shared/components';
import { useFormatInstant } from '../../../../shared/hooks/useFormatInstant';
import { useAppNavigation } from '../../../../shared/navigation';

/** What has happened to a document that its status alone does not tell. */
export function DocumentNotices({ document }: { document: Document }) {
  const navigation = useAppNavigation();
  const formatInstant = useFormatInstant();
  const { id, acceptedAt, acceptedBy, voidedAt, voidReason, balanceCents } =
    document;
  const review = useRows(
    rows =>
      rows
        .where(Review, 'documentId', id)
        .find(({ resolvedAt }) => !resolvedAt),
    [id],
  );
  const askedCents = amountAskedFor(document);
  return (
    <>
      {review && (
        <Notice
          tone="warning"
          message={reviewReasonLabels[review.reason]}
          action={{
            label: 'Review',
            onPress: () => navigation.navigate('NeedsReview'),
          }}
        />
      )}
      {!!acceptedAt && (
        <Notice
          tone="success"
          title={`Accepted by ${acceptedBy || 'the customer'}`}
          message={formatInstant(acceptedAt)}
        />
      )}
      {!!voidedAt && (
        <Notice
          tone="neutral"
          icon="ban-outline"
          title={`Voided: ${voidReason}`}
          message={formatInstant(voidedAt)}
        />
      )}
      {askedCents > 0 && askedCents < balanceCents && (
        <Notice
          icon="wallet-outline"
          message={`A deposit of ${formatMoney(askedCents)} is due first.`}
        />
      )}
    </>
  );
}
