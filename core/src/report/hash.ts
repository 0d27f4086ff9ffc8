import { utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';
import { LIMITS } from '../limits';
import { contentEnvelope, FORMATS, readContent, type AnyContent } from './content';
import { ContentError, normalValue } from '../records/normalForm';

/** SHA-256 as lower-case hex. */
export type Sha256 = (bytes: Uint8Array) => Promise<string>;

const MEGABYTE = 1024 * 1024;
/** Leaves room for the rest of the one sync that must carry it. */
export const CONTENT_BYTES = LIMITS.jsonBytes - MEGABYTE;

/** The RFC 8785 form with text in NFC: the exact string that is hashed and kept. */
export const canonicalFormOf = (content: AnyContent): string =>
  canonicalize(normalValue(content)) as string;

/** The canonical bytes of content that the server accepts. Throws a `ContentError` for any other. */
export function acceptedBytesOf(content: AnyContent): Uint8Array {
  const envelope = contentEnvelope.safeParse(content);
  if (!envelope.success) throw new ContentError(envelope.error.issues[0]?.message);
  if (envelope.data.corrects.length > 0 && !envelope.data.correctionReason) {
    throw new ContentError('A correction needs a reason of at least 5 characters.');
  }
  if (FORMATS.has(content.format) && !readContent(content)) {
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
  return { content: normalValue(content) as Content, contentHash: await sha256(bytes) };
}

export const shortHashOf = (contentHash: string): string => contentHash.slice(0, 12);
