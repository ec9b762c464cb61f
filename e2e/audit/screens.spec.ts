import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { LANGUAGE_CODES, type Language } from '@/i18n/languages';

import { findLayoutDefects } from './findLayoutDefects';
import { findSmallTargets } from './findSmallTargets';
import { loadLocale } from '../support/AppDriver';
import { applyFontScale } from '../support/applyFontScale';
import { loadScenes } from '../support/scenes';
import { expect, test } from '../support/test';

const WIDTHS = [320, 390];
const NAMESPACES = Object.keys(loadLocale('en'));

// Below the width at which option grids get two columns, as they do not at a large font scale.
const LARGE_FONT_WIDTH = 359;
// One language for each script.
const LARGE_FONT_LANGUAGES: Language[] = ['en', 'ar', 'ur', 'bn'];

async function checkAccessibility(page: Page) {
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
  expect.soft(await page.evaluate(findSmallTargets)).toEqual([]);
}

async function resizeViewport(page: Page, width: number) {
  await page.setViewportSize({ width, height: 844 });
  await page.evaluate(() => document.fonts.ready.then(() => new Promise(requestAnimationFrame)));
}

async function checkLayout(page: Page, message: string) {
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findLayoutDefects, NAMESPACES), { message, timeout: 5000 })
    .toEqual([]);
}

async function checkLargeFontLayout(page: Page, language: Language) {
  await resizeViewport(page, LARGE_FONT_WIDTH);
  const restoreFontScale = await page.evaluateHandle(applyFontScale, 2);
  await checkLayout(page, `${language} at 200%`);
  await restoreFontScale.evaluate((restore) => restore());
}

for (const [name, openScene] of loadScenes()) {
  test(`${name} is accessible, and fits in nine languages and at 200% font scale`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openScene(app);

    await checkAccessibility(page);
    for (const uiLanguage of LANGUAGE_CODES) {
      await app.updateProfile({ uiLanguage });
      for (const width of WIDTHS) {
        await resizeViewport(page, width);
        await checkLayout(page, `${uiLanguage} at ${width}`);
      }
      if (LARGE_FONT_LANGUAGES.includes(uiLanguage)) await checkLargeFontLayout(page, uiLanguage);
    }
  });
}
