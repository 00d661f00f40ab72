import sharp from 'sharp';

import { dataUri, obf, picnicSet } from '../boardFiles';
import { BOARD_SAMPLES } from '../boardSamples';
import { expect, test, type App } from './app';
import { downloadBackup, fileOf, openBackup, pickBoards, restoreInFirstRun } from './files';

test.use({ viewport: { width: 1180, height: 820 } });

const PICNIC = { tab: 'Picnic', start: ['we', 'like'], link: 'fruit', end: 'cherry' };

async function addSet(app: App, file: Parameters<App['choose']>[1]) {
  await pickBoards(app, 'premium', file);
  await app.control('Add these boards').tap({ timeout: 120_000 });
  await app.control('Add tile').waitFor({ timeout: 120_000 });
  await app.tap('Back');
}

async function talkAcrossBoards(app: App, { tab, start, link, end }: typeof PICNIC) {
  await app.tap('Talk', tab, ...start, link, end, 'Speak all');
  await expect(app.sentence()).toHaveText([...start, end]);
  await expect.poll(async () => (await app.heard()).at(-1)).toBe([...start, end].join(' '));
  await expect(app.control(end).locator('svg')).toBeVisible();
}

test('a set is imported, and a child builds a sentence across two of its boards', async ({
  app,
}) => {
  await addSet(app, fileOf(picnicSet()));
  await app.tap('Back', 'Back to Kid mode');
  await talkAcrossBoards(app, PICNIC);
  await expect(app.control('cherry').locator('circle')).toHaveCSS('fill', 'rgb(204, 0, 0)');
});

test('so is a real set of 49 boards', async ({ app }) => {
  const sample = BOARD_SAMPLES.find(({ file }) => file === 'everyday-24.obz');
  test.skip(!sample, 'BOARD_SAMPLES names no folder with everyday-24.obz');
  await addSet(app, sample.path);
  await app.open('family=premium');
  await talkAcrossBoards(app, {
    tab: 'Everyday 24',
    start: ['I', 'want'],
    link: 'eat',
    end: 'yogurt',
  });
});

test('a wide photo that EXIF turns is imported upright and whole', async ({ app }) => {
  const photo = await sharp({
    create: { width: 2048, height: 1024, channels: 3, background: 'red' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const images = [{ id: 1, data: dataUri(photo) }];
  await addSet(app, fileOf(obf('Trips', [[{ label: 'tower', image_id: 1 }]], { images })));
  await app.tap('Back', 'Back to Kid mode', 'Talk', 'Trips');
  const picture = app.control('tower').locator('img');
  await expect(picture).toHaveJSProperty('naturalWidth', 256);
  await expect(picture).toHaveJSProperty('naturalHeight', 512);
});

test('a backup saved in one install gives a new one the same words and pictures', async ({
  app,
}) => {
  await addSet(app, fileOf(picnicSet()));
  await app.tap('Back');
  await openBackup(app);
  await restoreInFirstRun(app, await downloadBackup(app));
  await expect(app.page.getByRole('heading', { name: 'Hello Sam' })).toBeVisible();

  await app.open('billing=restorable');
  await app.unlock();
  await app.tap('Subscription', /^Restore/);
  await app.tap('Back', 'Back to Kid mode');
  await talkAcrossBoards(app, PICNIC);
});
