import {
  amountAskedFor,
  formatMoney,
  isConnected,
  likelyTenders,
  type Document,
  type PaymentMethod,
} from '@pilotlight/domain';
import { useEffect, useState } from 'react';
import { useOnline, useRows } from '../../../services/sync';
import {
  AmountRow,
  BigAmount,
  Card,
  ChoiceChips,
  MoneyField,
  Notice,
  OfflineNotice,
  Screen,
  Stack,
  SubmitButton,
  TextField,
} from '../../../shared/components';
import { CardCharge, useCardCharge } from '../../cards';
import { usePaymentForm, type Taken } from '../hooks/usePaymentForm';
import { CardWayChoice, type CardWay } from './CardWayChoice';
import { MethodTiles } from './MethodTiles';

interface Props {
  invoice: Document;
  subtitle: string | undefined;
  /** None is chosen at first, so that a double tap on the way here records nothing. */
  method: PaymentMethod | null;
  onMethod: (method: PaymentMethod) => void;
  onTaken: (taken: Taken) => void;
}

const byMethod = { cash: 'in cash', check: 'by check', card: 'by card' };

export function PaymentForm({
  invoice,
  subtitle,
  method,
  onMethod,
  onTaken,
}: Props) {
  const online = useOnline();
  const usable = method === 'card' && !online ? null : method;
  const hasProcessor = useRows(rows => isConnected(rows, 'cardProcessor'), []);
  const [cardWay, setCardWay] = useState<CardWay>('processor');
  const isCharge = usable === 'card' && hasProcessor && cardWay === 'processor';
  const card = useCardCharge(invoice, amountCents =>
    onTaken({ method: 'card', amountCents, changeCents: 0 }),
  );
  const { form, submit, preview, choose } = usePaymentForm(
    invoice,
    usable,
    onTaken,
    isCharge ? card.begin : undefined,
  );
  const { control } = form;
  const dueCents = Math.max(0, invoice.balanceCents);
  const askedCents = amountAskedFor(invoice);
  const isDeposit = askedCents < dueCents;
  const amount = choose('amountCents');
  const label = preview
    ? `Record ${formatMoney(preview.amountCents)} ${byMethod[preview.method]}`
    : 'Record payment';

  // Once a method is chosen the money may be in hand, so from then on the amount stays put.
  const { setValue } = form;
  useEffect(() => {
    if (!method) setValue('amountCents', askedCents);
  }, [method, askedCents, setValue]);

  // A check that resumes after a restart counts as choosing Card, so that its result is shown.
  const isResumed = !!card.step && !method;
  useEffect(() => {
    if (isResumed) onMethod('card');
  }, [isResumed, onMethod]);

  if (card.step)
    return (
      <CardCharge
        step={card.step}
        subtitle={subtitle}
        onCharge={card.charge}
        onLeave={card.leave}
      />
    );

  return (
    <Screen
      title="Take payment"
      subtitle={subtitle}
      width="narrow"
      footer={
        usable && (
          <SubmitButton
            form={form}
            label={isCharge ? 'Enter card' : label}
            onPress={submit}
          />
        )
      }
    >
      <Stack gap="xxs" align="center" padding="sm">
        <BigAmount
          label={
            isDeposit ? `Deposit on ${formatMoney(dueCents)}` : 'Amount due'
          }
          amount={formatMoney(askedCents)}
        />
      </Stack>
      {dueCents === 0 && (
        <Notice
          tone="warning"
          title="Nothing is owed any more"
          message="This invoice was just paid or voided. Record only money that you have already taken."
        />
      )}
      {card.unsettled && (
        <Notice
          tone="warning"
          title={`Still checking a card payment of ${formatMoney(card.unsettled.amountCents)}`}
          message="It may have gone through. If they also pay another way, the office will have to refund one."
        />
      )}
      <MethodTiles
        value={usable}
        onChange={onMethod}
        unavailable={online ? null : 'card'}
      />
      {!online && (
        <OfflineNotice message="Cards need signal. Take cash or a check, and it syncs later." />
      )}
      {usable === 'card' && (
        <CardWayChoice
          hasProcessor={hasProcessor}
          value={cardWay}
          onChange={setCardWay}
        />
      )}

      {usable && (
        <Card gap="lg">
          <Stack gap="xs">
            <MoneyField
              control={control}
              name="amountCents"
              label="Amount"
              hint="Enter less for a part or split payment."
            />
            {isDeposit && (
              <ChoiceChips
                label="How much"
                options={[
                  { value: askedCents, label: 'Deposit' },
                  { value: dueCents, label: 'Whole balance' },
                ]}
                {...amount}
              />
            )}
          </Stack>
          {usable === 'cash' && (
            <Stack gap="xs">
              <MoneyField
                control={control}
                name="tenderedCents"
                label="Cash handed over"
                optional
              />
              <ChoiceChips
                label="Usual bills"
                options={likelyTenders(amount.value ?? 0).map(cents => ({
                  value: cents,
                  label: formatMoney(cents),
                }))}
                {...choose('tenderedCents')}
              />
            </Stack>
          )}
          {usable === 'check' && (
            <TextField
              control={control}
              name="checkNo"
              kind="digits"
              label="Check number"
              optional
            />
          )}
          {!!preview?.changeCents && (
            <AmountRow
              total
              tone="success"
              label="Change due"
              cents={preview.changeCents}
            />
          )}
          {preview && preview.amountCents < dueCents && (
            <AmountRow
              label="Left to pay"
              cents={dueCents - preview.amountCents}
            />
          )}
        </Card>
      )}
    </Screen>
  );
}
