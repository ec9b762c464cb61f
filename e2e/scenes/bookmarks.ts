import { buildBookmarkRecords } from '../support/bookmarks';
import type { Scenes } from '../support/scenes';

const records = buildBookmarkRecords(['2:153', '13:28', '94:5']);

export const scenes: Scenes = {
  empty: async (app) => {
    await app.launch({ url: '/library' });
    await app.waitFor('no-bookmarks');
  },
  list: async (app) => {
    await app.launch({ url: '/library', records });
    await app.waitFor('verse-card-2:153');
  },
  undo: async (app) => {
    await app.launch({ url: '/library', records });
    await app.tap('remove-bookmark-2:153');
    await app.waitFor('toast');
  },
};
