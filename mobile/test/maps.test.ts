import { Platform } from 'react-native';
import { mapsUrlOf } from '@/lib/platform/maps';

test("an address goes to the phone's own maps app, as one line of text", () => {
  const scheme = Platform.OS === 'ios' ? 'maps:' : 'geo:0,0';
  expect(mapsUrlOf('Unit 3 & 4, #2 Quay,\n Cork')).toBe(
    `${scheme}?q=Unit%203%20%26%204%2C%20%232%20Quay%2C%20Cork`,
  );
});
