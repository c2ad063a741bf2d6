import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useRequiredContext} from '../../context/useRequiredContext';
import {ConfirmDialog, type ConfirmOptions} from './ConfirmDialog';

/** Resolves to true after the user confirmed and options.onConfirm succeeded. */
type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    options => new Promise(resolve => setRequest({options, resolve})),
    [],
  );

  function handleClose(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && <ConfirmDialog {...request.options} onClose={handleClose} />}
    </ConfirmContext>
  );
}

/** iOS cannot present sibling modals: inside an open Dialog, render ConfirmDialog as its child instead. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
