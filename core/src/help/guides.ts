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
          'Download the import sheet from Help, or use a workbook of your own. Give each unit a row, with at least its customer and site. A row with no unit lists only the site.',
          'For a maintenance plan, fill in Checklist (the name of one of your templates), Interval (such as 6 months) and Next due. For a second plan or contract, repeat the row with the same serial.',
          'Format serial numbers as text, so that the spreadsheet keeps their zeros and digits. Save the file as .xlsx or CSV.',
          'Open “Import and export” and choose “Choose a file”.',
          'Check the preview and answer its questions. Each problem names its row, and nothing is saved until none is left.',
          'Import, then choose “Print labels” for the new units. Plans that are due show in the planner.',
        ],
      },
      {
        title: 'Doing it again',
        paragraphs: [
          'A row changes a unit only when it is clearly that unit; otherwise the preview asks. An import never removes anything, and an empty cell never clears a value. “Export CSV” gives the register in a form that you can edit and import again.',
        ],
      },
      {
        title: 'Taking it back',
        paragraphs: [
          'Under “Past imports”, choose “Undo”. What the import made is removed, and what it changed is put back. Anything that someone has worked on since stays, and is listed first. If you import the same units again, their labels still work.',
        ],
      },
    ],
  },
];
