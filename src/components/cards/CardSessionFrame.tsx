import type {PropsWithChildren, ReactNode} from 'react';
import {useSession} from '../../context/SessionContext';
import {ActiveCardSession} from './ActiveCardSession';

/** Adds the card's label, Done and the idle timeout around children during a card session. */
export function CardSessionFrame({children}: PropsWithChildren): ReactNode {
  const {isCardSession, sessionId} = useSession();
  return isCardSession ? (
    <ActiveCardSession key={sessionId}>{children}</ActiveCardSession>
  ) : (
    children
  );
}
