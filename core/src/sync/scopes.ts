export const ME_SCOPE = 'me';
export const visitScope = (visitId: string): string => `visit:${visitId}`;
export const siteScope = (siteId: string): string => `site:${siteId}`;

export function idInScope(kind: 'visit' | 'site', scope: string): string | null {
  return scope.startsWith(`${kind}:`) ? scope.slice(kind.length + 1) : null;
}
