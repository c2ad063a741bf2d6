import {useEffect, useState} from 'react';
import {ACTIVE_GROUP_KEY} from '../context/ActiveGroupContext';
import {resolveLocale} from '../context/AppearanceContext';
import {i18n} from '../i18n';
import {restorePendingRoute} from '../navigation/pendingRoute';
import type {IncomingLink, PlatformAdapters} from '../platform/types';
import {loadPreferences, type Preferences} from '../services/preferences';
import {restoreSession} from '../services/session';
import {readStoredValue} from '../services/storage';

interface LaunchState {
  preferences: Preferences;
  activeGroupId: string | null;
  link: IncomingLink | null;
}

async function loadLaunchState(
  adapters: PlatformAdapters,
): Promise<LaunchState> {
  const [preferences, activeGroupId, link] = await Promise.all([
    loadPreferences(),
    readStoredValue<string>(ACTIVE_GROUP_KEY),
    adapters.incomingLinks.getInitialLink(),
    restorePendingRoute(),
    restoreSession(adapters),
  ]);
  await i18n.changeLanguage(
    resolveLocale(preferences.language, adapters.getDeviceLocale().languageTag),
  );
  return {preferences, activeGroupId, link};
}

/** Restores what the device has stored. Returns null until that is done. */
export function useLaunchState(adapters: PlatformAdapters): LaunchState | null {
  const [launchState, setLaunchState] = useState<LaunchState | null>(null);
  useEffect(() => {
    void loadLaunchState(adapters).then(setLaunchState);
  }, [adapters]);
  return launchState;
}
