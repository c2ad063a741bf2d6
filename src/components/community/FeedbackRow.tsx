import type {Comment} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsOnline} from '../../hooks/useIsOnline';
import {createThemedStyles, layoutStyles, spacing} from '../../theme';
import {Avatar} from '../common/Avatar';
import {useConfirm} from '../common/ConfirmProvider';
import {IconButton} from '../common/IconButton';
import {Text} from '../common/Text';
import {StarRating} from './StarRating';
import {useAuthorName} from './useAuthorName';

/** A comment, or a review. */
export type FeedbackPost = Comment & {rating?: number | null};

export interface FeedbackRowProps {
  kind: 'comments' | 'reviews';
  post: FeedbackPost;
  canModerate: boolean;
  onDelete: (postId: string) => Promise<void>;
}

export function FeedbackRow({
  kind,
  post,
  canModerate,
  onDelete,
}: FeedbackRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const {formatInstantDate} = useFormatters();
  const name = useAuthorName(post);

  function confirmDeletion(): void {
    void confirm({
      title: t(`community.${kind}.deleteTitle`),
      message: t(
        post.isOwn
          ? 'community.deletion.permanent'
          : 'community.deletion.byAdmin',
      ),
      confirmLabel: t('common.delete'),
      destructive: true,
      onConfirm: () => onDelete(post.id),
    });
  }

  return (
    <View role="listitem" style={styles.row}>
      <Avatar
        name={post.authorName}
        icon={post.authorName ? undefined : 'person'}
        size={32}
      />
      <View style={[layoutStyles.fill, layoutStyles.compactColumn]}>
        <View style={layoutStyles.wrappingRow}>
          <Text bold numberOfLines={1} style={layoutStyles.shrink}>
            {name}
          </Text>
          <Text variant="caption">{formatInstantDate(post.createdAt)}</Text>
        </View>
        {post.rating ? <StarRating rating={post.rating} /> : null}
        {post.text ? <Text selectable>{post.text}</Text> : null}
        {post.isRemoved && (
          <Text color="secondaryText" style={styles.removedText}>
            {t('community.posts.removed')}
          </Text>
        )}
      </View>
      {!post.isRemoved && (post.isOwn || canModerate) && (
        <IconButton
          icon="delete-outline"
          color="secondaryText"
          size={20}
          label={
            post.isOwn
              ? t(`community.${kind}.deleteOwn`)
              : t(`community.${kind}.deleteOther`, {name})
          }
          disabled={!isOnline}
          onPress={confirmDeletion}
          style={styles.deleteButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  removedText: {fontStyle: 'italic'},
  deleteButton: {marginTop: -spacing.sm, marginHorizontal: -spacing.md},
}));
