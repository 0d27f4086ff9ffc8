import sharp from 'sharp';

/** A pressure gauge on a steel panel, standing in for a technician's photo. */
export function gaugePhoto(needleDegrees: number): Promise<Buffer> {
  const ticks = Array.from(
    { length: 25 },
    (_, n) => `<path d="M0-205v${n % 4 ? 18 : 38}" transform="rotate(${n * 11.25 - 135})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-480 -330 960 720" width="960">
    <linearGradient id="steel" x2="1" y2="1">
      <stop stop-color="#c9d1d6"/><stop offset="1" stop-color="#66737c"/>
    </linearGradient>
    <rect x="-480" y="-330" width="960" height="720" fill="url(#steel)"/>
    <path d="M-480 340h960M0 340V200" stroke="#b87333" stroke-width="54"/>
    <circle r="240" fill="#f7f7f2" stroke="#1f4f8f" stroke-width="36"/>
    <g stroke="#222" stroke-width="5">${ticks.join('')}</g>
    <path d="M-9 40 0-190 9 40z" fill="#c0392b" transform="rotate(${needleDegrees})"/>
    <circle r="18" fill="#222"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** A scrawl that follows the letters of the name, so that each signer has their own. */
export function signaturePicture(name: string): Promise<Buffer> {
  const loops = [...name.slice(0, 10)].map((letter) => {
    const height = 25 + ((letter.charCodeAt(0) * 37) % 110);
    return `c55 ${-height} -25 ${-height} 22 ${(height % 9) - 4} q10 14 26 0`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200">
    <path d="M45 140${loops.join('')}" fill="none" stroke="#14213d" stroke-width="4"
      stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
