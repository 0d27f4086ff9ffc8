/** Left alone, expo-camera's decoder fetches its WebAssembly from a CDN. The build copies it beside the app. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: OWN_COPY });
}

const OWN_COPY = { locateFile: (file: string): string => `/${file}` };
