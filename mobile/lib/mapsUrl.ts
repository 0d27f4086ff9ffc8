const SCHEMES = { apple: 'maps:', android: 'geo:0,0' };

/** It names no website, so only the device's own app sees the address. */
export const mapsUrlOn = (system: keyof typeof SCHEMES, address: string): string =>
  `${SCHEMES[system]}?q=${encodeURIComponent(address.replace(/,?\s*\n\s*/g, ', '))}`;
