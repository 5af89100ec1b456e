import { reviewCases, type Payment } from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../services/sync';
import { ListScreen } from '../../../shared/components';
import { RefundSheet } from '../../payments';
import { ApplySheet } from '../components/ApplySheet';
import { ReviewCard } from '../components/ReviewCard';

const options = [
  { value: 'open', label: 'To review' },
  { value: 'reviewed', label: 'Reviewed' },
] as const;

export default function NeedsReviewScreen() {
  const [shown, setShown] = useState<'open' | 'reviewed'>('open');
  const cases = useRows(rows => reviewCases(rows, shown), [shown]);
  const [refunded, setRefunded] = useState<Payment>();
  const [applied, setApplied] = useState<Payment>();

  return (
    <>
      <ListScreen
        title="Needs review"
        width="narrow"
        filter={{ label: 'Show', options, value: shown, onChange: setShown }}
        filtered={false}
        items={cases}
        renderItem={item => (
          <ReviewCard
            item={item}
            onRefund={() => setRefunded(item.payment)}
            onApply={() => setApplied(item.payment)}
          />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title:
            shown === 'open' ? 'Nothing to review' : 'Nothing reviewed lately',
          message:
            'Money is never turned away. If it arrives for an invoice that is already paid, void or missing, it is listed here.',
        }}
      />
      {refunded && (
        <RefundSheet
          payment={refunded}
          onClose={() => setRefunded(undefined)}
        />
      )}
      {applied && (
        <ApplySheet payment={applied} onClose={() => setApplied(undefined)} />
      )}
    </>
  );
}
