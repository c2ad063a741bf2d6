import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {LoanError} from './LoanError';
import {useLoanActions} from './useLoanActions';

export function LoanActionButtons({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const {actions, failure} = useLoanActions(reservation);
  return (
    <>
      <LoanError {...failure} />
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(action => (
            <Button key={action.name} {...action} />
          ))}
        </ButtonRow>
      )}
    </>
  );
}
