import type {LoanEnd, LocalPeriod} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {SelectField} from '../common/SelectField';
import {Stepper} from '../common/Stepper';
import {buildLoanEnd, listEndValues, resolveEndValue} from './loanEnds';

export interface LoanTerms {
  qty: number;
  /** Undefined selects the end of the proposal. */
  endValue?: string;
}

export function buildLoanRequest(
  proposal: LocalPeriod,
  {qty, endValue}: LoanTerms,
): LoanEnd & {qty: number} {
  return {qty, ...buildLoanEnd(proposal, resolveEndValue(proposal, endValue))};
}

interface LoanTermsFieldsProps {
  /** The longest loan that can start now. */
  proposal: LocalPeriod;
  stock: number;
  value: LoanTerms;
  onChange: (terms: LoanTerms) => void;
}

/** The end and quantity of a loan that starts now. */
export function LoanTermsFields({
  proposal,
  stock,
  value,
  onChange,
}: LoanTermsFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatters();
  const formatEndValue = proposal.endTime ? formatTime : formatDate;
  return (
    <>
      <SelectField
        label={t('loans.borrow.returnBy')}
        icon="event"
        searchable={false}
        options={listEndValues(proposal).map(endValue => ({
          value: endValue,
          label: formatEndValue(endValue),
        }))}
        value={resolveEndValue(proposal, value.endValue)}
        onChange={endValue => onChange({...value, endValue})}
      />
      {stock > 1 && (
        <Stepper
          label={t('loans.quantity')}
          min={1}
          max={stock}
          value={value.qty}
          onChange={qty => onChange({...value, qty})}
        />
      )}
    </>
  );
}
