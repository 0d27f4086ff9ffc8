import type { Role } from './define';
import type { DeliveryState } from './emails';
import type { EntryAddress } from './fieldWork';
import type { CopiedFollowUp } from './followUps';
import type { ProposalStatus } from './proposals';
import type { Editable, RecordType } from './registry';
import type { ItemKind, TemplateVersion } from './templates';

/** A counter and a random tag. Compare revs for equality only; `null` means never set. */
export type Rev = string | null;
export type Revs = Record<string, Rev>;

export const SUBSCRIPTION_STATUSES = ['trial', 'active', 'expired'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

/** The server never says `downloaded`: that is a fact about one device. */
export type VisitStatus =
  | 'planned'
  | 'downloaded'
  | 'in_progress'
  | 'completed'
  | 'synced'
  | 'cancelled';

export interface VisitNeed {
  /** Names its cause, so that the office waives only what it has seen. */
  key: string;
  reason: 'no_visit' | 'return' | 'part' | 'proposal';
  /** The technician's note, the part's name, or that a proposal was declined. */
  detail: string | null;
}

/** Fields that only the server sets. A record made on a device lacks them until it has synced. */
interface ServerFields {
  workspace: { trialEndsAt: string; subscriptionStatus: SubscriptionStatus };
  equipment: { qrCode: string };
  maintenancePlan: { dayOfMonth: number; requestId: string | null };
  request: {
    number: number;
    closedAt: string | null;
    /** Set for one that was closed because it was raised in error. */
    cancelReason: string | null;
    /** Why it waits for a visit. Null when it does not. */
    visitNeeds: VisitNeed[] | null;
    /** The keys of the needs for which the office said that no visit is needed. */
    waivedNeeds: string[] | null;
    /** The lines of its accepted proposals, without their prices. */
    agreedWork: { text: string; qty: string }[] | null;
  };
  part: { receivedAt: string | null };
  visit: {
    siteId: string;
    status: VisitStatus;
    needsCorrection: boolean;
    lateWorkAt: string | null;
    /** For each unit, and each pair of a unit and a checklist, that a technician put on it: who did. */
    addedBy: Record<string, string> | null;
    /** For each unit, the template versions that it had on this visit and has lost. */
    formerTemplates: Record<string, string[]> | null;
    performedBy: string | null;
  };
  proposal: {
    number: number;
    title: string;
    status: ProposalStatus;
    total: string;
    sentAt: string | null;
    verifiedAt: string | null;
    answeredAt: string | null;
    answerTakenBy: string | null;
    answerNote: string | null;
  };
  entry: EntryAddress;
  report: { version: number; pdfKey: string | null; workAtArrival: object | null };
  signature: { visitId: string; pdfKey: string | null };
  reportEmail: DeliveryState & { visitId: string; asLink: boolean };
}

type SetByServer<T extends RecordType> = (T extends keyof ServerFields
  ? ServerFields[T]
  : unknown) & { createdAt: string; createdBy: string | null };

/** A record as the office routes answer it. */
export type Stored<T extends RecordType> = Editable<T> &
  SetByServer<T> & { id: string; revs: Revs };

export interface MemberSummary {
  name: string;
  role: Role;
  removed: boolean;
}

/** One line of My day. Its record id is the visit's. */
export interface ScheduleItem {
  siteId: string;
  title: string;
  priority: Editable<'request'>['priority'];
  customerName: string;
  siteName: string;
  addressText: string | null;
  startAt: string;
  endAt: string;
  status: VisitStatus;
  cancelReason: string | null;
  unitCount: number;
}

/** A finished visit in a site's recent history. Its record id is the visit's. */
export interface PastVisit {
  siteId: string;
  equipmentIds: string[];
  title: string;
  technicianId: string;
  performedAt: string;
  findings: { equipmentId: string | null; text: string }[];
  /** A copy that an earlier version downloaded lacks these until its next sync. */
  work?: { equipmentId: string | null; text: string }[];
  usedParts?: { equipmentId: string | null; name: string; qty: string }[];
  /** The reasons, by unit. */
  notServiced?: Record<string, string>;
}

/** What one synced visit measured on one unit, by item id. */
export interface PastReadings {
  visitId: string;
  unitId: string;
  performedAt: string;
  /** A copy from before labels were kept has none. */
  readings: Record<string, [value: string, unitOfMeasure: string, label?: string]>;
}

/** A name under which the firm has lately recorded used parts. */
export interface PartName {
  name: string;
  /** Higher for one that is used more. */
  popularity: number;
}

/** A field in people's words, for a reader who may not hold the record. */
export interface FieldSubject {
  /** The visit's title, or the record's name. */
  title: string;
  unitName: string | null;
  label: string;
  /** Set for an entry's value. */
  kind: ItemKind | null;
  unitOfMeasure: string | null;
  /** For a field that holds ids: the names of the records that its values point to. */
  names?: Record<string, string>;
}

export interface Conflict {
  /** Changes with the held value. */
  rev: string;
  recordType: RecordType;
  recordId: string;
  field: string;
  /** The scope that shows this field. */
  scope: string;
  visitId: string | null;
  subject: FieldSubject;
  deviceId: string;
  baseValue: unknown;
  baseRev: Rev;
  localValue: unknown;
  localBy: string | null;
  localAt: string;
  serverValue: unknown;
  serverRev: Rev;
  serverBy: string | null;
  serverDeviceId: string | null;
  serverAt: string | null;
}

/** One line of `GET /history`. */
export interface HistoryLine {
  id: string;
  recordType: RecordType;
  recordId: string;
  field: string;
  subject: FieldSubject;
  /** `held` was kept in a conflict; `not_chosen` is a held value that lost its review. */
  outcome: 'applied' | 'held' | 'not_chosen';
  /** Its member chose this value in a review. */
  isChoice: boolean;
  oldValue: unknown;
  newValue: unknown;
  memberId: string | null;
  memberName: string | null;
  /** By the device's clock. */
  editedAt: string;
  /** By the server's clock. */
  receivedAt: string;
}

/** Records in copies that nobody edits. */
interface ReadOnlyValues {
  member: MemberSummary;
  templateVersion: TemplateVersion & { current?: true };
  scheduleItem: ScheduleItem;
  pastVisit: PastVisit;
  pastReadings: PastReadings;
  followUp: CopiedFollowUp;
  partName: PartName;
  conflict: Conflict;
}

export type CopiedType = RecordType | keyof ReadOnlyValues;

/** A record's values as a device shows them. */
export type CopiedValues<T extends CopiedType> = T extends RecordType
  ? Editable<T> & Partial<SetByServer<T>> & (T extends 'entry' ? EntryAddress : unknown)
  : T extends keyof ReadOnlyValues
    ? ReadOnlyValues[T]
    : never;
