import {
  byCategory,
  currentTaxRates,
  editShop,
  editTaxRate,
  field,
  lineCategories,
  lineCategoryLabels,
  shopFields,
  shopOf,
  TaxRate,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { currentRows, save } from '../../../services/sync';
import {
  Card,
  Columns,
  DraftNotice,
  notify,
  NumberField,
  Screen,
  Section,
  SubmitButton,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { saveChanges } from '../../../shared/utils/saveChanges';

const schema = z.object({
  ...byCategory(() => field.percent),
  termsDays: shopFields.termsDays,
  invoiceFooter: shopFields.invoiceFooter,
});

function readSettings() {
  const { id, termsDays, invoiceFooter } = shopOf(currentRows());
  return { id, termsDays, invoiceFooter, ...currentTaxRates(currentRows()) };
}

export default function InvoiceSettingsScreen() {
  const navigation = useAppNavigation();
  const [opened] = useState(readSettings);
  const form = useDraftForm({
    schema,
    defaultValues: opened,
    draftKey: 'invoiceSettings',
  });
  const { control } = form;

  const submit = form.submit(async ({ termsDays, invoiceFooter, ...rates }) => {
    const changed = currentRows()
      .all(TaxRate)
      .filter(({ category }) => rates[category] !== opened[category]);
    await save(
      ...changed.map(({ id, category }) =>
        editTaxRate.with({ id, ratePct: rates[category] }),
      ),
    );
    await saveChanges(editShop, opened, { termsDays, invoiceFooter });
    notify('Tax and terms saved');
    navigation.goBack();
  });

  return (
    <Screen
      title="Tax and terms"
      width="narrow"
      footer={<SubmitButton form={form} label="Save" onPress={submit} />}
    >
      <DraftNotice form={form} />
      <Section
        title="Sales tax"
        hint="Estimates and invoices already started keep their rates."
      >
        <Card>
          <Columns minWidth={140} gap="md">
            {lineCategories.map(category => (
              <NumberField
                key={category}
                control={control}
                name={category}
                label={lineCategoryLabels[category]}
                suffix="%"
              />
            ))}
          </Columns>
        </Card>
      </Section>
      <Section title="On every invoice">
        <Card gap="lg">
          <NumberField
            control={control}
            name="termsDays"
            kind="digits"
            label="Days to pay"
            suffix="days"
            hint="0 means due on receipt."
          />
          <TextField
            control={control}
            name="invoiceFooter"
            kind="multiline"
            label="Footer"
            optional
            hint="Your guarantee, your license number, or who checks are made out to."
          />
        </Card>
      </Section>
    </Screen>
  );
}
