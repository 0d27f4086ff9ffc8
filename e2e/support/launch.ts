import { findChromium, findLightChromium } from '../../scripts/chromium.js';

/** A test's page is gone before optimising its code could repay the work. */
const UNOPTIMISED = '--js-flags=--no-turbofan --no-maglev --min-semi-space-size=32';

export const USUAL_BROWSER = { executablePath: findLightChromium(), args: [UNOPTIMISED] };

export const browserWithCamera = (...args: string[]) => ({
  executablePath: findChromium(),
  args: [UNOPTIMISED, '--use-fake-device-for-media-stream', ...args],
});
