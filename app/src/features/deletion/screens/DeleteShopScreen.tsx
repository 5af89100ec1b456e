import { deleteShopInput, User } from '@pilotlight/domain';
import { deletionApi } from '../../../services/api/deletion.api';
import { currentRows, useOnline, useShop } from '../../../services/sync';
import {
  Card,
  Screen,
  Section,
  SubmitButton,
  Text,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { ExportButton } from '../../exports';
import { Consequences, copiesElsewhere } from '../components/Consequences';
import { Finality } from '../components/Finality';
import { wipeDevice } from '../wipeDevice';

export default function DeleteShopScreen() {
  const { name } = useShop();
  const online = useOnline();
  const form = useDraftForm({
    schema: deleteShopInput,
    defaultValues: { shopName: '', password: '' },
  });

  const submit = form.submit(async proof => {
    const personIds = currentRows()
      .all(User)
      .map(({ id }) => id);
    await deletionApi.deleteShop(proof);
    await wipeDevice(personIds);
  });

  return (
    <Screen
      title="Delete the shop"
      width="narrow"
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          label="Delete the shop for good"
          disabled={!online}
          onPress={submit}
        />
      }
    >
      <Section title="1. Keep a copy">
        <Card gap="lg">
          <Text tone="muted">
            You may need your invoices and pay records for tax, years from now.
          </Text>
          <ExportButton variant="secondary" />
        </Card>
      </Section>
      <Section title="2. Know what goes">
        <Card>
          <Consequences
            of={{
              'What is deleted':
                'Every customer, job, photo, invoice, payment and pay record, and everyone’s account. All devices are signed out, and the booking page and payment links stop working.',
              'What is not removed': copiesElsewhere,
            }}
          />
        </Card>
      </Section>
      <Finality />
      <Section title="3. Confirm">
        <Card gap="lg">
          <TextField
            control={form.control}
            name="shopName"
            label="The shop’s name"
            kind="name"
            hint={`Type “${name}”.`}
            onEnter={() => form.setFocus('password')}
          />
          <TextField
            control={form.control}
            name="password"
            label="Your password"
            kind="password"
          />
        </Card>
      </Section>
    </Screen>
  );
}
