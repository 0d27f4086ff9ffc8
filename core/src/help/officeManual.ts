import type { Article } from './article';

export const OFFICE_MANUAL: Article[] = [
  {
    slug: 'office',
    title: 'Queue, planner and parts',
    summary: 'Deciding what comes next',
    screens: ['/queue', '/planner', '/parts', '/notifications'],
    passages: [
      {
        title: 'Queue',
        paragraphs: [
          '“Open requests” lists the most urgent first, and filters by status, priority and due date. “Blocking parts” shows what holds a request open. “Field work to check” gathers conflicts, late work, and visits that differ from their report.',
        ],
      },
      {
        title: 'Follow-ups',
        paragraphs: [
          'A report with a failed check, a reading out of range, a unit that was not serviced or a quote to make opens a follow-up. It is under “Follow-ups” in the queue, on the request and on the unit, and the next technician sees it.',
          '“Quote” and “Plan repair” make a repair request with the fault and its photos. For a quote, type the price and choose “Save and send”. The follow-up is fixed once a repair visit finds nothing wrong, and opens again if the customer declines. “Dismiss” ends it with a reason.',
        ],
      },
      {
        title: 'What a request waits for',
        paragraphs: [
          'It says “Needs a visit” when it has had none, when the technician asked to return, or when a blocking part arrived or a proposal was accepted after its last visit. Plan one, or choose “No visit needed”. “Ready to close” means that nothing is left to do.',
          'Until work is recorded on a request, “Raised in error” cancels it with its visits. “Cover ending”, in the queue, lists the warranties and contracts that end within 60 days.',
        ],
      },
      {
        title: 'A phone call',
        paragraphs: [
          'Choose “New request” and type the customer, a contact or a phone number. Choose the site to see its open jobs and its cover, or choose “New customer and site”. To book it at once, choose a name under “Book a visit”.',
        ],
      },
      {
        title: 'Planner',
        paragraphs: [
          'It shows a day or a week for each member, and follows your colleagues’ changes within seconds. Drag a job or a site’s maintenance from “Unplanned work” to place it, and drag a visit to move it. You can also press either, or press free time, and use a form.',
          '“Go to date” jumps to any day. When somebody is away, “Hand over a day” gives their visits to a colleague at the same times.',
          'A visit that overlaps another of the same person, or falls outside the site’s opening hours, shows in red with the reason. You can still choose “Save with conflict”. On a site, “Group jobs” plans its requests one after another.',
          'A visit is also red when one of its people has left the team, or when its site or a unit was retired, moved or removed. The queue lists these under “Visits to replan”.',
          'A visit with a report is finished. It shows under the person who did the work, at the time when they did it, and cannot be moved. If it was cancelled while they were offline, its work is kept, and “Reinstate visit” on the request takes the cancellation back.',
        ],
      },
      {
        title: 'Parts',
        paragraphs: [
          'A part belongs to a request, and goes from “To order” through “Ordered” to “Received”. While one marked “Blocks closing” has not arrived, its request cannot be closed.',
        ],
      },
      {
        title: 'Notifications',
        paragraphs: [
          'Each member has their own list, for such things as a moved visit, a conflict or a customer’s answer. They arrive while the app is open; there are no push messages.',
        ],
      },
    ],
  },
  {
    slug: 'customers',
    title: 'Proposals and incident links',
    summary: 'What your customers see',
    screens: ['/proposals', '/customers'],
    passages: [
      {
        title: 'Proposals',
        paragraphs: [
          'On a request choose “New proposal”, write its lines, then choose “Send to customer”. The customer gets a link by email, confirms their address with a code, and accepts or declines.',
          'If they answer by phone, choose “Record a phone answer” and say who took it. If the email has not gone, the proposal says why, and “Email again” sends another link.',
          'A sent proposal cannot be changed. For other terms or another address, choose “Copy to a new draft”, and “Withdraw” the first. No tax is calculated, and no invoice or payment follows from it.',
        ],
      },
      {
        title: 'Incident links',
        paragraphs: [
          'On a site or a unit, “New link” makes an address where the customer can report a fault without an account. Once they have confirmed their email, the report becomes an open request.',
          'The address is shown once, so copy it straight away. “Replace link” makes a new one. It stops working when it expires, or when you choose “Revoke”.',
        ],
      },
    ],
  },
  {
    slug: 'business',
    title: 'Evidence, invoicing and indicators',
    summary: 'Getting your data out',
    screens: ['/evidence', '/invoicing', '/indicators'],
    passages: [
      {
        title: 'Evidence packs',
        paragraphs: [
          'For a warranty claim or a supplier, open “Evidence packs”, choose a unit, and tick its report versions, documents and photos. You get one ZIP, with a cover that names the unit and its coverage and lists each file.',
          'A report that covers other units goes in as an extract for this one. To show the supplier all of it, tick the whole report.',
        ],
      },
      {
        title: 'Invoicing packages',
        steps: [
          'Under “Invoicing”, choose “New package” and a period.',
          'Tick the hours, parts and accepted proposals to include. Work that was under warranty or contract, already exported, corrected since or unfinished is flagged, and not ticked. A proposal is offered once its work is done.',
          'Look the package over, and choose “Mark reviewed”. If its work is corrected before you export it, you are asked to review it again.',
          'Export it as CSV or PDF, and make the invoice in your accounting tool.',
        ],
      },
      {
        title: 'Indicators',
        paragraphs: [
          'For a period of your choice: requests opened and closed, visits completed, and proposal totals. Currencies are never added together. Overdue maintenance is counted as of today.',
        ],
      },
      {
        title: 'Everything at once',
        paragraphs: [
          'Under “Settings”, an owner can choose “Export the workspace” to get every record and file. All of these exports keep working after the trial.',
        ],
      },
    ],
  },
];
