import type { Article } from './article';

export const PROCEDURES: Article[] = [
  {
    slug: 'plan-a-job',
    title: 'Plan and close a job',
    summary: 'For the office',
    screens: ['/customers', '/requests'],
    passages: [
      {
        title: 'Plan it',
        steps: [
          'Open the customer and the site. For new ones, choose “Add customer”, “Add site” and “Add unit”.',
          'On the site or the unit, choose “New request”. Give it a title and save it.',
          'Choose “Plan visit”, then the technician, the time and the template. Add any helpers, other checklists and “Instructions”.',
          'Choose “Save visit”. It appears in the technician’s day at their next sync.',
        ],
      },
      {
        title: 'Close it',
        steps: [
          'Open the request and read its visits and reports.',
          'Choose “Close”. Anything in the way is listed: an incomplete visit, a blocking part that has not arrived, or a proposal with no answer.',
          'Settle each of those, then choose “Close request”.',
        ],
      },
    ],
  },
  {
    slug: 'do-a-visit',
    title: 'Do a visit, with or without signal',
    summary: 'For technicians',
    screens: ['/day', '/sync'],
    passages: [
      {
        title: 'Before you travel',
        steps: [
          'Open “My day” while you have a connection. The visits of today and tomorrow download by themselves.',
          'For later visits and for manuals, choose “Download all”, and wait until every visit is ready offline.',
        ],
      },
      {
        title: 'On site',
        steps: [
          'Open the visit, read any “Instructions from the office”, and answer the checks and readings of each unit.',
          'Under “Wrap up”, add findings, work done and photos. For each part that you fitted, choose “Add used part”.',
          'Choose “Complete” and answer “What comes next?”. Look over anything unanswered, confirm who did the work and the times, and choose “Preview report”.',
          'Let the customer read it, print their name and sign. A long report has “Go to signature” at its foot. If they refuse or nobody is there, choose that outcome instead.',
          'Choose “Generate PDF”.',
        ],
      },
      {
        title: 'Afterwards',
        steps: [
          'Open the app when you have a connection again. It sends your work by itself.',
          'Check that the status at the top reads “All synced”.',
        ],
      },
    ],
  },
  {
    slug: 'correct-a-report',
    title: 'Correct a report',
    summary: 'A new version, with a reason',
    passages: [
      {
        title: 'Steps',
        steps: [
          'Open the visit and choose “Correct”.',
          'Give a reason of at least five characters, and choose “Start correction”.',
          'Change what was wrong, then choose “Complete” as before.',
          'Ask the customer to sign again if they can. The earlier signature confirms only the earlier version.',
        ],
      },
      {
        title: 'If you change your mind',
        paragraphs: [
          'Choose “Stop correcting”. The app lists your changes, and “Put back the issued values” undoes them. A colleague’s work stays.',
        ],
      },
    ],
  },
  {
    slug: 'review-a-conflict',
    title: 'Review a conflict',
    summary: 'When two people changed the same field',
    screens: ['/sync'],
    passages: [
      {
        title: 'What a conflict is',
        paragraphs: [
          'Changes to different fields combine by themselves. When two people change the same field without seeing each other’s value, the server’s stays in force and the other is held beside it until someone chooses. Its author, the office or an owner can.',
        ],
      },
      {
        title: 'Steps',
        steps: [
          'Open the “Sync center” and choose the conflict.',
          'Compare the two values, with who entered each and when.',
          'Choose “Mine” or “The server’s”. For text you can also choose “Combine both”.',
          'Confirm with the button at the bottom. The other value stays in the field’s “History”.',
        ],
      },
    ],
  },
];
