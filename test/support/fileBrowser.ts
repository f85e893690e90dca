import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest';
import { launchChromium, openPage } from './chromium';
import { linkTo } from './cuttableLink';

/**
 * Returns `openApp(user, path, options)`, which opens a phone for one test: see `openPage`. `user` comes from the test
 * server, or is null. With `cuttable`, the phone's `link` to the API can be cut while pages still load. An uncaught error
 * in the page fails the test.
 */
export function fileBrowser(server) {
  let browser;
  beforeAll(async () => void (browser = await launchChromium()));
  afterAll(() => browser?.close());

  return async function openApp(user, path = '/', { cuttable, ...contextOptions } = {}) {
    const link = cuttable ? await linkTo(server.url) : undefined;
    const addresses = { url: inject('appUrl') + path, apiUrl: (link ?? server).url };
    const phone = await openPage(browser, { ...addresses, token: user?.token, ...contextOptions });
    onTestFinished(async ({ task }) => {
      if (task.result?.state === 'fail')
        console.error(`On ${phone.page.url()}:\n${await phone.page.innerText('body')}`);
      await phone.context.close();
      link?.stop();
      expect(phone.errors).toEqual([]);
    });
    return { ...phone, link };
  };
}
