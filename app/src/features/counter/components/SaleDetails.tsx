import {
  formatAppointment,
  goodsOf,
  Job,
  openBackorders,
  saleOf,
} from '@pilotlight/domain';
import { useRow, useRows, useShop, useToday } from '../../../services/sync';
import {
  Card,
  JobStatusBadge,
  ListRow,
  Section,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

/** How a counter sale's goods reach the customer. Draws nothing for any other invoice. */
export function SaleDetails({ documentId }: { documentId: string }) {
  const navigation = useAppNavigation();
  const [shop, today] = [useShop(), useToday()];
  const sale = useRows(rows => saleOf(rows, documentId), [documentId]);
  const jobId = sale?.deliveryJobId;
  const job = useRow(Job, jobId);
  const awaited = useRows(
    rows =>
      openBackorders(rows)
        .filter(backorder => backorder.documentId === documentId)
        .map(backorder => goodsOf(rows, backorder)),
    [documentId],
  );
  if (!sale) return null;
  return (
    <Section title="Counter sale">
      <Card rows>
        {jobId ? (
          <ListRow
            icon="car-outline"
            title="Delivery"
            subtitle={job && formatAppointment(job, shop, today)}
            trailing={job && <JobStatusBadge status={job.status} />}
            onPress={() => navigation.navigate('Job', { jobId })}
          />
        ) : (
          <ListRow icon="storefront-outline" title="Pickup at the shop" />
        )}
        {awaited.length > 0 && (
          <ListRow
            icon="time-outline"
            tone="warning"
            title="On backorder"
            subtitle={awaited.join(', ')}
          />
        )}
      </Card>
    </Section>
  );
}
