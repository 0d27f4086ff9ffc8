const SIGNATURES: [start: string, mime: string][] = [
  ['\x89PNG', 'image/png'],
  ['%PDF', 'application/pdf'],
  ['RIFF', 'image/webp'],
  ['GIF8', 'image/gif'],
];

/** Read from the bytes, because a fetched file comes without its type. Never one that can run. */
export function fileTypeOf(bytes: Uint8Array): string {
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  return SIGNATURES.find(([signature]) => signature === start)?.[1] ?? 'image/jpeg';
}
