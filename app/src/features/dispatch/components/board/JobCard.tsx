import {
  Address,
  Appliance,
  Customer,
  factLine,
  formatAppointment,
  isFinished,
  Job,
  jobStatusLabels,
  shopOf,
  type Rows,
} from '@pilotlight/domain';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRow, useRows, useRowSync } from '../../../../services/sync';
import {
  Icon,
  jobStatusIcons,
  jobStatusTones,
  Row,
  Text,
  Touchable,
  type IconName,
} from '../../../../shared/components';
import {
  colors,
  radius,
  shadow,
  space,
  touchTarget,
  type Tone,
} from '../../../../theme';
import { Draggable } from '../../drag/Draggable';
import type { Held } from '../../drag/DragSession';
import { useBoardActions } from './BoardActions';

interface Props extends Held {
  today: string;
}

const marks = {
  pending: {
    name: 'cloud-upload-outline',
    tone: 'warning',
    label: 'Pending sync',
  },
  failed: { name: 'alert-circle', tone: 'danger', label: 'Sync failed' },
  recall: { name: 'refresh-circle', tone: 'warning', label: 'Recall' },
  helpers: { name: 'people', tone: 'neutral', label: 'Has helpers' },
  booking: { name: 'globe-outline', tone: 'brand', label: 'Booked online' },
  missedCall: {
    name: 'call-outline',
    tone: 'brand',
    label: 'From a missed call',
  },
} satisfies Record<string, { name: IconName; tone: Tone; label: string }>;

/** What its place on the board does not already say. */
function footnoteOf(rows: Rows, { job, from, today }: Props): string {
  if (from === 'tray') return formatAppointment(job, shopOf(rows), today);
  if (job.status !== 'Scheduled')
    return job.status === 'Requested'
      ? 'Nobody home'
      : jobStatusLabels[job.status];
  return rows.find(Address, job.addressId)?.line.split(',')[0] ?? '';
}

function Card({ job, from, today }: Props) {
  const { canDispatch, openJob, showJobPanel } = useBoardActions();
  const name = useRow(Customer, job.customerId)?.name ?? 'Customer';
  const appliance = useRow(Appliance, job.applianceId);
  const footnote = useRows(
    rows => footnoteOf(rows, { job, from, today }),
    [job, from, today],
  );
  const sync = useRowSync(Job, job.id);

  const tone = jobStatusTones[job.status];
  const showsStatus = from === 'lane' && job.status !== 'Scheduled';
  const work = factLine(appliance?.type ?? job.jobType, job.problem);
  const shownMarks = [
    sync !== 'synced' && marks[sync],
    job.isRecall && marks.recall,
    job.helperIds.length > 0 && marks.helpers,
    !job.techId && job.source !== 'office' && marks[job.source],
  ].filter(mark => mark !== false);

  const card = (
    <View style={styles.card}>
      <Touchable
        aria-label={[
          name,
          work,
          footnote,
          ...shownMarks.map(mark => mark.label),
        ].join(', ')}
        onPress={() => openJob(job.id)}
        style={styles.face}
        activeStyle={styles.active}
      >
        <View
          style={[styles.stripe, { backgroundColor: colors[tone].solid }]}
        />
        <Row gap="xxs">
          <Text variant="label" numberOfLines={1} grow style={styles.name}>
            {name}
          </Text>
          {shownMarks.map(mark => (
            <Icon key={mark.name} name={mark.name} tone={mark.tone} size={14} />
          ))}
        </Row>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {work}
        </Text>
        <Row gap="xs" style={styles.foot}>
          {showsStatus && (
            <Icon name={jobStatusIcons[job.status]} tone={tone} size={13} />
          )}
          <Text
            variant={showsStatus || from === 'tray' ? 'label' : 'caption'}
            tone={showsStatus ? tone : 'muted'}
            numberOfLines={1}
            style={styles.footnote}
          >
            {footnote}
          </Text>
        </Row>
      </Touchable>
      <Touchable
        aria-label={`Actions for ${name}`}
        onPress={() => showJobPanel(job.id)}
        style={styles.more}
      >
        <Icon name="ellipsis-horizontal" size={18} />
      </Touchable>
    </View>
  );

  return canDispatch && !isFinished(job) ? (
    <Draggable job={job} from={from}>
      {card}
    </Draggable>
  ) : (
    card
  );
}

// A row with unsent work is made anew on every replay, so rows are compared by value.
export const JobCard = memo(Card, isEqual);

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
  face: {
    paddingLeft: 14,
    paddingRight: space.sm,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
  active: { boxShadow: `0 0 0 1px ${colors.outline}` },
  stripe: {
    position: 'absolute',
    left: 5,
    top: space.sm,
    bottom: space.sm,
    width: 3,
    borderRadius: radius.pill,
  },
  name: { fontSize: 14 },
  foot: { paddingRight: 22 },
  footnote: { fontSize: 12 },
  more: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: touchTarget,
    height: touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.md,
  },
});
