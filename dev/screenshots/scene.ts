// What a screenshot scene is: a user's path through the app, with captures.
import type { AppDriver, LaunchOptions, TestServer } from '../../test/support';
import type { ScreenshotRegion } from './regions';

export interface CaptureOptions {
  /** Adds the car mount's landscape to the two portrait screens. */
  hasLandscape?: boolean;
  /** False skips the wait for the map: it is hidden, or its tiles hang. */
  hasMap?: boolean;
}

export interface SceneContext {
  server: TestServer;
  region: ScreenshotRegion;
  /** Launches the app at the region's start. Call it once. */
  launchApp(options?: LaunchOptions): Promise<AppDriver>;
  /**
   * Saves the current state at every size, in light and dark. Meanwhile no
   * toast or request times out.
   */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}

/** Scenes by name. Each runs on a new server, once per text size. */
export type Scenes = Record<string, (context: SceneContext) => Promise<void>>;
