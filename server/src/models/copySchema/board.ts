import type { Watch } from './watch';

/** A tag for each workspace that changes with anything that the planner shows. */
export const BOARD_DEFINITIONS = [
  `create table copies.board_tags (
    workspace_id uuid primary key, tag uuid not null default gen_random_uuid())`,
];

const SHOWN = [
  'members',
  'customers',
  'sites',
  'equipment',
  'maintenance_plans',
  'requests',
  'visits',
];

export const BOARD_WATCHES = SHOWN.map((table): Watch => ({
  table,
  keeps: `insert into copies.board_tags (workspace_id) select distinct workspace_id from changed
      on conflict (workspace_id) do update set tag = default`,
}));
