import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {Button} from '../common/Button';
import {InlineError} from '../common/InlineError';
import {Text} from '../common/Text';

interface PrintFooterProps {
  hasSelection: boolean;
  isPending: boolean;
  error: unknown;
  onPrint: () => void;
}

export function PrintFooter({
  hasSelection,
  isPending,
  error,
  onPrint,
}: PrintFooterProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <InlineError error={error} />
      <Text variant="caption" centered>
        {t('cards.print.actualSizeHint')}
      </Text>
      <Button
        title={t('cards.print.createPdf')}
        icon="print"
        loading={isPending}
        disabled={!isOnline || !hasSelection}
        onPress={onPrint}
      />
    </>
  );
}
