import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  square: async (app) => {
    await app.launch({ url: '/share/94:5' });
    await app.waitFor('share-preview');
  },
  story: async (app) => {
    await app.launch({ url: '/share/2:153' });
    await app.tap('segment-9:16');
    await app.tap('template-arch');
  },
  'several-images': async (app) => {
    await app.launch({ url: '/share/2:282' });
    await app.tap('template-night');
    await app.waitFor('image-pager');
  },
  saved: async (app) => {
    await app.launch({ url: '/share/94:5' });
    await app.tap('template-dawn');
    await app.tap('save-image');
    await app.waitFor('saved-images');
  },
  'permission-denied': async (app) => {
    await app.launch({ url: '/share/94:5', switches: { deniesPermissions: true } });
    await app.tap('save-image');
    await app.waitFor('confirm');
  },
};
