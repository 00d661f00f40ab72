import { expect, test } from './app';

test('a check-in is in view under Today with the averages, and is kept', async ({ app, page }) => {
  await app.open('family=premium');
  await app.unlock();
  await app.tap('Tracker');
  const mood = page.getByRole('group', { name: /^Mood: average/ });
  const before = await mood.innerText();
  await app
    .control(/^\w+day .* out of 5/)
    .nth(2)
    .scrollIntoViewIfNeeded();

  await app.tap('Add check-in', 'Mood 4, good', '8 hours', 'And a half', 'school', 'Save');
  const saved = app.control(/^Today, .*\. Mood 4 out of 5\. Sleep 8\.5 hours\. Tags: school$/);
  await expect(saved).toBeInViewport({ ratio: 1 });
  await expect(mood).toBeInViewport({ ratio: 1 });
  await expect(mood).not.toHaveText(before, { useInnerText: true });

  await app.open('family=premium');
  await app.unlock();
  await app.tap('Tracker');
  await expect(saved).toBeVisible();
});

test('scrolling reads earlier months, and draws only the days nearby', async ({ app, page }) => {
  await app.open('family=premium');
  await app.unlock();
  await app.tap('Tracker');
  await page.getByRole('heading', { name: 'Yesterday' }).hover();
  await expect(app.control('Show earlier check-ins')).toBeAttached();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await app.control('Show earlier check-ins').count()).toBe(0);
  }).toPass({ intervals: [100], timeout: 120_000 });
  await expect.poll(() => app.control(/Mood \d out of 5/).count()).toBeLessThan(45);
});

test('the form says that more lies below, and taps alone reach its end', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open('family=premium');
  await app.unlock();
  await app.tap('Tracker', 'Add check-in');
  await expect(app.control('school')).not.toBeInViewport();
  await app.tap('More below');
  await expect(app.control('school')).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    await app.control('More below').tap({ force: true });
    await expect(app.control('More below')).toBeDisabled({ timeout: 1000 });
  }).toPass({ timeout: 60_000 });
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeInViewport({ ratio: 1 });
});
