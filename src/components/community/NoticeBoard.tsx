import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useNotices} from '../../hooks/useNotices';
import {createThemedStyles, layoutStyles, radii, spacing} from '../../theme';
import {Icon} from '../common/Icon';
import {Text} from '../common/Text';
import {Touchable} from '../common/Touchable';
import {NoticeBoardEntry} from './NoticeBoardEntry';
import {ShowMoreButton} from './ShowMoreButton';

/** Collapsed, it shows one line for each of the first notices, so that the item list stays in view. */
const PREVIEW_COUNT = 2;

/** Renders nothing until a notice has loaded; the item list under it reports connection failures. */
export function NoticeBoard({groupId}: {groupId: string}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const query = useNotices(groupId);
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = query.rows.length - PREVIEW_COUNT;
  const title = t('community.titles.Notices');
  if (query.rows.length === 0) {
    return null;
  }

  const preview = query.rows.slice(0, PREVIEW_COUNT).map(notice => (
    <View key={notice.id} style={layoutStyles.row}>
      <Icon name={notice.pinned ? 'push-pin' : 'campaign'} size={18} />
      <Text numberOfLines={1} color="secondaryText" style={layoutStyles.fill}>
        <Text bold>{notice.title}</Text>
        {notice.body ? ` · ${notice.body.replace(/\s+/g, ' ')}` : ''}
      </Text>
    </View>
  ));

  return (
    <View role="group" aria-label={title} style={styles.board}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layoutStyles.row, styles.toggle]}>
        <View style={[layoutStyles.fill, layoutStyles.compactColumn]}>
          {isExpanded ? <Text variant="label">{title}</Text> : preview}
        </View>
        {!isExpanded && hiddenCount > 0 && !query.hasNextPage && (
          <Text variant="caption">
            {t('community.notices.moreCount', {count: hiddenCount})}
          </Text>
        )}
        <Icon
          name={isExpanded ? 'expand-less' : 'expand-more'}
          color="secondaryText"
        />
      </Touchable>
      {isExpanded && (
        <>
          <View role="list">
            {query.rows.map(notice => (
              <NoticeBoardEntry key={notice.id} notice={notice} />
            ))}
          </View>
          <ShowMoreButton query={query} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  board: {borderRadius: radii.card, backgroundColor: colors.card},
  toggle: {paddingVertical: spacing.sm, paddingHorizontal: spacing.md},
}));
