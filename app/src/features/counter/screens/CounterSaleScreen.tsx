import { useState } from 'react';
import {
  AmountRow,
  Button,
  Card,
  Columns,
  DraftNotice,
  Screen,
  Stack,
  Steps,
  SubmitButton,
  useIsWide,
} from '../../../shared/components';
import { Basket } from '../components/Basket';
import { Handover } from '../components/Handover';
import { useSaleForm } from '../hooks/useSaleForm';

const title = 'Counter sale';
const steps = ['Items', 'Customer'];

export default function CounterSaleScreen() {
  const wide = useIsWide();
  const [step, setStep] = useState(0);
  const sale = useSaleForm();
  const { form, totals } = sale;
  const hasItems = sale.typed.items.length > 0;

  const sums = hasItems && (
    <Card gap="sm">
      <AmountRow label="Subtotal" cents={totals.subtotalCents} />
      <AmountRow label="Tax" cents={totals.taxCents} />
      <AmountRow total label="Total" cents={totals.totalCents} />
    </Card>
  );
  const finish = hasItems && (
    <SubmitButton form={form} label={sale.finishLabel} onPress={sale.finish} />
  );

  async function goOn() {
    if (await form.trigger('items')) setStep(1);
  }

  if (wide) {
    return (
      <Screen title={title} width="wide" footer={finish}>
        <DraftNotice form={form} />
        <Columns gap="xl">
          <Stack gap="lg">
            <Basket sale={sale} />
            {sums}
          </Stack>
          <Handover sale={sale} />
        </Columns>
      </Screen>
    );
  }

  return (
    <Screen
      // Each step starts at its top.
      key={step}
      title={title}
      onBack={step > 0 ? () => setStep(0) : undefined}
      pinned={<Steps steps={steps} current={step} onSelect={setStep} />}
      footer={
        step > 0
          ? finish
          : hasItems && <Button label="Continue" onPress={goOn} />
      }
    >
      {step === 0 && <DraftNotice form={form} />}
      {step === 0 ? <Basket sale={sale} /> : <Handover sale={sale} />}
      {sums}
    </Screen>
  );
}
