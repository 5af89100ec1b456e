import {
  awaitsInvoice,
  formatDay,
  Job,
  jobCustomerName,
  sortedBy,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows, useToday } from '../../../services/sync';
import {
  Card,
  CountBadge,
  ListRow,
  LongCard,
  Sheet,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { useOpenReviewCount } from '../hooks/useOpenReviewCount';

const unbilledTitle = 'Finished, not invoiced';

/** Money that is in neither the takings nor the receivables as it should be. Draws nothing when all is tidy. */
export function LooseEnds() {
  const navigation = useAppNavigation();
  const today = useToday();
  const reviewCount = useOpenReviewCount();
  const [isListing, setIsListing] = useState(false);
  const unbilled = useRows(
    rows =>
      sortedBy(rows.all(Job).filter(awaitsInvoice), job => job.date).map(
        job => ({ ...job, name: jobCustomerName(rows, job) }),
      ),
    [],
  );
  if (reviewCount + unbilled.length === 0) return null;

  return (
    <>
      <Card rows>
        {reviewCount > 0 && (
          <ListRow
            icon="flag-outline"
            tone="warning"
            title="Needs review"
            trailing={<CountBadge tone="warning" count={reviewCount} />}
            onPress={() => navigation.navigate('NeedsReview')}
          />
        )}
        {unbilled.length > 0 && (
          <ListRow
            icon="receipt-outline"
            tone="warning"
            title={unbilledTitle}
            trailing={<CountBadge tone="warning" count={unbilled.length} />}
            onPress={() => setIsListing(true)}
          />
        )}
      </Card>
      <Sheet
        open={isListing && unbilled.length > 0}
        title={unbilledTitle}
        onClose={() => setIsListing(false)}
      >
        <LongCard
          items={unbilled}
          renderItem={job => (
            <ListRow
              title={job.name}
              subtitle={`${job.jobType} · ${formatDay(job.date, today)}`}
              onPress={() => navigation.navigate('Job', { jobId: job.id })}
            />
          )}
        />
      </Sheet>
    </>
  );
}
