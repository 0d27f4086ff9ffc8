import type { Article } from './article';

export const REGISTER_MANUAL: Article[] = [
  {
    slug: 'many-units',
    title: 'Many units, and mistakes',
    summary: 'Working on a selection, removing and putting back',
    screens: ['/equipment', '/removed', '/templates'],
    passages: [
      {
        title: 'Many units at once',
        steps: [
          'Under “Units”, search, or choose “Filters” for a customer, a site, a model, a kind of cover or “No maintenance plan”.',
          'Choose “Select all” for every unit that matches, or “Select” to tick them one by one.',
          'Open the actions at the bottom: “Print labels”, “Add a plan”, “Add cover”, “Attach a document”, “Move to another site” or “Remove”. A unit that already has that plan, cover or document gets no second one.',
        ],
      },
      {
        title: 'Removing',
        paragraphs: [
          'The office can remove a customer, site, unit, plan or template at the foot of its page, and a part in its form. Open work is named first. It then leaves lists, pickers and search with what belongs to it. Retire a unit that is out of service, and remove one that should never have been entered.',
          'Nothing is erased. “Removed” lists it all, and “Put back” brings each back as it was. Work that a technician sends for it later is kept, and the office is told.',
          'A removed document or photo is different: technicians can no longer open it, and its file is deleted after 30 days unless a report or an evidence pack holds it.',
        ],
      },
      {
        title: 'Duplicates and copies',
        paragraphs: [
          'While you type a name or a serial number that you may have already, the form offers the existing record. You can still save. To start a template from another, open that one and choose “Copy”.',
        ],
      },
    ],
  },
];
