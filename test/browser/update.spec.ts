import { appendFile, cp } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestServer } from '../support/server';
import { button, expect, press, test, untilStored } from './support';

test('a new version waits until the person accepts it', async ({
  open,
  server,
}, { outputDir }) => {
  const WEB_ROOT = join(outputDir, 'web');
  await cp(server.services.config.webRoot, WEB_ROOT, { recursive: true });
  const upgraded = await startTestServer({ WEB_ROOT });
  const page = await open(null, `${upgraded.url}/app/`);
  try {
    await untilStored(page);
    await appendFile(
      join(WEB_ROOT, 'service-worker.js'),
      '\n// The next release',
    );
    await page.evaluate(async () => {
      await (await navigator.serviceWorker.ready).update();
    });

    await Promise.all([page.waitForEvent('load'), press(page, 'Update')]);
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(
      await page.evaluate(
        async () => (await navigator.serviceWorker.ready).waiting,
      ),
    ).toBeNull();
  } finally {
    await page.context().close();
    await upgraded.close();
  }
});
