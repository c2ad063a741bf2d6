import type {Message} from '@lendcrate/domain';
import {useRef, type ComponentRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {layoutStyles} from '../../theme';
import {QueryState} from '../common/QueryState';
import {useContentStyle} from '../common/useContentStyle';
import {useRefreshControl} from '../common/useRefreshControl';
import {MessageBubble} from './MessageBubble';
import {ShowMoreButton} from './ShowMoreButton';

interface MessageThreadProps {
  query: PagedQuery<Message>;
  header?: ReactElement;
  empty: ReactElement;
}

/** Oldest first. Scrolls to the end for a new message, and when the keyboard or the composer resizes it. */
export function MessageThread({
  query,
  header,
  empty,
}: MessageThreadProps): ReactElement {
  const {t} = useTranslation();
  const contentStyle = useContentStyle({});
  const refreshControl = useRefreshControl(query.refetch);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolledContentKey = useRef('');

  function scrollToEnd(): void {
    scrollRef.current?.scrollToEnd({animated: false});
  }

  function handleContentSizeChange(): void {
    // Loading earlier messages leaves contentKey unchanged.
    const contentKey = `${query.rows[0]?.id} ${Boolean(header)}`;
    if (contentKey !== scrolledContentKey.current) {
      scrolledContentKey.current = contentKey;
      scrollToEnd();
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onLayout={scrollToEnd}
      onContentSizeChange={handleContentSizeChange}
      contentContainerStyle={[contentStyle, layoutStyles.column]}>
      {header}
      <ShowMoreButton
        query={query}
        title={t('community.messages.showEarlier')}
      />
      <QueryState query={query}>
        {messages =>
          messages.length === 0 ? (
            empty
          ) : (
            <View
              role="list"
              aria-label={t('community.titles.Messages')}
              aria-live="polite"
              style={layoutStyles.column}>
              {[...messages].reverse().map(message => (
                <MessageBubble key={message.id} message={message} />
              ))}
            </View>
          )
        }
      </QueryState>
    </ScrollView>
  );
}
