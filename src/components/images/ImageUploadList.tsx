import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {ImageUploads} from '../../hooks/useImageUploads';
import {createThemedStyles, radii, useColors} from '../../theme';
import {Thumbnail} from '../common/Thumbnail';
import {ImageFailureCallout} from './ImageFailureCallout';
import {ImageSourceDialog} from './ImageSourceDialog';
import {ImageStrip} from './ImageStrip';

export const UPLOAD_TILE_SIZE = 76;

interface ImageUploadListProps {
  uploads: ImageUploads;
  /** Rendered after the last tile. */
  children?: ReactNode;
}

/** The uploaded and pending images of useImageUploads, with its source dialog and its failure. */
export function ImageUploadList({
  uploads,
  children,
}: ImageUploadListProps): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const hasTiles =
    uploads.urls.length > 0 || uploads.isUploading || Boolean(children);

  return (
    <>
      {hasTiles && (
        <ImageStrip
          urls={uploads.urls}
          tileSize={UPLOAD_TILE_SIZE}
          onRemove={uploads.removeUrl}>
          {uploads.pendingImages.map(({previewUri}) => (
            <View key={previewUri}>
              <Thumbnail
                url={previewUri}
                icon="image"
                size={UPLOAD_TILE_SIZE}
              />
              <ActivityIndicator
                aria-label={t('community.images.uploading')}
                color={colors.white}
                style={[StyleSheet.absoluteFill, styles.progress]}
              />
            </View>
          ))}
          {children}
        </ImageStrip>
      )}
      {uploads.failure && <ImageFailureCallout failure={uploads.failure} />}
      {uploads.isChoosingSource && (
        <ImageSourceDialog
          onSelect={uploads.pickImages}
          onClose={uploads.cancelPicking}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: {borderRadius: radii.row, backgroundColor: colors.backdrop},
}));
