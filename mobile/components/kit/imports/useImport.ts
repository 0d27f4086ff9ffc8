import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useRef, useState } from 'react';
import { LIMITS } from '@emw/core/limits';
import type { ImportChoices, ImportResult } from '@emw/core/records/registerFile';
import { api } from '@/lib/api/client';
import { NOT_OUR_SERVER } from '@/lib/api/problem';

/** The answer to an import, or to its undo, comes once its last step is saved. */
export const IMPORT_TIMEOUT_MS = 30 * 60_000;

export interface Draft extends ImportChoices {
  asset: DocumentPickerAsset;
}

async function send({ asset, ...choices }: Draft, dryRun: boolean): Promise<ImportResult> {
  if ((asset.size ?? 0) > LIMITS.fileBytes) {
    throw new Error(`A file can be at most ${LIMITS.fileBytes / 2 ** 20} MB. Split it.`);
  }
  const form = new FormData();
  for (const [name, value] of Object.entries({ dryRun, ...choices })) {
    if (value === undefined) continue;
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  // A browser hands over the file itself; React Native reads it from its address.
  const onDisk = { uri: asset.uri, name: asset.name, type: 'application/octet-stream' };
  form.append('file', asset.file ?? (onDisk as unknown as Blob));
  const { data } = await api.post<ImportResult>('/imports/equipment', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: IMPORT_TIMEOUT_MS,
  });
  if (!Array.isArray(data?.problems)) throw new Error(NOT_OUR_SERVER);
  return data;
}

export interface RegisterImport {
  draft?: Draft;
  preview?: ImportResult;
  /** The finished import. */
  outcome?: ImportResult;
  /** Why an import that looked sound in its preview saved nothing. */
  refusal?: string;
  error: Error | null;
  checking: boolean;
  importing: boolean;
  chooseFile(): Promise<void>;
  choose(choices: Partial<ImportChoices>): void;
  checkAgain(): void;
  cancel(): void;
  run(): void;
  forgetOutcome(): void;
}

/** A chosen file, previewed again after each choice until it is imported. */
export function useImport(): RegisterImport {
  const [draft, setDraft] = useState<Draft>();
  const check = useMutation({
    mutationFn: (next: Draft) => send(next, true),
    networkMode: 'always',
  });
  // A second click can come before the button is drawn as busy.
  const isSaving = useRef(false);
  const save = useMutation({
    mutationFn: (next: Draft) => send(next, false),
    onSettled: () => void (isSaving.current = false),
    networkMode: 'always',
  });
  // Stays in view while the next preview is on its way.
  const [preview, setPreview] = useState<ImportResult>();

  function start(next: Draft): void {
    setDraft(next);
    save.reset();
    check.mutate(next, { onSuccess: setPreview });
  }

  const [problem] = save.data?.problems ?? [];
  return {
    draft,
    preview,
    outcome: save.data?.imported ? save.data : undefined,
    refusal: problem && `Row ${problem.row}: ${problem.message}`,
    error: check.error ?? save.error,
    checking: check.isPending,
    importing: save.isPending,
    async chooseFile() {
      // Systems disagree on a CSV file's type, so any file may be chosen.
      const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
      if (!asset) return;
      setPreview(undefined);
      start({ asset, mapping: {}, answers: {} });
    },
    // Questions go by their row, and the rows mean something else once they are read otherwise.
    choose: (choices) => draft && start({ ...draft, answers: {}, ...choices }),
    checkAgain: () => draft && start(draft),
    cancel() {
      setDraft(undefined);
      check.reset();
      save.reset();
    },
    run() {
      if (!draft || isSaving.current) return;
      isSaving.current = true;
      save.mutate(draft, {
        // The register may have changed since the preview, and brought a new problem.
        onSuccess: ({ imported }) =>
          imported ? setDraft(undefined) : check.mutate(draft, { onSuccess: setPreview }),
      });
    },
    forgetOutcome: save.reset,
  };
}
