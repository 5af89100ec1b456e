import {
  can,
  Conversation,
  Lead,
  sumOf,
  unreadIn,
  type Person,
} from '@pilotlight/domain';
import { useRows } from '../../services/sync';
import type { Feature } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Leads: undefined;
      Lead: { id: string };
      Replies: undefined;
      Conversation: { id: string };
    }
  }
}

const allowed = (person: Person) => can(person, 'answerLeads');

const useOpenLeadCount = () =>
  useRows(rows => rows.where(Lead, 'status', 'Open').length, []);
const useUnreadReplyCount = () =>
  useRows(rows => sumOf(rows.all(Conversation), unreadIn), []);

export const leads: Feature = {
  screens: {
    Leads: {
      path: 'leads',
      title: 'Leads',
      allowed,
      load: () => import('./screens/LeadsScreen'),
      menu: {
        section: 'Work',
        label: 'Leads',
        icon: 'call-outline',
        hint: 'Missed calls to turn into jobs',
        useCount: useOpenLeadCount,
        topBar: true,
      },
    },
    Lead: {
      path: 'leads/:id',
      title: 'Lead',
      allowed,
      shows: Lead,
      load: () => import('./screens/LeadScreen'),
    },
    Replies: {
      path: 'replies',
      title: 'Replies',
      allowed,
      load: () => import('./screens/RepliesScreen'),
      menu: {
        section: 'Work',
        label: 'Replies',
        icon: 'chatbubbles-outline',
        hint: 'Texts from customers',
        useCount: useUnreadReplyCount,
      },
    },
    Conversation: {
      path: 'replies/:id',
      title: 'Conversation',
      allowed,
      shows: Conversation,
      load: () => import('./screens/ConversationScreen'),
    },
  },
};
