import { Workbox } from 'workbox-window';
import { appFolder } from '../config/links';
import { notify, notifyError } from '../shared/components';

const checkEveryMs = 60 * 60 * 1000;

/**
 * Stores the whole app for use without signal. A new version waits, so that an
 * open page keeps the files it started with, until the person accepts it or
 * has closed every tab.
 */
export function keepAppOffline() {
  // Absent on plain HTTP, where the app works but cannot start offline.
  if (!('serviceWorker' in navigator)) return;
  const worker = new Workbox(`/${appFolder}/service-worker.js`);
  let updateWaits = false;

  const offerUpdate = () =>
    notify('A new version is ready.', {
      label: 'Update',
      onPress: () => worker.messageSkipWaiting(),
    });

  worker.addEventListener('waiting', () => {
    updateWaits = true;
    offerUpdate();
  });
  // In every tab, since the old version's files are gone.
  worker.addEventListener(
    'controlling',
    () => updateWaits && location.reload(),
  );

  worker
    .register()
    .catch(() =>
      notifyError(
        'This browser could not store the app for use without signal.',
      ),
    );

  setInterval(() => {
    if (updateWaits) offerUpdate();
    // With no signal this fails, and the next check makes up for it.
    else worker.update().catch(() => {});
  }, checkEveryMs);
}
