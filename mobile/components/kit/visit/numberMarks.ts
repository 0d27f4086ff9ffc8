import { getLocales } from 'expo-localization';
import type { NumberMarks } from '@emw/core/rules/readings';

const [locale] = getLocales();

/** Readings take a point or a comma, so any other decimal mark is shown as a point. */
export const DEVICE_MARKS: NumberMarks = {
  decimal: locale?.decimalSeparator === ',' ? ',' : '.',
  thousands: locale?.digitGroupingSeparator ?? ',',
};
