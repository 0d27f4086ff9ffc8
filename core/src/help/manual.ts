import { TRIAL_DAYS } from '../rules/trial';
import type { Article } from './article';
import { ACCOUNT_MANUAL } from './accountManual';
import { OFFICE_MANUAL } from './officeManual';
import { REGISTER_MANUAL } from './registerManual';

export const MANUAL: Article[] = [
  {
    slug: 'overview',
    title: 'How it fits together',
    summary: 'Customers, sites, units, requests, visits and reports',
    screens: ['/customers', '/day'],
    passages: [
      {
        title: 'The register',
        paragraphs: [
          'A customer has sites, and a site has units: the equipment that you installed or look after. Everything done to a unit stays in its history, which the whole team sees.',
        ],
      },
      {
        title: 'The work',
        paragraphs: [
          'A request is a job at one site, for any of its units. It takes one or more visits. A visit has a technician and any helpers, a time, and for each unit its checklists: the checks and readings to record.',
          'Completing a visit issues its report, which the customer can sign. The office closes the request when nothing is left open.',
        ],
      },
      {
        title: 'Who can do what',
        paragraphs: [
          'A technician reads the register, records visits, and issues and corrects reports. On site they can also add a unit, a job for themselves or a needed part.',
          'The office also keeps the register and templates, plans the work, and handles proposals and exports. An owner also manages the team, the settings and the subscription.',
        ],
      },
    ],
  },
  {
    slug: 'register',
    title: 'Units, labels and maintenance',
    summary: 'The equipment register',
    screens: ['/equipment', '/scan', '/maintenance-plans', '/search'],
    passages: [
      {
        title: 'A unit’s record',
        paragraphs: [
          'It holds the manufacturer, model and serial number, with “Components”, “Coverage”, “Documents”, “Photos” and the unit’s “History”. A unit that is moved or retired keeps its history.',
        ],
      },
      {
        title: 'QR labels',
        paragraphs: [
          'On a unit, “Print QR label” gives a PDF to stick on it. “Scan QR” then opens its record, for members of your workspace only. Without a camera, type the code on the label. Offline, only units at downloaded sites are found.',
        ],
      },
      {
        title: 'Maintenance plans',
        paragraphs: [
          'On a unit, the office chooses “Plan maintenance” and gives the next action, an interval and the next due date. From the month before, the site is under “Maintenance due” in the queue and the planner. Booking it makes one request and one visit, where each unit has the checklists of its plans. “Generate visit” on a plan does the same at any time.',
          'The report moves the plan to the next date of its own rhythm after the work. A unit with nothing recorded, or that was not serviced, stays due, and so does one whose visit is cancelled.',
        ],
      },
      {
        title: 'Search',
        paragraphs: [
          'One field finds requests, visits, units and customers, and proposals for the office. Part of a word is enough, and case and accents do not matter. A unit is found by its serial number however it is punctuated, its label’s code, a component’s serial or a cover reference, and a site by its contact.',
        ],
      },
    ],
  },
  {
    slug: 'field-work',
    title: 'Visits and reports',
    summary: 'My day, the visit form, signatures and versions',
    screens: ['/day', '/templates'],
    passages: [
      {
        title: 'My day',
        paragraphs: [
          'It lists your visits under “Unfinished”, “Today” and “Coming up”, and shows which are ready offline. Those of today and tomorrow download by themselves while the app is open with a signal, with any photos that the customer sent.',
          '“Download all” adds the later visits and the documents of their units and sites, and says how large those are. A visit lists its documents, and the ones on the device open offline.',
          '“New job” starts work that nobody planned: at any site with a connection, and offline at one that is downloaded.',
        ],
      },
      {
        title: 'The visit form',
        paragraphs: [
          '“The job” shows the site and its contact. Each unit then has a step with its checks and readings, and “Wrap up” takes findings, work done, photos and times. Every change is saved on the device as you make it.',
          'A reading shows its unit of measure and its previous value. A value outside the normal range is marked, but still accepted. Choose “Not measured” when you could not take it: a blank never counts as zero or as a pass.',
        ],
      },
      {
        title: 'Each unit’s checklists',
        paragraphs: [
          'A unit gets the visit’s template, which starts as the short “Call-out”, unless it has checklists of its own. The office gives those with “Add a checklist” when it plans the visit. On site, open the unit and choose “Checklists”.',
          'If you cannot work on a planned unit, choose “Not serviced” and say why. The report prints the reason, and the unit’s maintenance stays due.',
        ],
      },
      {
        title: 'Parts used',
        paragraphs: [
          'On a unit or under “Wrap up”, choose “Add used part”. Pick one of the job’s ordered parts or a name that your firm has used before, or type a new one. The quantity may have decimals. Used parts print on the report and reach invoicing. Open one to change or remove it.',
        ],
      },
      {
        title: 'Working in twos',
        paragraphs: [
          'The office names “Helpers” when it plans a visit. Each has it in their day, and fills in the same form from their own phone. Share out the units, and sync every phone before one of you completes it. One report then names you all.',
        ],
      },
      {
        title: 'Reports and signatures',
        paragraphs: [
          'A report is frozen when its preview opens, and the signature belongs to exactly that content. It acknowledges receipt. A correction makes a new version, and earlier versions are kept as they were.',
          'A long report fills the screen, to be read first. “Go to signature” opens the pad, and “Read the report again” goes back. Every report prints a reference such as R-0001/AC73, by which search finds its visit.',
          'With “Email the report” ticked, the customer gets the PDF once this device has synced. Under “Reports” each version shows where it went, and “Email again” sends it to the same or another address. The office is notified if an email fails.',
        ],
      },
      {
        title: 'Templates',
        paragraphs: [
          'Editing a template publishes a new version of it. Visits that are already planned keep the version that they were planned with.',
        ],
      },
    ],
  },
  ...REGISTER_MANUAL,
  ...OFFICE_MANUAL,
  ...ACCOUNT_MANUAL,
  {
    slug: 'account',
    title: 'Team, settings and subscription',
    summary: 'What an owner looks after',
    screens: ['/team', '/settings', '/subscription'],
    passages: [
      {
        title: 'Team',
        paragraphs: [
          'Choose “Invite” and give an email address and a role. Someone new joins by signing up with that address. Someone who has an account is asked, and Team shows if they decline. Everyone needs their own account.',
          'Open a member to change their role, or choose “Remove from team”. Ask them to sync first: their access ends at once. Their name stays on their work. A workspace always keeps one owner.',
          'If a phone is lost, open its member and choose “End their sessions”. They stay in the team, and sign in again on the devices that they still have.',
        ],
      },
      {
        title: 'Settings',
        paragraphs: [
          'The firm’s name, address and contact details head every new report. The time zone decides which day a visit or a due date falls on.',
        ],
      },
      {
        title: 'Subscription',
        paragraphs: [
          `A new workspace has a full trial of ${TRIAL_DAYS} days, with no payment card. The operator of your server then activates the subscription. A trial has limits on emails and storage, which “Subscription” shows. Past them, photos and report emails wait and are not lost.`,
          'Without one the workspace is read only. Every record can still be read and exported. Unsent field work waits on its device, and is sent once the workspace is active again.',
        ],
      },
    ],
  },
];
