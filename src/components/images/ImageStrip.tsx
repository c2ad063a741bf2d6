import {getThumbnailUrl} from '@lendcrate/domain';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, spacing} from '../../theme';
import {Icon} from '../common/Icon';
import {Thumbnail} from '../common/Thumbnail';
import {Touchable} from '../common/Touchable';
import {ImageViewer} from './ImageViewer';

interface ImageStripProps {
  urls: string[];
  tileSize?: number;
  /** Adds a remove button to each tile. */
  onRemove?: (url: string) => void;
  /** Rendered after the last tile. */
  children?: ReactNode;
}

/** Thumbnails that open their full-size image. */
export function ImageStrip({
  urls,
  tileSize = 120,
  onRemove,
  children,
}: ImageStripProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const [viewedUrl, setViewedUrl] = useState<string | null>(null);
  if (urls.length === 0 && !children) {
    return null;
  }

  return (
    <View style={styles.strip}>
      {urls.map((url, index) => (
        <View key={`${index} ${url}`}>
          <Touchable
            aria-label={t('community.images.view', {number: index + 1})}
            onPress={() => setViewedUrl(url)}>
            <Thumbnail
              url={getThumbnailUrl(url)}
              icon="image"
              size={tileSize}
            />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('community.images.remove', {number: index + 1})}
              onPress={() => onRemove(url)}
              style={styles.removeButton}>
              <View style={styles.removeBadge}>
                <Icon name="close" size={16} color="onToast" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {children}
      <ImageViewer url={viewedUrl} onClose={() => setViewedUrl(null)} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: spacing.md,
    backgroundColor: colors.toast,
  },
}));
