/** The columns of a register file, with the header that the export gives each. */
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
} as const;

export type RegisterField = keyof typeof REGISTER_COLUMNS;
export const REGISTER_FIELDS = Object.keys(REGISTER_COLUMNS) as RegisterField[];

/** The file's header for each field; `null` leaves the field out. */
export type ColumnMapping = Partial<Record<RegisterField, string | null>>;

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** `row` is the number that a spreadsheet shows. */
export interface RowProblem {
  row: number;
  message: string;
}

export interface RowChange {
  row: number;
  action: 'create' | 'update';
  unit: string;
  place: string;
  details: string[];
}

export interface ImportResult {
  /** Whether anything was saved: never in a dry run, and never while there is a problem. */
  imported: boolean;
  created: number;
  updated: number;
  unchanged: number;
  newCustomers: number;
  newSites: number;
  /** The first ones, of `problemCount`. */
  problems: RowProblem[];
  problemCount: number;
  /** The first ones, updates before new units. */
  changes: RowChange[];
  columns: { header: string; sample: string }[];
  mapping: ColumnMapping;
  hasAmbiguousDates: boolean;
}
