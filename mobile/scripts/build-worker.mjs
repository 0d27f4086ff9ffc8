// Writes the service worker that lets the exported web app open with no network.
import { copyFile } from 'node:fs/promises';
import { generateSW } from 'workbox-build';

const qrDecoder = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
await copyFile(qrDecoder, 'dist/zxing_reader.wasm');

const { warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*.{html,js,css,ttf,wasm,png,ico,webmanifest}'],
  // The default ignores node_modules, which is where Expo puts the fonts.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  swDest: 'dist/sw.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  navigateFallback: '/index.html',
  // The API, the customer pages and plain files belong to the server.
  navigateFallbackDenylist: [/^\/api\//, /^\/c\//, /^[^?]*\.\w+(\?|$)/],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});

// A file left out of the cache is only a warning to workbox, but it breaks the offline launch.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
