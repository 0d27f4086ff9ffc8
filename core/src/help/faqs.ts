import { LIMITS } from '../limits';
import type { Article } from './article';

const ANSWERS: Record<string, string> = {
  'Is my work safe if the battery dies?':
    'Yes. Once the form says “Saved”, the change is on the device, and it is there when you open the app again.',
  'Why does a visit say Completed and not Synced?':
    'Its report is issued, but a change or a photo has not reached the server, or a conflict is open. The “Sync center” shows which.',
  'Can two technicians work on one visit?':
    'Yes. Their findings, photos and answers combine. Only when both change the same field is someone asked to choose.',
  'What if nobody is there to sign?':
    'Choose “Nobody present” and issue the report. It can be signed later with “Sign now”.',
  'How do I type a negative or decimal reading?':
    'Use a point or a comma. If your keypad lacks the minus sign or the decimal mark, use the buttons beside the reading.',
  'The camera does not open. What can I do?':
    'Allow the camera for this app in the device’s settings, or use “Choose photos”. A browser offers the camera only on an https address.',
  'How large can a file be?': `Up to ${LIMITS.fileBytes / 2 ** 20} MB. Photos lose their location data before they are stored.`,
  'Why can I not edit anything?':
    'If a “Read only” notice shows, the trial or subscription has ended, and an owner can have it renewed. Otherwise your role may not allow that change, or the screen needs a connection.',
  'Does it send invoices or take payments?':
    'No. Proposals and invoicing packages only prepare data for the accounting tool that you already use.',
  'I forgot my password.':
    'Choose “Forgot your password?” on the sign-in screen. You get a code by email, which lasts 15 minutes.',
};

export const QUESTIONS: Article = {
  slug: 'faqs',
  title: 'Frequently asked questions',
  summary: 'Short answers',
  passages: Object.entries(ANSWERS).map(([title, answer]) => ({ title, paragraphs: [answer] })),
};
