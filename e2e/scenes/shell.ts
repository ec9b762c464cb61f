import { causeRenderError } from '../support/faults';
import type { Scenes } from '../support/scenes';

export const scenes: Scenes = {
  'not-found': async (app) => {
    await app.launch({ url: '/no-such-page' });
    await app.waitFor('not-found-screen');
  },
  crash: causeRenderError,
};
