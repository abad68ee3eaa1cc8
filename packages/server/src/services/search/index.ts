// Search over the business index and the geocoder.
export { createNominatimGeocoder } from './nominatimGeocoder';
export { searchPlaces, type SearchServices } from './searchPlaces';
