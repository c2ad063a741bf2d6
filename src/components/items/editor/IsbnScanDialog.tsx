import {parseIsbn} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Callout} from '../../common/Callout';
import {Dialog} from '../../common/Dialog';
import {ScannerPanel} from '../../scan/ScannerPanel';

interface IsbnScanDialogProps {
  /** Followed by onClose. */
  onScan: (isbn: string) => void;
  onClose: () => void;
}

export function IsbnScanDialog({
  onScan,
  onClose,
}: IsbnScanDialogProps): ReactElement {
  const {t} = useTranslation();
  const [isCodeInvalid, setIsCodeInvalid] = useState(false);

  function handleCode(text: string): boolean {
    const isbn = parseIsbn(text);
    setIsCodeInvalid(isbn === null);
    if (isbn !== null) {
      onScan(isbn);
      onClose();
    }
    return isbn !== null;
  }

  return (
    <Dialog title={t('items.book.scan')} onClose={onClose}>
      <ScannerPanel kind="isbn" onCode={handleCode}>
        {isCodeInvalid && (
          <Callout tone="error" message={t('items.book.notIsbn')} />
        )}
      </ScannerPanel>
    </Dialog>
  );
}
