/* eslint-env browser */

/** Accepts each new build as soon as the service worker has it, which reloads the page. */
export function reloadOnRebuild() {
  setInterval(async () => {
    const registration = await navigator.serviceWorker.getRegistration();
    await registration?.update().catch(() => {});
    registration?.waiting?.postMessage({ type: 'SKIP_WAITING' });
  }, 1000);
}
