import type {LocalPeriod} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {getRefusalDetails} from '../../utils/refusals';
import {Button} from '../common/Button';
import {LoanError, type LoanErrorProps} from './LoanError';

export interface PeriodRefusalProps extends LoanErrorProps {
  /** Receives the next free period when the user accepts it. */
  onSelectPeriod: (period: LocalPeriod) => void;
}

export function PeriodRefusal({
  onSelectPeriod,
  children,
  ...errorProps
}: PeriodRefusalProps): ReactElement {
  const {t} = useTranslation();
  const {formatPeriod} = useFormatters();
  const nextAvailable = getRefusalDetails(errorProps.error)?.nextAvailable;
  return (
    <LoanError {...errorProps}>
      {nextAvailable && (
        <Button
          variant="outlined"
          compact
          icon="event-available"
          title={t('loans.reserve.useNextAvailable', {
            period: formatPeriod(nextAvailable),
          })}
          onPress={() => onSelectPeriod(nextAvailable)}
        />
      )}
      {children}
    </LoanError>
  );
}
