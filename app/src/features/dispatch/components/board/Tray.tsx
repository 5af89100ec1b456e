import {
  concernLabels,
  type Concern,
  type TrayGroup,
} from '@pilotlight/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, ChoiceChips, Text } from '../../../../shared/components';
import { colors, radius, space } from '../../../../theme';
import { useDropZone } from '../../drag/context';
import { useBoardActions } from './BoardActions';
import { JobCard } from './JobCard';

const advice: Record<Concern, string> = {
  unassigned: 'Drag a job onto a lane to assign it.',
  uncovered: 'The technician is off, or no longer takes jobs.',
  nobodyHome: 'Call the customer and book another visit.',
  unfinished: 'Left open on an earlier day. Move or finish them.',
  needsParts: 'Book the return visit once the parts are in.',
  notInvoiced: 'The work is done, but nobody has billed it.',
};

const pageSize = 20;

interface Props {
  groups: TrayGroup[];
  today: string;
  /** Beside the board and not above it, so its cards run downwards. */
  beside?: boolean;
}

/** All that waits for the office, whichever day the board shows. */
export function Tray({ groups, today, beside }: Props) {
  const { canDispatch } = useBoardActions();
  const { ref, aimedAt } = useDropZone('tray', { techId: null });
  const [chosen, setChosen] = useState<Concern>();
  const [limit, setLimit] = useState(pageSize);

  const empty: TrayGroup = { concern: 'unassigned', jobs: [] };
  const tabs =
    groups[0]?.concern === 'unassigned' ? groups : [empty, ...groups];
  const { concern, jobs } =
    tabs.find(tab => tab.concern === chosen) ?? groups[0] ?? empty;
  const hint =
    concern === 'unassigned' && !beside
      ? 'Hold a job, then drag it onto a lane.'
      : advice[concern];

  return (
    <View
      ref={ref}
      style={[styles.tray, beside && styles.beside, aimedAt && styles.aimedAt]}
    >
      <ChoiceChips
        label="Tray"
        scroll={!beside}
        options={tabs.map(tab => ({
          value: tab.concern,
          label: concernLabels[tab.concern],
          count: tab.jobs.length,
        }))}
        value={concern}
        onChange={next => {
          setChosen(next);
          setLimit(pageSize);
        }}
      />
      <View
        role="region"
        aria-label={concernLabels[concern]}
        style={beside && styles.fill}
      >
        {(canDispatch || jobs.length === 0) && (
          <Text variant="caption" tone="muted">
            {jobs.length > 0 ? hint : 'No job is waiting for a technician.'}
          </Text>
        )}
        <ScrollView
          key={concern}
          horizontal={!beside}
          showsHorizontalScrollIndicator={false}
          style={styles.bleed}
          contentContainerStyle={styles.cards}
        >
          {jobs.slice(0, limit).map(job => (
            <View key={job.id} style={!beside && styles.card}>
              <JobCard job={job} from="tray" today={today} />
            </View>
          ))}
          {jobs.length > limit && (
            <Button
              compact
              variant="secondary"
              label={`Show more (${jobs.length - limit})`}
              onPress={() => setLimit(limit + pageSize)}
            />
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    backgroundColor: colors.neutral.tint,
  },
  beside: {
    width: 288,
    gap: space.xs,
    paddingTop: space.sm,
    borderRadius: radius.lg,
  },
  aimedAt: {
    backgroundColor: colors.brand.tint,
    boxShadow: `inset 0 0 0 2px ${colors.brand.solid}`,
  },
  fill: { flex: 1 },
  bleed: { marginHorizontal: -space.lg },
  cards: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: 6,
    paddingBottom: 10,
  },
  card: { width: 176 },
});
