// The postMessage protocol between the app and the map page. The page can be
// newer than the installed app, so messages change by addition only.
export * from './appMessages';
export * from './pageMessages';
export * from './recovery';
export * from './requests';
