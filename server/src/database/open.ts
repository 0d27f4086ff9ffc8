import type { Settings } from '../config/settings';
import type { OpenDatabase, Preparation } from './db';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

export const openDatabase = (
  { databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>,
  prepare?: Preparation,
): Promise<OpenDatabase> =>
  databaseUrl ? openPostgres(databaseUrl, prepare) : openEmbedded(dataDir, prepare);
