import { mkdirSync } from 'node:fs';

import sharp from 'sharp';

import { appIn, test } from './app';
import { LOOKS, TOURS, withLook } from './tours';

const FOLDER = 'dist/screenshots';
const GAP = 20;

/** Each size, the notches and bars that a device of that size has, and its place on the sheet. */
const DEVICES = [
  { width: 320, height: 568, insets: { top: 20 }, left: 0, top: 0, scale: 1 },
  {
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
    left: 750,
    top: 0,
    scale: 0.9,
  },
  { width: 1180, height: 820, insets: { top: 24, bottom: 20 }, left: 750, top: 368, scale: 0.58 },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 }, left: 340, top: 0, scale: 1 },
];
const ROW = { width: 1510, height: 844 + GAP };

// One sheet a scene, with the usual look above the large one. The single shots are in `each/`.
for (const [tourName, tour] of TOURS) {
  test(tourName, async ({ browser, site }) => {
    const sheets = new Map<string, sharp.OverlayOptions[]>();
    for (const [row, look] of LOOKS.entries()) {
      const page = await browser.newPage();
      const devtools = await page.context().newCDPSession(page);
      await tour(withLook(await appIn(page, site), look), async (scene) => {
        for (const { width, height, insets, left, top, scale } of DEVICES) {
          await page.setViewportSize({ width, height });
          await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await page.waitForTimeout(300);
          const shot = await page.screenshot({
            path: `${FOLDER}/each/${scene}-${look}-${width}x${height}.png`,
          });
          const input = await sharp(shot)
            .resize(Math.round(width * scale))
            .toBuffer();
          sheets.set(scene, [
            ...(sheets.get(scene) ?? []),
            { input, left, top: top + row * ROW.height },
          ]);
        }
      });
      await page.close();
    }

    mkdirSync(FOLDER, { recursive: true });
    const blank = {
      width: ROW.width,
      height: LOOKS.length * ROW.height - GAP,
      channels: 3,
      background: '#475569',
    } as const;
    for (const [scene, shots] of sheets)
      await sharp({ create: blank }).composite(shots).toFile(`${FOLDER}/${scene}.png`);
  });
}
