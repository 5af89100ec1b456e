import { isLeadOverdue, Lead, leadStatusLabels } from '@pilotlight/domain';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../services/sync';
import {
  Badge,
  Card,
  Row,
  Text,
  type Action,
} from '../../../shared/components';
import { colors } from '../../../theme';
import { SyncBadge } from '../../sync';
import { When } from './When';

export function LeadBadges({ lead }: { lead: Lead }) {
  const overdue = isLeadOverdue(lead, useNow());
  return (
    <Row wrap>
      {overdue && (
        <Badge
          solid
          tone="warning"
          icon="time-outline"
          label="Waiting over 24 hours"
        />
      )}
      {lead.status !== 'Open' && (
        <Badge
          tone={lead.jobId ? 'success' : 'neutral'}
          label={leadStatusLabels[lead.status]}
        />
      )}
      {lead.afterHours && (
        <Badge tone="accent" icon="moon-outline" label="After hours" />
      )}
      <When at={lead.createdAt} />
      <SyncBadge entity={Lead} id={lead.id} />
    </Row>
  );
}

interface Props {
  lead: Lead & { caller: string };
  selected: boolean;
  onPress: Action;
}

export function LeadCard({ lead, selected, onPress }: Props) {
  const overdue = isLeadOverdue(lead, useNow());
  return (
    <Card
      gap="xs"
      selected={selected}
      onPress={onPress}
      style={overdue && !selected && styles.overdue}
    >
      <Text variant="heading" numberOfLines={1}>
        {lead.caller}
      </Text>
      <Text tone={lead.problem ? 'default' : 'muted'} numberOfLines={2}>
        {lead.problem ?? 'No problem given yet'}
      </Text>
      {!!lead.address && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {lead.address}
        </Text>
      )}
      <LeadBadges lead={lead} />
    </Card>
  );
}

const styles = StyleSheet.create({
  overdue: { backgroundColor: colors.warning.tint },
});
