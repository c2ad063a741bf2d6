import {addMonths} from '@lendcrate/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {Pill} from '../common/Pill';
import {SelectDialog} from '../common/SelectDialog';

const SELECTABLE_MONTH_COUNT = 60;

interface ReportPeriodPillProps {
  currentMonth: string;
  month: string;
  disabled: boolean;
  onChange: (month: string) => void;
}

export function ReportPeriodPill({
  currentMonth,
  month,
  disabled,
  onChange,
}: ReportPeriodPillProps): ReactElement {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const months = Array.from({length: SELECTABLE_MONTH_COUNT}, (_, index) =>
    addMonths(currentMonth, -index),
  );
  return (
    <>
      <Pill
        disabled={disabled}
        icon="calendar-today"
        trailingIcon="expand-more"
        title={t('reports.period', {month: formatMonth(month)})}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectDialog
          title={t('reports.lastMonth')}
          options={months.map(value => ({value, label: formatMonth(value)}))}
          value={month}
          searchable={false}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
