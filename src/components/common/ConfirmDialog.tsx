import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Dialog} from './Dialog';
import {InlineError} from './InlineError';
import {Text} from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Rendered under message. */
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Awaited with a spinner. If it rejects, the dialog stays open and shows the error. */
  onConfirm?: () => unknown;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const {t} = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function handleConfirm(): Promise<void> {
    setIsPending(true);
    setError(null);
    try {
      await onConfirm?.();
      onClose(true);
    } catch (confirmError) {
      setError(confirmError);
    } finally {
      setIsPending(false);
    }
  }

  function handleCancel(): void {
    if (!isPending) {
      onClose(false);
    }
  }

  return (
    <Dialog
      title={title}
      onClose={handleCancel}
      footer={
        <ButtonRow>
          <Button
            variant="outlined"
            title={cancelLabel ?? t('common.cancel')}
            disabled={isPending}
            onPress={handleCancel}
          />
          <Button
            title={confirmLabel}
            destructive={destructive}
            loading={isPending}
            onPress={handleConfirm}
          />
        </ButtonRow>
      }>
      {message ? <Text>{message}</Text> : null}
      {content}
      <InlineError error={error} />
    </Dialog>
  );
}
