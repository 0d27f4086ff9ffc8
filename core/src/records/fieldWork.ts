import * as z from 'zod';
import { ContentError, normalValue } from './normalForm';
import { defineRecord } from './define';
import * as field from './fields';
import { optional, removable, required } from './fields';

const ANY_MEMBER = { create: true, edit: 'all' } as const;

/** One answer to one template item for one unit. What `value` may be depends on the item's kind. */
export const entry = defineRecord({
  collection: 'entries',
  label: 'Answer',
  fields: {
    value: removable('Value', field.prose.meta({ kind: 'answer', whenNull: 'Not recorded' })),
    note: removable('Note', field.prose),
  },
  belongsTo: { type: 'visit', by: 'visitId', work: ['value', 'note'] },
  technician: ANY_MEMBER,
});

export type EntryAddress = {
  visitId: string;
  /** The unit's id, or the site's on a visit without units. */
  unitId: string;
  itemId: string;
};

/** Built from its address, so that two devices name the same answer. */
export const entryIdOf = ({ visitId, unitId, itemId }: EntryAddress): string =>
  `${visitId}:${unitId}:${itemId}`;

export function entryAddressOf(entryId: string): EntryAddress {
  const [visitId = '', unitId = '', itemId = ''] = entryId.split(':');
  return { visitId, unitId, itemId };
}

const defineVisitNote = (collection: string, label: string) =>
  defineRecord({
    collection,
    label,
    fields: {
      visitId: required('Visit', field.parentId),
      equipmentId: optional('Unit', field.id),
      text: removable(label, field.prose.meta({ whenNull: 'Removed' })),
    },
    belongsTo: { type: 'visit', by: 'visitId', work: ['text'] },
    references: { visitId: 'visit', equipmentId: 'equipment' },
    fixed: ['visitId'],
    technician: ANY_MEMBER,
  });

export const finding = defineVisitNote('findings', 'Finding');
export const workItem = defineVisitNote('work-items', 'Work done');

export const ATTACHMENT_OWNERS = ['visit', 'equipment', 'site', 'request'] as const;

const attachmentFields = {
  ownerType: required('Belongs to', field.oneOf(ATTACHMENT_OWNERS)),
  ownerId: required('Belongs to', field.parentId),
  fileKey: removable('File', field.fileKey),
  mime: optional('File type', field.text.meta({ kind: 'internal' })),
  caption: removable('Caption', field.prose),
  takenAt: optional('Taken', field.instant),
};

export const photo = defineRecord({
  collection: 'photos',
  label: 'Photo',
  fields: { ...attachmentFields, equipmentId: optional('Unit', field.id) },
  belongsTo: { type: 'visit', by: 'ownerId', work: ['fileKey'] },
  references: { equipmentId: 'equipment' },
  removedBy: 'fileKey',
  fixed: ['ownerType', 'ownerId'],
  technician: ANY_MEMBER,
});

export const document = defineRecord({
  collection: 'documents',
  label: 'Document',
  fields: attachmentFields,
  removedBy: 'fileKey',
  fixed: ['ownerType', 'ownerId'],
});

export const OUTCOME_NAMES = {
  signed: 'Signed',
  refused: 'Refused to sign',
  absent: 'Nobody present',
  not_asked: 'Not asked to sign',
};
export type SigningOutcome = keyof typeof OUTCOME_NAMES;

export const correctionReason = field.lines.min(5, 'Give a reason of at least 5 characters.');

/** Every key is kept, in the form that is hashed and stored, so that a repeat equals the original. */
const reportContent = z
  .custom<Record<string, unknown>>(
    (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
    'The content must be an object.',
  )
  .transform((content, context) => {
    try {
      return normalValue(content) as typeof content;
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      context.addIssue(error.message);
      return z.NEVER;
    }
  });

export const report = defineRecord({
  collection: 'reports',
  label: 'Report',
  fields: {
    visitId: required('Visit', field.parentId),
    content: required('Content', reportContent.meta({ kind: 'internal' })),
    contentHash: required('Content hash', field.sha256),
    correctionReason: optional('Reason for the correction', correctionReason),
    outcome: required('Outcome', field.choice(OUTCOME_NAMES)),
    outcomeNote: optional('Reason', field.text),
  },
  belongsTo: { type: 'visit', by: 'visitId' },
  references: { visitId: 'visit' },
  fixed: 'all',
  technician: { create: true },
});

export const signature = defineRecord({
  collection: 'signatures',
  label: 'Signature',
  fields: {
    reportVersionId: required('Report', field.parentId),
    contentHash: required('Content hash', field.sha256),
    signerName: required('Printed name', field.name),
    imageKey: required('Signature', field.fileKey),
    signedAt: required('Signed', field.instant),
  },
  belongsTo: { type: 'visit', by: 'visitId' },
  references: { reportVersionId: 'report' },
  fixed: 'all',
  technician: { create: true },
});
