import type { AppDriver, LaunchOptions } from './AppDriver';

/** Opens the Search tab and submits `query`. */
export async function searchFor(
  app: AppDriver,
  query: string,
  options: LaunchOptions = {},
): Promise<void> {
  await app.launch({ url: '/search', ...options });
  await app.find('search-field').fill(query);
  await app.find('search-field').press('Enter');
}
