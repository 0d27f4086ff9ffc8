import { OFFICE_ROLES } from '@emw/core/records/define';
import type { TemplateVersion } from '@emw/core/records/templates';
import { useRole } from '@/stores/session';

export type PublishedVersion = TemplateVersion & { id: string };

/** Versions run from the oldest, and there is always one. A list carries only the newest. */
export interface Template {
  id: string;
  name: string;
  removed: boolean;
  versions: PublishedVersion[];
}

export const newestOf = ({ versions }: Template): PublishedVersion => versions.at(-1)!;

export const templatePathOf = (id: string): string => `/templates/${encodeURIComponent(id)}`;

export const useCanEditTemplates = (): boolean => OFFICE_ROLES.includes(useRole());
