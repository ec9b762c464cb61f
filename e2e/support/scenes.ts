import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { AppDriver } from './AppDriver';

/** Maps the name of a screen or state to the steps that open it, in any language. */
export type Scenes = Record<string, (app: AppDriver) => Promise<void>>;

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

/** Returns the scenes of every file in scenes/, named "<file>-<scene>". */
export function loadScenes(): [string, Scenes[string]][] {
  return readdirSync(SCENES_DIRECTORY).flatMap((fileName) => {
    const { scenes }: { scenes: Scenes } = require(path.join(SCENES_DIRECTORY, fileName));
    return Object.entries(scenes).map(([name, openScene]): [string, Scenes[string]] => [
      `${path.parse(fileName).name}-${name}`,
      openScene,
    ]);
  });
}
