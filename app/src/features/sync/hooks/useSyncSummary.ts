import { countOf } from '@pilotlight/domain';
import { useSyncStatus } from '../../../services/sync';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../theme';
import { useWaitingPhotos } from '../../photos';

interface Summary {
  tone: Tone;
  icon: IconName;
  /** For the header. Null when there is nothing to say. */
  brief: string | null;
  title: string;
  message: string;
  /** Normally over within a blink. */
  passing?: true;
}

/** The most pressing thing to say about sync. */
export function useSyncSummary(): Summary {
  const { online, pending, trouble, cannotStore, ...outbox } = useSyncStatus();
  const photos = useWaitingPhotos();
  const failed = outbox.failed + photos.filter(photo => photo.problem).length;

  if (cannotStore) {
    return {
      tone: 'danger',
      icon: 'alert-circle',
      brief: 'Storage problem',
      title: 'This device cannot store the shop',
      message:
        'Free up some space, or what you see without signal may be out of date.',
    };
  }
  if (failed > 0) {
    return {
      tone: 'danger',
      icon: 'alert-circle',
      brief: `${failed} refused`,
      title: `${countOf(failed, 'change')} refused`,
      message: 'Each one says why. Your other work is not held up.',
    };
  }
  if (!online) {
    return {
      tone: pending > 0 ? 'warning' : 'neutral',
      icon: 'cloud-offline-outline',
      brief: pending > 0 ? `Offline · ${pending}` : 'Offline',
      title: 'No signal',
      message:
        'Keep working. Everything is saved on this device, and sent when signal returns.',
    };
  }
  if (trouble) {
    return {
      tone: 'warning',
      icon: 'sync-outline',
      brief: 'Retrying',
      title: 'Still trying to sync',
      message: trouble,
    };
  }
  if (pending > 0) {
    return {
      tone: 'brand',
      icon: 'cloud-upload-outline',
      brief: `Sending ${pending}`,
      title: `Sending ${countOf(pending, 'change')}`,
      message: 'You can keep working meanwhile.',
      passing: true,
    };
  }
  if (photos.length > 0) {
    return {
      tone: 'brand',
      icon: 'cloud-upload-outline',
      brief: 'Sending photos',
      title: `Sending ${countOf(photos.length, 'photo')}`,
      message:
        'They are sent while the app is open. You can keep working meanwhile.',
      passing: true,
    };
  }
  return {
    tone: 'success',
    icon: 'cloud-done-outline',
    brief: null,
    title: 'Everything is synced',
    message:
      'All your work has reached the shop, and this device is up to date.',
  };
}
