import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const ON_A_MAC = ['Chromium', 'Google Chrome'].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);

// The first row is the browser's own toolbar, which costs a second of CPU for each page. This list replaces Playwright's,
// so the rest repeats what matters of that.
const UNWANTED_FEATURES = [
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,WebUIReloadButton,PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess,PaintHolding,DestroyProfileOnBrowserClose,AvoidUnnecessaryBeforeUnloadCheckSync',
  'HttpsUpgrades,LensOverlay,MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch',
];

export function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const found = process.env.CHROMIUM_PATH || [...onPath, ...ON_A_MAC].find(existsSync);
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return found;
}

export function launchChromium() {
  const args = [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    `--disable-features=${UNWANTED_FEATURES}`,
  ];
  return chromium.launch({ executablePath: findChromium(), args });
}

/** A page with the app on it, in a browser profile of its own, signed in with `token` if one is given. */
export async function openPage(browser, { url, apiUrl, token, ...contextOptions }) {
  const storage = {
    origin: new URL(url).origin,
    localStorage: token ? [{ name: 'dancecard.token', value: token }] : [],
  };
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    baseURL: url,
    permissions: ['clipboard-read', 'clipboard-write'],
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [storage] },
    ...contextOptions,
  });
  context.setDefaultTimeout(20_000);
  await context.addInitScript((address) => (globalThis.DANCECARD_API_URL = address), apiUrl);
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  await page.goto(url, { timeout: 120_000 });

  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true });
  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const button = (name) =>
    ['tab', 'radio', 'link'].reduce((any, role) => any.or(control(role, name)), control('button', name)).last();
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  return {
    page,
    context,
    errors,
    text,
    button,
    field,
    see: (words) => text(words).first().waitFor(),
    gone: (words) => text(words).first().waitFor({ state: 'detached' }),
    tap: (name) => button(name).click(),
    fill: (label, value) => field(label).fill(value),
    /** Chooses a YYYY-MM-DD date or an HH:mm time. */
    async pick(label, value) {
      await button(new RegExp(`^${label}`)).click();
      await page.locator('input[type=date], input[type=time]').fill(value);
      await button('Done').click();
    },
  };
}
