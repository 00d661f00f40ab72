import { expect, test } from './app';

test('a burst of taps on a stepper all count, and the look outlasts a reload', async ({
  app,
  page,
}) => {
  await app.open('family=demo');
  await app.unlock();
  await app.tap('Settings', 'Display');
  await app.control('Text size: more').click({ clickCount: 4 });
  await app.tap('Atkinson Hyperlegible');
  const label = page.getByText('Text size', { exact: true });
  await expect(label).toHaveCSS('font-family', /atkinson/);

  await app.open('family=demo');
  await app.unlock();
  await app.tap('Settings', 'Display');
  await expect(page.getByText('140%')).toBeVisible();
  await expect(label).toHaveCSS('font-family', /atkinson/);
});

test('the sound test speaks and then chimes', async ({ app }) => {
  await app.open('family=demo');
  await app.unlock();
  await app.tap('Settings', 'Guide', 'Play the test');
  await expect.poll(app.heard).toEqual(['Hello. Can you hear me?', 'chime']);
});

test('a restored subscription outlasts deleting all content and going offline', async ({
  app,
  page,
}) => {
  await app.open('family=demo&billing=restorable');
  await app.unlock();
  await app.tap('Subscription', 'Restore');
  await expect(page.getByRole('alert')).toHaveText('Your subscription is restored.');
  await app.tap('Back', 'Settings', 'Privacy', 'Delete all content');
  await app.enterPin();
  await app.tap('Delete everything');
  await app.control('Continue').waitFor();

  await app.open('family=demo&billing=unreachable');
  await app.enterPin();
  await app.type('Child’s name', 'Sam');
  await app.tap('Continue', 'Finish');
  await app.unlock();
  await expect(app.control('Subscription')).toContainText('Premium');
});
