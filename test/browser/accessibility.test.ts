import axe from 'axe-core';
import { beforeAll, expect, test } from 'vitest';
import { fillAwkwardSeason } from '../support/awkwardSeason';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { TOURS, walk } from '../support/screenTours';

const server = fileServer();
const openApp = fileBrowser(server);
const users = {};

beforeAll(async () => {
  const newcomer = await server.client({ name: '' });
  Object.assign(users, { newcomer, client: await fillAwkwardSeason(server), provider: server.dj });
});

async function seriousViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Words and controls that run off the side, other than in a strip that scrolls sideways or a line that ends in "…". */
function overflowing() {
  const isOutside = ({ left, right }) => left < -0.5 || right > innerWidth + 0.5;
  function isExcused(box) {
    if (!box) return false;
    const { overflowX, overflowY, textOverflow } = getComputedStyle(box);
    return (
      (overflowX === 'auto' && overflowY === 'hidden') || textOverflow === 'ellipsis' || isExcused(box.parentElement)
    );
  }
  return [...document.querySelectorAll(':is([dir=auto], button, input, textarea):not([inert] *)')]
    .filter((part) => isOutside(part.getBoundingClientRect()) && !isExcused(part.parentElement))
    .map((part) => part.textContent.slice(0, 60));
}

test.each(Object.keys(TOURS))('all that a %s sees passes axe and fits a small phone', async (who) => {
  const phone = await openApp(users[who], '/', { viewport: { width: 320, height: 568 } });
  await phone.page.evaluate(axe.source);
  await walk(phone, TOURS[who], async (message) => {
    // Polled, because words that are still fading in lack contrast.
    await expect.poll(() => phone.page.evaluate(seriousViolations), { message }).toEqual([]);
    expect.soft(await phone.page.evaluate(overflowing), message).toEqual([]);
  });
});
