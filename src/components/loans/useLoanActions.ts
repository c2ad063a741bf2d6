import type {Reservation, ReservationAction} from '@lendcrate/domain';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {ButtonProps} from '../common/Button';
import type {IconName} from '../common/Icon';
import {getItemReference} from './itemReferences';
import type {LoanErrorProps} from './LoanError';
import {useLoanTransitions} from './useLoanTransitions';

/** blockForRepair is shown with the condition report instead. */
type ActionName = Exclude<ReservationAction, 'blockForRepair'>;

export interface LoanAction extends ButtonProps {
  name: ActionName;
  icon: IconName;
}

/** In display order: the main action is last. */
const ACTION_APPEARANCES: Omit<LoanAction, 'title' | 'onPress'>[] = [
  {name: 'cancel', icon: 'close', variant: 'outlined', destructive: true},
  {name: 'reject', icon: 'undo', variant: 'outlined', destructive: true},
  {name: 'reportCondition', icon: 'build', variant: 'outlined'},
  {name: 'extend', icon: 'update', variant: 'outlined'},
  {name: 'reserveFollowOn', icon: 'update', variant: 'outlined'},
  {name: 'reserveAgain', icon: 'replay', variant: 'outlined'},
  {name: 'pay', icon: 'credit-card', variant: 'filled'},
  {name: 'pickup', icon: 'outbox', variant: 'filled'},
  {name: 'return', icon: 'move-to-inbox', variant: 'filled'},
  {name: 'confirm', icon: 'check', variant: 'filled'},
];

export interface LoanActions {
  actions: LoanAction[];
  failure: Pick<LoanErrorProps, 'error' | 'onRetry'>;
}

/** Returns button props for the actions that the server allows the caller. */
export function useLoanActions(reservation: Reservation): LoanActions {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {startTransition, pendingTransition, failure} =
    useLoanTransitions(reservation);
  const {id: reservationId, groupId, batchId, qty} = reservation;

  function runAction(name: ActionName): void {
    switch (name) {
      case 'pay':
        return navigation.navigate('Pay', {reservationId});
      case 'extend':
      case 'reserveFollowOn':
        return navigation.navigate('Extend', {reservationId});
      case 'reportCondition':
        return navigation.navigate('ReturnCondition', {reservationId});
      case 'reserveAgain':
        return batchId
          ? navigation.navigate('ReserveMany', {
              groupId,
              repeatReservationId: reservationId,
            })
          : navigation.navigate('Reserve', {
              ...getItemReference(reservation),
              qty,
            });
      default:
        return startTransition(name);
    }
  }

  const actions = ACTION_APPEARANCES.filter(({name}) =>
    reservation.actions.includes(name),
  ).map(appearance => {
    const {name} = appearance;
    const isEarlyPickup =
      name === 'pickup' && reservation.startDate > reservation.today;
    return {
      ...appearance,
      variant: isEarlyPickup ? ('outlined' as const) : appearance.variant,
      title: t(`loans.actions.${name}`),
      loading: pendingTransition === name,
      disabled: !isOnline || (pendingTransition ?? name) !== name,
      onPress: () => runAction(name),
    };
  });
  return {actions, failure};
}
