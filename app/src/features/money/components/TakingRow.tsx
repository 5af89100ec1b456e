import {
  formatMoney,
  refundKindLabels,
  takingMethodLabels,
  type Taking,
} from '@pilotlight/domain';
import { ListRow } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { methodIcons, useByline } from '../../payments';

export function TakingRow({ taking }: { taking: Taking }) {
  const { kind, method, cents, payer, reference, documentId } = taking;
  const navigation = useAppNavigation();
  const byline = useByline(taking.at, taking.personId);
  const isPayment = kind === 'payment';
  return (
    <ListRow
      icon={isPayment ? methodIcons[method] : 'arrow-undo-outline'}
      tone={isPayment ? 'success' : 'warning'}
      title={payer}
      subtitle={`${isPayment ? takingMethodLabels[method] : refundKindLabels[kind]} · ${reference}\n${byline}`}
      value={formatMoney(cents)}
      chevron={false}
      onPress={
        documentId
          ? () => navigation.navigate('Document', { documentId })
          : undefined
      }
    />
  );
}
