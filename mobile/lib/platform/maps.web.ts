import { mapsUrlOn } from '../mapsUrl';

/** An iPad's browser calls itself a Macintosh, which has the same maps app. */
export function mapsUrlOf(address: string): string | null {
  if (/Android/.test(navigator.userAgent)) return mapsUrlOn('android', address);
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? mapsUrlOn('apple', address) : null;
}
