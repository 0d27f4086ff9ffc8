import { COMMISSIONING_TEMPLATE } from '../records/starterTemplates';
import type { Article } from './article';

export const CHECKLIST_CAUTION =
  'A starting point. The manufacturer’s instructions and local rules come first.';

export const HANDOVER_CHECKLIST: Article = {
  slug: 'commissioning',
  title: 'Commissioning and handover checklist',
  summary: 'What to check before a new unit is handed over',
  screens: ['/templates'],
  passages: [
    {
      title: 'How to use it',
      paragraphs: [
        `Every workspace starts with this list as the template “${COMMISSIONING_TEMPLATE.name}”. Choose it when you plan the visit, and the customer signs for it on the report. Help also has it as a page to print.`,
        CHECKLIST_CAUTION,
      ],
    },
    {
      title: 'The checklist',
      steps: COMMISSIONING_TEMPLATE.items.map(({ label, unit }) =>
        unit ? `${label} (${unit})` : label,
      ),
    },
  ],
};
