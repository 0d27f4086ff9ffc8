// What help opens in a browser. The server holds these, so they add nothing to the app's download.

export const VIDEOS = [
  { slug: 'plan-a-job', title: 'Plan a job', summary: 'From a phone call to a booked visit' },
  {
    slug: 'visit-offline',
    title: 'Do a visit offline and sign',
    summary: 'Record the work and parts, sign and sync',
  },
  {
    slug: 'review-a-conflict',
    title: 'Review a conflict',
    summary: 'Two people changed the same reading',
  },
] as const;
export type Video = (typeof VIDEOS)[number];

export const DOWNLOADS = [
  {
    name: 'import-sheet.csv',
    title: 'Import sheet',
    summary: 'CSV, with the columns for sites, units, contracts and plans',
  },
  { name: 'service-checklist.pdf', title: 'Service checklist', summary: 'PDF, to fill in by hand' },
  {
    name: 'commissioning-checklist.pdf',
    title: 'Commissioning and handover sheet',
    summary: 'PDF, to fill in by hand',
  },
] as const;
export type DownloadName = (typeof DOWNLOADS)[number]['name'];

export const VIDEOS_PATH = '/help/videos';

export const playerPathOf = ({ slug }: Video): string => `${VIDEOS_PATH}/${slug}.html`;

export const downloadPathOf = (name: DownloadName): string => `/help/files/${name}`;
