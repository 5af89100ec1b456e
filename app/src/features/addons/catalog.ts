import type { ServiceName } from '@pilotlight/domain';
import type { IconName } from '../../shared/components';

/** Every service that is reached at a web address. Mail has a screen of its own. */
export type WebService = Exclude<ServiceName, 'mail'>;

export interface Listing {
  title: string;
  icon: IconName;
  purpose: string;
}

export const catalog: Record<WebService | 'missedCallTextBack', Listing> = {
  phoneLine: {
    title: 'Phone line',
    icon: 'call-outline',
    purpose:
      'Text from the shop’s number, and see replies and missed calls here.',
  },
  missedCallTextBack: {
    title: 'Missed-call text-back',
    icon: 'chatbubble-ellipses-outline',
    purpose: 'A caller you miss is asked by text for the problem and address.',
  },
  cardProcessor: {
    title: 'Card processor',
    icon: 'card-outline',
    purpose: 'Take cards in the app and from payment links.',
  },
  accounting: {
    title: 'Accounting',
    icon: 'calculator-outline',
    purpose: 'Send each invoice and payment to your books as it happens.',
  },
  fileStore: {
    title: 'Cloud file store',
    icon: 'cloud-upload-outline',
    purpose: 'Copy new job photos and PDFs to a WebDAV folder.',
  },
  push: {
    title: 'Push relay',
    icon: 'notifications-outline',
    purpose: 'Send alerts to phones as push notifications.',
  },
};
