import { fileTypeFromFile } from 'file-type';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { extname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { refusedAt } from '../../errors';

export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const DOCUMENT_KINDS = ['pdf', 'docx', 'xlsx', 'pptx', 'odt', 'ods', 'odp', 'rtf'];

// The content says only "an older Office file" or nothing at all, so the name tells these apart.
const OLDER_OFFICE: Record<string, string> = {
  '.doc': 'application/msword',
  '.xls': 'application/vnd.ms-excel',
  '.ppt': 'application/vnd.ms-powerpoint',
};
const PLAIN_TEXT: Record<string, string> = { '.txt': 'text/plain', '.csv': 'text/csv' };

const PDF_TAIL_BYTES = 64 * 1024;

export const damaged = (what: string): Error =>
  refusedAt('file', 400, 'file_damaged', `This ${what} is damaged or incomplete.`);

const unsupported = (message: string): Error => refusedAt('file', 415, 'file_unsupported', message);

/** The type of an acceptable file, found from its content. Any other is refused with the cause. */
export async function acceptedTypeOf(path: string, name: string): Promise<string> {
  const { size } = await stat(path);
  if (size === 0) throw refusedAt('file', 400, 'file_empty', 'This file is empty.');

  const found = await fileTypeFromFile(path).catch(() => {
    throw damaged('file');
  });
  if (found?.ext === 'heic') {
    throw unsupported('HEIC photos cannot be read. Save the photo as JPEG and add it again.');
  }
  if (found?.ext === 'pdf') {
    const tail = await buffer(
      createReadStream(path, { start: Math.max(0, size - PDF_TAIL_BYTES) }),
    );
    if (!tail.includes('%%EOF')) throw damaged('PDF');
  }
  if (found && (IMAGE_TYPES.includes(found.mime) || DOCUMENT_KINDS.includes(found.ext))) {
    return found.mime;
  }

  const extension = extname(name).toLowerCase();
  const byName = found ? found.ext === 'cfb' && OLDER_OFFICE[extension] : PLAIN_TEXT[extension];
  if (byName) return byName;
  throw unsupported(
    'This kind of file cannot be added. Use a JPEG, PNG or WebP photo, a PDF or an office document.',
  );
}
