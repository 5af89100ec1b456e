import { concernLabels } from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../../../shared/components';
import { space } from '../../../../theme';
import { TrayGround } from './TrayGround';
import { TrayJobs } from './TrayJobs';
import { useTrayGroups, type TrayProps } from './useTrayGroups';

/** The tray on a phone: one row of cards above the board. */
export function TrayStrip({ groups, today }: TrayProps) {
  const { listed, open, choose } = useTrayGroups(groups);
  const options = listed.map(({ concern, jobs }) => ({
    value: concern,
    label: concernLabels[concern],
    count: jobs.length,
  }));
  return (
    <TrayGround>
      <View style={styles.chips}>
        <ChoiceChips
          scroll
          label="Tray"
          options={options}
          value={open.concern}
          onChange={choose}
        />
      </View>
      <TrayJobs key={open.concern} {...open} today={today} horizontal />
    </TrayGround>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
