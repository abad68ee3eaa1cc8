// Every scene, in the order in which a user meets it.
import type { Scenes } from '../scene';
import { linkScenes } from './links';
import { mapScenes } from './map';
import { navigationScenes } from './navigation';
import { routePreviewScenes } from './routePreview';
import { searchScenes } from './search';
import { settingsScenes } from './settings';
import { startupScenes } from './startup';

export const SCENES: Scenes = {
  ...startupScenes,
  ...mapScenes,
  ...searchScenes,
  ...routePreviewScenes,
  ...navigationScenes,
  ...linkScenes,
  ...settingsScenes,
};
