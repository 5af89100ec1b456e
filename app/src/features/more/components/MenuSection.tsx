import { CommonActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Card,
  ListRow,
  Row,
  Section,
  useIsWide,
} from '../../../shared/components';
import { MenuCount, type MenuItem } from '../../../shared/navigation';
import type { Tone } from '../../../theme';

const tones: Record<MenuItem['section'], Tone> = {
  Work: 'brand',
  Money: 'success',
  Team: 'accent',
  Settings: 'info',
  Account: 'neutral',
};

export function MenuSection({
  title,
  items,
}: {
  title: MenuItem['section'];
  items: MenuItem[];
}) {
  const navigation = useNavigation();
  const wide = useIsWide();
  if (items.length === 0) return null;

  const rows = items.map(item => (
    <ListRow
      key={item.screen}
      icon={item.icon}
      tone={tones[title]}
      title={item.label}
      subtitle={item.hint}
      trailing={item.useCount && <MenuCount items={[item]} />}
      onPress={() => navigation.dispatch(CommonActions.navigate(item.screen))}
    />
  ));

  return (
    <Section title={title}>
      {wide ? (
        <Row wrap gap="md" align="stretch">
          {rows.map(row => (
            <Card key={row.key} rows style={styles.tile}>
              {row}
            </Card>
          ))}
        </Row>
      ) : (
        <Card rows>{rows}</Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: '32.3%', justifyContent: 'center' },
});
