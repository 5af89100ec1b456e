import {
  Conversation,
  correspondentOf,
  Customer,
  editConversation,
  formatPhone,
  textsOf,
} from '@pilotlight/domain';
import { use, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState, ScrollView, StyleSheet } from 'react-native';
import { save, useRow, useRows } from '../../../services/sync';
import {
  Button,
  EmptyState,
  Frame,
  notifyError,
  Screen,
} from '../../../shared/components';
import { space } from '../../../theme';
import { Bubble } from './Bubble';
import { CallButton } from './CallButton';
import { Composer } from './Composer';
import { ConversationActions } from './ConversationActions';

const textsAtFirst = 50;

export function ConversationDetail({ id }: { id: string }) {
  const conversation = useRow(Conversation, id);
  if (conversation) return <Thread conversation={conversation} />;
  return (
    <Screen title="Conversation">
      <EmptyState
        icon="chatbubbles-outline"
        tone="neutral"
        title="This conversation is not on this device"
        message="It comes back with the next text."
      />
    </Screen>
  );
}

const watchAppState = (onChange: () => void) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

/** Reading is shared by the whole shop, so a window that nobody is looking at must not do it. */
function useMarkRead({ id, repliesReceived, repliesRead }: Conversation) {
  const inFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState === 'active',
  );
  const isDue = use(Frame).focused && inFront && repliesRead < repliesReceived;
  useEffect(() => {
    if (isDue)
      save(editConversation.with({ id, repliesRead: repliesReceived })).catch(
        notifyError,
      );
  }, [isDue, id, repliesReceived]);
}

function Thread({ conversation }: { conversation: Conversation }) {
  const { id, phone, customerId } = conversation;
  const scroller = useRef<ScrollView>(null);
  const [showsAll, setShowsAll] = useState(false);
  const customer = useRow(Customer, customerId);
  const name = useRows(
    rows => correspondentOf(rows, conversation),
    [conversation],
  );
  const texts = useRows(rows => textsOf(rows, id), [id]);
  const shown = showsAll ? texts : texts.slice(-textsAtFirst);
  const showNewest = () => scroller.current?.scrollToEnd({ animated: false });
  useMarkRead(conversation);

  return (
    <Screen
      title={name}
      subtitle={customer && formatPhone(phone)}
      scroll={false}
      actions={
        <>
          <CallButton phone={phone} />
          <ConversationActions conversation={conversation} />
        </>
      }
      footer={
        <Composer
          conversation={conversation}
          onSent={() => setShowsAll(false)}
        />
      }
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        aria-label="Texts"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.texts}
        onLayout={showNewest}
        onContentSizeChange={() => showsAll || showNewest()}
      >
        {shown.length < texts.length && (
          <Button
            compact
            variant="quiet"
            label="Show earlier texts"
            onPress={() => setShowsAll(true)}
          />
        )}
        {shown.map(text => (
          <Bubble key={text.id} text={text} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  texts: { gap: space.md, padding: space.lg },
});
