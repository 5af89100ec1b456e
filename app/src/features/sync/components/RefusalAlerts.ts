import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useOutbox, type OutboxEntry } from '../../../services/sync';
import { notifyError } from '../../../shared/components';

const attemptOf = ({ item, tries }: OutboxEntry) => `${item.id} ${tries}`;

/** Flashes a refusal when it arrives, on whatever screen the person is by then. */
export default function RefusalAlerts() {
  const navigation = useNavigation();
  const entries = useOutbox();
  const previous = useRef(entries);

  useEffect(() => {
    const known = new Set(previous.current.map(attemptOf));
    previous.current = entries;
    const fresh = entries.find(
      entry => entry.refusal && !known.has(attemptOf(entry)),
    );
    if (!fresh?.refusal) return;
    notifyError(`A change was refused. ${fresh.refusal.message}`, {
      label: 'Review',
      onPress: () => navigation.navigate('Sync'),
    });
  }, [entries, navigation]);

  return null;
}
