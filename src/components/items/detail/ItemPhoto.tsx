import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {createThemedStyles, radii} from '../../../theme';
import {Touchable} from '../../common/Touchable';
import {ImageViewer} from '../../images/ImageViewer';

/** Renders nothing when the image cannot be loaded. */
export function ItemPhoto({url}: {url: string}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (url === failedUrl) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={t('items.detail.viewPhoto')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}>
        <Image
          source={{uri: url}}
          resizeMode="contain"
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      <ImageViewer
        url={isViewerOpen ? url : null}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    maxHeight: 400,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.input,
  },
}));
