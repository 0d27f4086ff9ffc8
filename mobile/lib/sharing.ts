export interface NamedFile {
  /** With its extension. */
  name: string;
  mime: string;
  bytes: Uint8Array;
}

/** What became of shared text, so that the screen can say "Copied" when nothing else shows it. */
export type TextOutcome = 'shared' | 'copied';

/** A file that the server has agreed to send. */
export interface FileOffer extends Omit<NamedFile, 'bytes'> {
  /** Under `/api`. */
  url: string;
  params: object;
}
