// The street line and the town line of an address, as display text.
export interface LocalityParts {
  city?: string;
  state?: string;
  postcode?: string;
}

/** A unit that was entered with the house number: "9290 Ste 100", "#120". */
const UNIT_PATTERN = /(#|\b(suite|ste|unit|apt)\b).*/i;
const DIRECTION_PATTERN = /^(north|south|east|west|[nsew])\b/i;

/** OSM separates values with semicolons: `101;101` is "101", `12;14` "12–14". */
function formatHouseNumber(value: string, street: string): string {
  // The direction can be in both values: "330 S" and "South Scott Avenue".
  const streetDirection = DIRECTION_PATTERN.exec(street)?.[0][0];
  const parts = value.split(/[;,]/).map(part => {
    const number = part.replace(UNIT_PATTERN, '').trim();
    return number.endsWith(` ${streetDirection}`)
      ? number.slice(0, -2)
      : number;
  });
  const numbers = [...new Set(parts)]
    .filter(Boolean)
    .sort((first, second) => parseInt(first) - parseInt(second));
  return numbers.length > 1
    ? `${numbers[0]}–${numbers.at(-1)}`
    : (numbers[0] ?? '');
}

export function formatStreetLine(
  houseNumbers: string | undefined,
  streets: string | undefined
): string | undefined {
  const street = streets?.split(';')[0]?.trim();
  if (!street) return undefined;
  return `${formatHouseNumber(houseNumbers ?? '', street)} ${street}`.trim();
}

/** "Tucson, AZ 85701", or the parts of it that are known. */
export function formatLocality({
  city,
  state,
  postcode,
}: LocalityParts): string | undefined {
  const cityAndState = [city, state].filter(Boolean).join(', ');
  const zipCode = postcode?.match(/\d{5}/)?.[0] ?? '';
  return `${cityAndState} ${zipCode}`.trim() || undefined;
}
