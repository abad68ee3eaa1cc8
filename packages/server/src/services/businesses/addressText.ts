// The street line and the town line of an address, as display text.
export interface LocalityParts {
  city?: string;
  state?: string;
  postcode?: string;
}

/** OSM separates values with semicolons: `101;101` is "101", `12;14` "12–14". */
export function formatHouseNumber(value: string): string {
  const numbers = [...new Set(value.split(/[;,]/).map(part => part.trim()))]
    .filter(Boolean)
    .sort((first, second) => parseInt(first) - parseInt(second));
  return numbers.length > 1
    ? `${numbers[0]}–${numbers.at(-1)}`
    : (numbers[0] ?? '');
}

export function formatStreetLine(
  houseNumber: string | undefined,
  street: string | undefined
): string | undefined {
  return street && `${formatHouseNumber(houseNumber ?? '')} ${street}`.trim();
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
