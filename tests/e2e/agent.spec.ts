import type { Page } from '@playwright/test';
import { once } from 'node:events';
import WebSocket from 'ws';
import { getSiteUrl } from '../../dev/sites/sampleSites';
import { connectClient, occupyFreePort } from '../support/agentClient';
import { getButton } from './support/browserFlows';
import { expect, test } from './support/fixtures';
import { upgradeFromSettings } from './support/upgradeFlows';

/** Turns agent access on, on a free port. Returns the client configuration that the screen copies. */
async function enableAgentAccess(page: Page) {
  const { port, releasePort } = await occupyFreePort();
  await page.goto('/');
  await upgradeFromSettings(page);
  await getButton(page, 'Agent access').click();
  await getButton(page, 'Port').click();
  await page.getByRole('textbox', { name: 'Port number' }).fill(String(port));
  await getButton(page, 'Save').click();
  await releasePort();
  const accessSwitch = page.getByRole('switch', { name: 'Allow local agents' });
  await accessSwitch.click();
  await expect(accessSwitch).toContainText('Listening on this phone only');
  await getButton(page, 'Connect a client').click();
  await getButton(page, 'Copy setup').click();
  await getButton(page, 'Close').click();
  return page.evaluate(() => navigator.clipboard.readText());
}

test('a delete from the official MCP client raises the prompt, and Allow deletes', async ({ page }) => {
  const client = await connectClient(await enableAgentAccess(page));
  const added = await client.callTool({ name: 'add_bookmark', arguments: { url: 'wiki.example', title: 'Café 📚' } });

  const deletion = client.callTool({ name: 'delete_bookmarks', arguments: { ids: [added.structuredContent.item.id] } });
  const prompt = page.getByRole('dialog', { name: 'Delete 1 bookmark?' });
  await expect(prompt).toContainText('Café 📚');
  await prompt.getByRole('button', { name: 'Allow' }).click();

  expect((await deletion).structuredContent).toEqual({ changedCount: 1 });
  await expect(page.getByRole('status')).toContainText('An agent deleted 1 bookmark');
});

for (const { kind, path, siteName } of [
  { kind: 'an HTTP redirect', path: '/dining-car', siteName: 'oven' },
  { kind: 'a meta refresh', path: '/lounge', siteName: 'radio' },
]) {
  test(`${kind} from an approved host to another one raises a second prompt`, async ({ page }) => {
    const client = await connectClient(await enableAgentAccess(page));
    const allowPrompt = name => page.getByRole('dialog', { name }).getByRole('button', { name: 'Allow' }).click();

    const call = client.callTool({ name: 'open_tab', arguments: { url: getSiteUrl(page.url(), 'rail', path) } });
    await allowPrompt(/^Open .*rail/);
    await allowPrompt(new RegExp(`^Continue to .*${siteName}`));

    const tab = { url: getSiteUrl(page.url(), siteName) };
    expect((await call).structuredContent).toMatchObject({ status: 'loaded', tab });
  });
}

test('a refund withdraws the prompt and refuses its call', async ({ page }) => {
  // The dev panel needs a wide window.
  await page.setViewportSize({ width: 1200, height: 950 });
  const client = await connectClient(await enableAgentAccess(page));
  const call = client.callTool({ name: 'open_tab', arguments: { url: getSiteUrl(page.url(), 'rail') } });
  const refusal = expect(call).rejects.toMatchObject({ code: 503 });
  const prompt = page.getByRole('dialog', { name: /^Open .*rail/ });
  await expect(prompt).toBeVisible();

  await getButton(page, 'Refund the subscription').click();

  await refusal;
  await expect(prompt).toBeHidden();
});

test("the preview's socket relay refuses another origin", async ({ baseURL }) => {
  const { host, port } = new URL(baseURL);
  const webSocket = new WebSocket(`ws://${host}/socket-relay/0`, { origin: `http://rail.localhost:${port}` });

  await expect(once(webSocket, 'open')).rejects.toThrow('403');
});
