import type { Article } from './article';

export const GUIDES: Article[] = [
  {
    slug: 'offline',
    title: 'Working offline',
    summary: 'What works, what is kept, and for how long',
    screens: ['/sync'],
    passages: [
      {
        title: 'What works without a connection',
        paragraphs: [
          'Downloaded visits work in full: readings, photos, signing, corrections and conflict review. Signing in, downloading, syncing and the office’s screens need a connection.',
        ],
      },
      {
        title: 'What the device keeps',
        paragraphs: [
          'Downloads and drafts are kept for seven days, and the app tells you when it removes them. Work that waits to be sent is never removed by time; after six days you get a warning.',
          'Signing out, or choosing “Clear local data”, removes everything of yours from the device. The app first counts what is unsent, so that you can sync it or choose “Save a copy”. Clearing a browser’s site data while the app is closed removes it too, without asking.',
          'An iPhone’s backup includes your work and downloads. An Android phone’s does not, so sync before you reset or replace one.',
        ],
      },
      {
        title: 'When something is not sent',
        paragraphs: [
          'The “Sync center” gives the reason, and most failures are tried again by themselves. A change that the server refused waits under “Needs attention” until you fix it, try it again or discard it.',
          'On a weak signal, answers go first, then signatures, then photos. A photo carries on from where it stopped, whenever the app is open.',
        ],
      },
    ],
  },
  {
    slug: 'import',
    title: 'Bringing in your register',
    summary: 'From a spreadsheet, for the office',
    screens: ['/import'],
    passages: [
      {
        title: 'Steps',
        steps: [
          'Download the import sheet from Help, or use a sheet of your own. Give each unit a row, with at least its customer and site.',
          'Format serial numbers as text, so that the spreadsheet keeps their zeros and digits. Save the sheet as CSV.',
          'Open “Import and export” and choose “Choose a file”.',
          'Check the columns and the preview. Each problem names its row, and nothing is saved until none is left.',
          'Import. Missing customers and sites are created.',
        ],
      },
      {
        title: 'Doing it again',
        paragraphs: [
          'An import never deletes anything, and an empty cell never clears a value. “Export CSV” gives the register in a form that you can edit and import again.',
        ],
      },
    ],
  },
];
