import { router, useLocalSearchParams } from 'expo-router';

const FILTER_NAMES = ['customerId', 'siteId', 'model', 'cover', 'plan', 'removed'] as const;

export type UnitFilters = Partial<Record<(typeof FILTER_NAMES)[number], string>>;

/** Those that are set. They are kept in the address, so that they survive a reload and Back. */
export function useUnitFilters(): UnitFilters {
  const params = useLocalSearchParams();
  return Object.fromEntries(
    FILTER_NAMES.flatMap((name) => (params[name] ? [[name, String(params[name])]] : [])),
  );
}

export const setUnitFilters = (filters: UnitFilters): void =>
  router.setParams(Object.fromEntries(FILTER_NAMES.map((name) => [name, filters[name]])));
