import {parseIsbn, type Item} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDebouncedText} from '../../../hooks/useDebouncedText';
import {useItemByIsbn} from '../../../hooks/useItems';
import {Button} from '../../common/Button';
import {Callout} from '../../common/Callout';
import {FormTextField} from '../../common/FormTextField';
import {IconButton} from '../../common/IconButton';
import {ExistingBookCallout} from './ExistingBookCallout';
import {IsbnScanDialog} from './IsbnScanDialog';
import type {ItemForm} from './itemFormSchema';
import {useBookAutofill} from './useBookAutofill';

interface IsbnFieldProps {
  form: ItemForm;
  groupId: string;
  /** Undefined for a new item. */
  item?: Item;
  onCopyAdded: () => void;
}

export function IsbnField({
  form,
  groupId,
  item,
  onCopyAdded,
}: IsbnFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const isbnText = useDebouncedText(
    useWatch({control: form.control, name: 'isbn'}) ?? '',
  );
  const isbn = parseIsbn(isbnText);
  const {status, applyBook} = useBookAutofill(
    form,
    isbn === item?.isbn ? null : isbn,
  );
  const {data: existingItem} = useItemByIsbn(groupId, item ? null : isbn);
  const hasLookupFailed = status === 'notFound' || status === 'unavailable';

  return (
    <>
      <FormTextField
        control={form.control}
        name="isbn"
        label={t('items.fields.isbn')}
        icon="menu-book"
        hint={hasLookupFailed ? undefined : t(`items.book.${status}`)}
        // The numeric keypad has no X.
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            icon="qr-code-scanner"
            label={t('items.book.scan')}
            onPress={() => setIsScanning(true)}
          />
        }
      />
      {existingItem && (
        <ExistingBookCallout item={existingItem} onCopyAdded={onCopyAdded} />
      )}
      {hasLookupFailed && !existingItem && (
        <Callout tone="warning" message={t(`items.book.${status}`)} />
      )}
      {applyBook && (
        <Button
          variant="outlined"
          compact
          title={t('items.book.apply')}
          onPress={applyBook}
        />
      )}
      {isScanning && (
        <IsbnScanDialog
          onScan={scannedIsbn =>
            form.setValue('isbn', scannedIsbn, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
          onClose={() => setIsScanning(false)}
        />
      )}
    </>
  );
}
