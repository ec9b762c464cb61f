import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { getRelativeDate } from './AppDriver';
export { expect };

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await runTest(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});
