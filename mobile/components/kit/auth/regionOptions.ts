import { getCalendars, getLocales } from 'expo-localization';
import type { Option } from '@/components/kit/form/options';

export const deviceRegion = (): { currency: string | undefined; timeZone: string | undefined } => ({
  currency: getLocales()[0].currencyCode ?? undefined,
  timeZone: getCalendars()[0].timeZone ?? undefined,
});

/** Every time zone, with `current` among them; null where the engine cannot list them, as on phones. */
export function timeZoneOptions(current: string | undefined): Option[] | null {
  if (!Intl.supportedValuesOf) return null;
  const zones = new Set([current ?? 'UTC', ...Intl.supportedValuesOf('timeZone')]);
  return [...zones].map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
}
