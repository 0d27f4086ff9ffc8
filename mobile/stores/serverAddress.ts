import { Platform } from 'react-native';
import * as z from 'zod';
import { create } from 'zustand';
import { required, text } from '@emw/core/records/fields';
import { readSecret, writeSecret } from '@/lib/platform/secrets';

const STORED_AS = 'serverAddress';

/** A browser talks to the server that served it; a phone has to be told. */
export const CAN_CHOOSE_SERVER = Platform.OS !== 'web';

const withoutEndSlashes = (address: string): string => address.replace(/\/+$/, '');

export const serverAddressInput = z.object({
  address: required(
    'Server address',
    text
      .regex(
        /^https?:\/\/[^\s/?#]+[^\s?#]*$/i,
        'Enter an address such as https://work.example.com.',
      )
      .transform(withoutEndSlashes),
  ),
});

const initialAddress = (): string =>
  CAN_CHOOSE_SERVER
    ? (readSecret(STORED_AS) ?? withoutEndSlashes(process.env.EXPO_PUBLIC_API_URL ?? ''))
    : window.location.origin;

/** `address` is empty on a phone that has not been given one. */
export const useServerAddress = create(() => ({ address: initialAddress() }));

export function setServerAddress(address: string): void {
  writeSecret(STORED_AS, address);
  useServerAddress.setState({ address });
}
