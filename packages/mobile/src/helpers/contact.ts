// Call and website actions from OSM `phone` and `website` values, which anyone
// can edit: a URL from here has the scheme `tel:`, `http:` or `https:`.
export interface ContactLink {
  label: string;
  url: string;
}

const EXTENSION_PATTERN = /\s*(?:extension|ext\.?|x|#)\s*(\d+)$/i;
const PHONE_CHARACTERS_PATTERN = /^\+?[\d\s().\-–]+$/;
const NORTH_AMERICAN_NUMBER_PATTERN = /^(?:\+?1)?([2-9]\d\d)(\d{3})(\d{4})$/;
const INTERNATIONAL_NUMBER_PATTERN = /^\+[2-9]\d{6,14}$/;

/** Optional scheme, host name, optional port, then a path, query or fragment. */
const WEBSITE_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d-]+\.)+[a-z][a-z\d-]+)(:\d+)?([/?#][^\s\\]*)?$/i;

/** Uses the first number of a list. Null unless the number is complete. */
export function parsePhone(raw: string | undefined): ContactLink | null {
  const firstNumber = raw?.split(/[;,]/)[0]?.trim() ?? '';
  const mainNumber = firstNumber.replace(EXTENSION_PATTERN, '');
  if (!PHONE_CHARACTERS_PATTERN.test(mainNumber)) return null;

  const dialString = mainNumber.replace(/[^+\d]/g, '');
  if (INTERNATIONAL_NUMBER_PATTERN.test(dialString)) {
    return { label: mainNumber, url: `tel:${dialString}` };
  }
  const match = NORTH_AMERICAN_NUMBER_PATTERN.exec(dialString);
  if (!match) return null;

  const [, areaCode, exchange, line] = match;
  const label = `(${areaCode}) ${exchange}-${line}`;
  const url = `tel:+1${areaCode}${exchange}${line}`;
  const extension = EXTENSION_PATTERN.exec(firstNumber)?.[1];
  // A comma makes the dialer pause before the extension.
  return extension
    ? { label: `${label} ext. ${extension}`, url: `${url},${extension}` }
    : { label, url };
}

/** Uses the first URL of a list. The label is the host that the URL opens. */
export function parseWebsite(raw: string | undefined): ContactLink | null {
  const firstUrl = raw?.split(';')[0]?.trim() ?? '';
  const match = WEBSITE_PATTERN.exec(firstUrl);
  if (!match) return null;

  const [, scheme = 'https', host = '', port = '', path = ''] = match;
  const origin = `${scheme}://${host}${port}`.toLowerCase();
  return {
    label: host.toLowerCase().replace(/^www\./, ''),
    url: origin + path,
  };
}
