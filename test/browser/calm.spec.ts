import { expect, test } from './app';

test.beforeEach(async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('family=premium');
});

test('the ring empties by the clock, even with Reduce Motion on', async ({ app, page }) => {
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await app.tap('Calm Down', 'Timer', '2 minutes');
  await page.getByRole('timer').waitFor();
  const fullness = () =>
    page.locator('circle[stroke-dasharray]:visible').evaluate((arc) => {
      const { strokeDashoffset, strokeDasharray } = getComputedStyle(arc);
      return parseFloat(strokeDashoffset) / parseFloat(strokeDasharray) - 1;
    });
  await expect.poll(fullness).toBeCloseTo(1);
  await page.clock.setFixedTime(start + 90_000);
  await expect.poll(fullness).toBeCloseTo(0.25);
  await expect(page.getByRole('timer')).toHaveText('0:30');
  await page.clock.setFixedTime(start + 120_000);
  await expect.poll(app.heard).toEqual(['chime']);
});

test('the face swells with the breath in, even with Reduce Motion on', async ({ app, page }) => {
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await app.tap('Calm Down', 'Breathing', 'Start');
  await expect(page.getByText('Breathe in')).toBeVisible();
  const width = async () => (await page.locator('svg[viewBox="0 0 100 100"]').boundingBox()).width;
  const empty = await width();
  await page.clock.setFixedTime(start + 5000);
  await expect.poll(width).toBeGreaterThan(2 * empty);
  await page.clock.setFixedTime(start + 13_000);
  await expect.poll(width).toBeCloseTo(empty);
});
