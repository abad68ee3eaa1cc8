// Validates `serverUrl` of app.json, which Gradle and the Podfile also read.

/** Geolocation and service workers need HTTPS, except on localhost. */
const SECURE_ORIGIN_PATTERN =
  /^(https:\/\/[a-z0-9.-]+|http:\/\/localhost)(:\d+)?$/;

/** Returns the origin in the form in which a WebView reports it. */
export function parseServerUrl(serverUrl: string): string {
  const origin = serverUrl
    .toLowerCase()
    .replace(/\/$/, '')
    .replace(/^(https:.*):443$|^(http:.*):80$/, '$1$2');
  if (!SECURE_ORIGIN_PATTERN.test(origin)) {
    throw new Error(
      `serverUrl in app.json must be https://HOST[:PORT] or http://localhost[:PORT], received "${serverUrl}"`
    );
  }
  return origin;
}
