import { getCalendars, getLocales } from 'expo-localization';
import type { Option } from '@/components/kit/form/options';

export const deviceRegion = (): { currency: string | undefined; timeZone: string | undefined } => ({
  currency: getLocales()[0].currencyCode ?? undefined,
  timeZone: getCalendars()[0].timeZone ?? undefined,
});

// JavaScript engines list these zones under names that have since changed. Those stay the values,
// since an older phone may not know the new ones.
const RENAMED: Record<string, string> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Coral_Harbour': 'America/Atikokan',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
  'Pacific/Enderbury': 'Pacific/Kanton',
  'Pacific/Ponape': 'Pacific/Pohnpei',
  'Pacific/Truk': 'Pacific/Chuuk',
};

const spaced = (zone: string): string => zone.replaceAll('_', ' ');

export const timeZoneLabelOf = (zone: string): string => spaced(RENAMED[zone] ?? zone);

/** Every time zone, with `current` among them; null where the engine cannot list them, as on phones. */
export function timeZoneOptions(current: string | undefined): Option[] | null {
  if (!Intl.supportedValuesOf) return null;
  const first = current ?? 'UTC';
  const others = [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])].filter(
    (zone) => timeZoneLabelOf(zone) !== timeZoneLabelOf(first),
  );
  return [first, ...others].map((zone) => ({
    value: zone,
    label: timeZoneLabelOf(zone),
    detail: RENAMED[zone] && `Formerly ${spaced(zone)}`,
  }));
}
