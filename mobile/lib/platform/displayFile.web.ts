import { fileTypeOf } from '../device/fileType';
import type { DisplayedFile } from './displayedFile';

export function displayFile(_key: string, bytes: Uint8Array): DisplayedFile {
  const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: fileTypeOf(bytes) });
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
