import type {Item} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useErrorText} from '../../../hooks/useErrorText';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useSetItemLiked} from '../../../hooks/useItemMutations';
import {radii, spacing} from '../../../theme';
import {Icon} from '../../common/Icon';
import {Text} from '../../common/Text';
import {useToast} from '../../common/ToastProvider';
import {Touchable} from '../../common/Touchable';

export function LikeButton({
  item: {id, isLiked, likeCount},
}: {
  item: Item;
}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const setItemLiked = useSetItemLiked(id);

  function toggleLike(): void {
    setItemLiked.mutate(!isLiked, {
      onError: error => showToast(getErrorText(error), 'error'),
    });
  }

  return (
    <Touchable
      aria-label={t('common.labelledValue', {
        label: t(isLiked ? 'items.detail.unlike' : 'items.detail.like'),
        value: t('items.likeCount', {count: likeCount}),
      })}
      disabled={!isOnline}
      onPress={toggleLike}
      style={styles.button}>
      <Icon
        name={isLiked ? 'favorite' : 'favorite-border'}
        color={isLiked ? 'error' : 'secondaryText'}
      />
      {likeCount > 0 && <Text color="secondaryText">{likeCount}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
    borderRadius: radii.chip,
  },
});
