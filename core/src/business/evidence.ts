import * as z from 'zod';
import { formatLimit, LIMITS } from '../limits';
import * as field from '../records/fields';
import { optional, required } from '../records/fields';

export const EVIDENCE_TYPES = ['report', 'document', 'photo'] as const;
export type EvidenceType = (typeof EVIDENCE_TYPES)[number];

const chosenItem = z.object({
  type: field.oneOf(EVIDENCE_TYPES),
  id: field.id,
  /** For a report that covers other units too, which otherwise goes in as an extract. */
  whole: field.flag.optional(),
});

export const evidencePackInput = z.object({
  equipmentId: required('Unit', field.id),
  note: optional('Note for the cover', field.text),
  items: z
    .array(chosenItem, 'Choose the files.')
    .min(1, 'Choose at least one file.')
    .max(LIMITS.packItems, `A pack holds at most ${formatLimit(LIMITS.packItems)} files.`),
});
export type EvidencePackInput = z.output<typeof evidencePackInput>;

/** Something that can go into a unit's pack. A pack keeps its items as they were when chosen. */
export interface EvidenceItem {
  type: EvidenceType;
  id: string;
  /** A report's. */
  version?: number;
  title: string;
  detail: string;
  /** A report version that a later one corrects. */
  superseded: boolean;
  /** A report that covers other units too. */
  isShared?: boolean;
  /** In a pack, for an extract: the key of the whole report's PDF. */
  extractOf?: string;
  /** Null until the file has reached the server. */
  fileKey: string | null;
}

export interface EvidencePack {
  id: string;
  number: number;
  equipmentId: string;
  note: string | null;
  items: EvidenceItem[];
  createdAt: string;
}

export const evidencePackNameOf = ({ number }: Pick<EvidencePack, 'number'>): string =>
  `Evidence pack ${number}`;
