import { hashesCorrectedBy, type AnyContent } from './content';

export interface Chained {
  contentHash: string;
  content: AnyContent;
}

/** The versions that no other corrects. More than one means that two devices each issued one. */
export function latestOf<Version extends Chained>(versions: readonly Version[]): Version[] {
  const corrected = new Set(versions.flatMap(({ content }) => hashesCorrectedBy(content)));
  return versions.filter(({ contentHash }) => !corrected.has(contentHash));
}

/** Each version after those that it corrects, and otherwise in the order given. */
export function inCorrectionOrder<Version extends Chained>(
  versions: readonly Version[],
): Version[] {
  const unplaced = new Map<string, Version[]>();
  for (const version of versions) {
    unplaced.set(version.contentHash, [...(unplaced.get(version.contentHash) ?? []), version]);
  }
  const place = (hash: string): Version[] => {
    const found = unplaced.get(hash) ?? [];
    unplaced.delete(hash);
    return found.flatMap((version) => [
      ...hashesCorrectedBy(version.content).flatMap(place),
      version,
    ]);
  };
  return versions.flatMap(({ contentHash }) => place(contentHash));
}

export interface VersionNumber {
  number: number;
  /** The server has not numbered it yet, and another device's version may arrive first. */
  provisional: boolean;
}

/** Oldest first. Versions that the server has not numbered follow those that it has. */
export function numbered<Version extends Chained & { version?: number }>(
  versions: readonly Version[],
): (Version & VersionNumber)[] {
  let last = Math.max(0, ...versions.map(({ version }) => version ?? 0));
  return inCorrectionOrder(versions)
    .map((each) => ({ ...each, number: each.version ?? ++last, provisional: !each.version }))
    .sort((left, right) => left.number - right.number);
}

export const versionNameOf = ({ number, provisional }: VersionNumber): string =>
  `Version ${number}${provisional ? ' (provisional)' : ''}`;
