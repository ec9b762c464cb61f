import path from 'node:path';

import type { Language } from '@/i18n/languages';

import { applyFontScale } from '../support/applyFontScale';
import { ROOT_DIRECTORY } from '../support/environment';
import { loadScenes } from '../support/scenes';
import { test } from '../support/test';

const VARIANTS = (process.env.VARIANTS ?? 'en-light,ar-dark').split(',');
const [width = 390, height = 844] = process.env.VIEWPORT?.split('x').map(Number) ?? [];
const TRANSITION_MS = 400;

test.use({ viewport: { width, height }, deviceScaleFactor: 2 });

for (const [name, openScene] of loadScenes()) {
  for (const variant of VARIANTS) {
    test(`${name} ${variant}`, async ({ app, page }) => {
      const [language, colorScheme] = variant.split('-') as [Language, 'light' | 'dark'];
      app.language = language;
      await page.emulateMedia({ colorScheme });
      await openScene(app);
      await page.waitForTimeout(TRANSITION_MS);
      await page.evaluate(applyFontScale, Number(process.env.FONT_SCALE ?? 1));
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`),
      });
    });
  }
}
