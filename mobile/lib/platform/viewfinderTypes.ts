import type { Ref } from 'react';
import type { PhotoSource } from './photoFile';

export type CameraProblem = 'denied' | 'unavailable';

export interface Shutter {
  take(): Promise<PhotoSource>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onReady(camera: { hasTorch: boolean }): void;
  onProblem(problem: CameraProblem): void;
}
