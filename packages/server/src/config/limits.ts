// Limits on the size, duration and rate of requests.

/** Two labels of 120 characters take 2,880 bytes when fully escaped. */
export const MAX_BODY_BYTES = 4096;
/** A query of 120 characters takes 1,440 when fully percent-encoded. */
export const MAX_API_URL_LENGTH = 2048;

/** Requests a minute from one IP address. Each group has its own counter. */
export interface RateLimits {
  /** Searching, routing, reverse geocoding and opening links. */
  api: number;
  tiles: number;
  linkCreation: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  api: 1200,
  // Eight full corridors, since a mobile carrier puts phones behind one address.
  tiles: 20_000,
  linkCreation: 60,
};
