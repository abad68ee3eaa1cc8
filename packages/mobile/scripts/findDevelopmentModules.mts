// Recognizes the modules that must not be in a release bundle.
import path from 'node:path';

const DEVELOPMENT_PATTERN = /^(dev|test|bench)[/\\]|^packages.*\.test\.tsx?$/;

/** `modulePaths` are absolute, as in Metro's source map. The result is relative. */
export function findDevelopmentModules(
  modulePaths: string[],
  rootDirectory: string
): string[] {
  return modulePaths
    .map(modulePath => path.relative(rootDirectory, modulePath))
    .filter(modulePath => DEVELOPMENT_PATTERN.test(modulePath));
}
