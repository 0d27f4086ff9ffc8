import type { ApiClient } from '../../server/test/support/client';

/** Every screen of the demo, by name and address. */
export async function screensOfDemo(api: ApiClient): Promise<Record<string, string>> {
  const first = async (path: string) => (await api.get(path)).items[0];
  const unit = await first('/equipment?q=fish cold');
  const site = await api.get(`/sites/${unit.siteId}`);
  const conflict = await first('/conflicts');
  const unfinished = await api.get(`/visits/${conflict.visitId}`);
  const planned = await first(`/visits?status=planned&siteId=${site.id}`);
  const corrected = await first('/reports?version=2');
  const invoicing = await first('/invoice-packages');
  const template = (await api.get('/templates')).items.at(-1);
  const proposal = await first('/proposals?status=sent');
  return {
    day: '/day',
    visit: `/visits/${planned.id}`,
    'visit-in-progress': `/visits/${unfinished.id}`,
    'visit-complete': `/visits/${unfinished.id}/complete`,
    'visit-history': `/visits/${unfinished.id}/history`,
    'visit-reports': `/visits/${corrected.visitId}/reports`,
    'visit-plan': `/visits/${planned.id}/edit`,
    'new-job': '/jobs/new',
    sync: '/sync',
    conflicts: '/conflicts',
    conflict: `/conflicts/${conflict.id}`,
    queue: '/queue',
    'queue-follow-ups': '/queue?show=followUps',
    'queue-cover': '/queue?show=cover',
    'queue-maintenance': '/queue?show=maintenanceDue',
    'queue-replan': '/queue?show=visitsToReplan',
    'queue-field-work': '/queue?show=fieldWork',
    planner: '/planner',
    'planner-week': '/planner?view=week',
    'group-jobs': `/group-jobs?siteId=${site.id}`,
    parts: '/parts',
    'part-form': `/parts/new?requestId=${unfinished.requestId}`,
    notifications: '/notifications',
    requests: '/requests',
    request: `/requests/${unfinished.requestId}`,
    'request-repair': `/requests/${(await first('/follow-ups?status=planned')).repairRequestId}`,
    'call-form': '/requests/new',
    'call-form-at-site': `/requests/new?siteId=${site.id}&technicianId=${planned.technicianId}`,
    'request-form': `/requests/${unfinished.requestId}/edit`,
    proposals: '/proposals',
    proposal: `/proposals/${proposal.id}`,
    'proposal-copy': `/proposals/${proposal.id}/copy`,
    'proposal-form': `/proposals/new?requestId=${proposal.requestId}`,
    customers: '/customers',
    customer: `/customers/${site.customerId}`,
    'customer-form': '/customers/new',
    site: `/sites/${site.id}`,
    'site-form': `/sites/${site.id}/edit`,
    unit: `/equipment/${unit.id}`,
    'unit-form': `/equipment/${unit.id}/edit`,
    units: '/equipment',
    'units-filtered': `/equipment?customerId=${site.customerId}&cover=any`,
    removed: '/removed',
    plans: '/maintenance-plans',
    plan: `/maintenance-plans/${(await first('/maintenance/plans?booked=true')).id}`,
    'plan-form': `/maintenance-plans/new?siteId=${site.id}&unitId=${unit.id}`,
    search: '/search?q=cold',
    scan: '/scan',
    templates: '/templates',
    import: '/import',
    template: `/templates/${template.id}`,
    'template-form': `/templates/${template.id}/edit`,
    indicators: `/indicators?from=${invoicing.from}&to=${invoicing.to}`,
    invoicing: '/invoicing',
    'invoicing-new': `/invoicing/new?from=${invoicing.from}&to=${planned.startAt.slice(0, 10)}`,
    'invoicing-package': `/invoicing/${invoicing.id}`,
    evidence: '/evidence',
    'evidence-pack': `/evidence/${(await api.get(`/visits/${corrected.visitId}`)).equipmentIds[0]}`,
    team: '/team',
    settings: '/settings',
    'settings-form': '/settings/edit',
    subscription: '/subscription',
    help: '/help',
    'help-article': '/help/do-a-visit',
    'help-support': '/help/support',
    more: '/more',
    account: '/account',
    restore: '/restore',
    'not-found': '/nowhere',
  };
}
