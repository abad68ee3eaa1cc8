// The one table from OSM tags to category, kind, display rank and search words.
// A tag that is not listed, such as a parking space or a bench, is not indexed.
import type { Category } from '@throughline/shared';
import type { OsmTags } from './types';

export interface Kind {
  /** Absent for a landmark, which is searchable but has no map marker. */
  category?: Category;
  label: string;
  rank: number;
  /** Words that find this kind, in addition to those of its label. */
  searchWords: string;
}

/**
 * `key=*` matches the values of a key that no other row lists. There, and where
 * `label` is empty, the tag's value is the label.
 */
type KindRow = [tags: string, label: string, rank: number, words?: string];

// prettier-ignore
const KIND_TABLE: Record<Category | 'landmark', KindRow[]> = {
  restaurant: [
    ['amenity=restaurant', 'Restaurant', 2, 'food dining lunch dinner'],
    ['amenity=fast_food,snack_bar', 'Fast food', 2, 'restaurant lunch takeout'],
    ['amenity=cafe', 'Cafe', 2, 'coffee shop house espresso'],
    ['amenity=food_court', 'Food court', 3, 'restaurant'],
    ['amenity=ice_cream shop=ice_cream', 'Ice cream', 3, 'dessert shop'],
    ['amenity=bar,pub,biergarten', 'Bar', 3, 'pub beer drinks'],
    ['craft=brewery', 'Brewery', 3, 'beer'],
    ['craft=winery', 'Winery', 3, 'wine'],
  ],
  gas: [
    ['amenity=fuel', 'Gas station', 2, 'fuel gasoline diesel petrol'],
  ],
  grocery: [
    ['shop=supermarket,grocery', 'Supermarket', 1, 'grocery store market'],
    ['shop=convenience', 'Convenience store', 3, 'snacks'],
    ['shop=greengrocer,farm', 'Produce market', 3, 'grocery store'],
    ['shop=health_food,food', 'Food store', 3, 'grocery health'],
    ['shop=bakery,pastry', 'Bakery', 3, 'bread cake pastry'],
    ['shop=butcher,seafood', 'Meat and seafood', 3, 'butcher market shop'],
    ['shop=deli,cheese', 'Deli', 3],
    ['shop=alcohol,wine,beverages', 'Liquor store', 3, 'wine beer alcohol'],
    ['shop=coffee,tea', 'Coffee and tea', 3, 'shop store'],
    ['shop=confectionery,chocolate', 'Candy store', 4, 'chocolate shop'],
    ['amenity=marketplace', 'Market', 3, 'farmers'],
  ],
  retail: [
    ['shop=mall', 'Shopping center', 1, 'mall'],
    ['shop=department_store', 'Department store', 1],
    ['shop=wholesale', 'Wholesale store', 2, 'warehouse club'],
    ['amenity=pharmacy shop=chemist healthcare=pharmacy', 'Pharmacy', 2, 'drugstore drug store'],
    ['shop=doityourself,hardware', 'Hardware store', 2, 'home improvement'],
    ['shop=variety_store', 'Discount store', 3, 'dollar'],
    ['shop=clothes,boutique', 'Clothing store', 3, 'clothes'],
    ['shop=shoes', 'Shoe store', 3],
    ['shop=books', 'Bookstore', 3, 'book store shop'],
    ['shop=electronics,computer,hifi', 'Electronics store', 3, 'computer'],
    ['shop=mobile_phone,telecommunication', 'Phone store', 3, 'cell mobile'],
    ['shop=car', 'Car dealer', 3, 'auto dealership'],
    ['shop=car_parts', 'Auto parts', 3, 'car store'],
    ['shop=bicycle', 'Bike shop', 3, 'bicycle store repair'],
    ['shop=sports,outdoor', 'Sporting goods', 3, 'sports outdoor store'],
    ['shop=furniture', 'Furniture store', 3],
    ['shop=bed', 'Mattress store', 4],
    ['shop=garden_centre', 'Garden center', 3, 'plant nursery'],
    ['shop=florist', 'Florist', 3, 'flower shop'],
    ['shop=pet', 'Pet store', 3, 'supplies shop'],
    ['shop=gift', 'Gift shop', 4, 'store'],
    ['shop=stationery', 'Office supplies', 3, 'store'],
    ['shop=charity,second_hand', 'Thrift store', 3, 'shop'],
    ['shop=pawnbroker', 'Pawn shop', 4],
    ['shop=tobacco,e-cigarette', 'Smoke shop', 4, 'vape tobacco'],
    ['shop=cannabis', 'Dispensary', 4, 'cannabis'],
    ['shop=caravan', 'RV dealer', 4],
    ['shop=*', 'Store', 4, 'store shop'],
  ],
  service: [
    ['amenity=hospital healthcare=hospital', 'Hospital', 1, 'emergency room er medical'],
    ['amenity=clinic healthcare=clinic', 'Clinic', 3, 'medical doctor'],
    ['amenity=doctors healthcare=doctor office=physician', 'Doctor', 4, 'medical physician'],
    ['amenity=dentist healthcare=dentist', 'Dentist', 4, 'dental'],
    ['shop=optician healthcare=optometrist', 'Optician', 4, 'optometrist glasses'],
    ['amenity=veterinary', 'Veterinarian', 3, 'vet'],
    ['amenity=bank', 'Bank', 2, 'atm'],
    ['amenity=atm', 'ATM', 4, 'cash'],
    ['amenity=post_office', 'Post office', 2, 'mail shipping'],
    ['amenity=library', 'Library', 2, 'public'],
    ['tourism=hotel,resort leisure=resort', 'Hotel', 2, 'lodging motel'],
    ['tourism=motel', 'Motel', 3, 'lodging hotel'],
    ['tourism=guest_house,hostel', 'Lodging', 3, 'hotel hostel'],
    ['tourism=camp_site,caravan_site', 'Campground', 3, 'camping rv'],
    ['amenity=charging_station', 'EV charging', 3, 'electric car charger station'],
    ['shop=car_repair', 'Auto repair', 3, 'car mechanic oil change shop'],
    ['shop=tyres', 'Tire shop', 3, 'store'],
    ['amenity=car_wash', 'Car wash', 3, 'carwash'],
    ['amenity=car_rental', 'Car rental', 3, 'rent'],
    ['shop=hairdresser', 'Hair salon', 4, 'haircut barber barbershop shop'],
    ['shop=beauty', 'Beauty salon', 4, 'nails spa'],
    ['shop=laundry amenity=laundromat', 'Laundromat', 4, 'laundry'],
    ['shop=dry_cleaning', 'Dry cleaner', 4, 'cleaning'],
    ['shop=copyshop', 'Print shop', 4, 'copy printing'],
    ['shop=storage_rental', 'Self storage', 4],
    ['shop=funeral_directors', 'Funeral home', 4],
    ['shop=massage,tattoo,tailor,pet_grooming,travel_agency,locksmith,rental,shoe_repair,money_lender', '', 4],
    ['leisure=fitness_centre amenity=dojo', 'Gym', 3, 'fitness'],
    ['amenity=childcare,kindergarten', 'Child care', 4, 'daycare preschool'],
    ['amenity=driving_school,music_school,animal_boarding,animal_shelter', '', 4],
    ['office=lawyer', 'Law office', 4, 'lawyer attorney'],
    ['office=estate_agent', 'Real estate', 4, 'realtor'],
    ['office=government', 'Government office', 4],
    ['healthcare=*', 'Health care', 4, 'medical'],
    ['craft=*', 'Contractor', 4],
    ['office=*', 'Office', 4],
  ],
  entertainment: [
    ['amenity=cinema', 'Movie theater', 1, 'cinema'],
    ['amenity=theatre,auditorium', 'Theater', 2],
    ['tourism=museum', 'Museum', 1],
    ['tourism=zoo,aquarium leisure=stadium,water_park amenity=casino', '', 1],
    ['tourism=theme_park', 'Amusement park', 1, 'theme'],
    ['tourism=gallery amenity=arts_centre', 'Art gallery', 3],
    ['amenity=nightclub,stripclub', 'Nightclub', 3, 'night club'],
    ['amenity=events_venue,conference_centre,music_venue', 'Event venue', 3],
    ['leisure=bowling_alley,golf_course,ice_rink,trampoline_park', '', 2],
    ['leisure=miniature_golf', 'Mini golf', 3, 'miniature'],
    ['leisure=amusement_arcade', 'Arcade', 3],
    ['leisure=escape_game', 'Escape room', 4],
    ['leisure=sports_centre', 'Sports center', 4],
    ['leisure=dance', 'Dance studio', 4],
    ['tourism=attraction', 'Attraction', 4],
  ],
  landmark: [
    ['aeroway=aerodrome', 'Airport', 4],
    ['railway=station', 'Train station', 4],
    ['highway=rest_area,services', 'Rest area', 4, 'stop'],
    ['leisure=park,nature_reserve boundary=national_park,protected_area', 'Park', 4],
    ['leisure=dog_park,marina natural=beach,peak highway=trailhead', '', 4],
    ['amenity=university,college', 'College', 4, 'university'],
    ['amenity=place_of_worship', 'Place of worship', 4, 'church'],
    ['amenity=police', 'Police', 4, 'station'],
    ['amenity=townhall', 'City hall', 4, 'town'],
    ['amenity=community_centre', 'Community center', 4],
    ['amenity=school,courthouse,fire_station,bus_station,ferry_terminal', '', 4],
  ],
};

