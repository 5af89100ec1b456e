import { usePerson } from '../../../services/session';
import { useOnline } from '../../../services/sync';
import {
  Card,
  ListRow,
  OfflineNotice,
  Screen,
  Section,
  Text,
} from '../../../shared/components';
import { ExportButton } from '../components/ExportButton';

export default function ExportScreen() {
  const online = useOnline();
  const isOwner = usePerson().role === 'owner';

  return (
    <Screen title="Export" width="narrow" footer={<ExportButton />}>
      {!online && (
        <OfflineNotice message="The export comes from the server, so it needs signal." />
      )}
      <Section
        title="In one zip file"
        hint={isOwner ? undefined : 'It holds only what you may see.'}
      >
        <Card rows>
          <ListRow
            icon="people-outline"
            title="Customer list"
            subtitle="With phones and addresses, ready to import elsewhere"
          />
          <ListRow
            icon="grid-outline"
            title="Every record"
            subtitle="Jobs, invoices, payments and the rest, from the first day, for any spreadsheet"
          />
          <ListRow
            icon="images-outline"
            title="Photos"
            subtitle="In a folder for each job"
          />
        </Card>
      </Section>
      <Text variant="caption" tone="muted">
        With many photos the file is large: use Wi-Fi, and keep the app open
        until it is saved. It holds your customers’ details, so keep it
        somewhere safe.
      </Text>
    </Screen>
  );
}
