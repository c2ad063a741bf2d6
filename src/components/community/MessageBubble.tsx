import type {Message} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles, layoutStyles, radii, spacing} from '../../theme';
import {Text} from '../common/Text';
import {ImageStrip} from '../images/ImageStrip';
import {useAuthorName} from './useAuthorName';

export function MessageBubble({message}: {message: Message}): ReactElement {
  const styles = useStyles();
  const {formatInstant} = useFormatters();
  const authorName = useAuthorName(message);
  return (
    <View
      role="listitem"
      style={[styles.bubble, message.isOwn && styles.ownBubble]}>
      <View style={[layoutStyles.wrappingRow, styles.header]}>
        <Text bold numberOfLines={1} style={layoutStyles.shrink}>
          {authorName}
        </Text>
        <Text variant="caption">{formatInstant(message.createdAt)}</Text>
      </View>
      {message.text ? <Text selectable>{message.text}</Text> : null}
      <ImageStrip urls={message.imageUrls} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  ownBubble: {alignSelf: 'flex-end', backgroundColor: colors.primaryTint},
  header: {justifyContent: 'space-between'},
}));
