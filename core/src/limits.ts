export const LIMITS = {
  fileBytes: 25 * 1024 * 1024,
  jsonBytes: 8 * 1024 * 1024,
  fieldCharacters: 20_000,
  /** Of a name that is new or changed. */
  nameCharacters: 200,
  templateItems: 500,
  visitEntries: 5_000,
  importRows: 50_000,
  /** Unpacked. */
  workbookBytes: 100 * 1024 * 1024,
  selectedUnits: 5_000,
  packItems: 500,
  periodYears: 10,
  packageLines: 5_000,
  /** Their keys travel in an address, which a proxy may limit to 8 kB. */
  fileSizes: 100,
  syncScopes: 200,
  batchChanges: 500,
  batchBytes: 512 * 1024,
} as const;

export const formatLimit = (limit: number): string => limit.toLocaleString('en-US');
