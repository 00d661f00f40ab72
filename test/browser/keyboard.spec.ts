import { expect, test, type App } from './app';

const MOST_TAB_STOPS = 60;

/** Reaches each control with Tab alone, and presses the space bar on it. */
async function keyIn({ page, control }: App, ...names: string[]) {
  for (const name of names) {
    const hasFocus = () => control(name).evaluate((found) => found === document.activeElement);
    for (let stop = 0; stop < MOST_TAB_STOPS && !(await hasFocus()); stop += 1) {
      await page.keyboard.press('Tab');
    }
    await expect(control(name)).toBeFocused();
    await page.keyboard.press('Space');
  }
}

test('a keyboard alone talks, unlocks and changes a tile', async ({ app, page }) => {
  await app.open('family=demo');
  await keyIn(app, 'Talk', 'juice');
  await expect.poll(app.heard).toEqual(['juice']);

  await keyIn(app, 'Home', 'Grown-ups', ...'1234', 'OK', 'Boards', 'My words', 'juice');
  for (const choice of ['Picture: none', 'Green: actions', 'Hide for now']) {
    await keyIn(app, choice);
    await expect(app.control(choice)).toBeChecked();
  }

  await keyIn(app, 'Delete tile');
  await expect(app.control('Cancel')).toBeFocused();
  await page.keyboard.press('Space');
  await keyIn(app, 'Save');
  await expect(app.control('juice, hidden')).toBeVisible();
});
