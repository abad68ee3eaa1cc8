// Recognizes the modules that must not be in a release bundle.
const DEVELOPMENT_PATTERN = /^(dev|test|bench)[/\\]|^packages.*\.test\.tsx?$/;

/** `modulePaths` are relative to the repository's root. */
export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter(modulePath => DEVELOPMENT_PATTERN.test(modulePath));
}
