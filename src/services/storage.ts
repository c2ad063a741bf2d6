import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'lendcrate.';

/** `session.` values are deleted at every sign-out; `device.` values are kept. */
type StorageKey = `${'device' | 'session'}.${string}`;

/** Returns null for a missing or unreadable value. */
export async function readStoredValue<Value>(
  key: StorageKey,
): Promise<Value | null> {
  try {
    return JSON.parse((await AsyncStorage.getItem(KEY_PREFIX + key)) ?? 'null');
  } catch {
    return null;
  }
}

export function writeStoredValue(
  key: StorageKey,
  value: unknown,
): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

export const SESSION_KEY_PREFIX = `${KEY_PREFIX}session.`;

export async function removeSessionValues(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(
    keys.filter(key => key.startsWith(SESSION_KEY_PREFIX)),
  );
}
