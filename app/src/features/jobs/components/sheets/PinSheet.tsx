import {
  addressFields,
  editAddress,
  formatCount,
  type Address,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { currentPosition } from '../../../../services/device/location';
import { useDenial } from '../../../../services/device/useDenial';
import { save } from '../../../../services/sync';
import {
  Button,
  CoordinatesField,
  DenialNotice,
  FormSheet,
  Notice,
  notify,
  useDraftForm,
} from '../../../../shared/components';

const schema = z.object({ lat: addressFields.lat, lng: addressFields.lng });

const feetPerMeter = 3.281;
const roughFromFeet = 500;

/** Sets where an address is on the map, from where the person stands or from a pasted link. */
export function PinSheet({
  address,
  onClose,
}: {
  address: Address;
  onClose: () => void;
}) {
  const form = useDraftForm({
    schema,
    defaultValues: { lat: address.lat, lng: address.lng },
  });
  const denial = useDenial('location');
  const [withinFeet, setWithinFeet] = useState<number>();

  async function locate() {
    const position = await currentPosition();
    if (position.status !== 'found') throw new Error(position.reason);
    form.setValue('lat', position.lat, { shouldValidate: true });
    form.setValue('lng', position.lng, { shouldValidate: true });
    setWithinFeet(
      Math.max(
        10,
        Math.round((position.accuracyMeters * feetPerMeter) / 10) * 10,
      ),
    );
  }

  const pin = form.submit(async place => {
    await save(editAddress.with({ id: address.id, ...place }));
    onClose();
    notify(place.lat === null ? 'This address has no pin' : 'Pin saved');
  });

  return (
    <FormSheet
      title="Map pin"
      subtitle={address.line}
      form={form}
      submitLabel="Save pin"
      onSubmit={pin}
      onClose={onClose}
    >
      <DenialNotice title="Your position cannot be used" reason={denial} />
      <Button
        variant="secondary"
        icon="locate-outline"
        label="Use my position"
        disabled={!!denial}
        onPress={locate}
      />
      {withinFeet !== undefined && (
        <Notice
          tone={withinFeet >= roughFromFeet ? 'warning' : 'success'}
          message={`Found you to within ${formatCount(withinFeet)} feet. Save this only if you are at the address now.`}
        />
      )}
      <CoordinatesField
        control={form.control}
        lat="lat"
        lng="lng"
        label="Map link or coordinates"
      />
    </FormSheet>
  );
}
