export const PRODUCT_NAME = 'Equipment Workspace';

/** The product's colours, shared by the app, the PDFs and the customer pages. */
export const palette = {
  page: '#FAFCF8',
  surface: '#FFFFFF',
  ink: '#071A0E',
  muted: '#3F6B48',
  night: '#02180C',
  pine: '#06401A',
  forest: '#0A6423',
  /** The lightest green that still carries white text at 4.5:1. */
  leaf: '#1A8734',
  green: '#27A747',
  lime: '#8FD03C',
  mint: '#EAF6E3',
  border: '#B4DCA5',
  divider: '#DCEBD5',
  inputBorder: '#5C8A63',
  neutral: '#44524A',
  neutralSoft: '#EEF2EE',
  danger: '#B33F28',
  dangerSoft: '#FBE7E1',
  warning: '#7A5500',
  warningSoft: '#FFF4DC',
  info: '#2E569E',
  infoSoft: '#E5EEFB',
} as const;
