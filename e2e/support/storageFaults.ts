import type { AppDriver } from './AppDriver';

/** Makes each read of a record of `collectionName` throw or stay pending, from the next launch. */
export async function injectReadFault(
  app: AppDriver,
  collectionName: string,
  fault: 'error' | 'pending',
): Promise<void> {
  await app.page.addInitScript(
    ({ keyPart, isPending }) => {
      const readItem = Storage.prototype.getItem;
      Object.assign(Storage.prototype, {
        getItem(this: Storage, key: string) {
          if (!key.includes(keyPart)) return readItem.call(this, key);
          // AsyncStorage resolves its promise with the returned value, so it adopts this one.
          if (isPending) return new Promise(() => undefined);
          throw new Error(`Injected read failure of ${key}.`);
        },
      });
    },
    { keyPart: `/record/${collectionName}/`, isPending: fault === 'pending' },
  );
}

export async function waitForSkeleton(app: AppDriver): Promise<void> {
  await app.page
    .getByRole('progressbar', { name: app.t('common.loading') })
    .first()
    .waitFor();
}
