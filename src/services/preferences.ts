import type {Locale} from '@lendcrate/domain';
import {readStoredValue, writeStoredValue} from './storage';

const PREFERENCES_KEY = 'device.preferences';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  language: 'system' | Locale;
}

export async function loadPreferences(): Promise<Preferences> {
  const stored = await readStoredValue<Partial<Preferences>>(PREFERENCES_KEY);
  return {appearance: 'system', language: 'system', ...stored};
}

export function savePreferences(preferences: Preferences): Promise<void> {
  return writeStoredValue(PREFERENCES_KEY, preferences);
}
