import {
  coverNote,
  documentTitle,
  payerName,
  type Document,
  type SendChannel,
} from '@pilotlight/domain';
import { useRows } from '../../../services/sync';
import {
  Button,
  Card,
  PillSwitch,
  Sheet,
  Stack,
  SubmitButton,
  Text,
  TextField,
  type Option,
} from '../../../shared/components';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';
import { useLink } from '../hooks/useLink';
import { useSendForm } from '../hooks/useSendForm';
import { sendLabel } from '../words';
import { LinkNotice } from './LinkNotice';
import { OtherWays } from './OtherWays';

interface Props {
  document: Document;
  /** Thanks the customer for a payment, and does not ask for the rest. */
  receipt?: boolean;
  onClose: () => void;
}

const channels: Option<SendChannel>[] = [
  { value: 'sms', label: 'Text' },
  { value: 'email', label: 'Email' },
];

const wording = {
  sms: {
    field: 'Mobile number',
    kind: 'phone',
    fromShop: 'Send text',
    byHand: 'Open in Messages',
  },
  email: {
    field: 'Email address',
    kind: 'email',
    fromShop: 'Send email',
    byHand: 'Open in Mail',
  },
} as const;

/** Every way to put an estimate, invoice or receipt in the customer's hands. */
export function SendSheet({ document, receipt = false, onClose }: Props) {
  const formatInstant = useFormatInstant();
  const link = useLink(document);
  const url = link.mayAskTwice ? null : link.url;
  const { form, channel, isFromShop, hasFailed, send, sendByHand } =
    useSendForm(document, { receipt, url }, onClose);
  const payer = useRows(rows => payerName(rows, document), [document]);
  const lead = useRows(
    rows => coverNote(rows, document, { url, receipt }).lead,
    [document, url, receipt],
  );
  const words = wording[channel];
  const firstTry = isFromShop ? words.fromShop : words.byHand;
  const maySend = document.status !== 'Void';
  const enclosures = [
    url && 'the link',
    isFromShop && channel === 'email' && 'the PDF',
  ]
    .filter(Boolean)
    .join(' and ');

  return (
    <Sheet
      title={receipt ? 'Send receipt' : sendLabel(document)}
      subtitle={`${documentTitle(document)} · ${payer}`}
      dirty={!!form.formState.dirtyFields[channel]}
      onClose={onClose}
      footer={
        maySend && (
          <SubmitButton
            form={form}
            label={hasFailed ? 'Retry' : firstTry}
            icon={hasFailed ? 'refresh-outline' : 'paper-plane-outline'}
            beside={
              hasFailed && (
                <Button
                  variant="secondary"
                  label={words.byHand}
                  onPress={sendByHand}
                />
              )
            }
            onPress={send}
          />
        )
      }
    >
      {maySend && (
        <>
          <LinkNotice link={link} />
          <Card gap="md">
            <PillSwitch
              label="Send by"
              options={channels}
              value={channel}
              onChange={chosen => form.setValue('channel', chosen)}
            />
            <TextField
              key={channel}
              control={form.control}
              name={channel}
              label={words.field}
              kind={words.kind}
            />
            <Stack gap="xxs">
              <Text>“{lead}”</Text>
              <Text variant="caption" tone="muted">
                {[
                  enclosures && `The message includes ${enclosures}.`,
                  document.sentAt &&
                    `Last sent: ${formatInstant(document.sentAt)}.`,
                ]
                  .filter(Boolean)
                  .join(' ')}
              </Text>
            </Stack>
          </Card>
        </>
      )}
      <OtherWays document={document} link={maySend ? link : undefined} />
    </Sheet>
  );
}
