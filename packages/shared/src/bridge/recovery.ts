// This module has no imports, so that the service worker can bundle it alone.

/** The query parameter with which the app reloads the page during a drive. */
export const RECOVERY_PARAMETER = 'recovery';
