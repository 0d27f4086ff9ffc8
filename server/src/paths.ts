import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundle (dist/cli.js) lie at the same depth, so these hold for both.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_APP_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
export const IMPORT_CHECKER = fileURLToPath(new URL('../dist/checkImport.js', import.meta.url));
export const HELP_VIDEOS_DIR = fileURLToPath(new URL('../videos', import.meta.url));

export const fileFolderIn = (dataDir: string): string => join(dataDir, 'files');
