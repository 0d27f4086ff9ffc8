import { idInScope } from '@emw/core/sync/scopes';

/** The screen that shows a scope's work. */
export function scopePathOf(scope: string): string | undefined {
  const [visitId, siteId] = [idInScope('visit', scope), idInScope('site', scope)];
  if (visitId) return `/visits/${visitId}`;
  return siteId ? `/sites/${siteId}` : undefined;
}
