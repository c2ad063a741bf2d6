import type {UsageReport} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../common/Card';
import {Text} from '../common/Text';
import {FigureRow} from './FigureRow';

export function MostBorrowedCard({
  mostBorrowed,
}: Pick<UsageReport, 'mostBorrowed'>): ReactElement {
  const {t} = useTranslation();
  const highestCount = mostBorrowed[0]?.loanCount;
  return (
    <Card title={t('reports.mostBorrowed')}>
      {highestCount ? (
        mostBorrowed.map(({id, name, loanCount}) => (
          <FigureRow
            key={id}
            label={name}
            value={loanCount}
            color="primary"
            barFraction={loanCount / highestCount}
          />
        ))
      ) : (
        <Text color="secondaryText">{t('reports.noLoans')}</Text>
      )}
    </Card>
  );
}
