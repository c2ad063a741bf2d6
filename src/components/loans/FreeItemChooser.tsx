import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {FreeItemDialog, type FreeItemDialogProps} from './FreeItemDialog';

export function FreeItemChooser(
  dialogProps: Omit<FreeItemDialogProps, 'source' | 'onClose'>,
): ReactElement {
  const {t} = useTranslation();
  const [source, setSource] = useState<FreeItemDialogProps['source'] | null>(
    null,
  );
  return (
    <>
      <ButtonRow>
        <Button
          variant="outlined"
          compact
          icon="list"
          title={t('loans.chooser.fromList')}
          onPress={() => setSource('fromList')}
        />
        <Button
          variant="outlined"
          compact
          icon="qr-code-scanner"
          title={t('loans.chooser.byScan')}
          onPress={() => setSource('byScan')}
        />
      </ButtonRow>
      {source && (
        <FreeItemDialog
          {...dialogProps}
          source={source}
          onClose={() => setSource(null)}
        />
      )}
    </>
  );
}
