import type { UnsentNote } from '../device/ownership';

const YEAR_SECONDS = 365 * 24 * 60 * 60;

const unsentKeyOf = (memberId: string): string => `unsent-${memberId}`;
const lostKeyOf = (memberId: string): string => `lost-${memberId}`;

function store(key: string, note: UnsentNote | null): void {
  try {
    if (note) localStorage.setItem(key, JSON.stringify(note));
    else localStorage.removeItem(key);
  } catch {
    // A note that cannot be kept must not stop the work itself.
  }
}

const stored = (key: string): UnsentNote | null =>
  JSON.parse(localStorage.getItem(key) ?? 'null') as UnsentNote | null;

/** Some browsers clear `localStorage` with the database. A cookie outlasts both, and has the count. */
export function writeUnsentNote(memberId: string, note: UnsentNote | null): void {
  const key = unsentKeyOf(memberId);
  store(key, note);
  const life = note ? YEAR_SECONDS : 0;
  document.cookie = `${key}=${note?.items ?? 0}; max-age=${life}; path=/; samesite=strict`;
}

/** The member's database was found empty, so whatever the note lists is lost. */
export function noteAsLost(memberId: string): void {
  const key = unsentKeyOf(memberId);
  const counted = Number(new RegExp(`${key}=(\\d+)`).exec(document.cookie)?.[1] ?? 0);
  const { items, lines } = stored(key) ?? { items: counted, lines: [] };
  if (items === 0) return;
  const earlier = readLostNote(memberId) ?? { items: 0, lines: [] };
  store(lostKeyOf(memberId), { items: earlier.items + items, lines: [...earlier.lines, ...lines] });
  writeUnsentNote(memberId, null);
}

export const readLostNote = (memberId: string): UnsentNote | null => stored(lostKeyOf(memberId));

export const dismissLostNote = (memberId: string): void => store(lostKeyOf(memberId), null);

export function onSiteCleared(restore: () => void): () => void {
  const listener = ({ key }: StorageEvent): void => {
    if (key === null) restore();
  };
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
