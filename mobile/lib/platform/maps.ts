import { Platform } from 'react-native';
import { mapsUrlOn } from '../mapsUrl';

/** An address for the device's own maps app, if it has one. */
export const mapsUrlOf = (address: string): string | null =>
  mapsUrlOn(Platform.OS === 'ios' ? 'apple' : 'android', address);
