import type { AlertNotice } from '@pilotlight/domain';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, ListRow } from '../../../shared/components';
import { colors, space } from '../../../theme';
import { topics, useViewAlerts } from '../hooks/useOpenAlert';
import { urgentAlerts } from '../urgentAlerts';

const hide = () => urgentAlerts.set([]);

/** Stands above the header of the open screen, so that it covers nothing. */
export function UrgentBanner() {
  const [newest, ...others] = urgentAlerts.useValue();
  return newest && <Banner newest={newest} others={others} />;
}

function Banner({
  newest,
  others,
}: {
  newest: AlertNotice;
  others: AlertNotice[];
}) {
  const view = useViewAlerts();
  const { title, body, topic } = newest;
  return (
    <View role="alert" style={styles.lane}>
      <Card rows style={styles.card}>
        <ListRow
          icon={topics[topic].icon}
          tone="warning"
          title={
            others.length > 0 ? `${title}, and ${others.length} more` : title
          }
          subtitle={body}
          onPress={() => {
            hide();
            return view([newest, ...others]);
          }}
          actions={
            <IconButton
              icon="close"
              label="Hide alert"
              tone="neutral"
              onPress={hide}
            />
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { paddingHorizontal: space.lg, paddingTop: space.sm },
  card: { borderWidth: 1, borderColor: colors.warning.solid },
});
