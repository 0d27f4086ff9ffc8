export function readSecret(name: string): string | null {
  return localStorage.getItem(name);
}

export function writeSecret(name: string, value: string): void {
  localStorage.setItem(name, value);
}

export async function removeSecret(name: string): Promise<void> {
  localStorage.removeItem(name);
}

/** Reports a write by another tab. */
export function watchSecret(name: string, onChange: () => void): void {
  window.addEventListener('storage', ({ key }) => {
    if (key === name) onChange();
    // The browser has cleared the site. A tab with unsent work puts the session back first.
    if (key === null) setTimeout(onChange);
  });
}
