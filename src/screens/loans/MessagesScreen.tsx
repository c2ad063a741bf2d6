import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BorderedRow} from '../../components/common/BorderedRow';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {Thumbnail} from '../../components/common/Thumbnail';
import {MessageComposer} from '../../components/community/MessageComposer';
import {MessageThread} from '../../components/community/MessageThread';
import {useFormatters} from '../../hooks/useFormatters';
import {useMessages} from '../../hooks/useMessages';
import {useReservation} from '../../hooks/useReservations';
import type {ScreenProps} from '../../navigation/types';

export default function MessagesScreen({
  navigation,
  route,
}: ScreenProps<'Messages'>): ReactElement {
  const {t} = useTranslation();
  const {formatPeriod} = useFormatters();
  const {reservationId} = route.params;
  const reservation = useReservation(reservationId).data;
  const query = useMessages(reservationId);

  const header = reservation && (
    <BorderedRow
      title={reservation.itemName}
      subtitle={[
        !reservation.isOwn && reservation.borrowerName,
        formatPeriod(reservation),
      ]
        .filter(Boolean)
        .join('\n')}
      leading={<Thumbnail url={reservation.itemPhotoUrl} size={44} />}
      onPress={() => navigation.popTo('Reservation', {reservationId})}
    />
  );
  const emptyState = (
    <EmptyState
      icon="forum"
      title={t('community.messages.emptyTitle')}
      message={
        reservation &&
        t(
          reservation.isOwn
            ? 'community.messages.emptyForBorrower'
            : 'community.messages.emptyForAdmin',
        )
      }
    />
  );

  return (
    <PageContainer
      key={reservationId}
      scrollable={false}
      footer={query.data && <MessageComposer reservationId={reservationId} />}>
      <MessageThread query={query} header={header} empty={emptyState} />
    </PageContainer>
  );
}
