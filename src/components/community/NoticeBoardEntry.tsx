import type {Notice} from '@lendcrate/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatters} from '../../hooks/useFormatters';
import {createThemedStyles, layoutStyles, spacing} from '../../theme';
import {StatusBadge} from '../common/StatusBadge';
import {Text} from '../common/Text';

export function NoticeBoardEntry({notice}: {notice: Notice}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatInstantDate} = useFormatters();
  return (
    <View role="listitem" style={styles.entry}>
      <Text bold>{notice.title}</Text>
      {notice.body ? <Text selectable>{notice.body}</Text> : null}
      <View style={layoutStyles.row}>
        {notice.pinned && (
          <StatusBadge
            tone="primary"
            icon="push-pin"
            title={t('community.notices.pinned')}
          />
        )}
        <Text variant="caption">{formatInstantDate(notice.createdAt)}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  entry: {
    gap: spacing.xs,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
