import { field, productName } from '@pilotlight/domain';
import * as z from 'zod';
import { api } from '../../../services/api';
import { session } from '../../../services/session';
import {
  SubmitButton,
  TextField,
  useDraftForm,
  WelcomeCard,
} from '../../../shared/components';

const schema = z.object({ address: field.name });

/** A phone's first screen. A browser already knows its server. */
export default function ServerAddressScreen() {
  const form = useDraftForm({
    schema,
    defaultValues: { address: api.serverUrl },
  });
  const connect = form.submit(({ address }) =>
    session.setServerAddress(address),
  );

  return (
    <WelcomeCard
      title={productName}
      subtitle="Connect this phone to your shop. You only do this once."
    >
      <TextField
        control={form.control}
        name="address"
        label="Server address"
        kind="url"
        placeholder="shop.example.com"
        hint={`Where the office opens ${productName} in a browser.`}
        onEnter={connect}
      />
      <SubmitButton form={form} label="Connect" onPress={connect} />
    </WelcomeCard>
  );
}
