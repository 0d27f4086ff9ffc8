import { definitionOf, type RecordType } from '@emw/core/records/registry';
import { FILE_NAMING_TYPES } from '@emw/core/records/relations';
import { each, tableNameOf, type Watch } from './watch';

export const LACKING_DEFINITIONS = [
  // Read it beside `files`: a file can arrive at the same moment as the record that names it.
  `create table copies.lacking_files (
    workspace_id uuid not null, record_id uuid not null, key text not null, owner_id uuid not null,
    primary key (workspace_id, record_id, key))`,
  `create index on copies.lacking_files (workspace_id, key)`,
];

/** The keys that each field names. A report's content is canonical JSON, so its text can be searched. */
const KEYS_IN = {
  fileKey: { column: 'file_key', keys: 'select file_key' },
  imageKey: { column: 'image_key', keys: 'select image_key' },
  content: {
    column: 'content',
    keys: `select (regexp_matches(content, '"(?:file|image)Key":"([0-9a-f]{64})"', 'g'))[1]`,
  },
};

function watchesOf(type: RecordType): Watch[] {
  const table = tableNameOf(type);
  const { fields } = definitionOf(type);
  const owner = 'ownerId' in fields ? 'owner_id' : 'visit_id';
  return Object.entries(KEYS_IN)
    .filter(([field]) => field in fields)
    .flatMap(([, { column, keys }]): Watch[] => [
      {
        table,
        only: 'update',
        columns: ['id', column],
        keeps: `delete from copies.lacking_files as lacking using changed
          where lacking.workspace_id = changed.workspace_id and record_id = changed.id`,
      },
      {
        table,
        columns: ['id', column],
        keeps: `insert into copies.lacking_files
          select record.workspace_id, record.id, named.key, record.${owner}
          from (select workspace_id, id from changed) as changed ${each('record', table, 'id = changed.id')},
            lateral (${keys}) as named(key)
          where named.key is not null and not exists (select from files
            where workspace_id = record.workspace_id and key = named.key offset 0)
          on conflict do nothing`,
      },
    ]);
}

export const LACKING_WATCHES: Watch[] = [
  ...([...FILE_NAMING_TYPES] as RecordType[]).flatMap(watchesOf),
  {
    table: 'files',
    only: 'insert',
    keeps: `delete from copies.lacking_files as lacking using changed
      where lacking.workspace_id = changed.workspace_id and lacking.key = changed.key`,
  },
];
