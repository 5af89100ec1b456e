import { bookingLinkInput } from '@pilotlight/domain';
import { bookingApi } from '../../../services/api/booking.api';
import {
  FormSheet,
  Notice,
  notify,
  TextField,
  useDraftForm,
} from '../../../shared/components';

/** It asks the server at once, which alone knows whether another shop has the name. */
export function SlugSheet({
  bookingSlug,
  onClose,
}: {
  bookingSlug: string;
  onClose: () => void;
}) {
  const form = useDraftForm({
    schema: bookingLinkInput,
    defaultValues: { bookingSlug },
  });
  const submit = form.submit(async values => {
    await bookingApi.rename(values.bookingSlug);
    onClose();
    notify('Link saved');
  });
  return (
    <FormSheet
      title="Change the link"
      form={form}
      submitLabel="Save link"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="bookingSlug"
        label="End of the link"
        kind="verbatim"
        hint="Letters, digits and hyphens, such as northside-appliance."
        onEnter={submit}
      />
      <Notice
        tone="warning"
        message="The old link, and any QR code printed from it, will stop working."
      />
    </FormSheet>
  );
}
