export interface DisplayedFile {
  uri: string;
  release(): void;
}
