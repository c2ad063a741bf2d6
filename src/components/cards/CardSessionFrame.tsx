import type {PropsWithChildren, ReactNode} from 'react';

export function CardSessionFrame({children}: PropsWithChildren): ReactNode {
  return children;
}
