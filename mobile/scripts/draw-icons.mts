// Draws the app's icon in every size: `npm run icons -w mobile`.
import sharp from 'sharp';
import { palette } from '@emw/core/brand';

/** A hexagonal nut with a tick in it: equipment, checked. Drawn on a 100-unit square. */
const emblem = (scale: number): string => `
  <g transform="translate(50 50) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M0 -30 26 -15V15L0 30 -26 15V-15Z" stroke="${palette.lime}" stroke-width="7"/>
    <path d="M-11 1 -3 9 12 -8" stroke="${palette.surface}" stroke-width="7"/>
  </g>`;

const ground = (corner: number): string => `
  <linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="${palette.leaf}"/><stop offset="1" stop-color="${palette.pine}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#ground)"/>`;

const PICTURES: [file: string, size: number, drawing: string][] = [
  ['assets/icon.png', 1024, ground(0) + emblem(1)],
  ['assets/adaptive-icon.png', 1024, emblem(0.72)],
  ['assets/splash.png', 512, emblem(1.4)],
  ['assets/mark.png', 192, ground(26) + emblem(1.05)],
  ['public/icon-192.png', 192, ground(0) + emblem(1)],
  ['public/icon-512.png', 512, ground(0) + emblem(1)],
];

for (const [file, size, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(file);
}
