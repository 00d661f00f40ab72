import { test as base, expect, type Page } from '@playwright/test';

import { FAMILY_PIN } from '../../dev/families/names';
import { giveVoice } from '../../scripts/browser/giveVoice';
import { serveWebBuild } from '../../scripts/browser/serveWebBuild';

export { expect };

/** Runs in the page, and notes all sound. */
function listen() {
  const heard = (window.heard = []);
  addEventListener('spoken', ({ detail }) => heard.push(detail));
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    const what = this.src.startsWith('blob:') ? 'clip' : 'chime';
    // Being stopped before it has begun rejects, which the player leaves unhandled.
    return play.call(this).then(
      () => void heard.push(what),
      () => {},
    );
  };
}

/** The app in a page, as a person uses it. */
export async function appIn(page: Page, site: string) {
  await page.addInitScript(giveVoice);
  await page.addInitScript(listen);

  const control = (name: string | RegExp) =>
    (['tab', 'checkbox', 'radio', 'switch', 'link'] as const).reduce(
      (found, role) => found.or(page.getByRole(role, { name, exact: true })),
      page.getByRole('button', { name, exact: true }),
    );

  const app = {
    page,
    control,
    /** Takes a query such as "family=premium&billing=slow". With none, it is a fresh install. */
    async open(query = '') {
      await page.goto(`${site}/?${query}`);
      await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
    },
    async tap(...names: (string | RegExp)[]) {
      for (const name of names) await control(name).tap();
    },
    type: (label: string, text: string) =>
      page.getByRole('textbox', { name: label, exact: true }).fill(text),
    enterPin: (pin = FAMILY_PIN) => app.tap(...pin, 'OK'),
    /** By keyboard, which saves holding the lock for two seconds. */
    async unlock() {
      await control('Grown-ups').press('Enter');
      await app.enterPin();
    },
    /** Taps a control that opens a file chooser, and chooses a file. */
    async choose(name: string, file: Parameters<Page['setInputFiles']>[1]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap(name)]);
      await chooser.setFiles(file);
    },
    /** Writes both copies of a record of the family that a query opens. */
    storeValue: (query: string, key: string, value: string) =>
      page.evaluate(
        ([family, key, value]) =>
          new Promise((resolve) => {
            indexedDB.open('dayburrow').onsuccess = ({ target }) => {
              const change = target.result.transaction('device', 'readwrite');
              change.objectStore('device').put(value, `value:${family}/${key}`);
              change.objectStore('device').put(value, `file:${family}/records/${key}`);
              change.oncomplete = () => resolve(target.result.close());
            };
          }),
        [new URLSearchParams(query).get('family') ?? 'own', key, value],
      ),
    /** Each utterance, "clip" or "chime" since the page was loaded. */
    heard: (): Promise<string[]> => page.evaluate(() => window.heard),
    sentence: () => page.getByRole('list', { name: 'Sentence' }).getByRole('listitem'),
  };
  return app;
}

export type App = Awaited<ReturnType<typeof appIn>>;

/** Every test also fails on an uncaught error, or on a request beyond the app's own files. */
export const test = base.extend<{ app: App }, { site: string }>({
  site: [
    async ({ browserName: _ }, provide) => {
      const server = await serveWebBuild();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  async app({ page, site }, provide) {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error.stack)));
    page.on('websocket', (socket) => faults.push(socket.url()));
    // The context also sees a page that a link has opened.
    page.context().on('request', (request) => {
      const url = request.url();
      const isOwn = url.startsWith(`${site}/`) || /^(blob|data):/.test(url);
      if (!isOwn || request.method() !== 'GET') faults.push(`${request.method()} ${url}`);
    });
    await provide(await appIn(page, site));
    expect(faults).toEqual([]);
  },
});
