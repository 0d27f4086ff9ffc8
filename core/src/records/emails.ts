import { defineRecord } from './define';
import * as field from './fields';
import { optional, required } from './fields';

/** Where an email stands. One that waits with a problem will be tried again; a failed one will not. */
export interface DeliveryState {
  status: 'waiting' | 'sent' | 'failed';
  /** Why it has not gone, in words for people. */
  problem: string | null;
  /** When the mail server took it. */
  sentAt: string | null;
}

export interface Delivery extends DeliveryState {
  to: string;
}

/** Asks the server to email a version's kept PDF, once. Sending it again is another record. */
export const reportEmail = defineRecord({
  collection: 'report-emails',
  label: 'Report email',
  fields: {
    reportVersionId: required('Report', field.parentId),
    /** For the PDF with this signature. Without it, the version goes as it was issued. */
    signatureId: optional('Signature', field.parentId),
    to: required('Email the report to', field.email),
  },
  belongsTo: { type: 'visit', by: 'visitId' },
  references: { reportVersionId: 'report', signatureId: 'signature' },
  fixed: 'all',
  technician: { create: true },
});
