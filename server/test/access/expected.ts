// Who may use each route, written from the product's rules and never from the routes' own
// declarations. A route that is named nowhere here must be for the office, and must stop writing
// after the trial, so a new one is checked without an entry and can be opened only on purpose.

const named = (...patterns: string[]) => {
  const expression = new RegExp(`^(${patterns.join('|')})$`);
  return (route: string) => expression.test(route);
};

export const isPublic = named(
  'GET /health',
  'POST /auth/(signup|signin|forgot|reset|end-sessions)',
);

export const needsNoVerification = named('POST /auth/(verify|resend|signout)', 'GET /auth/code');

export const needsNoWorkspace = named(
  'GET /me',
  'POST /workspaces',
  '\\w+ /(account|sessions|my-invitations)(/.+)?',
);

const isForOwner = named(
  '(PATCH|DELETE) /members/:id(/sessions)?',
  '\\w+ /restore(/.+)?',
  '\\w+ /invitations(/:id)?',
  '\\w+ /subscription',
  'PATCH /workspaces/:id',
  'GET /(exports/workspace.zip|backups)',
);

const REGISTER = 'workspaces|customers|sites|equipment|components|coverage|documents|templates';
const FIELD_WORK = 'requests|visits|parts|entries|findings|work-items|used-parts|photos';
const WRITTEN_ONCE = 'reports|signatures|report-emails';

const isForEveryMember = named(
  `GET /(${REGISTER}|${FIELD_WORK}|${WRITTEN_ONCE}|maintenance-plans|follow-ups|conflicts)(/:id)?`,
  'GET /(members|history|search|notifications|support|files/:key|file-sizes|visits/download|planner/clashes)',
  'GET /(maintenance/plans|customers/:id/requests)',
  'GET /(labels/:code|equipment/:id/timeline|(equipment|sites)/:id/labels?.pdf)',
  'GET /equipment/(count|models|selection/labels.pdf)',
  `POST /(equipment|${FIELD_WORK}|${WRITTEN_ONCE}|files|files/pieces|sync|support|notifications/read)`,
  `PATCH /(equipment|sites|${FIELD_WORK})/:id`,
);

export function rolesFor(route: string) {
  if (isForOwner(route)) return ['owner'];
  return isForEveryMember(route) ? ['owner', 'office', 'technician'] : ['owner', 'office'];
}

export const worksAfterTrial = named(
  'GET .*',
  'DELETE /(members|invitations)/:id(/sessions)?',
  'POST /restore/(confirm|finish)',
  'POST /(subscription|support|notifications/read|incident-links/:id/revoke)',
  // The steps of an export.
  '\\w+ /(evidence-packs|invoice-packages).*',
  // A sync without changes is a read.
  'POST /sync',
);
