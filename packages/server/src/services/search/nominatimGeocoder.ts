// The geocoder, over Nominatim's HTTP API.
import {
  coordinatesSchema,
  RequestError,
  type BoundingBox,
  type LonLat,
  type Place,
} from '@throughline/shared';
import { z } from 'zod';
import { formatLocality, formatStreetLine } from '../businesses/addressText';
import { formatTagValue } from '../businesses/kinds';
import type { Geocoder } from '../types';
import { fetchJson } from '../upstream';
import { hasHouseNumber } from './addressQuery';

const ENGINE_NAME = 'Nominatim';
const RESULT_LIMIT = 10;
/** Half the size of the box whose results Nominatim prefers. */
const PREFERRED_AREA_DEG = 0.5;
/** Nominatim's detail level for major and minor streets. */
const STREET_ZOOM = 17;

const KIND_LABELS = new Map([
  ['road', 'Street'],
  ['postcode', 'ZIP code'],
  ['neighbourhood', 'Neighborhood'],
  ['suburb', 'Neighborhood'],
]);

const addressSchema = z.record(z.string(), z.string());
/** A postcode or an address from the Census Bureau's data has no OSM id. */
const resultSchema = z.object({
  osm_type: z.string().optional(),
  osm_id: z.number().optional(),
  lat: z.string(),
  lon: z.string(),
  type: z.string().optional(),
  addresstype: z.string().optional(),
  name: z.string().nullish(),
  address: addressSchema.default({}),
});
type NominatimResult = z.infer<typeof resultSchema>;

const reverseResultSchema = z.object({ address: addressSchema.optional() });

function getKindLabel({ addresstype = '', type }: NominatimResult): string {
  const value =
    type === 'administrative' || type === 'yes' ? addresstype : type;
  return KIND_LABELS.get(addresstype) ?? formatTagValue(value ?? addresstype);
}

function toPlaces(result: NominatimResult, isAddressQuery: boolean): Place[] {
  const { address, osm_type: osmType, osm_id: osmId } = result;
  const streetLine = formatStreetLine(address.house_number, address.road);
  // A house that was found by its number is named by it, whoever occupies it.
  const isHouse = address.house_number && (isAddressQuery || !result.name);
  const name = isHouse ? streetLine : result.name || streetLine;
  const coordinates = coordinatesSchema.safeParse({
    lat: parseFloat(result.lat),
    lon: parseFloat(result.lon),
  }).data;
  if (!name || !coordinates) return [];

  const city =
    address.city ?? address.town ?? address.village ?? address.hamlet;
  const isTown = city === name;
  return [
    {
      id: osmType ? `${osmType[0]}${osmId}` : `${result.lat},${result.lon}`,
      name,
      ...coordinates,
      kind: isHouse ? undefined : getKindLabel(result) || undefined,
      address: streetLine === name ? undefined : streetLine,
      locality: isTown
        ? address.state
        : formatLocality({
            city,
            state: address['ISO3166-2-lvl4']?.replace('US-', ''),
            postcode: address.postcode === name ? undefined : address.postcode,
          }),
    },
  ];
}

function getPreferredArea([lon, lat]: LonLat): BoundingBox {
  return [
    Math.max(-180, lon - PREFERRED_AREA_DEG),
    Math.max(-90, lat - PREFERRED_AREA_DEG),
    Math.min(180, lon + PREFERRED_AREA_DEG),
    Math.min(90, lat + PREFERRED_AREA_DEG),
  ];
}

/** Nominatim rejects a box without area, and has none across the antimeridian. */
function isValidViewbox([west, south, east, north]: BoundingBox): boolean {
  return west < east && south < north;
}

export function createNominatimGeocoder(baseUrl: string): Geocoder {
  async function requestJson<Body>(
    endpoint: string,
    parameters: Record<string, string>,
    schema: z.ZodType<Body>,
    signal: AbortSignal
  ): Promise<Body> {
    const query = new URLSearchParams({
      ...parameters,
      format: 'jsonv2',
      addressdetails: '1',
    });
    const url = `${baseUrl.replace(/\/$/, '')}/${endpoint}?${query}`;
    const body = await fetchJson({ engineName: ENGINE_NAME, url, signal });
    const result = schema.safeParse(body);
    if (result.success) return result.data;
    throw new RequestError(
      'upstream_unavailable',
      `${ENGINE_NAME} returned an unexpected /${endpoint} response`
    );
  }

  return {
    async searchAddresses({ query, center, bbox }, signal) {
      const isBounded = bbox !== undefined && isValidViewbox(bbox);
      const results = await requestJson(
        'search',
        {
          q: query,
          countrycodes: 'us',
          limit: String(RESULT_LIMIT),
          viewbox: (isBounded ? bbox : getPreferredArea(center)).join(','),
          ...(isBounded && { bounded: '1' }),
        },
        z.array(resultSchema),
        signal
      );
      return results.flatMap(result => toPlaces(result, hasHouseNumber(query)));
    },

    async findStreet([lon, lat], signal) {
      const { address } = await requestJson(
        'reverse',
        { lat: String(lat), lon: String(lon), zoom: String(STREET_ZOOM) },
        reverseResultSchema,
        signal
      );
      return address?.road ?? null;
    },
  };
}
