// A backup is a folder: tables/<name>.jsonl, files/<workspace>/<SHA-256>, and backup.json, which is
// written last, so that an interrupted backup never passes for a whole one.
import { join } from 'node:path';
import * as z from 'zod';

export const manifestSchema = z.object({
  format: z.int().positive(),
  takenAt: z.iso.datetime(),
  tables: z.record(
    z.string().regex(/^\w+$/),
    z.object({ columns: z.array(z.string()), sha256: z.string() }),
  ),
  sequences: z.record(z.string(), z.int()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const manifestIn = (backup: string): string => join(backup, 'backup.json');

export const tableIn = (backup: string, name: string): string =>
  join(backup, 'tables', `${name}.jsonl`);

export const fileIn = (backup: string, workspaceId: string, key: string): string =>
  join(backup, 'files', workspaceId, key);
