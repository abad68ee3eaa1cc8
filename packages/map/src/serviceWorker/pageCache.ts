// Names that the page, the service worker and the build share. A service worker
// can serve a page of another release, so none of them may change.
export const PAGE_CACHE_NAME = 'page';
export const PAGE_PATH = '/';
export const ASSET_PATH_PREFIX = '/assets/';
export const SERVICE_WORKER_FILE_NAME = 'serviceWorker.js';

/** The element whose text is the JSON array of the page's asset paths. */
export const ASSET_LIST_ELEMENT_ID = 'asset-paths';
