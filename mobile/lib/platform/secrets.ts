import * as SecureStore from 'expo-secure-store';

// A session must not travel to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecret(name: string): string | null {
  try {
    return SecureStore.getItem(name, OPTIONS) ?? null;
  } catch {
    // Android cannot decrypt what an earlier installation wrote. Signing in replaces it.
    return null;
  }
}

export function writeSecret(name: string, value: string): void {
  SecureStore.setItem(name, value, OPTIONS);
}

export function removeSecret(name: string): Promise<void> {
  return SecureStore.deleteItemAsync(name, OPTIONS);
}

/** Reports a write by another tab. A phone runs one copy of the app, so there is none. */
export function watchSecret(_name: string, _onChange: () => void): void {}
