/** A phone's camera decodes by itself. */
export const prepareQrDecoder = (): Promise<void> => Promise.resolve();
