import {
  lazy,
  Suspense,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, View} from 'react-native';
import {createThemedStyles} from '../../theme';
import {FullSizeImage} from './FullSizeImage';
import {ViewerButton} from './ViewerButton';

// The gesture libraries are a large chunk. If it cannot be fetched, the image is shown without zoom.
const ZoomContainer = lazy<ComponentType<PropsWithChildren>>(() =>
  import('./ZoomContainer').catch(() => ({default: View})),
);

interface ImageViewerProps {
  /** null hides the viewer. */
  url: string | null;
  onClose: () => void;
}

export function ImageViewer({
  url,
  onClose,
}: ImageViewerProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  if (url === null) {
    return null;
  }

  const image = <FullSizeImage key={url} url={url} />;
  return (
    <Modal
      aria-label={t('community.images.photo')}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <View style={styles.viewer}>
        <Suspense fallback={image}>
          <ZoomContainer>{image}</ZoomContainer>
        </Suspense>
        <ViewerButton
          side="right"
          icon="close"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewer: {flex: 1, overflow: 'hidden', backgroundColor: colors.black},
}));
