// The part of the OpenMapTiles schema that the map style draws. The tile build
// removes every other layer, class and attribute.

export interface TileLayerSchema {
  attributes: readonly string[];
  /** The drawn values of the `class` attribute; absent if all are drawn. */
  classes?: readonly string[];
  /** The lowest tile zoom that is drawn; absent if all are. */
  minZoom?: number;
}

/** Planetiler writes `name`; tilemaker's profile writes only `name:latin`. */
const NAME_ATTRIBUTES = ['name', 'name:latin'] as const;

const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'minor',
] as const;

/** The `business` layer is not listed: all of its attributes are kept. */
export const BASE_TILE_SCHEMA: Record<string, TileLayerSchema> = {
  aerodrome_label: { attributes: [...NAME_ATTRIBUTES, 'iata'] },
  aeroway: {
    attributes: ['class'],
    classes: ['aerodrome', 'runway', 'taxiway'],
  },
  boundary: { attributes: ['admin_level', 'maritime'] },
  building: { attributes: [], minZoom: 14 },
  landcover: {
    attributes: ['class'],
    classes: ['grass', 'wood', 'wetland', 'sand'],
  },
  landuse: {
    attributes: ['class'],
    classes: [
      'cemetery',
      'pitch',
      'stadium',
      'zoo',
      'college',
      'school',
      'university',
      'hospital',
      'commercial',
      'retail',
    ],
  },
  /** Only in a regional build, at zoom 6: what is drawn outside the region. */
  overview: {
    attributes: [...NAME_ATTRIBUTES, 'class', 'rank'],
    classes: ['water', 'land', 'boundary', 'city'],
  },
  park: { attributes: NAME_ATTRIBUTES },
  place: {
    attributes: [...NAME_ATTRIBUTES, 'class', 'rank'],
    classes: [
      'country',
      'state',
      'city',
      'town',
      'village',
      'hamlet',
      'suburb',
      'quarter',
      'neighbourhood',
    ],
  },
  poi: {
    attributes: [...NAME_ATTRIBUTES, 'class'],
    classes: ['park', 'cemetery', 'college', 'school'],
  },
  transportation: {
    attributes: ['class', 'ramp', 'brunnel', 'oneway'],
    classes: [...ROAD_CLASSES, 'service', 'track', 'rail', 'ferry'],
  },
  transportation_name: {
    attributes: [...NAME_ATTRIBUTES, 'class', 'subclass', 'ref', 'network'],
    classes: ROAD_CLASSES,
  },
  water: { attributes: ['intermittent'] },
  water_name: { attributes: NAME_ATTRIBUTES },
  waterway: {
    attributes: [...NAME_ATTRIBUTES, 'class', 'brunnel'],
    classes: ['river', 'canal', 'stream'],
  },
};
