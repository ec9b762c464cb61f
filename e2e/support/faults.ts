import type { AppDriver } from './AppDriver';

/** Truncates the stored row whose key ends with `keySuffix`, and restarts the app at `url`. */
export async function corruptRow(app: AppDriver, keySuffix: string, url = '/'): Promise<void> {
  await app.page.goto('/metadata.json');
  await app.page.evaluate((suffix) => {
    const key = Object.keys(localStorage).find((each) => each.endsWith(suffix));
    if (!key) throw new Error(`No storage key ends with ${suffix}.`);
    localStorage.setItem(key, localStorage[key].slice(0, 20));
  }, keySuffix);
  await app.relaunch(url);
}

/** Makes a date method throw until the crash screen has replaced the calendar that calls it. */
export async function causeRenderError(app: AppDriver): Promise<void> {
  await app.launch({ url: '/settings' });
  await app.waitFor('privacy-section');
  const originalMethod = await app.page.evaluateHandle(() => {
    const { getDay } = Date.prototype;
    const throwError = () => {
      throw new Error('Injected failure of Date.getDay.');
    };
    Object.assign(Date.prototype, { getDay: throwError });
    return getDay;
  });
  await app.navigate('/streak');
  await app.waitFor('crash-screen');
  await originalMethod.evaluate((getDay) => void Object.assign(Date.prototype, { getDay }));
}
