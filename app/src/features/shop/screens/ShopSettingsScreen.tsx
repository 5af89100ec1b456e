import {
  arrivalWindows,
  editShop,
  formatPhone,
  hoursOf,
  shopSettingsInput,
} from '@pilotlight/domain';
import { useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useShop } from '../../../services/sync';
import {
  Card,
  Columns,
  CoordinatesField,
  DraftNotice,
  HoursInput,
  notify,
  NumberField,
  Screen,
  Section,
  SelectField,
  Stack,
  SubmitButton,
  TextField,
  TimeField,
  timezoneOptions,
  useDraftForm,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { saveChanges } from '../../../shared/utils/saveChanges';
import { JobTypesField } from '../components/JobTypesField';

export default function ShopSettingsScreen({
  navigation,
}: ScreenProps<'ShopSettings'>) {
  const [opened] = useState(useShop());
  const timezones = useMemo(timezoneOptions, []);
  const form = useDraftForm({
    schema: shopSettingsInput,
    draftKey: 'shop-settings',
    defaultValues: {
      ...opened,
      phone: opened.phone && formatPhone(opened.phone),
      hours: hoursOf(opened),
    },
  });
  const { control } = form;
  const week = useController({ control, name: 'hours' }).field;

  const submit = form.submit(async ({ hours, ...values }) => {
    await saveChanges(editShop, opened, {
      ...values,
      hoursJson: JSON.stringify(hours),
    });
    navigation.goBack();
    notify('Shop settings saved');
  });

  return (
    <Screen
      title="Shop"
      footer={<SubmitButton form={form} label="Save" onPress={submit} />}
    >
      <DraftNotice form={form} />
      <Columns gap="xl" minWidth={360}>
        <Stack gap="xl">
          <Section
            title="Details"
            hint="Customers see these on invoices and the booking page."
          >
            <Card gap="lg">
              <TextField
                control={control}
                name="name"
                label="Shop name"
                kind="name"
              />
              <TextField
                control={control}
                name="phone"
                label="Phone"
                kind="phone"
                optional
              />
              <TextField
                control={control}
                name="email"
                label="Email"
                kind="email"
                optional
              />
              <TextField
                control={control}
                name="shopAddress"
                label="Address"
                kind="name"
                optional
              />
              <CoordinatesField
                control={control}
                lat="lat"
                lng="lng"
                hint="Routes start here. Paste a map link, or type latitude and longitude."
              />
            </Card>
          </Section>
          <Section title="Work">
            <Card gap="lg">
              <JobTypesField form={form} />
              <NumberField
                control={control}
                name="guaranteeDays"
                label="Guarantee"
                kind="digits"
                suffix="days"
                hint="An appliance that comes back within this time is suggested as a recall. 0 switches that off."
              />
            </Card>
          </Section>
        </Stack>
        <Stack gap="xl">
          <Section
            title="Hours"
            hint="Only open days are suggested or offered online."
          >
            <Card gap="lg">
              <SelectField
                control={control}
                name="timezone"
                label="Time zone"
                options={timezones}
              />
              <HoursInput
                label="Business hours"
                value={week.value}
                onChange={week.onChange}
              />
            </Card>
          </Section>
          <Section
            title="Arrival windows"
            hint="When a customer can expect the technician."
          >
            <Card gap="lg">
              {arrivalWindows.map(window => (
                <Columns key={window} minWidth={120} gap="md">
                  <TimeField
                    control={control}
                    name={`windows.${window}.from`}
                    label={`${window} window starts`}
                  />
                  <TimeField
                    control={control}
                    name={`windows.${window}.to`}
                    label={`${window} window ends`}
                  />
                </Columns>
              ))}
            </Card>
          </Section>
        </Stack>
      </Columns>
    </Screen>
  );
}
