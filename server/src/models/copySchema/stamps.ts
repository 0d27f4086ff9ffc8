// Which sections of which copies each table's rows show in. `base/copies` reads the same sections.
import { NOT_SERVICED } from '@emw/core/records/checklists';
import { VISIT_RECORD_TYPES } from '@emw/core/records/visitRecords';
import { siteOf, visitColumnOf } from './units';
import { each, named, stamp, tableNameOf, type Watch } from './watch';

export const STAMP_DEFINITIONS = [
  // A row for each statement that touched a scope. A restored database counts again from where its
  // backup stood, but never repeats a token. `sections` is null once no patch can start before it.
  `create table copies.stamps (
    workspace_id uuid not null, scope text collate "C" not null, count integer not null,
    token text not null default left(encode(uuid_send(gen_random_uuid()), 'base64'), 8),
    sections text[], stamped_at timestamptz not null default now(),
    primary key (workspace_id, scope, count))`,
  `create index on copies.stamps (stamped_at) where sections is not null`,
];

const visit = (id: string): string => named('visit', id, ':');
const site = (id: string): string => named('site', id, ':');
const me = (memberId: string): string => named('me', memberId, ':');

const visitsOfRequest = (id: string): string => each('visit', 'visits', `request_id = ${id}`);
const awayVisits = each('away', 'copies.named_units', 'unit_id = changed.id and is_away');
const everyMember = each('member', 'members', 'true');

/** Attachments of other owners share a table with those of a visit. */
const visitRecordWatches = VISIT_RECORD_TYPES.map((type): Watch => {
  const column = visitColumnOf(type);
  const ofVisits = column === 'owner_id' ? `where owner_type = 'visit'` : '';
  return {
    table: tableNameOf(type),
    stamps: [stamp(visit(column), named(type, 'id'), ofVisits)],
  };
});

const VISIT_WATCHES: Watch[] = [
  ...visitRecordWatches,
  { table: 'visits', stamps: [stamp(visit('id'), named('visit', 'id'))] },
  {
    table: 'requests',
    only: 'update',
    stamps: [
      stamp(visit('visit.id'), named('request', 'changed.id'), visitsOfRequest('changed.id')),
    ],
  },
  {
    table: 'parts',
    stamps: [
      stamp(visit('visit.id'), named('part', 'changed.id'), visitsOfRequest('changed.request_id')),
    ],
  },
  {
    table: 'photos',
    stamps: [
      stamp(
        visit('visit.id'),
        named('requestPhoto', 'changed.id'),
        `${visitsOfRequest('changed.owner_id')} where owner_type = 'request'`,
      ),
    ],
  },
  {
    table: 'equipment',
    only: 'update',
    stamps: [stamp(visit('away.visit_id'), named('equipment', 'changed.id'), awayVisits)],
  },
  {
    table: 'copies.named_units',
    columns: ['visit_id', 'unit_id', 'is_away'],
    stamps: ['equipment', 'pastReadings'].map((kind) =>
      stamp(visit('visit_id'), named(kind, 'unit_id'), 'where is_away'),
    ),
  },
  {
    table: 'visits',
    only: 'update',
    columns: ['id', 'started_at', 'start_at'],
    stamps: [
      stamp(
        visit('changed.id'),
        named('pastReadings', 'unit_id'),
        each('away', 'copies.named_units', 'visit_id = changed.id and is_away'),
      ),
    ],
  },
  {
    table: 'copies.past',
    columns: ['visit_id', 'unit_id', 'performed_at', 'readings'],
    stamps: [
      ['copies.past', 'performed_at >= changed.performed_at'],
      ['copies.named_units', 'is_away'],
    ]
      .map(([table, isLater]) =>
        each('later', `${table}`, `unit_id = changed.unit_id and ${isLater}`),
      )
      .map((join) => stamp(visit('later.visit_id'), named('pastReadings', 'changed.unit_id'), join))
      .concat(stamp(visit('visit_id'), named('pastReadings', 'unit_id'))),
  },
];

const trendOf = (row: string): string =>
  named('pastReadings', `${row}.unit_id || '/' || ${row}.visit_id`);

/** A visit, in the history of each site that now has one of its units. */
const pastVisitStamp = (visitId: string, joins = ''): string =>
  stamp(
    site(siteOf('recent.unit_id')),
    named('pastVisit', 'recent.visit_id'),
    `${joins} ${each('recent', 'copies.past', `visit_id = ${visitId} and is_recent`)}`,
  );

