import {
  Conversation,
  correspondentOf,
  plainCode,
  sortedBy,
  textsOf,
  unreadIn,
  type Rows,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRows } from '../../../services/sync';
import { optionsOf } from '../../../shared/components';

const summariesIn = (rows: Rows) =>
  sortedBy(rows.all(Conversation), conversation => conversation.lastAt)
    .reverse()
    .map(conversation => {
      const name = correspondentOf(rows, conversation);
      const texts = textsOf(rows, conversation.id);
      const unread = unreadIn(conversation);
      return {
        ...conversation,
        name,
        searched: plainCode(name + conversation.phone),
        unread,
        last: texts
          .filter(({ status }) => unread === 0 || status === 'received')
          .at(-1),
      };
    });

export type ConversationSummary = ReturnType<typeof summariesIn>[number];

const views: Record<string, (conversation: ConversationSummary) => boolean> = {
  // Most conversations are only the shop's own "On my way", which nobody needs to look through.
  Inbox: ({ repliesReceived, last }) =>
    repliesReceived > 0 || last?.status === 'failed',
  Unread: ({ unread }) => unread > 0,
  'All texts': () => true,
  'Opted out': ({ optedOutBy }) => !!optedOutBy,
};

export function useConversations() {
  const [query, setQuery] = useState('');
  const [view, setView] = useState('Inbox');
  const all = useRows(rows => summariesIn(rows), []);
  const wanted = plainCode(query);
  const shown = views[wanted && view === 'Inbox' ? 'All texts' : view];

  return {
    conversations: all.filter(
      conversation =>
        shown?.(conversation) && conversation.searched.includes(wanted),
    ),
    search: {
      label: 'Search by name or number',
      value: query,
      onChange: setQuery,
    },
    filter: {
      label: 'Show',
      value: view,
      onChange: setView,
      options: optionsOf(Object.keys(views)),
    },
  };
}
