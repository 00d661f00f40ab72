import { picnicSet } from '../boardFiles';
import { expect, test, type App } from './app';
import { fileOf } from './files';

/** A minified module has no file name, so each part is known by words that only its code holds. */
const PARENT_CODE = {
  'the charts': /barBorderTopLeftRadius/,
  'the form library': /shouldDirty/,
  'the grid of the board editor': /inactiveItemOpacity/,
  'the lists that reorder': /onReorder/,
  'the board editor': /New board/,
  'the tile editor': /New tile/,
  'the step editor': /New step/,
  'the importer': /load_board/,
  'the zip reader': /\bInflate\b/,
  'the picture search': /searchPictures|rankPictures/,
  'the picture catalogue': /readCatalogue/,
};

/** The parts that had any of their modules run during a visit, by Chromium's own coverage. */
async function partsRunBy({ page }: App, visit: () => Promise<void>) {
  await page.coverage.startJSCoverage();
  await visit();
  const scripts = await page.coverage.stopJSCoverage();
  const modules = scripts.flatMap(({ source = '', functions }) =>
    functions
      .map(({ ranges: [whole] }) => whole)
      // Metro wraps each module as __d(function ...).
      .filter(({ count, startOffset }) => count > 0 && source.endsWith('__d(', startOffset))
      .map(({ startOffset, endOffset }) => source.slice(startOffset, endOffset)),
  );
  return Object.entries(PARENT_CODE).flatMap(([part, mark]) =>
    modules.some((code) => mark.test(code)) ? part : [],
  );
}

test('launch and Kid mode run none of the charts, the editors, the importer or the picture search', async ({
  app,
}) => {
  // The first visit writes the sample family, which searches for its pictures.
  await app.open('family=large');
  await app.page.goto('about:blank');

  const parts = await partsRunBy(app, async () => {
    await app.open('family=large');
    await app.tap('Talk', 'juice', 'Food', 'Home', 'Routine', 'Wake up', 'Home', 'Calm Down');
    await app.control('Breathing').waitFor();
  });
  expect(parts).toEqual([]);
});

test('each of those parts is seen to run once a parent opens it', async ({ app }) => {
  const parts = await partsRunBy(app, async () => {
    await app.open('family=premium');
    await app.unlock();
    await app.tap('Tracker', 'Charts');
    await app.page
      .getByRole('img', { name: /^Mood chart/ })
      .getByText('Mon')
      .waitFor();
    await app.tap('Back', 'Back', 'Routine', 'Add step', 'Back', 'Back');
    await app.tap('Boards', 'Add board', 'Back', 'Food', 'banana', 'Back', 'Back');
    await app.choose('Import boards', fileOf(picnicSet()));
    await app.control('Add these boards').waitFor();
  });
  expect(parts).toEqual(Object.keys(PARENT_CODE));
});
