/** The columns of a register file, with the header and the position that the export gives each. */
export const REGISTER_COLUMNS = {
  customer: 'Customer',
  site: 'Site',
  address: 'Address',
  name: 'Name',
  location: 'Location',
  tag: 'Tag',
  manufacturer: 'Manufacturer',
  model: 'Model',
  serial: 'Serial',
  installedAt: 'Installed',
  warrantyEnd: 'Warranty end',
  retired: 'Retired',
  qrCode: 'Label code',
  customerEmail: 'Customer email',
  customerPhone: 'Customer phone',
  siteContact: 'Site contact',
  sitePhone: 'Site phone',
  siteNotes: 'Site notes',
  warranty: 'Warranty reference',
  warrantyStart: 'Warranty start',
  contract: 'Contract',
  contractStart: 'Contract start',
  contractEnd: 'Contract end',
  checklist: 'Checklist',
  interval: 'Interval',
  nextDue: 'Next due',
  nextAction: 'Next action',
} as const;

export type RegisterField = keyof typeof REGISTER_COLUMNS;

/** In the order in which people fill them in. */
export const COLUMN_GROUPS = {
  customer: ['customer', 'customerEmail', 'customerPhone'],
  site: ['site', 'address', 'siteContact', 'sitePhone', 'siteNotes'],
  unit: ['name', 'location', 'tag', 'manufacturer', 'model', 'serial', 'installedAt'],
  warranty: ['warranty', 'warrantyStart', 'warrantyEnd'],
  contract: ['contract', 'contractStart', 'contractEnd'],
  plan: ['checklist', 'interval', 'nextDue', 'nextAction'],
  exported: ['retired', 'qrCode'],
} as const satisfies Record<string, RegisterField[]>;

export const REGISTER_FIELDS: RegisterField[] = Object.values(COLUMN_GROUPS).flat();

/** The file's header for each field; `null` leaves the field out. */
export type ColumnMapping = Partial<Record<RegisterField, string | null>>;

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** How a file is to be read, where the file itself does not say. */
export interface ImportChoices {
  mapping: ColumnMapping;
  /** The chosen value, by a question's `id`, or by a `kind` for all of its other questions. */
  answers: Record<string, string>;
  dateOrder?: DateOrder;
  encoding?: string;
  sheet?: string;
  /** The name of the customer of every row. */
  customer?: string;
}

/** `row` is the number that a spreadsheet shows. */
export interface RowProblem {
  row: number;
  message: string;
  /** Set where a choice in the preview settles it, and the file need not change. */
  isQuestion?: true;
}

export interface ImportQuestion {
  id: string;
  kind: 'customer' | 'site' | 'address' | 'value' | 'unit' | 'repeat' | 'checklist';
  row: number;
  message: string;
  choices: { value: string; label: string }[];
  answer?: string;
}

export interface RowChange {
  row: number;
  action: 'create' | 'update';
  type: 'customer' | 'site' | 'equipment';
  /** The record's name. */
  unit: string;
  place: string;
  details: string[];
}

/** One way to read a file that is not Unicode, with some of its words read that way. */
export interface TextReading {
  encoding: string;
  label: string;
  words: string[];
}

/** `created`, `updated` and `unchanged` count units. */
export const NO_COUNTS = {
  created: 0,
  updated: 0,
  unchanged: 0,
  newCustomers: 0,
  updatedCustomers: 0,
  newSites: 0,
  updatedSites: 0,
  newContracts: 0,
  newPlans: 0,
};
export type ImportCounts = typeof NO_COUNTS;

export interface ImportResult extends ImportCounts {
  /** Whether anything was saved: never in a dry run, and never while there is a problem. */
  imported: boolean;
  importId: string | null;
  /** The first ones, of `problemCount`. An unanswered question is a problem too. */
  problems: RowProblem[];
  problemCount: number;
  /** The first ones, of `questionCount`. */
  questions: ImportQuestion[];
  questionCount: number;
  /** The first ones, of `changeCount`, updates before new records. */
  changes: RowChange[];
  changeCount: number;
  columns: { header: string; sample: string }[];
  mapping: ColumnMapping;
  hasAmbiguousDates: boolean;
  /** Of a workbook: its filled sheets, and the one that was read. */
  sheets: string[];
  sheet?: string;
  /** Empty unless the file's text can be read in several ways. The likeliest comes first. */
  readings: TextReading[];
}

/** `failing` is an import that could not finish, while what it had saved is taken back. */
export type ImportStatus = 'importing' | 'imported' | 'undoing' | 'undone' | 'failing' | 'failed';

export const UNFINISHED_IMPORTS: ImportStatus[] = ['importing', 'undoing', 'failing'];

export interface PastImport {
  id: string;
  fileName: string;
  createdAt: string;
  authorName: string;
  status: ImportStatus;
  counts: ImportCounts;
  /** Of the unfinished work, from 0 to 100. */
  percent: number;
}

/** Something that an undo leaves as it is. Cover and plans are listed under their unit. */
export interface KeptRecord {
  type: RowChange['type'];
  id: string;
  name: string;
  reason: string;
}

export interface UndoResult {
  /** The customers, sites and units that the import had made. */
  removed: Record<RowChange['type'], number>;
  /** How many others are as they were before it. */
  restored: number;
  /** The first ones, of `keptCount`. */
  kept: KeptRecord[];
  keptCount: number;
}
