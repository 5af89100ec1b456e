import { isConnected } from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../services/sync';
import {
  IconButton,
  ListScreen,
  SplitView,
  useSplitSelection,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { ConversationCard } from '../components/ConversationCard';
import { ConversationDetail } from '../components/ConversationDetail';
import { NoPhoneLine } from '../components/NoPhoneLine';
import { OptOutSheet } from '../components/OptOutSheet';
import { useConversations } from '../hooks/useConversations';

export default function RepliesScreen({ navigation }: ScreenProps<'Replies'>) {
  const { conversations, search, filter } = useConversations();
  const { selectedId, open } = useSplitSelection(id =>
    navigation.navigate('Conversation', { id }),
  );
  const hasLine = useRows(rows => isConnected(rows, 'phoneLine'), []);
  const [optingOut, setOptingOut] = useState(false);

  return (
    <>
      <SplitView
        placeholder={{
          icon: 'chatbubbles-outline',
          title: 'Choose a conversation',
        }}
        detail={
          selectedId && <ConversationDetail key={selectedId} id={selectedId} />
        }
        list={
          <ListScreen
            title="Replies"
            actions={
              <IconButton
                icon="ban-outline"
                label="Stop texts to a number"
                onPress={() => setOptingOut(true)}
              />
            }
            search={search}
            filter={filter}
            items={conversations}
            renderItem={item => (
              <ConversationCard
                conversation={item}
                selected={item.id === selectedId}
                onPress={() => open(item.id)}
              />
            )}
            listHeader={!hasLine && <NoPhoneLine />}
            empty={{
              icon: 'chatbubbles-outline',
              title: 'No replies yet',
              message:
                'When a customer texts the shop, you can read and answer it here.',
            }}
          />
        }
      />
      {optingOut && <OptOutSheet onClose={() => setOptingOut(false)} />}
    </>
  );
}
