import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { LIMITS } from '@emw/core/limits';
import type { ColumnMapping, DateOrder, ImportResult } from '@emw/core/records/registerFile';
import { api } from '@/lib/api/client';
import { NOT_OUR_SERVER } from '@/lib/api/problem';

const TIMEOUT_MS = 5 * 60_000;

export interface ImportChoices {
  mapping: ColumnMapping;
  dateOrder?: DateOrder;
}

interface Draft extends ImportChoices {
  asset: DocumentPickerAsset;
}

async function send({ asset, mapping, dateOrder }: Draft, dryRun: boolean): Promise<ImportResult> {
  if ((asset.size ?? 0) > LIMITS.fileBytes) {
    throw new Error(`A file can be at most ${LIMITS.fileBytes / 2 ** 20} MB. Split it.`);
  }
  const form = new FormData();
  form.append('dryRun', String(dryRun));
  form.append('mapping', JSON.stringify(mapping));
  if (dateOrder) form.append('dateOrder', dateOrder);
  // A browser hands over the file itself; React Native reads it from its address.
  const onDisk = { uri: asset.uri, name: asset.name, type: 'text/csv' } as unknown as Blob;
  form.append('file', asset.file ?? onDisk);
  const { data } = await api.post<ImportResult>('/imports/equipment', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TIMEOUT_MS,
  });
  if (!Array.isArray(data?.problems)) throw new Error(NOT_OUR_SERVER);
  return data;
}

export interface RegisterImport {
  draft?: Draft;
  preview?: ImportResult;
  /** The finished import. */
  outcome?: ImportResult;
  error: Error | null;
  checking: boolean;
  importing: boolean;
  chooseFile(): Promise<void>;
  choose(choices: Partial<ImportChoices>): void;
  checkAgain(): void;
  run(): void;
}

/** A chosen file, previewed again after each choice until it is imported. */
export function useImport(): RegisterImport {
  const [draft, setDraft] = useState<Draft>();
  const check = useMutation({
    mutationFn: (next: Draft) => send(next, true),
    networkMode: 'always',
  });
  const save = useMutation({
    mutationFn: (next: Draft) => send(next, false),
    networkMode: 'always',
  });
  // Stays in view while the next preview is on its way.
  const [preview, setPreview] = useState<ImportResult>();

  function start(next: Draft): void {
    setDraft(next);
    save.reset();
    check.mutate(next, { onSuccess: setPreview });
  }

  return {
    draft,
    preview,
    outcome: save.data?.imported ? save.data : undefined,
    error: check.error ?? save.error,
    checking: check.isPending,
    importing: save.isPending,
    async chooseFile() {
      // Systems disagree on a CSV file's type, so any file may be chosen.
      const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
      if (!asset) return;
      setPreview(undefined);
      start({ asset, mapping: {} });
    },
    choose: (choices) => draft && start({ ...draft, ...choices }),
    checkAgain: () => draft && start(draft),
    run() {
      if (!draft) return;
      save.mutate(draft, {
        // The register may have changed since the preview, and brought a new problem.
        onSuccess: (result) => (result.imported ? setDraft(undefined) : start(draft)),
      });
    },
  };
}
