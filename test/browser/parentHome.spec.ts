import { expect, test } from './app';

test.use({ viewport: { width: 320, height: 568 } });

test('a notice moves no row, and is one tap away on a small phone', async ({ app, page }) => {
  await app.open('family=premium');
  await app.unlock();
  const place = await app.control('Boards').boundingBox();
  await expect(app.control('Show notices')).toBeHidden();

  await app.open('family=premium&billing=lapsed');
  await app.unlock();
  await app.control('Show notices').waitFor();
  expect(await app.control('Boards').boundingBox()).toEqual(place);
  await app.tap('Show notices');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
