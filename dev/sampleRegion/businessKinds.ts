// The kinds of business in the region, with their OSM tags and fictional names.
export interface BusinessKind {
  tags: Record<string, string>;
  /** Follows a word of `NAME_PREFIXES` in an independent business's name. */
  noun: string;
  chain?: string;
  hours: string;
  /** Relative frequency. */
  weight: number;
}

const DAYTIME = 'Mo-Fr 09:00-17:30; Sa 09:00-13:00';
const SHOPPING = 'Mo-Sa 10:00-19:00; Su 12:00-17:00';
const DINING = 'Mo-Th 11:00-21:00; Fr-Sa 11:00-22:30; Su 11:00-20:00';
const SPLIT_DINING = 'Tu-Su 11:30-14:00,17:00-22:00';
const MORNINGS = 'Mo-Su 06:30-15:00';
const LONG_DAYS = 'Mo-Su 07:00-22:00';
const NIGHTS = 'Mo-Th 16:00-24:00; Fr-Sa 16:00-02:00';

export const GAS_STATION: BusinessKind = {
  tags: { amenity: 'fuel' },
  noun: 'Gas',
  chain: 'Prairie Fuel',
  hours: '24/7',
  weight: 3,
};

// prettier-ignore
export const BUSINESS_KINDS: BusinessKind[] = [
  GAS_STATION,
  { tags: { amenity: 'cafe', cuisine: 'coffee_shop' }, noun: 'Coffee House', chain: 'Bluebird Coffee', hours: MORNINGS, weight: 6 },
  { tags: { amenity: 'fast_food', cuisine: 'burger' }, noun: 'Burgers', chain: 'Patty Wagon', hours: LONG_DAYS, weight: 4 },
  { tags: { amenity: 'restaurant', cuisine: 'pizza' }, noun: 'Pizzeria', hours: DINING, weight: 4 },
  { tags: { amenity: 'restaurant', cuisine: 'mexican' }, noun: 'Taquería', hours: DINING, weight: 3 },
  { tags: { amenity: 'restaurant', cuisine: 'thai' }, noun: 'Thai Kitchen', hours: SPLIT_DINING, weight: 2 },
  { tags: { amenity: 'restaurant', cuisine: 'american' }, noun: 'Bar & Grill', hours: DINING, weight: 4 },
  { tags: { shop: 'supermarket' }, noun: 'Foods', chain: "Hartwell's Market", hours: LONG_DAYS, weight: 3 },
  { tags: { shop: 'convenience' }, noun: 'Corner Store', chain: 'Zip Stop', hours: '24/7', weight: 3 },
  { tags: { shop: 'bakery' }, noun: 'Bakery', hours: MORNINGS, weight: 2 },
  { tags: { shop: 'clothes' }, noun: 'Outfitters', hours: SHOPPING, weight: 4 },
  { tags: { shop: 'books' }, noun: 'Books', hours: SHOPPING, weight: 2 },
  { tags: { shop: 'hardware' }, noun: 'Hardware', hours: SHOPPING, weight: 2 },
  { tags: { shop: 'florist' }, noun: 'Flowers', hours: DAYTIME, weight: 2 },
  { tags: { shop: 'antiques' }, noun: 'Antiques, Collectibles & Fine Furniture Restoration', hours: 'by appointment', weight: 1 },
  { tags: { amenity: 'pharmacy' }, noun: 'Drug', chain: 'Quill Pharmacy', hours: LONG_DAYS, weight: 2 },
  { tags: { amenity: 'bank' }, noun: 'Savings Bank', chain: 'Tallgrass Credit Union', hours: DAYTIME, weight: 3 },
  { tags: { shop: 'hairdresser' }, noun: 'Salon', hours: DAYTIME, weight: 3 },
  { tags: { shop: 'car_repair' }, noun: 'Auto Repair', hours: DAYTIME, weight: 2 },
  { tags: { amenity: 'dentist' }, noun: 'Family and Cosmetic Dentistry Associates', hours: DAYTIME, weight: 1 },
  { tags: { amenity: 'theatre' }, noun: 'Playhouse', hours: NIGHTS, weight: 2 },
  { tags: { tourism: 'museum' }, noun: 'Museum', hours: 'Tu-Su 10:00-17:00', weight: 1 },
  { tags: { leisure: 'bowling_alley' }, noun: 'Lanes', hours: NIGHTS, weight: 1 },
  { tags: { amenity: 'nightclub' }, noun: 'Music Hall', hours: NIGHTS, weight: 2 },
];

export const NAME_PREFIXES = [
  "Abbott's",
  'Bluestem',
  'Copper Kettle',
  'Cottonwood',
  "Delgado's",
  'Golden Hour',
  'Harvest',
  'Homestead',
  'Ironwood',
  "Kowalski's",
  'Lantern',
  'Magnolia',
  'Millstone',
  "Nguyen's",
  'Northstar',
  "O'Malley's",
  'Old Town',
  'Red Barn',
  'Sandhill',
  'Sunflower',
  'Three Sisters',
  'Union',
  'Whistle Stop',
  'Wild Plum',
];