const detailsStamp = (owner: string, condition = ''): string =>
  stamp(site(siteOf(`changed.${owner}`)), named('details', owner), condition);

const SITE_WATCHES: Watch[] = [
  { table: 'sites', stamps: [stamp(site('id'), named('site', 'id'))] },
  {
    table: 'sites',
    columns: ['id', 'customer_id'],
    stamps: [stamp(site('id'), named('customer', 'customer_id'))],
  },
  {
    table: 'customers',
    only: 'update',
    stamps: [
      stamp(
        site('site.id'),
        named('customer', 'changed.id'),
        each('site', 'sites', 'customer_id = changed.id'),
      ),
    ],
  },
  { table: 'equipment', stamps: [stamp(site('site_id'), named('equipment', 'id'))] },
  {
    // A unit that moves takes its details and its past along.
    table: 'equipment',
    only: 'update',
    columns: ['id', 'site_id'],
    stamps: [
      stamp(site('site_id'), named('details', 'id')),
      stamp(
        site('site_id'),
        trendOf('past'),
        each('past', 'copies.past', 'unit_id = changed.id and trend is not null'),
      ),
      stamp(
        site('site_id'),
        named('pastVisit', 'past.visit_id'),
        each('past', 'copies.past', 'unit_id = changed.id and is_recent'),
      ),
    ],
  },
  ...['components', 'coverage'].map((table) => ({ table, stamps: [detailsStamp('equipment_id')] })),
  { table: 'follow_ups', stamps: [detailsStamp('owner_id')] },
  ...['documents', 'photos'].map((table) => ({
    table,
    stamps: [detailsStamp('owner_id', `where owner_type in ('site', 'equipment')`)],
  })),
  {
    table: 'copies.past',
    columns: ['visit_id', 'unit_id', 'performed_at', 'trend'],
    stamps: [stamp(site(siteOf('changed.unit_id')), trendOf('changed'), 'where trend is not null')],
  },
  {
    table: 'copies.past',
    columns: ['visit_id', 'unit_id', 'is_recent'],
    stamps: [
      stamp(site(siteOf('changed.unit_id')), named('pastVisit', 'visit_id'), 'where is_recent'),
    ],
  },
  { table: 'visits', only: 'update', stamps: [pastVisitStamp('changed.id')] },
  ...['findings', 'work_items', 'used_parts'].map((table) => ({
    table,
    stamps: [pastVisitStamp('changed.visit_id')],
  })),
  {
    table: 'entries',
    stamps: [`${pastVisitStamp('changed.visit_id')} where item_id = '${NOT_SERVICED.id}'`],
  },
  {
    table: 'requests',
    only: 'update',
    columns: ['id', 'title'],
    stamps: [pastVisitStamp('visit.id', visitsOfRequest('changed.id'))],
  },
];

/** In the schedule of each of its `peopleOf`. */
const scheduleStamps = (row: string, joins = ''): string[] => [
  stamp(
    me(`unnest(case when ${row}.performed_by is not null and ${row}.worked_by <> '{}'
      then ${row}.worked_by
      else coalesce(${row}.performed_by, ${row}.technician_id) || ${row}.helper_ids end)`),
    named('scheduleItem', `${row}.id`),
    joins,
  ),
];

const ME_WATCHES: Watch[] = [
  {
    table: 'members',
    stamps: [stamp(me('member.id'), named('member', 'changed.id'), everyMember)],
  },
  {
    table: 'templates',
    stamps: [stamp(me('member.id'), named('template', 'changed.id'), everyMember)],
  },
  {
    table: 'template_versions',
    stamps: [stamp(me('member.id'), named('template', 'template_id'), everyMember)],
  },
  { table: 'visits', stamps: scheduleStamps('changed') },
  {
    table: 'requests',
    only: 'update',
    columns: ['id', 'title', 'priority'],
    stamps: scheduleStamps('visit', visitsOfRequest('changed.id')),
  },
  {
    table: 'sites',
    only: 'update',
    columns: ['id', 'name', 'address_text', 'customer_id'],
    stamps: scheduleStamps('visit', each('visit', 'visits', 'site_id = changed.id')),
  },
  {
    table: 'customers',
    only: 'update',
    columns: ['id', 'name'],
    stamps: scheduleStamps(
      'visit',
      `${each('site', 'sites', 'customer_id = changed.id')} ${each('visit', 'visits', 'site_id = site.id')}`,
    ),
  },
];

export const STAMP_WATCHES: Watch[] = [...VISIT_WATCHES, ...SITE_WATCHES, ...ME_WATCHES];
