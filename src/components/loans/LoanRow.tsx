import type {Reservation} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {createThemedStyles, spacing} from '../../theme';
import {Button} from '../common/Button';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';
import {LoanError} from './LoanError';
import {LoanOverview} from './LoanOverview';
import {SwipeActions} from './SwipeActions';
import {useLoanActions} from './useLoanActions';

interface LoanRowProps {
  reservation: Reservation;
  showsBorrower?: boolean;
}

export function LoanRow({
  reservation,
  showsBorrower,
}: LoanRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const {actions, failure} = useLoanActions(reservation);
  const params = {reservationId: reservation.id};
  // A row has space for two actions; the Reservation screen has them all.
  const rowActions = actions.filter(
    (_action, index) => index === 0 || index === actions.length - 1,
  );
  const messagesAction = {
    title: t('loans.actions.messages'),
    icon: 'chat',
    onPress: () => navigation.navigate('Messages', params),
  } as const;

  return (
    <SwipeActions actions={[messagesAction, ...rowActions]}>
      {isSwiped => (
        <View role="group" aria-label={reservation.itemName} style={styles.row}>
          <Touchable
            onPress={() =>
              !isSwiped && navigation.navigate('Reservation', params)
            }
            style={styles.overview}>
            <LoanOverview
              reservation={reservation}
              showsBorrower={showsBorrower}
              nameLineCount={2}
            />
          </Touchable>
          {rowActions.length > 0 && (
            <View style={styles.actions}>
              {reservation.status === 'overdue' && (
                <IconButton
                  icon={messagesAction.icon}
                  label={messagesAction.title}
                  onPress={() => !isSwiped && messagesAction.onPress()}
                />
              )}
              {rowActions.map(action => (
                <Button
                  key={action.name}
                  {...action}
                  icon={undefined}
                  onPress={() => !isSwiped && action.onPress()}
                  compact
                  style={styles.action}
                />
              ))}
            </View>
          )}
          {failure.error ? (
            <View style={styles.error}>
              <LoanError {...failure} />
            </View>
          ) : null}
        </View>
      )}
    </SwipeActions>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.card,
  },
  overview: {flexGrow: 1, flexShrink: 1, flexBasis: 320},
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  action: {minWidth: 96},
  error: {width: '100%'},
}));
