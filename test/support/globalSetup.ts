// Vitest's global setup: one directory for the builds of all test files.
import { getRunDirectory } from './builds';

export function setup(): void {
  getRunDirectory();
}
