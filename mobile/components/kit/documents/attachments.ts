import type { DocumentPickerAsset } from 'expo-document-picker';
import { changeRecord } from '@/components/kit/records/useChange';
import { api } from '@/lib/api/client';
import { postJson } from '@/lib/api/json';
import { pathOf, type Labelled } from '@/lib/api/records';
import { multipartOf } from '@/lib/api/syncTransport';
import { attempt } from '@/lib/attempt';
import { newId } from '@/lib/platform/ids';

type Kind = 'photo' | 'document';

export const ANY_FILE = 'application/octet-stream';

export interface Owner {
  ownerType: 'equipment' | 'site';
  ownerId: string;
}

export interface UploadedFile {
  fileKey: string;
  mime: string;
  caption?: string;
}

export async function upload(
  bytes: Uint8Array,
  mime: string,
  name?: string,
): Promise<UploadedFile> {
  const body = multipartOf({ key: newId(), mime, bytes }, name?.match(/\.\w+$/)?.[0]);
  const { data } = await api.request<{ fileKey: string }>({
    method: 'POST',
    url: '/files',
    timeout: 0,
    ...body,
  });
  return { fileKey: data.fileKey, mime, caption: name };
}

export async function uploadPicked({
  uri,
  name,
  mimeType,
}: DocumentPickerAsset): Promise<UploadedFile> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return upload(bytes, mimeType || ANY_FILE, name);
}

export async function attach(type: Kind, owner: Owner, file: UploadedFile): Promise<void> {
  await postJson(pathOf(type), { ...owner, ...file, takenAt: new Date().toISOString() });
}

export const detach = (type: Kind, record: Labelled<Kind>): void =>
  void attempt('It was not removed', () => changeRecord(type, record, { fileKey: null }));
