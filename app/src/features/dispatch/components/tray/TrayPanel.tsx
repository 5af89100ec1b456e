import { concernLabels, type Concern } from '@pilotlight/domain';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import {
  CountBadge,
  Divider,
  Icon,
  Text,
  Touchable,
  type IconName,
} from '../../../../shared/components';
import {
  colors,
  radius,
  space,
  touchTarget,
  type Tone,
} from '../../../../theme';
import { TrayGround } from './TrayGround';
import { TrayJobs } from './TrayJobs';
import { useTrayGroups, type TrayProps } from './useTrayGroups';

const looks: Record<Concern, { name: IconName; tone: Tone }> = {
  unassigned: { name: 'file-tray-outline', tone: 'brand' },
  uncovered: { name: 'bed-outline', tone: 'danger' },
  nobodyHome: { name: 'home-outline', tone: 'warning' },
  partsIn: { name: 'checkmark-circle-outline', tone: 'success' },
  unfinished: { name: 'hourglass-outline', tone: 'warning' },
  needsParts: { name: 'cube-outline', tone: 'neutral' },
  notInvoiced: { name: 'receipt-outline', tone: 'neutral' },
};

/** The tray on a desk. Every group's count stays in view while the open one scrolls. */
export function TrayPanel({ groups, today }: TrayProps) {
  const { listed, open, choose } = useTrayGroups(groups);
  return (
    <TrayGround style={styles.panel}>
      {listed.map(({ concern, jobs }) => (
        <Fragment key={concern}>
          <Touchable
            aria-label={`${concernLabels[concern]} ${jobs.length}`}
            aria-expanded={concern === open.concern}
            onPress={() => choose(concern)}
            style={styles.heading}
            activeStyle={styles.active}
          >
            <Icon {...looks[concern]} size={18} />
            <Text variant="strong" grow>
              {concernLabels[concern]}
            </Text>
            <CountBadge count={jobs.length} tone={looks[concern].tone} />
            <Icon
              name={
                concern === open.concern ? 'chevron-down' : 'chevron-forward'
              }
              size={16}
            />
          </Touchable>
          {concern === open.concern && <TrayJobs {...open} today={today} />}
          <Divider />
        </Fragment>
      ))}
    </TrayGround>
  );
}

const styles = StyleSheet.create({
  panel: { width: 260, borderRadius: radius.lg, overflow: 'hidden' },
  heading: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    outlineOffset: -2,
  },
  active: { backgroundColor: colors.line },
});
