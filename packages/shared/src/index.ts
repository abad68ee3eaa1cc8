// Contracts and pure functions that the app, the map page and the server share.
export * from './api';
export * from './bridge';
export * from './businessLayer';
export * from './categories';
export * from './colors';
export * from './formatting';
export * from './geometry';
export * from './links';
export * from './measuredLine';
export * from './place';
export * from './positionFix';
export * from './route';
export * from './tileSchema';
export * from './typedCoordinates';
