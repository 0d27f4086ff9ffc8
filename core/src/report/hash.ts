import { utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';
import { LIMITS } from '../limits';
import type { Sha256 } from '../sync/device/ports';
import { contentEnvelope, isOwnFormat, REPORT_FORMAT, type AnyContent } from './content';

const MEGABYTE = 1024 * 1024;
/** Leaves room for the rest of the one sync that must carry it. */
export const CONTENT_BYTES = LIMITS.jsonBytes - MEGABYTE;
const CONTENT_DEPTH = 32;

/** Content that cannot become a version. The message is fit to show. */
export class ContentError extends Error {}

function normalText(text: string): string {
  if (/\p{Surrogate}/u.test(text)) throw new ContentError('The report holds a broken character.');
  return text.normalize('NFC');
}

function normalValue(value: unknown, depth: number): unknown {
  if (typeof value === 'string') return normalText(value);
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw new ContentError('The report holds a number that is too large.');
  }
  if (typeof value !== 'object' || value === null) return value;
  if (depth === CONTENT_DEPTH) {
    throw new ContentError(`A report nests at most ${CONTENT_DEPTH} levels deep.`);
  }
  if (Array.isArray(value)) return value.map((inner) => normalValue(inner, depth + 1));
  const entries = Object.entries(value).map(
    ([name, inner]) => [normalText(name), normalValue(inner, depth + 1)] as const,
  );
  if (new Set(entries.map(([name]) => name)).size < entries.length) {
    throw new ContentError('The report names one value twice.');
  }
  return Object.fromEntries(entries);
}

/** The RFC 8785 form with text in NFC: the exact string that is hashed and kept. */
export const canonicalFormOf = (content: AnyContent): string =>
  canonicalize(normalValue(content, 0)) as string;

/** The canonical bytes of content that the server accepts. Throws a `ContentError` for any other. */
export function acceptedBytesOf(content: AnyContent): Uint8Array {
  const envelope = contentEnvelope.safeParse(content);
  if (!envelope.success) throw new ContentError(envelope.error.issues[0]?.message);
  if (envelope.data.corrects.length > 0 && !envelope.data.correctionReason) {
    throw new ContentError('A correction needs a reason of at least 5 characters.');
  }
  if (content.format === REPORT_FORMAT && !isOwnFormat(content)) {
    throw new ContentError('The content does not follow the format that it names.');
  }
  const bytes = utf8ToBytes(canonicalFormOf(content));
  if (bytes.length > CONTENT_BYTES) {
    throw new ContentError(
      `A report holds at most ${CONTENT_BYTES / MEGABYTE} MB of text. Shorten the longest notes.`,
    );
  }
  return bytes;
}

export interface FrozenContent<Content extends AnyContent = AnyContent> {
  content: Content;
  contentHash: string;
}

/** A checked copy that shares nothing with the visit, so what is shown is what was hashed. */
export async function freezeContent<Content extends AnyContent>(
  content: Content,
  sha256: Sha256,
): Promise<FrozenContent<Content>> {
  const bytes = acceptedBytesOf(content);
  return { content: normalValue(content, 0) as Content, contentHash: await sha256(bytes) };
}

export const shortHashOf = (contentHash: string): string => contentHash.slice(0, 12);
