import {
  answerByText,
  editConversation,
  isConnected,
  textBody,
  type Conversation,
} from '@pilotlight/domain';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { composeText } from '../../../services/device/links';
import { newId, save, useRows } from '../../../services/sync';
import {
  Button,
  Notice,
  notifyError,
  Row,
  Stack,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { contentWidth } from '../../../theme';

const schema = z.object({ body: textBody });

interface Props {
  conversation: Conversation;
  onSent: () => void;
}

export function Composer({
  conversation: { id, phone, optedOutBy },
  onSent,
}: Props) {
  const hasLine = useRows(rows => isConnected(rows, 'phoneLine'), []);
  const form = useDraftForm({
    schema,
    defaultValues: { body: '' },
    draftKey: `reply/${id}`,
  });
  const send = form.submit(async ({ body }) => {
    await save(answerByText.with({ id: newId(), to: phone, body }));
    form.discardDraft();
    onSent();
  });

  async function textFromDevice() {
    if (!(await composeText(phone)))
      notifyError('This device has no messages app.');
  }

  if (optedOutBy === 'customer')
    return (
      <Notice
        tone="warning"
        title="Opted out of texts"
        message="Only they can resume texts, by sending START. You can still call."
      />
    );
  if (optedOutBy) {
    return (
      <Notice
        tone="warning"
        message="The shop has stopped texts to this number."
        action={{
          label: 'Allow texts',
          onPress: () => save(editConversation.with({ id, optedOut: false })),
        }}
      />
    );
  }
  if (!hasLine)
    return (
      <Notice
        message="The phone line is off."
        action={{ label: 'Text from this device', onPress: textFromDevice }}
      />
    );
  return (
    <Row align="flex-end" style={styles.composer}>
      <Stack grow>
        <TextField
          control={form.control}
          name="body"
          label="Your reply"
          placeholder="Your reply"
          kind="multiline"
          hideLabel
        />
      </Stack>
      <Button label="Send" onPress={send} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // On a desktop the foot of a screen is only as wide as what it holds.
  composer: { width: contentWidth.regular, maxWidth: '100%' },
});
