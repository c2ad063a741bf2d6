import type {Profile} from '@lendcrate/domain';
import {
  createContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {monitorConnectivity} from '../services/connectivity';
import {
  adoptStoredSession,
  setServerUrl,
  signInWithCode,
  signOut,
} from '../services/session';
import {
  getSessionState,
  subscribeToSession,
  type SignOutReason,
} from '../services/sessionStore';
import {usePlatform} from './PlatformContext';
import {useRequiredContext} from './useRequiredContext';

const sessionActions = {signInWithCode, signOut, setServerUrl};

type SessionContextValue = typeof sessionActions & {
  /** Changes at every sign-in and switch; null while signed out. */
  sessionId: number | null;
  /** Null while signed out. Available offline. */
  profile: Profile | null;
  isCardSession: boolean;
  /** Null on a phone until the user sets it. */
  serverUrl: string | null;
  signOutReason: SignOutReason;
};

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({children}: PropsWithChildren): ReactElement {
  const {tokenStore} = usePlatform();
  const {session, serverUrl, signOutReason} = useSyncExternalStore(
    subscribeToSession,
    getSessionState,
  );
  const sessionId = session?.id ?? null;
  const profile = session?.profile ?? null;

  useEffect(monitorConnectivity, []);
  useEffect(
    () => tokenStore.subscribeToChanges(adoptStoredSession),
    [tokenStore],
  );

  const value = useMemo(
    () => ({
      ...sessionActions,
      sessionId,
      profile,
      isCardSession: profile?.userId === null,
      serverUrl,
      signOutReason,
    }),
    [sessionId, profile, serverUrl, signOutReason],
  );

  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
