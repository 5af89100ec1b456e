import {
  Alert,
  Document,
  HandIn,
  Job,
  Lead,
  readAlert,
  User,
  type AlertNotice,
  type AlertTopic,
  type Entity,
} from '@pilotlight/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { currentRows, save } from '../../../services/sync';
import type { IconName } from '../../../shared/components';
import { useCanOpen, useRecordOpener } from '../../../shared/navigation';

/** `screen` is where an alert leads when it names no record, or none that this person can open. */
export const topics: Record<
  AlertTopic,
  { icon: IconName; entity?: Entity; screen: string }
> = {
  job: { icon: 'construct-outline', entity: Job, screen: 'Dispatch' },
  document: { icon: 'receipt-outline', entity: Document, screen: 'Invoices' },
  review: { icon: 'alert-circle-outline', screen: 'NeedsReview' },
  lead: { icon: 'call-outline', entity: Lead, screen: 'Leads' },
  handIn: { icon: 'file-tray-full-outline', entity: HandIn, screen: 'People' },
  person: { icon: 'shield-checkmark-outline', entity: User, screen: 'People' },
  addOns: { icon: 'extension-puzzle-outline', screen: 'AddOns' },
};

export function useOpenAlert() {
  const navigation = useNavigation();
  const openerOf = useRecordOpener();
  const canOpen = useCanOpen();

  return async ({ id, topic, recordId }: AlertNotice) => {
    const { entity, screen } = topics[topic];
    const openRecord = entity && recordId && openerOf(entity, recordId);
    if (openRecord) openRecord();
    else
      navigation.dispatch(
        CommonActions.navigate(canOpen(screen) ? screen : 'Alerts'),
      );
    // A push can be here before its row is.
    if (currentRows().find(Alert, id))
      await save(readAlert.with({ id, read: true }));
  };
}

/** Opens the only alert, or else the list of them. */
export function useViewAlerts() {
  const navigation = useNavigation();
  const open = useOpenAlert();
  return ([only, ...others]: AlertNotice[]) =>
    only && others.length === 0 ? open(only) : navigation.navigate('Alerts');
}