/** The first key that matches decides the kind. */
// prettier-ignore
const KEY_PRECEDENCE = ['amenity', 'shop', 'tourism', 'leisure', 'healthcare', 'craft', 'office', 'aeroway', 'railway', 'highway', 'natural', 'boundary'];
const CLOSED_VALUES = ['vacant', 'no', 'disused', 'closed', 'abandoned'];

/** An OSM value as display text: `ice_cream` becomes "Ice cream". */
export function formatTagValue(value: string): string {
  const text = value.trim().replaceAll('_', ' ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function buildKindsByTag(): Map<string, Kind> {
  const kindsByTag = new Map<string, Kind>();
  for (const [group, rows] of Object.entries(KIND_TABLE)) {
    const category = group === 'landmark' ? undefined : (group as Category);
    for (const [tags, label, rank, searchWords = ''] of rows) {
      for (const tag of tags.split(' ')) {
        const [key, values] = tag.split('=') as [string, string];
        for (const value of values.split(',')) {
          kindsByTag.set(`${key}=${value}`, {
            category,
            label: label || formatTagValue(value),
            rank,
            searchWords,
          });
        }
      }
    }
  }
  return kindsByTag;
}

const kindsByTag = buildKindsByTag();

/** Every `key=value` or `key=*` of the table. */
export const KIND_TAGS = [...kindsByTag.keys()];

function findKindOfTag(key: string, value: string): Kind | undefined {
  const listedKind = kindsByTag.get(`${key}=${value}`);
  if (listedKind) return listedKind;
  const defaultKind = kindsByTag.get(`${key}=*`);
  if (!defaultKind || value === 'yes') return defaultKind;
  return { ...defaultKind, label: formatTagValue(value) };
}

export function findKind(tags: OsmTags): Kind | undefined {
  if (tags.disused === 'yes' || tags.abandoned === 'yes') return undefined;
  for (const key of KEY_PRECEDENCE) {
    const value = tags[key]?.split(';')[0]?.trim();
    if (!value || CLOSED_VALUES.includes(value)) continue;
    const kind = findKindOfTag(key, value);
    if (kind) return kind;
  }
  return undefined;
}
