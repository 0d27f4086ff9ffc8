import { useState } from 'react';
import { PhotoRefusal, type PhotoSource } from '@/lib/platform/photoFile';
import { preparePhoto, releasePhoto } from '@/lib/platform/preparePhoto';

/** Stores one prepared JPEG, and rejects with a sentence fit to show when it cannot. */
export type KeepPhoto = (bytes: Uint8Array) => Promise<void>;

/** Keeps each picture that can be kept, and returns why the others were not. */
export async function keepPhotos(sources: PhotoSource[], keep: KeepPhoto): Promise<string[]> {
  const problems: string[] = [];
  // One at a time: a phone has room for few full-size pictures.
  for (const source of sources) {
    try {
      await keep(await preparePhoto(source));
      releasePhoto(source);
    } catch (error) {
      const { message } = error as Error;
      const name = source.name ?? 'The photo';
      problems.push(error instanceof PhotoRefusal ? message : `${name} was not saved. ${message}`);
    }
  }
  return problems;
}

export interface PhotoIntake {
  busy: boolean;
  problems: string[];
  /** How many were kept since this was opened. */
  kept: number;
  /** Resolves with true when there were pictures and all were kept. */
  add(obtain: () => Promise<PhotoSource[]>, ifUnobtainable: string): Promise<boolean>;
}

export function usePhotoIntake(keep: KeepPhoto): PhotoIntake {
  const [state, setState] = useState({ busy: false, problems: [] as string[], kept: 0 });

  async function add(obtain: () => Promise<PhotoSource[]>, failure: string): Promise<boolean> {
    setState((before) => ({ ...before, busy: true, problems: [] }));
    const sources = await obtain().catch(() => null);
    const problems = sources ? await keepPhotos(sources, keep) : [failure];
    const added = sources ? sources.length - problems.length : 0;
    setState(({ kept }) => ({ busy: false, problems, kept: kept + added }));
    return added > 0 && problems.length === 0;
  }

  return { ...state, add };
}
