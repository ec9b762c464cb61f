import AxeBuilder from '@axe-core/playwright';

import { LANGUAGE_CODES } from '@/i18n/languages';

import { findLayoutDefects } from './findLayoutDefects';
import { loadLocale } from '../support/AppDriver';
import { loadScenes } from '../support/scenes';
import { expect, test } from '../support/test';

const WIDTHS = [320, 390];
const NAMESPACES = Object.keys(loadLocale('en'));

for (const [name, openScene] of loadScenes()) {
  test(`${name} is accessible and fits in nine languages at 320 and 390 points`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openScene(app);

    await expect(async () => {
      // A phone scrolls by touch, so a scroll view needs no keyboard focus.
      const { violations } = await new AxeBuilder({ page })
        .disableRules('scrollable-region-focusable')
        .analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
      expect(seriousViolations).toEqual([]);
    }).toPass({ timeout: 15_000 });

    for (const uiLanguage of LANGUAGE_CODES) {
      await app.updateProfile({ uiLanguage });
      for (const width of WIDTHS) {
        await page.setViewportSize({ width, height: 844 });
        await page.evaluate(() =>
          document.fonts.ready.then(() => new Promise(requestAnimationFrame)),
        );
        await expect
          .configure({ soft: true })
          .poll(() => page.evaluate(findLayoutDefects, NAMESPACES), {
            message: `${uiLanguage} at ${width}`,
            timeout: 3000,
          })
          .toEqual([]);
      }
    }
  });
}
