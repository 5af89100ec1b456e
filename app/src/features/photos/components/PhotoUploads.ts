import { useEffect } from 'react';
import { useWorkspace } from '../../../services/session/hooks';
import { Repeater } from '../../../services/sync/repeater';
import { usePhotoQueue } from '../hooks/usePhotoQueue';

/** Uploads waiting photos one by one, beside the outbox and never in its way. */
export default function PhotoUploads() {
  const { store, loop } = useWorkspace();
  const queue = usePhotoQueue();

  useEffect(() => {
    const signedIn = new AbortController();
    // A failure needs no word here: the photo goes on showing as not sent, and is tried again.
    const uploads = new Repeater(
      () => queue.sendNext(signedIn.signal),
      () => {},
    );
    const resume = () => {
      if (queue.state.get().waiting.length > 0) void uploads.run();
    };
    const subscriptions = [queue.state, store.state, loop.connection].map(
      state => state.subscribe(resume),
    );
    void uploads.run();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      uploads.stop();
      signedIn.abort();
    };
  }, [queue, store, loop]);

  return null;
}
