import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './app';
import { LOOKS, TOURS, withLook } from './tours';

const CONTROLS =
  'button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch]';

for (const [tourName, tour] of TOURS) {
  for (const look of LOOKS) {
    test(`${tourName}, ${look} look: axe finds nothing serious, and targets are large enough`, async ({
      app,
      page,
    }) => {
      await tour(withLook(app, look), async (scene) => {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .options({
            resultTypes: ['violations'],
            rules: { 'color-contrast-enhanced': { enabled: look === 'large' } },
          })
          .analyze();
        const serious = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
        expect.soft(serious, scene).toEqual([]);

        const inKidMode = (await app.control(/^(Home|Grown-ups)$/).count()) > 0;
        const small = await page.locator(CONTROLS).evaluateAll(
          (controls, least) =>
            controls
              .filter(
                (control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'),
              )
              .filter(
                ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least,
              )
              .map(
                (control) => `${control.ariaLabel}: ${control.offsetWidth}x${control.offsetHeight}`,
              ),
          inKidMode ? 56 : 48,
        );
        expect.soft(small, scene).toEqual([]);
      });
    });
  }
}
