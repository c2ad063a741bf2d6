import type {Message} from '@lendcrate/domain';
import {useRef, type ComponentRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {BorderedRow} from '../../components/common/BorderedRow';
import {EmptyState} from '../../components/common/EmptyState';
import {PageContainer} from '../../components/common/PageContainer';
import {QueryState} from '../../components/common/QueryState';
import {Thumbnail} from '../../components/common/Thumbnail';
import {MessageBubble} from '../../components/community/MessageBubble';
import {MessageComposer} from '../../components/community/MessageComposer';
import {ShowMoreButton} from '../../components/community/ShowMoreButton';
import {useFormatters} from '../../hooks/useFormatters';
import {useMessages} from '../../hooks/useMessages';
import {useReservation} from '../../hooks/useReservations';
import type {ScreenProps} from '../../navigation/types';
import {layoutStyles} from '../../theme';

export default function MessagesScreen({
  navigation,
  route,
}: ScreenProps<'Messages'>): ReactElement {
  const {t} = useTranslation();
  const {formatPeriod} = useFormatters();
  const {reservationId} = route.params;
  const reservation = useReservation(reservationId).data;
  const query = useMessages(reservationId);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const revealedMessageId = useRef<string>(undefined);

  /** Scrolls once per newest message, so loading earlier ones does not scroll. */
  function revealNewestMessage(): void {
    const newestId = query.rows[0]?.id;
    if (newestId !== revealedMessageId.current) {
      revealedMessageId.current = newestId;
      scrollRef.current?.scrollToEnd({animated: false});
    }
  }

  function renderThread(messages: Message[]): ReactElement {
    return messages.length === 0 ? (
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
    ) : (
      <View
        role="list"
        aria-label={t('community.titles.Messages')}
        aria-live="polite"
        style={layoutStyles.column}>
        {[...messages].reverse().map(message => (
          <MessageBubble
            key={message.id}
            message={message}
            onLayout={revealNewestMessage}
          />
        ))}
      </View>
    );
  }

  return (
    <PageContainer
      scrollRef={scrollRef}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <MessageComposer key={reservationId} reservationId={reservationId} />
        )
      }>
      {reservation && (
        <BorderedRow
          title={reservation.itemName}
          subtitle={[
            !reservation.isOwn && reservation.borrowerName,
            formatPeriod(reservation),
          ]
            .filter(Boolean)
            .join(' · ')}
          leading={<Thumbnail url={reservation.itemPhotoUrl} size={44} />}
          onPress={() => navigation.popTo('Reservation', {reservationId})}
        />
      )}
      <ShowMoreButton
        query={query}
        title={t('community.messages.showEarlier')}
      />
      <QueryState query={query}>{renderThread}</QueryState>
    </PageContainer>
  );
}
