import {buildItemUrl} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useItem} from '../../hooks/useItems';
import {QrCodeFigure} from '../cards/QrCodeFigure';
import {Card} from '../common/Card';
import {QueryState} from '../common/QueryState';

export function ItemCodeCard({itemId}: {itemId: string}): ReactElement {
  const {t} = useTranslation();
  const {serverUrl} = useSession();
  const itemQuery = useItem(itemId);

  return (
    <Card title={itemQuery.data?.name}>
      <QueryState query={itemQuery} compact>
        {({name, qrCode}) => (
          <QrCodeFigure
            url={buildItemUrl(serverUrl ?? '', qrCode)}
            code={qrCode}
            label={t('cards.qrCodeOf', {name})}
          />
        )}
      </QueryState>
    </Card>
  );
}
